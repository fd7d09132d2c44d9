import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';
import { z } from 'zod';

export type { CountryCode };

export interface ParsedPhoneNumber {
  e164: string;
  extension?: string;
}

export const e164Schema = z
  .string()
  .regex(/^\+[1-9]\d{4,16}$/, 'Use the E.164 format, such as +12025550142.');

export const regionCodeSchema = z.custom<CountryCode>(
  value => typeof value === 'string' && isSupportedCountry(value),
  'Use an ISO 3166 country code, such as US.',
);

/** Returns each valid number in `phoneText`. National formats are read in `regionCode`. */
export function parsePhoneNumbers(
  phoneText: string,
  regionCode: CountryCode,
): ParsedPhoneNumber[] {
  return findPhoneNumbersInText(phoneText, regionCode).map(({ number }) =>
    number.ext
      ? { e164: number.number, extension: number.ext }
      : { e164: number.number },
  );
}

/** Returns a key that is equal for two formats of one number. */
export function getPhoneMatchKey(e164: string): string {
  // An Argentine mobile number is written with and without the 9.
  return e164.replace(/^\+549/, '+54');
}

/** True for emergency numbers, short codes and carrier commands such as `*86`. */
export function isServiceNumber(dialedText: string): boolean {
  return /^[\d*#]{1,6}$/.test(dialedText.replace(/\s/g, ''));
}

/** Formats `phone` nationally inside `regionCode`. Text that is not E.164 is returned unchanged. */
export function formatPhoneNumber(
  phone: string,
  regionCode: CountryCode,
): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) {
    return phone;
  }
  return phoneNumber.country === regionCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
