import { windowed } from 'es-toolkit';
import { GIVEN_NAMES } from './nameVocabulary';
import {
  isParticle,
  parsePersonName,
  type PersonName,
} from './parsePersonName';
import { findBestCandidate } from './scoring';
import {
  hasCompanyEvidence,
  hasLegalForm,
  hasRole,
  isSlogan,
  scoreDomainMatch,
} from './textEvidence';
import type { TextItem } from './textItems';
import {
  ADDRESS_WORDS,
  DEPARTMENT_WORDS,
  ORGANIZATION_WORDS,
  SHARED_LOCAL_PARTS,
} from './vocabulary';
import { hasWordFrom, joinWords, listWords } from './words';

const MIN_NAME_SCORE = 1.5;

interface NameCandidate extends PersonName {
  text: string;
  items: TextItem[];
}

/** Returns 1 when the email address's `localPart` has both parts of the name, less for one part or the initials, else 0. */
function scoreLocalPartMatch(
  { firstName, lastName }: PersonName,
  localPart: string,
): number {
  if (SHARED_LOCAL_PARTS.has(localPart)) {
    return 0;
  }
  // An address spells "Müller" as "mueller" or as "muller".
  const removeUmlautSpelling = (text: string): string =>
    text.replace(/([aou])e/g, '$1');
  const letters = removeUmlautSpelling(joinWords(localPart));
  const matchCount = [firstName, lastName].filter(part =>
    listWords(part).some(word =>
      word.length > 2
        ? letters.includes(removeUmlautSpelling(word))
        : listWords(localPart).includes(word),
    ),
  ).length;
  if (matchCount > 0) {
    return matchCount === 2 ? 1 : 0.7;
  }
  return joinWords(localPart) === joinWords(`${firstName[0]}${lastName[0]}`)
    ? 0.5
    : 0;
}

function isSingleName({ text }: TextItem): boolean {
  return text.split(' ').filter(token => !isParticle(token)).length === 1;
}

/** A name is on one line, or its given name and surname each have a line. */
function listCandidates(items: TextItem[], localPart: string): NameCandidate[] {
  const itemGroups = [
    ...items.map(item => [item]),
    ...windowed(items, 2).filter(pair => pair.every(isSingleName)),
  ];
  return itemGroups.flatMap(group => {
    const text = group.map(item => item.text).join(' ');
    const name = parsePersonName(text, localPart);
    return name ? [{ ...name, text, items: group }] : [];
  });
}

export function findCardName(
  items: TextItem[],
  localPart: string,
  domainNames: string[],
): NameCandidate | undefined {
  const hasCompany = items.some(({ text }) =>
    hasCompanyEvidence(text, domainNames),
  );
  return findBestCandidate(
    listCandidates(items, localPart),
    MIN_NAME_SCORE,
    candidate => {
      const { text } = candidate;
      const nextItem =
        items[Math.max(...candidate.items.map(item => item.index)) + 1];
      return [
        [7, scoreLocalPartMatch(candidate, localPart)],
        [3, candidate.hasAffix],
        [3, hasWordFrom(candidate.firstName, GIVEN_NAMES)],
        [2, nextItem !== undefined && hasRole(nextItem.text)],
        [1.5, Math.min(...candidate.items.map(item => item.relativeHeight))],
        [1.5, hasCompany],
        [-1, candidate.items.length > 1],
        [-2, hasWordFrom(text, ADDRESS_WORDS)],
        [-3, scoreDomainMatch(text, domainNames)],
        [-4, isSlogan(text)],
        [-6, hasRole(text) || hasWordFrom(text, DEPARTMENT_WORDS)],
        [-7, hasWordFrom(text, ORGANIZATION_WORDS)],
        [-9, hasLegalForm(text)],
      ];
    },
  );
}
