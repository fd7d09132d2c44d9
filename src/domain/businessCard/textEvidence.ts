import {
  LEGAL_FORMS,
  ORGANIZATION_WORDS,
  ROLE_SUFFIX,
  ROLE_WORDS,
  SLOGAN_WORDS,
} from './vocabulary';
import { hasWordFrom, listWords } from './words';

export function hasRole(text: string): boolean {
  return listWords(text).some(
    word => ROLE_WORDS.has(word) || ROLE_SUFFIX.test(word),
  );
}

export function hasLegalForm(text: string): boolean {
  const words = listWords(text.replace(/z o\. ?o\./i, 'zoo'));
  return words.length > 1 && LEGAL_FORMS.has(words.at(-1) ?? '');
}

export function isSlogan(text: string): boolean {
  return (
    !hasLegalForm(text) &&
    (hasWordFrom(text, SLOGAN_WORDS) || /^["“]|[a-z]{4}[.!?]$/i.test(text))
  );
}

/** Returns 1 when `text` spells one of `domainNames`, less for a partial match or its initials, else 0. */
export function scoreDomainMatch(text: string, domainNames: string[]): number {
  const words = listWords(text).filter(
    word => !LEGAL_FORMS.has(word) && !['the', 'and', 'of'].includes(word),
  );
  const [firstWord = ''] = words;
  const joinedWords = words.join('');
  const initials = words.map(word => word[0]).join('');
  if (domainNames.includes(joinedWords)) {
    return 1;
  }
  const isPartialMatch = domainNames.some(
    name =>
      (name.length > 3 && joinedWords.includes(name)) ||
      (firstWord.length > 2 && name.startsWith(firstWord)) ||
      (initials.length > 2 && name.startsWith(initials)),
  );
  return isPartialMatch ? 0.75 : 0;
}

export function hasCompanyEvidence(
  text: string,
  domainNames: string[],
): boolean {
  return (
    hasLegalForm(text) ||
    hasWordFrom(text, ORGANIZATION_WORDS) ||
    scoreDomainMatch(text, domainNames) > 0
  );
}
