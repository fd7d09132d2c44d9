import { normalizePhoneText, replaceRetiredFormat } from './phoneText.ts';

/** Returns `dialedText` without per-call codes, punctuation and the tones after a pause. */
function getDialedNumber(dialedText: string): string {
  return normalizePhoneText(dialedText)
    .replace(/[ ()./-]/g, '')
    .replace(/^([+*#\d]+)[,;pw][\d*#,;pw]*$/, '$1');
}

/** Returns a key that is equal for two formats of one number. `phone` is E.164, or text that did not parse. */
export function getPhoneMatchKey(phone: string): string {
  const number = /^\+\d+$/.test(phone) ? phone : getDialedNumber(phone);
  // An Argentine mobile number is written with and without the 9.
  return replaceRetiredFormat(number).replace(/^\+549/, '+54');
}

/** Returns each E.164 form in which a network can present the number with `matchKey`. */
export function listPresentedNumbers(matchKey: string): string[] {
  return matchKey.startsWith('+54')
    ? [matchKey, matchKey.replace('+54', '+549')]
    : [matchKey];
}

/** Returns a key that is equal for an extension with and without menu choices: "1,136#" and "136". */
export function getExtensionMatchKey(extension: string): string {
  return extension.replace(/^(?:[\d*#],+)+(?=\d{2})/, '').replace(/[#,]+$/, '');
}

/** True for emergency numbers, short codes and carrier commands such as `*86` or `**21*2025550142#`. */
export function isServiceNumber(dialedText: string): boolean {
  // Android reports a hidden caller as a negative number.
  return (
    !dialedText.startsWith('-') &&
    /^(?:\+?\d{1,6}#?|[*#][\d*#+]*)$/.test(getDialedNumber(dialedText))
  );
}
