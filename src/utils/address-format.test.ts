import { getAddressFormat } from '../../test/address-formats';
import formattedAddresses from '../../testdata/formatted-addresses.json';
import {
  formatAddressLines,
  formatLocality,
  formatStreet,
} from './address-format';

const address = {
  line1: 'Musterstraße 7a',
  line2: 'Hinterhaus',
  city: 'Münster',
  region: '',
  postalCode: '48143',
  country: 'DE',
};

describe('formatAddressLines', () => {
  it.each(formattedAddresses)('agrees with the server: $note', testCase => {
    const format = getAddressFormat(testCase.address.country);
    const expectedWithoutCountry = testCase.expected.slice(0, -1);
    expect(formatAddressLines(testCase.address, format)).toEqual(
      expectedWithoutCountry,
    );
  });

  it('prints every field before the formats are loaded', () => {
    expect(formatAddressLines(address, undefined)).toEqual([
      'Musterstraße 7a',
      'Hinterhaus',
      'Münster 48143',
    ]);
  });
});

describe('formatStreet', () => {
  it('joins both street lines', () => {
    expect(formatStreet(address)).toBe('Musterstraße 7a, Hinterhaus');
  });
});

describe('formatLocality', () => {
  it('follows the postal order of the country', () => {
    expect(formatLocality(address, getAddressFormat('DE'))).toBe(
      '48143 Münster',
    );
  });
});
