import type { Browser } from '../../src/services/Browser';
import type { DeviceServices } from '../../src/services/DeviceServices';
import type { PermissionState } from '../../src/services/Permissions';
import {
  createFakeStoreBilling,
  type FakeStoreBilling,
} from '../billing/createFakeStoreBilling';
import { createFakeBatterySettings } from './createFakeBatterySettings';
import {
  createFakeCallDirectory,
  type FakeCallDirectory,
} from './createFakeCallDirectory';
import { createFakeCallLog, type FakeCallLog } from './createFakeCallLog';
import {
  createFakeCallObserver,
  type FakeCallObserver,
} from './createFakeCallObserver';
import {
  createFakeAddressBook,
  type FakeAddressBook,
} from './createFakeAddressBook';
import { createFakeCamera, type FakeCamera } from './createFakeCamera';
import type { FakeClock } from './createFakeClock';
import { createFakeDialer, type FakeDialer } from './createFakeDialer';
import {
  createFakeGeolocation,
  type FakeGeolocation,
} from './createFakeGeolocation';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import {
  createFakeMailComposer,
  type FakeMailComposer,
} from './createFakeMailComposer';
import {
  createFakeLocationTracker,
  type FakeLocationTracker,
} from './createFakeLocationTracker';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './createFakeNotifications';
import {
  createFakePermissions,
  type FakePermissions,
} from './createFakePermissions';
import {
  createFakePhoneCalendar,
  type FakePhoneCalendar,
} from './createFakePhoneCalendar';
import {
  createFakeShareSheet,
  type FakeShareSheet,
} from './createFakeShareSheet';
import {
  createFakeSpeechRecognizer,
  type FakeSpeechRecognizer,
} from './createFakeSpeechRecognizer';
import type { FakeStorage } from './FakeStorage';
import {
  createFakeWakeScheduler,
  type FakeWakeScheduler,
} from './createFakeWakeScheduler';

export interface FakeDevice extends DeviceServices {
  callDirectory: FakeCallDirectory;
  callLog: FakeCallLog;
  callObserver: FakeCallObserver;
  addressBook: FakeAddressBook;
  camera: FakeCamera;
  clock: FakeClock;
  dialer: FakeDialer;
  geolocation: FakeGeolocation;
  lifecycle: FakeLifecycle;
  mailComposer: FakeMailComposer;
  locationTracker: FakeLocationTracker;
  network: FakeNetwork;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  phoneCalendar: FakePhoneCalendar;
  shareSheet: FakeShareSheet;
  speechRecognizer: FakeSpeechRecognizer;
  storeBilling: FakeStoreBilling;
  wakeScheduler: FakeWakeScheduler;
}

/** What differs between the preview and tests. */
interface FakeDeviceOptions extends Pick<
  DeviceServices,
  'platform' | 'sqlite' | 'reportError'
> {
  storage: FakeStorage;
  browser: Browser;
  clock: FakeClock;
  initialPermissionState: PermissionState;
}

export function createFakeDevice({
  storage,
  initialPermissionState,
  ...services
}: FakeDeviceOptions): FakeDevice {
  const { clock, platform } = services;
  const network = createFakeNetwork(storage);
  const lifecycle = createFakeLifecycle();
  const permissions = createFakePermissions(
    storage,
    platform,
    initialPermissionState,
  );
  const geolocation = createFakeGeolocation(storage, permissions);
  return {
    ...services,
    backgroundTime: { runBeforeSuspension: work => work() },
    callDirectory: createFakeCallDirectory(storage, platform),
    batterySettings: createFakeBatterySettings(storage, platform, lifecycle),
    ...createFakeCamera(storage, permissions),
    addressBook: createFakeAddressBook(storage, permissions),
    callLog: createFakeCallLog(storage, clock, permissions),
    callObserver: createFakeCallObserver(storage, clock),
    dialer: createFakeDialer(platform),
    geolocation,
    lifecycle,
    locale: {
      getLanguageTag: () => 'en-US',
      getRegionCode: () => 'US',
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => false,
      usesMetricSystem: () => false,
    },
    mailComposer: createFakeMailComposer(platform),
    locationTracker: createFakeLocationTracker(storage, services, geolocation),
    network,
    notifications: createFakeNotifications(storage),
    permissions,
    phoneCalendar: createFakePhoneCalendar(storage, permissions),
    settingsStorage: {
      getItem: async key => storage.getItem(key),
      setItem: async (key, value) => storage.setItem(key, value),
    },
    shareSheet: createFakeShareSheet(),
    speechRecognizer: createFakeSpeechRecognizer(
      platform,
      network,
      permissions,
    ),
    storeBilling: createFakeStoreBilling(storage, network),
    tokenStorage: {
      getToken: async () => storage.getItem('token') || null,
      setToken: async token => storage.setItem('token', token),
      clearToken: async () => storage.setItem('token', ''),
    },
    wakeScheduler: createFakeWakeScheduler(storage, platform, clock, network),
  };
}
