import type { AppLifecycle } from './AppLifecycle';
import type { BatterySettings } from './BatterySettings';
import type { Browser } from './Browser';
import type { CallLog } from './CallLog';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { Dialer } from './Dialer';
import type { MailComposer } from './MailComposer';
import type { Network } from './Network';
import type { Notifications } from './Notifications';
import type { Permissions } from './Permissions';
import type { PhoneCalendar } from './PhoneCalendar';
import type { SettingsStorage } from './SettingsStorage';
import type { SpeechRecognizer } from './SpeechRecognizer';
import type { Sqlite } from './Sqlite';
import type { TokenStorage } from './TokenStorage';

/** Everything that the app needs from the phone. An entry point passes in one implementation. */
export interface DeviceServices {
  platform: 'android' | 'ios';
  batterySettings: BatterySettings;
  browser: Browser;
  callLog: CallLog;
  clock: Clock;
  dialer: Dialer;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  mailComposer: MailComposer;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  phoneCalendar: PhoneCalendar;
  settingsStorage: SettingsStorage;
  speechRecognizer: SpeechRecognizer;
  sqlite: Sqlite;
  tokenStorage: TokenStorage;
  /** Records a failure that no screen can show. */
  reportError: (error: unknown) => void;
}
