import { compact, deburr } from 'es-toolkit';

/** Returns `text` in lower case and without accents, the form in which words are compared. */
export function foldText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Returns the folded words of `text`. An abbreviation such as "S.p.A." or "A/S" is one word. */
export function listWords(text: string): string[] {
  return compact(
    foldText(text)
      .replace(/\b([a-z])[./](?=[a-z]\b)/g, '$1')
      .replace(/['’]/g, '')
      .split(/[^a-z0-9]+/),
  );
}

export function joinWords(text: string): string {
  return listWords(text).join('');
}

export function createWordSet(wordList: string): Set<string> {
  return new Set(listWords(wordList));
}

export function hasWordFrom(text: string, wordSet: Set<string>): boolean {
  return listWords(text).some(word => wordSet.has(word));
}

export function hasOnlyWordsFrom(
  text: string,
  ...wordSets: Set<string>[]
): boolean {
  const words = listWords(text);
  return (
    words.length > 0 &&
    words.every(word => wordSets.some(wordSet => wordSet.has(word)))
  );
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** What separates two items that are printed on one line. */
export const ITEM_SEPARATOR = /\s*[|•·▪●]\s*|\s{3,}|\s\/\/\s/;
