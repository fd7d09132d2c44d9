import type { CountryCode } from '@afterdial/contracts';
import { deburr } from 'es-toolkit';
import { getCountries } from 'libphonenumber-js/max';

const NAME_LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt'];

// Common spellings that the Unicode locale data lacks.
const COUNTRY_ALIASES: Partial<Record<CountryCode, string[]>> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: [
    'UK',
    'Great Britain',
    'England',
    'Scotland',
    'Wales',
    'Northern Ireland',
  ],
  HK: ['Hong Kong'],
  KR: ['Korea', 'Korea, Republic of'],
  NL: ['Holland', 'The Netherlands'],
  RU: ['Russian Federation'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

function normalizeCountryName(name: string): string {
  return deburr(name.replaceAll('&', 'and'))
    .toLowerCase()
    .replace(/\P{L}/gu, '');
}

function listCountryNames(countryCode: CountryCode): string[] {
  const nativeLanguage = new Intl.Locale(`und-${countryCode}`).maximize()
    .language;
  const translatedNames = [...NAME_LANGUAGES, nativeLanguage].map(
    language =>
      new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ??
      countryCode,
  );
  return [
    countryCode,
    ...translatedNames,
    ...(COUNTRY_ALIASES[countryCode] ?? []),
  ];
}

const COUNTRY_CODES_BY_NAME = new Map(
  getCountries().flatMap(countryCode =>
    listCountryNames(countryCode).map(
      name => [normalizeCountryName(name), countryCode] as const,
    ),
  ),
);

/** Reads a CRM's free-text country field, such as "U.S.A.", "DE" or "Österreich". */
export function findCountryCode(
  countryText: string | null,
): CountryCode | undefined {
  return countryText
    ? COUNTRY_CODES_BY_NAME.get(normalizeCountryName(countryText))
    : undefined;
}
