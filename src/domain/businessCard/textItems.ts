import type { OcrLine } from '../../types/OcrLine';
import { findWebsite } from './findCardEmail';
import { parsePersonName } from './parsePersonName';
import { hasLegalForm, hasRole, scoreDomainMatch } from './textEvidence';
import {
  ADDRESS_WORDS,
  DEPARTMENT_WORDS,
  LEGAL_FORMS,
  ORGANIZATION_WORDS,
  GEOGRAPHIC_WORDS,
} from './vocabulary';
import {
  hasOnlyWordsFrom,
  hasWordFrom,
  ITEM_SEPARATOR,
  listWords,
} from './words';

/** A piece of a card's text that may be the name, the title or the company. */
export interface TextItem {
  text: string;
  /** The position among the card's text items, in reading order. */
  index: number;
  /** From 0 for the card's smallest print to 1 for its largest; 0 when heights are unknown. */
  relativeHeight: number;
}

function isAddress(text: string): boolean {
  const hasHouseNumber =
    /\d/.test(text) &&
    (hasWordFrom(text, ADDRESS_WORDS) ||
      /^\d+,? |\s\d+[a-z]?(?:,|$)/.test(text));
  const hasStateCode =
    /^[^,]+, [A-Z]{2}$/.test(text) && listWords(text).length === 2;
  return (
    hasHouseNumber ||
    hasStateCode ||
    /\d{4}|\b\d[A-Z]{2}\b|\b\d[A-Z]\d\b/.test(text)
  );
}

function isContactDetail(text: string, domainNames: string[]): boolean {
  if (text.includes('@') || text.replace(/\D/g, '').length > 4) {
    return true;
  }
  if (hasLegalForm(text) && text.includes(' ')) {
    return false;
  }
  return (
    findWebsite(text) !== undefined ||
    (isAddress(text) && scoreDomainMatch(text, domainNames) < 1)
  );
}

/** Splits "Name, Title" and "Title at Company", but not "Director, Sales". */
function splitCombinedText(text: string, domainNames: string[]): string[] {
  for (const { index, 0: separator } of text.matchAll(
    /, | [-–—/@] | at (?!law)/gi,
  )) {
    const left = text.slice(0, index);
    const right = text.slice(left.length + separator.length);
    const isNameAndTitle =
      hasRole(right) &&
      !hasRole(left) &&
      !hasWordFrom(left, DEPARTMENT_WORDS) &&
      parsePersonName(left, '') !== null;
    const isTitleAndCompany =
      hasRole(left) &&
      !hasRole(right) &&
      (hasLegalForm(right) ||
        scoreDomainMatch(right, domainNames) > 0 ||
        separator === ' at ');
    if (isNameAndTitle || isTitleAndCompany) {
      return [left, ...splitCombinedText(right, domainNames)];
    }
  }
  return [text];
}

/** True when `text` is the rest of a title or a company name that begins with `previousText`. */
function isContinuation(
  previousText: string,
  text: string,
  domainNames: string[],
): boolean {
  if (/(?:&| of| and)$/i.test(previousText) || text.startsWith('& ')) {
    return true;
  }
  if (hasRole(previousText)) {
    return previousText.endsWith(',');
  }
  const isBrand = scoreDomainMatch(previousText, domainNames) > 0;
  return (
    (isBrand && hasOnlyWordsFrom(text, ORGANIZATION_WORDS, LEGAL_FORMS)) ||
    (isBrand && scoreDomainMatch(`${previousText} ${text}`, domainNames) === 1)
  );
}

/** Returns what a card says apart from its numbers and its email, web and postal addresses. */
export function listTextItems(
  ocrLines: OcrLine[],
  domainNames: string[],
): TextItem[] {
  const heights = ocrLines.flatMap(line => line.heightPx ?? []);
  const minHeightPx = Math.min(...heights);
  const heightRangePx = Math.max(...heights) - minHeightPx;
  const items: TextItem[] = [];

  for (const { text: lineText, heightPx = minHeightPx } of ocrLines) {
    const texts = lineText
      .replace(/[®™©]/g, '')
      .normalize('NFKC')
      .split(ITEM_SEPARATOR)
      .map(text =>
        text
          .replace(/^[^\p{L}\d"“&@]+/u, '')
          .replace(/\s+/g, ' ')
          .trim(),
      )
      .flatMap(text => splitCombinedText(text, domainNames))
      .filter(
        text =>
          /\p{L}\S?\p{L}|\d\p{Lu}/u.test(text) &&
          !isContactDetail(text, domainNames),
      );
    for (const text of texts) {
      const previousItem = items.at(-1);
      if (
        previousItem &&
        isContinuation(previousItem.text, text, domainNames)
      ) {
        previousItem.text += ` ${text}`;
      } else if (!hasOnlyWordsFrom(text, GEOGRAPHIC_WORDS)) {
        const relativeHeight =
          heightRangePx > 0 ? (heightPx - minHeightPx) / heightRangePx : 0;
        items.push({ text, index: items.length, relativeHeight });
      }
    }
  }
  return items;
}
