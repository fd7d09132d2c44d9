import {
  findPhoneCountry,
  isMobileNumber,
  parsePhoneNumbers,
  regionCodeSchema,
  type CountryCode,
} from '@afterdial/contracts';
import { compact } from 'es-toolkit';
import { listCardDomains } from './findCardEmail';
import { ADDRESS_WORDS } from './vocabulary';
import {
  createWordSet,
  hasOnlyWordsFrom,
  hasWordFrom,
  listWords,
} from './words';

type NumberKind = 'mobile' | 'direct' | 'work' | 'excluded';

const MOBILE_LABELS = createWordSet(`
  m c mob mobile mobil mobiel movil cell cel celular cellulare cellular handy portable port gsm hp
  telemovel tlm kom cep whatsapp iphone
`);
const DIRECT_LABELS = createWordSet(
  'd dd ddi did dir direct direkt directo durchwahl',
);
const VOICE_LABELS = createWordSet(
  't p ph tel phone telephone telefon telefono telefone fon tlf',
);
const OFFICE_LABELS = createWordSet('o office work main');
const FAX_LABELS = createWordSet(
  'f fx fax faks telefax facsimile telecopie telecopieur telec pager',
);
const REGISTRATION_LABELS = createWordSet(`
  vat tax ein abn acn gst gstin ust idnr hrb siret siren tva iva cif nif cnpj kvk btw nip org reg
  iban lic license licence nmls dre npi id
`);
const LABELS = [
  MOBILE_LABELS,
  DIRECT_LABELS,
  VOICE_LABELS,
  OFFICE_LABELS,
  FAX_LABELS,
];

/** Country domains that are sold worldwide and say nothing about a card's country. */
const GENERIC_COUNTRY_DOMAINS = createWordSet(
  'io co ai me tv ly fm cc gg sh so to ag',
);

/** A longer line without a number ends a column of labels. */
const MAX_LABEL_LENGTH = 7;
const NUMBER_PATTERN = /((?:\(?\+ ?)?\(?\d[\d ()./-]{5,}\d)/;
const NORTH_AMERICAN_FORMAT = /^(?:1\D)?\(?[2-9]\d\d\D{1,2}\d{3}\D\d{4}$/;

interface PrintedNumber {
  text: string;
  kind: NumberKind;
}

function classifyLabel(label: string): NumberKind {
  if (hasWordFrom(label, FAX_LABELS)) {
    // "Tel/Fax" is one line for both.
    return hasWordFrom(label, VOICE_LABELS) && /[/&+]/.test(label)
      ? 'work'
      : 'excluded';
  }
  if (hasWordFrom(label, REGISTRATION_LABELS)) {
    return 'excluded';
  }
  if (hasWordFrom(label, MOBILE_LABELS)) {
    return 'mobile';
  }
  if (hasWordFrom(label, DIRECT_LABELS)) {
    return 'direct';
  }
  return ADDRESS_WORDS.has(listWords(label).at(-1) ?? '') ? 'excluded' : 'work';
}

/** Replaces the letters and dashes that the recognizer confuses with digits and hyphens. */
function repairDigits(line: string): string {
  return line
    .normalize('NFKC')
    .replace(/[‐-―−]|(?<=\d)[·•](?=\d)/g, '-')
    .replace(/(?<=[\d(][\d ).-]?[ -]?)[\dOoIl]*\d[\dOoIl]*\b/g, digits =>
      digits.replace(/o/gi, '0').replace(/[Il]/g, '1'),
    );
}

function listPrintedNumbers(lines: string[]): PrintedNumber[] {
  const numbers: PrintedNumber[] = [];
  // A column of labels is recognized as lines of its own, before the column of numbers.
  const columnLabels: string[] = [];
  for (const line of lines) {
    if (hasOnlyWordsFrom(line, ...LABELS)) {
      columnLabels.push(line);
      continue;
    }
    // Text and numbers alternate, beginning and ending with text.
    const parts = repairDigits(line).split(NUMBER_PATTERN);
    const hasTrailingLabels =
      listWords(parts[0] ?? '').length === 0 &&
      hasOnlyWordsFrom(parts.at(-1) ?? '', ...LABELS);
    for (let index = 1; index < parts.length; index += 2) {
      const bracketedLabel = /^\s*\(\D+?\)/.exec(parts[index + 1] ?? '')?.[0];
      const label =
        bracketedLabel ?? parts[hasTrailingLabels ? index + 1 : index - 1];
      numbers.push({
        text: parts[index] ?? '',
        kind: classifyLabel(label?.trim() || (columnLabels.shift() ?? '')),
      });
    }
    if (parts.length === 1 && line.length > MAX_LABEL_LENGTH) {
      columnLabels.length = 0;
    }
  }
  return numbers;
}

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
    otherNumbers.find(({ kind }) => kind === 'direct') ?? otherNumbers[0];
  return { mobile: mobile?.e164 ?? '', work: work?.e164 ?? '' };
}
