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

export type SearchIndex<Item> = ReadonlyArray<{
  item: Item;
  text: string;
  /** Each word follows a space. */
  keywords: string;
}>;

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

/** Folds each item's text and each distinct keyword once, so that a keystroke costs only substring comparisons. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  listKeywords: (item: Item) => string[] = () => [],
): SearchIndex<Item> {
  const foldedKeywords = new Map<string, string>();
  function foldKeyword(keyword: string): string {
    const folded = foldedKeywords.get(keyword) ?? ` ${foldForSearch(keyword)}`;
    foldedKeywords.set(keyword, folded);
    return folded;
  }

  return items.map(item => ({
    item,
    text: foldForSearch(getText(item)),
    keywords: listKeywords(item).map(foldKeyword).join(''),
  }));
}

/**
 * Returns the items in which every word of `query` is part of the text, or starts a keyword with or
 * without its plural s. Items whose text starts with `query` come first, and those that need a keyword
 * last; otherwise the order of `index` is kept.
 */
export function searchIndex<Item>(
  index: SearchIndex<Item>,
  query: string,
): Item[] {
  const foldedQuery = foldForSearch(query);
  const terms = foldedQuery.split(' ').map(word => ({
    word,
    keywordPrefix: ` ${word.replace(/(.{3})s$/, '$1')}`,
  }));
  const prefixMatches: Item[] = [];
  const textMatches: Item[] = [];
  const keywordMatches: Item[] = [];
  for (const { item, text, keywords } of index) {
    if (text.startsWith(foldedQuery)) {
      prefixMatches.push(item);
    } else if (terms.every(({ word }) => text.includes(word))) {
      textMatches.push(item);
    } else if (
      terms.every(
        ({ word, keywordPrefix }) =>
          text.includes(word) || keywords.includes(keywordPrefix),
      )
    ) {
      keywordMatches.push(item);
    }
  }
  return prefixMatches.concat(textMatches, keywordMatches);
}
