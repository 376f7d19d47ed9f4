import { foldCase } from './text';

const IGNORED_CHARACTER = /[\p{Mn}\p{Cf}'`´‘’ʼ′]|(?!\p{White_Space})\p{Cc}/gu;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Letters that users type without their stroke or ligature, and that Unicode does not decompose. */
const baseLetters: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
};

export type SearchIndex<Item> = ReadonlyArray<{ item: Item; text: string }>;

function foldUnicode(text: string): string {
  const unaccentedText = text.normalize('NFKD').replace(IGNORED_CHARACTER, '');
  return foldCase(unaccentedText).replace(
    /[æđıłøœ]/g,
    letter => baseLetters[letter] ?? letter,
  );
}

/** Removes the differences that a search ignores: case, accents, apostrophes, format characters and spacing. */
export function foldForSearch(text: string): string {
  // This precedes NFKD, which would turn U+00B4 into a space and an accent.
  const strippedText = text.replace(IGNORED_CHARACTER, '');
  // Hermes leaves normalization to the platform, which is slow for thousands of names.
  const foldedText = PRINTABLE_ASCII.test(strippedText)
    ? strippedText.toLowerCase()
    : foldUnicode(strippedText);
  return foldedText.replace(/\p{White_Space}+/gu, ' ').trim();
}

/** Folds each item's text once, so that a keystroke costs only substring comparisons. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  return items.map(item => ({ item, text: foldForSearch(getText(item)) }));
}

/**
 * Returns the items that contain every word of `query`. Items that start with `query` come first;
 * otherwise the order of `index` is kept.
 */
export function searchIndex<Item>(
  index: SearchIndex<Item>,
  query: string,
): Item[] {
  const foldedQuery = foldForSearch(query);
  const words = foldedQuery.split(' ');
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const { item, text } of index) {
    if (text.startsWith(foldedQuery)) {
      prefixMatches.push(item);
    } else if (words.every(word => text.includes(word))) {
      otherMatches.push(item);
    }
  }
  return prefixMatches.concat(otherMatches);
}
