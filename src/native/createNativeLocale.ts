import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceLocale } from '../services/DeviceLocale';
import { resolveRegionCode } from './resolveRegionCode';
import NativeSimCard from './specs/NativeSimCard';

export function createNativeLocale(): DeviceLocale {
  return {
    getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en-US',
    getRegionCode: () =>
      resolveRegionCode(NativeSimCard?.getCountryCode(), getCountry()),
    getTimeZone,
    uses24HourClock,
    usesMetricSystem,
  };
}
