import { parseDigits } from 'libphonenumber-js/max';

/** Digits and punctuation that hold one or more numbers, and the extension written after them. */
interface DigitSequence {
  text: string;
  extension?: string;
}

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
const DASHES = /[\u2010-\u2015\u2212\u30FC]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Codes that hide or show the caller's number, or suspend call waiting, for one call. */
const PER_CALL_CODES = /(?:[*#]31[*#]|\*(?:23|67|70|82)#?)[, ]*(?=[*#+(\d])/g;

/** Without its country code, the rest of the number would be read as a national one. */
const COUNTRY_CODE_AND_SEPARATOR = /((?:\+|^00)\d{1,3})[^\d+]+/g;

/** Digits that belong to no number, but would lengthen one or be read as one. */
const UNRELATED_DIGITS = new RegExp(
  Object.values({
    isoDate: /(?<![\d+./-])20\d\d-[01]\d-[0-3]\d\b/,
    date: /(?<![\d+./-])[0-3]?\d[./][0-3]?\d[./]20\d\d\b/,
    hoursOrOrdinal:
      / (?:24\/7|(?:\d\d?[:-]){0,3}\d\d?(?:am|pm|h|st|nd|rd|th))\b/,
    listMarker: /^[1-9][.)] |(?:tel|phone|mobile|cell)[1-9] /,
    identifier: /\b(?:id|pin|passcode|acct|account)[ .:#]*\d[\d -]*/,
    url: /https?:\S+/,
    spreadsheetNumber: /^\d[.,]\d+e\+?\d+$|(?<=^\d+)\.0$/,
  })
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

const EXTENSION_LABELS = [
  'ext(?:n|en[st]i[oó]n)?',
  'e?xt?',
  '[#*]',
  'opt(?:ion)?',
  'press',
  'poste',
  'dw',
  'durchwahl',
  'app',
  'int(?:erno)?',
  'anexo',
  'ramal',
  'toestel',
  'wew',
  'доб',
  '内線',
  '分机',
  '转',
];

const DIGITS = /\+?\d[\d ()./-]*/;
const LABELED_EXTENSION = new RegExp(
  `[,;]? ?(?:${EXTENSION_LABELS.join('|')})[ .:=#-]*(\\d{1,9})(?![.-]?\\d)`,
);
/** A pause is `,` or `p`, and a wait `;` or `w`. Seven digits or more after one are another number. */
const PAUSE_BEFORE_EXTENSION = /[,;pw] ?(?!(?:[ ()./-]*\d){7})/;
/** A conference PIN can be as long as a number, but follows two pauses or ends with `#`. */
const PAUSE_BEFORE_PIN = /[,;pw]{2,9}|[,;pw](?=\d+#)/;
/** Excludes the start of text such as "2nd floor" or "9-5". */
const TONES = /((?:[\d*#][\d*#,;pw]{0,38})?[\d*#])(?![\d*#a-z]|[.:-]\d)/;
const PAUSED_EXTENSION = `(?:${PAUSE_BEFORE_EXTENSION.source}|${PAUSE_BEFORE_PIN.source})${TONES.source}`;
const DIGIT_SEQUENCE = new RegExp(
  `(${DIGITS.source})(?:${LABELED_EXTENSION.source}|${PAUSED_EXTENSION})?`,
  'g',
);

/** Returns lower-case text with ASCII digits and punctuation, and without per-call codes such as `*67`. */
export function normalizePhoneText(phoneText: string): string {
  return phoneText
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(ARABIC_DIGITS, digit => parseDigits(digit))
    .replace(/[ \t_·•]+/g, ' ')
    .replace(/\[(\d+)]/g, '($1)')
    .replace(/\+[ (]+/g, '+')
    .replace(COUNTRY_CODE_AND_SEPARATOR, '$1 ')
    .replace(PER_CALL_CODES, '');
}

export function findDigitSequences(phoneText: string): DigitSequence[] {
  return Array.from(
    normalizePhoneText(phoneText)
      .replace(UNRELATED_DIGITS, '\n')
      .matchAll(DIGIT_SEQUENCE),
    ([, text = '', labeledExtension, tones]) => ({
      text,
      extension: labeledExtension ?? tones?.replace(/[;pw]/g, ','),
    }),
  );
}

/** Mexico retired the prefixes 1, 01, 044 and 045, and Brazil gave mobile numbers a ninth digit. */
export function replaceRetiredFormat(e164: string): string {
  return e164
    .replace(/^\+52(?:0?1|04[45])(\d{10})$/, '+52$1')
    .replace(/^\+55\d{2}(?=(?:[689]\d|7[1-6])\d{6}$)/, '$&9');
}
