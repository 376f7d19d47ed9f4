import { createI18n } from './create-i18n';
import * as en from './locales/en';
import * as es from './locales/es';

function flattenCatalogue(
  value: unknown,
  path = '',
): [key: string, text: string][] {
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, child]) =>
      flattenCatalogue(child, `${path}/${key}`),
    );
  }
  return [[path, String(value)]];
}

function mapPlaceholders(catalogue: object) {
  return Object.fromEntries(
    flattenCatalogue(catalogue).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );
}

describe('catalogues', () => {
  test('have the same keys and placeholders in each language', () => {
    expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
  });

  test('have no blank text', () => {
    expect(
      flattenCatalogue({ en, es }).filter(([, text]) => text.trim() === ''),
    ).toEqual([]);
  });

  test('have both forms of each plural', () => {
    const keys = flattenCatalogue(en).map(([key]) => key);
    const listStems = (suffix: string) =>
      keys
        .filter(key => key.endsWith(suffix))
        .map(key => key.slice(0, -suffix.length))
        .sort();

    expect(listStems('_one')).toEqual(listStems('_other'));
  });
});

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeEach(() => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
  });

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['en', ['0 hours', '1 hour', '2 hours']],
    ['es', ['0 horas', '1 hora', '2 horas']],
  ] as const)('selects the plural form in %s', (language, expected) => {
    const { t } = createI18n(language);

    expect([0, 1, 2].map(count => t('duration.long.hours', { count }))).toEqual(
      expected,
    );
  });
});

test('isolates a right-to-left value from the words around it', () => {
  expect(createI18n('en').t('home:greeting', { name: 'ليلى' })).toBe(
    'Hello, \u200E\u2068ليلى\u2069',
  );
});

test('leaves markup characters in a value unescaped', () => {
  expect(createI18n('en').t('home:greeting', { name: "O'Neil & <b>" })).toBe(
    "Hello, O'Neil & <b>",
  );
});
