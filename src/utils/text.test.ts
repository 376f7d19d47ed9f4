import fc from 'fast-check';
import { arbitraryText, assertProperty } from '../../test/properties';
import caseFoldingCases from '../../testdata/case-folding.json';
import textCases from '../../testdata/text.json';
import {
  countCodePoints,
  foldCase,
  hasControlCharacter,
  normalizeLine,
  normalizeParagraphs,
} from './text';

function rejectControlCharacters(text: string): string | null {
  return hasControlCharacter(text) ? null : text;
}

describe('normalizeLine', () => {
  test.each(textCases)('agrees with the server: $note', ({ input, line }) => {
    expect(rejectControlCharacters(normalizeLine(input))).toBe(line);
  });

  test('is idempotent', () => {
    assertProperty(
      fc.property(arbitraryText, text => {
        expect(normalizeLine(normalizeLine(text))).toBe(normalizeLine(text));
      }),
    );
  });

  test('leaves no line break', () => {
    assertProperty(
      fc.property(arbitraryText, text => {
        expect(normalizeLine(text)).not.toMatch(/[\n\r\u0085\u2028\u2029]/);
      }),
    );
  });

  test('gives composed and decomposed text the same result', () => {
    assertProperty(
      fc.property(arbitraryText, text => {
        expect(normalizeLine(text.normalize('NFD'))).toBe(normalizeLine(text));
      }),
    );
  });
});

describe('normalizeParagraphs', () => {
  test.each(textCases)('agrees with the server: $note', testCase => {
    expect(rejectControlCharacters(normalizeParagraphs(testCase.input))).toBe(
      testCase.paragraphs,
    );
  });
});

describe('hasControlCharacter', () => {
  test('reports an unpaired surrogate, which UTF-8 cannot encode', () => {
    expect(hasControlCharacter('Main \ud83c Street')).toBe(true);
  });
});

describe('countCodePoints', () => {
  test('counts a character outside the Basic Multilingual Plane once', () => {
    expect(countCodePoints('𠮷野家')).toBe(3);
  });
});

describe('foldCase', () => {
  test.each(caseFoldingCases)(
    'agrees with the server: $note',
    ({ a, b, expected }) => {
      expect(foldCase(a) === foldCase(b)).toBe(expected === 'same');
    },
  );

  test('gives text and its lower case the same key', () => {
    assertProperty(
      fc.property(arbitraryText, text => {
        expect(foldCase(text.toLowerCase())).toBe(foldCase(text));
      }),
    );
  });
});
