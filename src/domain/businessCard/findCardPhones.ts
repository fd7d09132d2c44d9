import {
  findPhoneCountry,
  isMobileNumber,
  parsePhoneNumbers,
  regionCodeSchema,
  type CountryCode,
} from '@afterdial/contracts';
import { compact } from 'es-toolkit';
import { listCardDomains } from './findCardEmail';
import { listPrintedNumbers, type PrintedNumber } from './listPrintedNumbers';
import { createWordSet } from './words';

/** Country domains that are sold worldwide and say nothing about a card's country. */
const GENERIC_COUNTRY_DOMAINS = createWordSet(
  'io co ai me tv ly fm cc gg sh so to ag',
);

const NORTH_AMERICAN_FORMAT = /^(?:1\D)?\(?[2-9]\d\d\D{1,2}\d{3}\D\d{4}$/;
const NORTH_AMERICAN_TOLL_FREE = /^\+18(?:00|33|44|55|66|77|88)/;

function findCardCountry(
  lines: string[],
  numbers: PrintedNumber[],
  regionCode: CountryCode,
): CountryCode | undefined {
  const numberCountries = numbers
    .filter(({ text }) => text.includes('+'))
    .flatMap(({ text }) => parsePhoneNumbers(text, regionCode))
    .map(({ e164 }) => findPhoneCountry(e164));
  const domainCountries = listCardDomains(lines)
    .map(domain => domain.split('.').at(-1) ?? '')
    .filter(suffix => !GENERIC_COUNTRY_DOMAINS.has(suffix))
    .map(
      suffix =>
        regionCodeSchema.safeParse(
          suffix === 'uk' ? 'GB' : suffix.toUpperCase(),
        ).data,
    );
  return compact([...numberCountries, ...domainCountries])[0];
}

/**
 * Returns a card's mobile number and its best other number in E.164, each "" when there is none.
 * A national number is read in the card's own country where the card shows one, otherwise in `regionCode`.
 */
export function findCardPhones(
  lines: string[],
  regionCode: CountryCode,
): { mobile: string; work: string } {
  const printedNumbers = listPrintedNumbers(lines);
  const cardCountry =
    findCardCountry(lines, printedNumbers, regionCode) ?? regionCode;
  const numbers = printedNumbers
    .filter(({ kind }) => kind !== 'excluded')
    .flatMap(({ text, kind }) => {
      const isLocal =
        NORTH_AMERICAN_FORMAT.test(text) && ['US', 'CA'].includes(regionCode);
      const parsedNumbers = (
        isLocal ? [regionCode, cardCountry] : [cardCountry, regionCode]
      )
        .map(country => parsePhoneNumbers(text, country))
        .find(candidates => candidates.length > 0);
      return (parsedNumbers ?? []).map(({ e164 }) => ({ e164, kind }));
    });

  const mobile =
    numbers.find(({ kind }) => kind === 'mobile') ??
    numbers.find(({ e164 }) => isMobileNumber(e164));
  const otherNumbers = numbers.filter(({ e164 }) => e164 !== mobile?.e164);
  const work =
    otherNumbers.find(({ kind }) => kind === 'direct') ??
    otherNumbers.find(({ e164 }) => !NORTH_AMERICAN_TOLL_FREE.test(e164)) ??
    otherNumbers[0];
  return { mobile: mobile?.e164 ?? '', work: work?.e164 ?? '' };
}
