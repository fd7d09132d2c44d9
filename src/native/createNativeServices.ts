import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import type { DeviceServices } from '../services/DeviceServices';
import { createNativeBatterySettings } from './createNativeBatterySettings';
import { createNativeBrowser } from './createNativeBrowser';
import { createNativeCallLog } from './createNativeCallLog';
import { createNativeClock } from './createNativeClock';
import { createNativeDialer } from './createNativeDialer';
import { createNativeLifecycle } from './createNativeLifecycle';
import { createNativeLocale } from './createNativeLocale';
import { createNativeMailComposer } from './createNativeMailComposer';
import { createNativeNetwork } from './createNativeNetwork';
import { createNativeNotifications } from './createNativeNotifications';
import { createNativePermissions } from './createNativePermissions';
import { createNativePhoneCalendar } from './createNativePhoneCalendar';
import { createNativeSpeechRecognizer } from './createNativeSpeechRecognizer';
import { createNativeSqlite } from './createNativeSqlite';
import { createNativeTokenStorage } from './createNativeTokenStorage';

export function createNativeServices(): DeviceServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    platform,
    batterySettings: createNativeBatterySettings(),
    browser: createNativeBrowser(),
    callLog: createNativeCallLog(),
    clock: createNativeClock(),
    dialer: createNativeDialer(),
    lifecycle: createNativeLifecycle(),
    locale: createNativeLocale(),
    mailComposer: createNativeMailComposer(),
    network: createNativeNetwork(),
    notifications: createNativeNotifications(),
    permissions: createNativePermissions(),
    phoneCalendar: createNativePhoneCalendar(CalendarEvents, platform),
    settingsStorage: createAsyncStorage('afterdial'),
    speechRecognizer: createNativeSpeechRecognizer(),
    sqlite: createNativeSqlite(),
    tokenStorage: createNativeTokenStorage(),
    reportError: error => console.error(error),
  };
}
