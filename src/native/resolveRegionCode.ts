import { regionCodeSchema, type CountryCode } from '@afterdial/contracts';

/**
 * The SIM takes precedence, because Android's locale has the country of its language, and
 * "English (United States)" is used everywhere. A locale's region may also have no numbering plan.
 */
export function resolveRegionCode(
  simCountryCode: string | undefined,
  localeCountryCode: string,
): CountryCode {
  return (
    regionCodeSchema.safeParse(simCountryCode?.toUpperCase()).data ??
    regionCodeSchema.catch('US').parse(localeCountryCode)
  );
}
