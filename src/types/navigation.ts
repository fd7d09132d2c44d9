import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Activity: undefined;
  Contacts: undefined;
  Tasks: undefined;
  /** Without a `day`, the tab follows today, also past midnight. */
  Calendar: { day: string | null } | undefined;
  More: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Paywall: undefined;
  ConnectCrm: undefined;
  Permissions: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  PostCall: { activityId: string };
  LogCall: { contactId: string };
  ActivityDetail: { activityId: string };
  EditActivity: { activityId: string };
  /** `activityId` opens a pending email. */
  ComposeEmail: { contactId?: string; to?: string; activityId?: string };
  DictateNote: { contactId?: string };

  ContactDetail: { contactId: string };
  /** `activityId` is an unknown call that the new lead takes over. */
  NewLead: { cardScanId?: string; activityId?: string };
  EditContact: { contactId: string };
  ScanCard: undefined;

  TaskForm: { taskId?: string; contactId?: string };
  EventForm: { eventId?: string; start?: string };
  VisitsMap: undefined;

  ReconnectCrm: undefined;
  Subscription: undefined;
  CallerId: undefined;
  ExcludedNumbers: undefined;
  WorkHours: undefined;
  SyncStatus: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Home'>
>;
