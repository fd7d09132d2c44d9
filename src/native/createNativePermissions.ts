import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../services/Permissions';

const { ANDROID, IOS } = PERMISSIONS;

type SystemPermissionName = Exclude<PermissionName, 'notifications'>;

const SYSTEM_PERMISSIONS: Record<
  SystemPermissionName,
  Record<'android' | 'ios', Permission[]>
> = {
  callLog: {
    android: [ANDROID.READ_CALL_LOG, ANDROID.READ_PHONE_STATE],
    ios: [],
  },
  contacts: {
    android: [ANDROID.READ_CONTACTS, ANDROID.WRITE_CONTACTS],
    ios: [IOS.CONTACTS],
  },
  calendar: {
    android: [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR],
    ios: [IOS.CALENDARS],
  },
  microphone: {
    android: [ANDROID.RECORD_AUDIO],
    ios: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
  },
  camera: { android: [ANDROID.CAMERA], ios: [IOS.CAMERA] },
  location: {
    android: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
    ios: [IOS.LOCATION_WHEN_IN_USE],
  },
  backgroundLocation: {
    android: [ANDROID.ACCESS_BACKGROUND_LOCATION],
    ios: [IOS.LOCATION_ALWAYS],
  },
};

function listSystemPermissions(name: SystemPermissionName): Permission[] {
  if (Platform.OS !== 'android') {
    return SYSTEM_PERMISSIONS[name].ios;
  }
  // Before Android 10 (API level 29), the location permission includes the background.
  return name === 'backgroundLocation' && Platform.Version < 29
    ? SYSTEM_PERMISSIONS.location.android
    : SYSTEM_PERMISSIONS[name].android;
}

/** A feature's state is the worst state among the system permissions that it needs. */
function combineStatuses(statuses: PermissionStatus[]): PermissionState {
  if (statuses.length === 0) {
    return 'unavailable';
  }
  return (
    (['unavailable', 'blocked', 'denied'] as const).find(state =>
      statuses.includes(state),
    ) ?? 'granted'
  );
}

export function createNativePermissions(): Permissions {
  return {
    async checkPermission(name) {
      return combineStatuses(
        name === 'notifications'
          ? [(await checkNotifications()).status]
          : Object.values(await checkMultiple(listSystemPermissions(name))),
      );
    },
    async requestPermission(name) {
      if (name === 'calendar' && Platform.OS === 'ios') {
        // The calendar library sees no calendar until a restart unless it has asked for access itself.
        await CalendarEvents.requestPermissions();
      }
      return combineStatuses(
        name === 'notifications'
          ? [(await requestNotifications(['alert', 'sound'])).status]
          : Object.values(await requestMultiple(listSystemPermissions(name))),
      );
    },
    openSystemSettings: () => openSettings(),
  };
}
