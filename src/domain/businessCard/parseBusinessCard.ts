import type { CountryCode } from '@afterdial/contracts';
import { difference } from 'es-toolkit';
import type { OcrLine } from '../../types/OcrLine';
import { findCardEmail, getLocalPart, listCardDomains } from './findCardEmail';
import { findCardName } from './findCardName';
import { findCardPhones } from './findCardPhones';
import { findBestCandidate } from './scoring';
import {
  hasCompanyEvidence,
  hasLegalForm,
  hasRole,
  isSlogan,
  scoreDomainMatch,
} from './textEvidence';
import { listTextItems, type TextItem } from './textItems';
import {
  ADDRESS_WORDS,
  DEPARTMENT_WORDS,
  ORGANIZATION_WORDS,
  PUBLIC_DOMAIN_NAMES,
} from './vocabulary';
import { hasWordFrom, isUpperCase, joinWords } from './words';

const MIN_TITLE_SCORE = 2.5;
const MIN_COMPANY_SCORE = 1.5;
const PROFESSION_ENDING = /(?:ist|ian|er|or|eur|ant)$/i;

/** A field that the card does not show clearly is "". */
interface BusinessCard {
  firstName: string;
  lastName: string;
  company: string;
  title: string;
  /** In E.164: the mobile number where there is one, and never a fax. */
  phone: string;
  email: string;
}

/** Returns the parts of the card's domains that can spell its company, such as "verran" of verran.co.uk. */
function listDomainNames(lines: string[]): string[] {
  return listCardDomains(lines)
    .flatMap(domain =>
      domain.replace(/(?:\.(?:com?|org|net|ac))?\.\w+$/, '').split('.'),
    )
    .map(joinWords)
    .filter(name => !PUBLIC_DOMAIN_NAMES.has(name));
}

function findTitle(
  items: TextItem[],
  nameItems: TextItem[],
  domainNames: string[],
): TextItem | undefined {
  const hasCompany = items.some(({ text }) =>
    hasCompanyEvidence(text, domainNames),
  );
  const isBelowName = (index: number): boolean =>
    nameItems.some(item => item.index === index - 1);
  return findBestCandidate(items, MIN_TITLE_SCORE, ({ text, index }) => [
    [6, hasRole(text)],
    [2.5, !hasRole(text) && hasWordFrom(text, DEPARTMENT_WORDS)],
    [1.5, isBelowName(index)],
    [
      1,
      isBelowName(index) &&
        hasCompany &&
        !hasCompanyEvidence(text, domainNames),
    ],
    [1, PROFESSION_ENDING.test(text)],
    [-1, hasWordFrom(text, ORGANIZATION_WORDS)],
    [-4, isSlogan(text)],
    [-5, scoreDomainMatch(text, domainNames)],
    [-6, hasLegalForm(text)],
  ]);
}

function findCompany(
  items: TextItem[],
  hasName: boolean,
  domainNames: string[],
): TextItem | undefined {
  const isOnlyCandidate =
    hasName && items.filter(({ text }) => !isSlogan(text)).length === 1;
  return findBestCandidate(
    items,
    MIN_COMPANY_SCORE,
    ({ text, index, relativeHeight }) => [
      [6, scoreDomainMatch(text, domainNames)],
      [6, hasLegalForm(text)],
      [2.5, hasWordFrom(text, ORGANIZATION_WORDS)],
      [1.5, isOnlyCandidate],
      [1, text.includes('&')],
      [1, relativeHeight],
      [0.75, isUpperCase(text)],
      [0.75, hasName && index === 0],
      [-2, hasWordFrom(text, ADDRESS_WORDS)],
      [-2, hasRole(text) || hasWordFrom(text, DEPARTMENT_WORDS)],
      [-3, isSlogan(text)],
    ],
  );
}

/** Finds a person's details in the recognized lines of a business card, which can be in any order. */
export function parseBusinessCard(
  ocrLines: OcrLine[],
  regionCode: CountryCode,
): BusinessCard {
  const lines = ocrLines.map(line => line.text);
  const email = findCardEmail(lines);
  const { mobile, work } = findCardPhones(lines, regionCode);
  const domainNames = listDomainNames(lines);

  const items = listTextItems(ocrLines, domainNames);
  const name = findCardName(items, getLocalPart(email), domainNames);
  const nameItems = name?.items ?? [];
  const otherItems = difference(items, nameItems);
  const title = findTitle(otherItems, nameItems, domainNames);
  const company = findCompany(
    otherItems.filter(item => item !== title),
    name !== undefined,
    domainNames,
  );

  return {
    firstName: name?.firstName ?? '',
    lastName: name?.lastName ?? '',
    company: company?.text ?? '',
    title: title?.text ?? '',
    phone: mobile || work,
    email,
  };
}
