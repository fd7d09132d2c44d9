import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativeGeolocation from '@react-native-community/geolocation';
import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import type { DeviceServices } from '../services/DeviceServices';
import { createNativeAddressBook } from './createNativeAddressBook';
import { createNativeBackgroundTime } from './createNativeBackgroundTime';
import { createNativeBatterySettings } from './createNativeBatterySettings';
import { createNativeBrowser } from './createNativeBrowser';
import { createNativeCallDirectory } from './createNativeCallDirectory';
import { createNativeCallLog } from './createNativeCallLog';
import { createNativeCallObserver } from './createNativeCallObserver';
import { createNativeCardImages } from './createNativeCardImages';
import { createNativeClock } from './createNativeClock';
import { createNativeDialer } from './createNativeDialer';
import { createNativeGeolocation } from './createNativeGeolocation';
import { createNativeLifecycle } from './createNativeLifecycle';
import { createNativeLocale } from './createNativeLocale';
import { createNativeLocationTracker } from './createNativeLocationTracker';
import { createNativeMailComposer } from './createNativeMailComposer';
import { createNativeNetwork } from './createNativeNetwork';
import { createNativeNotifications } from './createNativeNotifications';
import { createNativePermissions } from './createNativePermissions';
import { createNativePhoneCalendar } from './createNativePhoneCalendar';
import { createNativeShareSheet } from './createNativeShareSheet';
import { createNativeSpeechRecognizer } from './createNativeSpeechRecognizer';
import { createNativeSqlite } from './createNativeSqlite';
import { createNativeTextRecognizer } from './createNativeTextRecognizer';
import { createNativeTokenStorage } from './createNativeTokenStorage';
import { createNativeWakeScheduler } from './createNativeWakeScheduler';
import NativeCallDirectory from './specs/NativeCallDirectory';

/** The entry point adds `storeBilling`, because debug builds use a fake store. */
export function createNativeServices(): Omit<DeviceServices, 'storeBilling'> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const clock = createNativeClock();
  return {
    platform,
    backgroundTime: createNativeBackgroundTime(),
    batterySettings: createNativeBatterySettings(),
    addressBook: createNativeAddressBook(),
    browser: createNativeBrowser(),
    callDirectory: createNativeCallDirectory(NativeCallDirectory),
    callLog: createNativeCallLog(),
    callObserver: createNativeCallObserver(),
    cardImages: createNativeCardImages(),
    clock,
    dialer: createNativeDialer(),
    geolocation: createNativeGeolocation(NativeGeolocation, clock, platform),
    lifecycle: createNativeLifecycle(),
    locale: createNativeLocale(),
    mailComposer: createNativeMailComposer(),
    locationTracker: createNativeLocationTracker(),
    network: createNativeNetwork(),
    notifications: createNativeNotifications(),
    permissions: createNativePermissions(),
    phoneCalendar: createNativePhoneCalendar(CalendarEvents, platform),
    settingsStorage: createAsyncStorage('afterdial'),
    shareSheet: createNativeShareSheet(),
    speechRecognizer: createNativeSpeechRecognizer(Voice, platform),
    sqlite: createNativeSqlite(),
    textRecognizer: createNativeTextRecognizer(),
    tokenStorage: createNativeTokenStorage(),
    wakeScheduler: createNativeWakeScheduler(),
    reportError: error => console.error(error),
  };
}
