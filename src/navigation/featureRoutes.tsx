import { ActivityDetailScreen } from '../screens/activities/ActivityDetailScreen';
import { ComposeEmailScreen } from '../screens/activities/ComposeEmailScreen';
import { EditActivityScreen } from '../screens/activities/EditActivityScreen';
import { LogCallScreen } from '../screens/activities/LogCallScreen';
import { PostCallScreen } from '../screens/activities/PostCallScreen';
import { SubscriptionScreen } from '../screens/billing/SubscriptionScreen';
import { EventFormScreen } from '../screens/calendar/EventFormScreen';
import { ContactDetailScreen } from '../screens/contacts/ContactDetailScreen';
import { EditContactScreen } from '../screens/contacts/EditContactScreen';
import { NewLeadScreen } from '../screens/contacts/NewLeadScreen';
import { ScanCardScreen } from '../screens/contacts/ScanCardScreen';
import { CallerIdScreen } from '../screens/more/CallerIdScreen';
import { ExcludedNumbersScreen } from '../screens/more/ExcludedNumbersScreen';
import { SyncStatusScreen } from '../screens/more/SyncStatusScreen';
import { DictateNoteScreen } from '../screens/notes/DictateNoteScreen';
import { ReconnectCrmScreen } from '../screens/setup/ReconnectCrmScreen';
import { TaskFormScreen } from '../screens/tasks/TaskFormScreen';
import { VisitsMapScreen } from '../screens/visits/VisitsMapScreen';
import { WorkHoursScreen } from '../screens/visits/WorkHoursScreen';
import { HomeTabs } from './HomeTabs';
import { Stack } from './Stack';

export const FEATURE_ROUTES = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
    <Stack.Screen name="CallerId" component={CallerIdScreen} />
    <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
    <Stack.Screen name="ExcludedNumbers" component={ExcludedNumbersScreen} />
    <Stack.Screen name="ReconnectCrm" component={ReconnectCrmScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="VisitsMap" component={VisitsMapScreen} />
    <Stack.Screen name="WorkHours" component={WorkHoursScreen} />

    {/* Forms slide up but are not native modals, which on iOS would cover dialogs and snackbars. */}
    <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
      <Stack.Screen name="ComposeEmail" component={ComposeEmailScreen} />
      <Stack.Screen name="EditActivity" component={EditActivityScreen} />
      <Stack.Screen name="EditContact" component={EditContactScreen} />
      <Stack.Screen name="NewLead" component={NewLeadScreen} />
      <Stack.Screen name="ScanCard" component={ScanCardScreen} />
      <Stack.Screen name="LogCall" component={LogCallScreen} />
      <Stack.Screen
        name="PostCall"
        component={PostCallScreen}
        getId={({ params }) => params.activityId}
      />
      <Stack.Screen name="DictateNote" component={DictateNoteScreen} />
      <Stack.Screen name="TaskForm" component={TaskFormScreen} />
      <Stack.Screen name="EventForm" component={EventFormScreen} />
    </Stack.Group>
  </>
);
