const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const WHITE_SPACE = /\p{White_Space}/u;
const INVISIBLE_CHARACTER = /[\p{White_Space}\p{Cf}]/u;
const CONTROL_CHARACTER = /(?![\n\t])[\p{Cc}\p{Cs}]/u;
const DECIMAL_DIGIT = /\p{Nd}/u;
/** The hyphen key of a Japanese keyboard types U+30FC. */
const DASH = /[\p{Pd}\u2212\u30fc]/gu;
const DOTLESS_I = '\u0131';

function trimMatching(text: string, character: RegExp): string {
  const codePoints = Array.from(text);
  let start = 0;
  let end = codePoints.length;
  while (start < end && character.test(codePoints[start])) {
    start += 1;
  }
  while (end > start && character.test(codePoints[end - 1])) {
    end -= 1;
  }
  return codePoints.slice(start, end).join('');
}

/** Trims white space and format characters, such as the direction marks around pasted text. */
export function trimInvisible(text: string): string {
  return trimMatching(text, INVISIBLE_CHARACTER);
}

/**
 * Returns `text` in NFC, trimmed of Unicode white space, with a line feed for each line break.
 * Text without a visible character becomes empty.
 */
export function normalizeParagraphs(text: string): string {
  if (trimInvisible(text) === '') {
    return '';
  }
  const withLineFeeds = text.replace(LINE_BREAK, '\n');
  return trimMatching(withLineFeeds, WHITE_SPACE).normalize('NFC');
}

/** Returns `text` in NFC, trimmed, with each run of line breaks and tabs replaced by one space. */
export function normalizeLine(text: string): string {
  return normalizeParagraphs(text).replace(/[\n\t]+/g, ' ');
}

/** `normalizeLine` for the name of a person or an institution: each run of white space becomes one space. */
export function normalizeName(text: string): string {
  return normalizeLine(text).replace(/\p{White_Space}+/gu, ' ');
}

/** Reports a control character other than line feed and tab, or an unpaired surrogate. */
export function hasControlCharacter(normalizedText: string): boolean {
  return CONTROL_CHARACTER.test(normalizedText);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/**
 * Returns a key that is equal for two strings exactly when their full Unicode case foldings are.
 * The round trip through upper case expands ß and ligatures; only dotless i must be kept out of it.
 */
export function foldCase(text: string): string {
  return text
    .normalize('NFD')
    .split(DOTLESS_I)
    .map(part => part.toLowerCase().toUpperCase().toLowerCase())
    .join(DOTLESS_I)
    .replace(/ς/g, 'σ')
    .normalize('NFC');
}

/** Converts full-width characters, digits and dashes to ASCII, and removes format characters. */
export function normalizeNumericText(text: string): string {
  return convertDigitsToAscii(text.normalize('NFKC'))
    .replace(DASH, '-')
    .replace(/\p{Cf}/gu, '');
}

/** Replaces the decimal digits of every script with ASCII digits. */
function convertDigitsToAscii(text: string): string {
  return text.replace(/\p{Nd}/gu, digit => {
    // Unicode encodes each script's digits as ten consecutive code points that start at zero.
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
      offset += 1;
    }
    return String(offset % 10);
  });
}

/** Keeps `text` on one line. For display only. */
export function makeSpacesNonBreaking(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
