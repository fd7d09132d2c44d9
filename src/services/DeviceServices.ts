import type { AddressBook } from './AddressBook';
import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundTime } from './BackgroundTime';
import type { BatterySettings } from './BatterySettings';
import type { Browser } from './Browser';
import type { CallDirectory } from './CallDirectory';
import type { CallLog } from './CallLog';
import type { CallObserver } from './CallObserver';
import type { CardImages } from './CardImages';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { Dialer } from './Dialer';
import type { Geolocation } from './Geolocation';
import type { LocationTracker } from './LocationTracker';
import type { MailComposer } from './MailComposer';
import type { Network } from './Network';
import type { Notifications } from './Notifications';
import type { Permissions } from './Permissions';
import type { PhoneCalendar } from './PhoneCalendar';
import type { SettingsStorage } from './SettingsStorage';
import type { ShareSheet } from './ShareSheet';
import type { SpeechRecognizer } from './SpeechRecognizer';
import type { Sqlite } from './Sqlite';
import type { StoreBilling } from './StoreBilling';
import type { TextRecognizer } from './TextRecognizer';
import type { TokenStorage } from './TokenStorage';
import type { WakeScheduler } from './WakeScheduler';

export type PlatformName = 'android' | 'ios';

/** Everything that the app needs from the phone. An entry point passes in one implementation. */
export interface DeviceServices {
  platform: PlatformName;
  backgroundTime: BackgroundTime;
  batterySettings: BatterySettings;
  addressBook: AddressBook;
  browser: Browser;
  callDirectory: CallDirectory;
  callLog: CallLog;
  callObserver: CallObserver;
  cardImages: CardImages;
  clock: Clock;
  dialer: Dialer;
  geolocation: Geolocation;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  mailComposer: MailComposer;
  locationTracker: LocationTracker;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  phoneCalendar: PhoneCalendar;
  settingsStorage: SettingsStorage;
  shareSheet: ShareSheet;
  speechRecognizer: SpeechRecognizer;
  sqlite: Sqlite;
  storeBilling: StoreBilling;
  textRecognizer: TextRecognizer;
  tokenStorage: TokenStorage;
  wakeScheduler: WakeScheduler;
  /** Records a failure that no screen can show. */
  reportError: (error: unknown) => void;
}
