import { addressFormats } from '../../../../test/address-formats';
import {
  createOptionIndex,
  listCountryOptions,
  searchOptions,
} from './options';

const regionNames = new Intl.DisplayNames('en', { type: 'region' });
const formats = addressFormats.map(format => ({
  ...format,
  names: { en: regionNames.of(format.country) ?? '' },
}));
const index = createOptionIndex(listCountryOptions(formats, 'en', 'DE'));

test.each([
  ['US', 'US'],
  ['u.s.a.', 'US'],
  ['EE. UU.', 'US'],
  ['UK', 'GB'],
  ['uae', 'AE'],
  ['Scotland', 'GB'],
  ['Ivory Coast', 'CI'],
  ['Saint Lucia', 'LC'],
  ['Trinidad and Tobago', 'TT'],
  ['United States of America', 'US'],
])('lists first for "%s" the country %s', (query, expectedCountry) => {
  expect(searchOptions(index, query)[0].value).toBe(expectedCountry);
});

test('lists the names that match after an exact code, each country once', () => {
  const countries = searchOptions(index, 'uk').map(({ value }) => value);
  expect(countries).toEqual(['GB', 'UA']);
});
