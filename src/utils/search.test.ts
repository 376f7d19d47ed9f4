import fc from 'fast-check';
import { arbitraryText, assertProperty } from '../../test/properties';
import searchCases from '../../testdata/search.json';
import { createSearchIndex, foldForSearch, searchIndex } from './search';

function searchNames(names: string[], query: string): string[] {
  return searchIndex(
    createSearchIndex(names, name => name),
    query,
  );
}

describe('foldForSearch', () => {
  test.each(searchCases)('agrees with the server: $note', testCase => {
    expect(foldForSearch(testCase.input)).toBe(testCase.expected);
  });
});

describe('searchIndex', () => {
  const names = ['Bank of Harbour', 'City Water', 'Harbour Bank'];

  test('returns every item for an empty query', () => {
    expect(searchNames(names, ' ')).toEqual(names);
  });

  test('matches words in any order', () => {
    expect(searchNames(names, 'water cit')).toEqual(['City Water']);
  });

  test('lists items that start with the query first', () => {
    expect(searchNames(names, 'harb')).toEqual([
      'Harbour Bank',
      'Bank of Harbour',
    ]);
  });

  test('finds any name by its decomposed lower case', () => {
    assertProperty(
      fc.property(arbitraryText, name => {
        expect(
          searchNames([name], name.toLowerCase().normalize('NFD')),
        ).toEqual([name]);
      }),
    );
  });
});

describe('keywords', () => {
  const index = createSearchIndex(
    ['Anchor Society', 'Harbour Bank'],
    name => name,
    () => ['Banking'],
  );

  test('rank below a match in the text', () => {
    expect(searchIndex(index, 'bank')).toEqual([
      'Harbour Bank',
      'Anchor Society',
    ]);
  });

  test('match only from the start of a word', () => {
    expect(searchIndex(index, 'king')).toEqual([]);
  });
});
