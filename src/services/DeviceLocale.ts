import type { CountryCode } from '@afterdial/contracts';

export interface DeviceLocale {
  /** A BCP 47 tag, such as "en-GB". */
  getLanguageTag(): string;
  getRegionCode(): CountryCode;
  getTimeZone(): string;
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
}
