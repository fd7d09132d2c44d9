import { compact, union, uniq, uniqBy } from 'es-toolkit';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { z } from 'zod';
import { findDigitSequences, replaceRetiredFormat } from './phoneText.ts';

export type { CountryCode };

export interface ParsedPhoneNumber {
  e164: string;
  /** What is dialed once the call connects: "136", or with menu choices "1,136#". */
  extension?: string;
}

export const e164Schema = z
  .string()
  .regex(/^\+[1-9]\d{4,16}$/, 'Use the E.164 format, such as +12025550142.');

export const regionCodeSchema = z.custom<CountryCode>(
  value => typeof value === 'string' && isSupportedCountry(value),
  'Use an ISO 3166 country code, such as US.',
);

const MAX_AREA_CODE_LENGTH = 6;
const MIN_LOCAL_NUMBER_LENGTH = 5;
const MAX_LOCAL_NUMBER_LENGTH = 8;
const MAX_NATIONAL_NUMBER_LENGTH = 11;
/** As in "06/12/34/56/78". */
const MAX_PARTS_PER_NUMBER = 5;
const MAX_WORDS_PER_NUMBER = 7;

/** Prefixes that hide or show the caller's number. A number can start with the same digits. */
const CALLER_ID_PREFIXES: Partial<Record<CountryCode, RegExp>> = {
  AU: /^183[12]/,
  ES: /^067/,
  FR: /^3651/,
  GB: /^(?:141|1470)(?=0)/,
  HK: /^133/,
  IE: /^14[12](?=0)/,
  JP: /^18[46](?=0)/,
  NZ: /^019[67]/,
};

function parseValidNumber(
  digits: string,
  regionCode: CountryCode,
): PhoneNumber | undefined {
  const number = parsePhoneNumberFromString(digits, {
    defaultCountry: regionCode,
    extract: false,
  });
  if (!number || number.isValid()) {
    return number;
  }
  const correctedNumber = parsePhoneNumberFromString(
    // An Argentine number that has both mobile markers, 9 and 15, is valid with the 15 alone.
    replaceRetiredFormat(number.number).replace(/^\+549(?=\d{12}$)/, '+54'),
  );
  return correctedNumber?.isValid() ? correctedNumber : undefined;
}

function parseInRegion(
  digits: string,
  regionCode: CountryCode,
): PhoneNumber | undefined {
  const number = parseValidNumber(digits, regionCode);
  const lacksTrunkPrefix =
    digits === number?.nationalNumber &&
    number.formatNational().replace(/\D/g, '') !== digits;
  if (!lacksTrunkPrefix) {
    return number;
  }
  // A country code without "+", or the start of a local number, can be mistaken for an area code.
  if (digits.length > MAX_NATIONAL_NUMBER_LENGTH) {
    return digits.startsWith(number.countryCallingCode)
      ? parseValidNumber(`+${digits}`, regionCode)
      : undefined;
  }
  return digits.length > MAX_LOCAL_NUMBER_LENGTH ? number : undefined;
}

/** Reads `digits` as written, and without a caller-ID prefix or with "00" as "+". In Singapore "002" is a prefix too. */
function listCandidates(
  digits: string,
  regionCode: CountryCode,
): PhoneNumber[] {
  const digitsWithoutPrefix = digits
    .replace(CALLER_ID_PREFIXES[regionCode] ?? '', '')
    .replace(/^\+?00/, '+');
  return uniq([digits, digitsWithoutPrefix]).flatMap(
    candidate => parseInRegion(candidate, regionCode) ?? [],
  );
}

/** Reads all of `text` as one number. Returns undefined when it can be two different numbers. */
function parseSingleNumber(
  text: string,
  regionCodes: CountryCode[],
): PhoneNumber | undefined {
  const digits = text.replace(/[^+\d]/g, '');
  const numbers = uniqBy(
    regionCodes.flatMap(regionCode => listCandidates(digits, regionCode)),
    ({ number }) => number,
  );
  return numbers.length === 1 ? numbers[0] : undefined;
}

/** Reads two numbers with only a space between them, if exactly one space can be the boundary. */
function parseNumberPair(
  text: string,
  regionCodes: CountryCode[],
): PhoneNumber[] {
  const words = text.split(' ').filter(word => /\d/.test(word));
  const [pair = [], ...otherPairs] = words
    .slice(1, MAX_WORDS_PER_NUMBER + 1)
    .map((_word, index) =>
      compact([
        parseSingleNumber(words.slice(0, index + 1).join(''), regionCodes),
        parseSingleNumber(words.slice(index + 1).join(''), regionCodes),
      ]),
    )
    .filter(numbers => numbers.length === 2);
  return otherPairs.length === 0 ? pair : [];
}

/** A slash or a bracket separates two numbers after a complete one, and is punctuation before that. */
function parseDigitSequence(
  text: string,
  regionCodes: CountryCode[],
): PhoneNumber[] {
  const parts = text.split(/(?=[/(])/);
  const maxPartCount = Math.min(parts.length, MAX_PARTS_PER_NUMBER);
  for (let partCount = 1; partCount <= maxPartCount; partCount++) {
    const number = parseSingleNumber(
      parts.slice(0, partCount).join(''),
      regionCodes,
    );
    const remainder = parts.slice(partCount).join('');
    if (number && !/\d/.test(remainder)) {
      return [number];
    }
    if (number && number.nationalNumber.length > MAX_AREA_CODE_LENGTH) {
      return [
        number,
        ...parseDigitSequence(remainder, addRegion(regionCodes, number)),
      ];
    }
  }
  // The digits after an unreadable country code are not a national number.
  const slashIndex = text.indexOf('/');
  return slashIndex === -1 || /^(?:\+|00)/.test(text)
    ? parseNumberPair(text, regionCodes)
    : parseDigitSequence(text.slice(slashIndex + 1), regionCodes);
}

/** A national number that follows a foreign one may belong to that country too. */
function addRegion(
  regionCodes: CountryCode[],
  previousNumber: PhoneNumber | undefined,
): CountryCode[] {
  return union(regionCodes, compact([previousNumber?.country]));
}

/** Returns each valid number in `phoneText`. National formats are read in `regionCode`. */
export function parsePhoneNumbers(
  phoneText: string,
  regionCode: CountryCode,
): ParsedPhoneNumber[] {
  const parsedNumbers: ParsedPhoneNumber[] = [];
  let regionCodes = [regionCode];
  for (const { text, extension } of findDigitSequences(phoneText)) {
    const numbers = parseDigitSequence(text, regionCodes);
    const lastNumber = numbers.at(-1);
    for (const number of numbers) {
      parsedNumbers.push(
        extension && number === lastNumber
          ? { e164: number.number, extension }
          : { e164: number.number },
      );
    }
    regionCodes = addRegion(regionCodes, lastNumber);
  }
  return parsedNumbers;
}

/** Returns the first number in text that does not parse. `digits` is empty when there is none. */
export function findLocalNumber(phoneText: string): {
  digits: string;
  extension?: string;
} {
  for (const { text, extension } of findDigitSequences(phoneText)) {
    const [firstPart = '', ...otherParts] = text
      .split(/[/(]/)
      .map(part => part.replace(/[^+\d]/g, ''));
    if (otherParts.length > 0 && firstPart.length > MAX_AREA_CODE_LENGTH) {
      return { digits: firstPart };
    }
    const digits = firstPart + otherParts.join('');
    if (digits.length >= MIN_LOCAL_NUMBER_LENGTH) {
      return { digits, extension };
    }
  }
  return { digits: '' };
}

/** Formats `phone` nationally inside `regionCode`. Text that is not E.164 is returned unchanged. */
export function formatPhoneNumber(
  phone: string,
  regionCode: CountryCode,
): string {
  const phoneNumber = parsePhoneNumberFromString(phone, { extract: false });
  if (!phoneNumber) {
    return phone;
  }
  return phoneNumber.country === regionCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
