import { ADDRESS_WORDS } from './vocabulary';
import {
  createWordSet,
  hasOnlyWordsFrom,
  hasWordFrom,
  ITEM_SEPARATOR,
  listWords,
} from './words';

type NumberKind = 'mobile' | 'direct' | 'work' | 'excluded';

const MOBILE_LABELS = createWordSet(`
  m c mob mobile mobil mobiel movil cell cel celular cellulare cellulaire cellular handy portable port gsm hp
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
  'f fx fax efax faks faxnummer telefax facsimile telecopie telecopieur telec pager',
);
const REGISTRATION_LABELS = createWordSet(`
  vat tax ein abn acn gst gstin ust idnr hrb siret siren tva iva cif nif cnpj kvk btw nip org reg
  iban lic license licence nmls dre npi id
`);
const LABELS = new Set([
  ...MOBILE_LABELS,
  ...DIRECT_LABELS,
  ...VOICE_LABELS,
  ...OFFICE_LABELS,
  ...FAX_LABELS,
]);
const NUMBER_WORDS = createWordSet('no nr number');

/** A longer line without a number ends a column of labels. */
const MAX_LABEL_LENGTH = 7;
const NUMBER_PATTERN = /((?:\(?\+ ?)?\(?\d[\d ()./-]{5,}\d)/;

interface LabeledNumber {
  text: string;
  label: string;
}

export interface PrintedNumber {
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

function isLabel(text: string): boolean {
  return (
    hasWordFrom(text, LABELS) && hasOnlyWordsFrom(text, LABELS, NUMBER_WORDS)
  );
}

function startsWithAddressWord(text: string): boolean {
  const [firstItem = ''] = text.split(ITEM_SEPARATOR);
  return ADDRESS_WORDS.has(listWords(firstItem)[0] ?? '');
}

/** Returns the numbers of one line, each with the text that labels it or "". */
function listLineNumbers(line: string): LabeledNumber[] {
  // Text and numbers alternate, beginning and ending with text.
  const parts = repairDigits(line).split(NUMBER_PATTERN);
  const hasTrailingLabels =
    !hasWordFrom(parts[0] ?? '', LABELS) &&
    (parts.at(-1) ?? '').split(ITEM_SEPARATOR).some(isLabel);
  const numbers: LabeledNumber[] = [];
  for (let index = 1; index < parts.length; index += 2) {
    const nextText = parts[index + 1] ?? '';
    if (startsWithAddressWord(nextText)) {
      continue;
    }
    const bracketedLabel = /^\s*\(\D+?\)/.exec(nextText)?.[0];
    const label =
      bracketedLabel ?? parts[hasTrailingLabels ? index + 1 : index - 1];
    numbers.push({ text: parts[index] ?? '', label: label?.trim() ?? '' });
  }
  return numbers;
}

/** A column of labels is recognized as lines of its own, before or after its numbers. They pair up in order. */
export function listPrintedNumbers(lines: string[]): PrintedNumber[] {
  const numbers: LabeledNumber[] = [];
  let columnLabels: string[] = [];
  let columnNumbers: LabeledNumber[] = [];
  for (const line of lines) {
    const lineNumbers = listLineNumbers(line);
    numbers.push(...lineNumbers);
    columnNumbers.push(...lineNumbers.filter(({ label }) => label === ''));
    if (isLabel(line)) {
      columnLabels.push(line);
    } else if (lineNumbers.length === 0 && line.length > MAX_LABEL_LENGTH) {
      columnLabels = [];
      columnNumbers = [];
    }
    for (const [index, number] of columnNumbers.entries()) {
      number.label = columnLabels[index] ?? '';
    }
  }
  return numbers.map(({ text, label }) => ({
    text,
    kind: classifyLabel(label),
  }));
}
