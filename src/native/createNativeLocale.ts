import { regionCodeSchema } from '@afterdial/contracts';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceLocale } from '../services/DeviceLocale';

export function createNativeLocale(): DeviceLocale {
  return {
    getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en-US',
    // The device's region can be an area without a numbering plan, such as "World".
    getRegionCode: () => regionCodeSchema.catch('US').parse(getCountry()),
    getTimeZone,
    uses24HourClock,
    usesMetricSystem,
  };
}
