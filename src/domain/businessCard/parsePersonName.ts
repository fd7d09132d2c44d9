import { dropRightWhile, dropWhile, takeWhile } from 'es-toolkit';
import {
  GIVEN_NAMES,
  HONORIFICS,
  IBERIAN_SURNAMES,
  KOREAN_SURNAMES,
  LEADING_SURNAMES,
  NAME_SUFFIXES,
  SURNAME_PARTICLES,
} from './nameVocabulary';
import { hasOnlyWordsFrom, isUpperCase, joinWords } from './words';

const NAME_TOKEN = /^\p{L}[\p{L}'’.-]*$/u;
const MAX_TOKEN_COUNT = 6;

export interface PersonName {
  firstName: string;
  lastName: string;
  /** True when an honorific or a degree was printed with the name. */
  hasAffix: boolean;
}

export function isParticle(token: string): boolean {
  return SURNAME_PARTICLES.has(joinWords(token));
}

function isInitial(token: string): boolean {
  return /^(?:\p{Lu}\.)+$|^[A-Z]$/u.test(token);
}

function isSuffix(token: string): boolean {
  return NAME_SUFFIXES.has(joinWords(token));
}

/** Restores the usual case of a name that is printed all in capitals or all in lower case. */
function restoreCase(token: string): string {
  if (
    isInitial(token) ||
    (!isUpperCase(token) && token !== token.toLowerCase())
  ) {
    return token;
  }
  return token
    .replace(
      /(\p{L})(\p{L}*)/gu,
      (_, initial: string, rest: string) =>
        initial.toUpperCase() + rest.replace(/İ/g, 'i').toLowerCase(),
    )
    .replace(/^Mc(\p{L})/u, (_, letter: string) => `Mc${letter.toUpperCase()}`);
}

function formatSurname(tokens: string[]): string {
  return tokens
    .map((token, index) => {
      if (
        index === tokens.length - 1 ||
        !(isParticle(token) || token === 'y')
      ) {
        return restoreCase(token);
      }
      return isUpperCase(token) && token.length > 1
        ? token.toLowerCase()
        : token;
    })
    .join(' ');
}

/** Returns how many leading tokens are the surname, as in "DUPONT Marie", "Dupont, Marie" and "Wang Wei". */
function countLeadingSurnameTokens(tokens: string[]): number {
  const commaIndex = tokens
    .slice(0, -1)
    .findIndex(token => token.endsWith(','));
  if (commaIndex >= 0) {
    return commaIndex + 1;
  }
  const capitalTokens = takeWhile(
    tokens,
    token => isUpperCase(token) && !isInitial(token),
  );
  if (!tokens.every(isUpperCase) && capitalTokens.join('').length > 2) {
    return capitalTokens.length;
  }
  const firstWord = joinWords(tokens[0] ?? '');
  const lastToken = tokens.at(-1) ?? '';
  const isSurnameLast =
    LEADING_SURNAMES.has(joinWords(lastToken)) ||
    (isUpperCase(lastToken) && capitalTokens.length === 0);
  const isKorean =
    KOREAN_SURNAMES.has(firstWord) && /^\w{2,5}-\w{2,5}$/.test(lastToken);
  return !isSurnameLast && (LEADING_SURNAMES.has(firstWord) || isKorean)
    ? 1
    : 0;
}

function findSurnameIndex(tokens: string[], localPart: string): number {
  const lastIndex = tokens.length - 1;
  const lastWord = joinWords(tokens[lastIndex] ?? '');
  const index = tokens.findIndex((token, tokenIndex) => {
    const word = joinWords(token);
    if (tokenIndex === 0 || isInitial(token) || GIVEN_NAMES.has(word)) {
      return false;
    }
    const isSurnameInLocalPart =
      (localPart.endsWith(word) && !localPart.includes(lastWord)) ||
      localPart.replace('-', '').endsWith(`.${word}${lastWord}`);
    return (
      isParticle(token) ||
      IBERIAN_SURNAMES.has(word) ||
      word.endsWith('ez') ||
      isSurnameInLocalPart
    );
  });
  return index >= 0 ? index : lastIndex;
}

function removeAffixes(tokens: string[]): string[] {
  // Before a full name, any abbreviation other than an initial is an honorific.
  const nameAndSuffixes = dropWhile(
    tokens,
    (token, index) =>
      hasOnlyWordsFrom(token, HONORIFICS) ||
      (/^\p{L}{2,}\./u.test(token) && index < tokens.length - 2),
  );
  // After a full name and a comma, any abbreviation is a qualification.
  const commaIndex = nameAndSuffixes.findIndex(
    (token, index) =>
      index > 0 &&
      token.endsWith(',') &&
      /^\p{Lu}\S{0,3}\p{Lu}\S?$/u.test(nameAndSuffixes[index + 1] ?? ''),
  );
  return dropRightWhile(
    commaIndex > 0 ? nameAndSuffixes.slice(0, commaIndex + 1) : nameAndSuffixes,
    isSuffix,
  );
}

/** Splits `text` into given name and surname, or returns null when it does not have the shape of a name. */
export function parsePersonName(
  text: string,
  localPart: string,
): PersonName | null {
  // Nicknames and pronouns are in quotes or brackets.
  const printedTokens = text
    .replace(/\(.*?\)|["“].*?["”]/g, ' ')
    .trim()
    .split(/\s+/);
  const punctuatedTokens = removeAffixes(printedTokens);
  const tokens = punctuatedTokens.map(token => token.replace(/,$/, ''));
  const hasNameCase =
    text === text.toLowerCase() ||
    tokens.every(
      token =>
        token !== token.toLowerCase() || isParticle(token) || token === 'y',
    );
  if (
    tokens.length < 2 ||
    tokens.length > MAX_TOKEN_COUNT ||
    !hasNameCase ||
    !tokens.every(token => NAME_TOKEN.test(token))
  ) {
    return null;
  }

  const leadingCount = countLeadingSurnameTokens(punctuatedTokens);
  const surnameIndex = findSurnameIndex(tokens, localPart);
  const [givenTokens, surnameTokens] =
    leadingCount > 0
      ? [tokens.slice(leadingCount), tokens.slice(0, leadingCount)]
      : [tokens.slice(0, surnameIndex), tokens.slice(surnameIndex)];
  const spelledTokens = givenTokens.filter(token => !isInitial(token));
  return {
    firstName: (spelledTokens.length > 0 ? spelledTokens : givenTokens)
      .map(restoreCase)
      .join(' '),
    lastName: formatSurname(surnameTokens),
    hasAffix:
      printedTokens[0] !== punctuatedTokens[0] || printedTokens.some(isSuffix),
  };
}
