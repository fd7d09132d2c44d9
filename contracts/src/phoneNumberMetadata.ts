import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';

/** False in countries such as the US, where a mobile number looks like any other. */
export function isMobileNumber(e164: string): boolean {
  return parsePhoneNumberFromString(e164)?.getType() === 'MOBILE';
}

export function findPhoneCountry(e164: string): CountryCode | undefined {
  return parsePhoneNumberFromString(e164)?.country;
}
