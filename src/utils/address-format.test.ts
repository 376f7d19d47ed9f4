import { getAddressFormat } from '../../test/address-formats';
import formattedAddresses from '../../testdata/formatted-addresses.json';
import {
  formatAddressLines,
  formatAddressParts,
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
  test.each(formattedAddresses)('agrees with the server: $note', testCase => {
    const format = getAddressFormat(testCase.address.country);
    const expectedWithoutCountry = testCase.expected.slice(0, -1);
    expect(formatAddressLines(testCase.address, format)).toEqual(
      expectedWithoutCountry,
    );
  });

  test('prints every field before the formats are loaded', () => {
    expect(formatAddressLines(address, undefined)).toEqual([
      'Musterstraße 7a',
      'Hinterhaus',
      'Münster 48143',
    ]);
  });
});

describe('formatStreet', () => {
  test('joins both street lines', () => {
    expect(formatStreet(address)).toBe('Musterstraße 7a, Hinterhaus');
  });
});

describe('formatAddressParts', () => {
  test('separates a leading street from the locality', () => {
    expect(formatAddressParts(address, getAddressFormat('DE'))).toEqual([
      'Musterstraße 7a, Hinterhaus',
      '48143 Münster',
    ]);
  });

  test('separates the postal lines of the locality', () => {
    const bristolAddress = {
      ...address,
      city: 'Bristol',
      region: 'Avon',
      postalCode: 'BS6 5QT',
      country: 'GB',
    };
    expect(formatAddressParts(bristolAddress, getAddressFormat('GB'))[1]).toBe(
      'Bristol, Avon, BS6 5QT',
    );
  });

  test('isolates a right-to-left city from the postal code', () => {
    const tehranAddress = {
      ...address,
      line2: null,
      city: 'تهران',
      postalCode: '11936-54321',
      country: 'IR',
    };
    expect(formatAddressParts(tehranAddress, getAddressFormat('IR'))).toEqual([
      '\u200E\u2068تهران\u2069, Musterstraße 7a, 11936-54321',
    ]);
  });

  test('keeps the street last where the country writes it last', () => {
    const tokyoAddress = {
      line1: '見本町1-2-3',
      line2: null,
      city: '世田谷区',
      region: '東京都',
      postalCode: '154-0023',
      country: 'JP',
    };
    expect(formatAddressParts(tokyoAddress, getAddressFormat('JP'))).toEqual([
      '〒154-0023, 東京都世田谷区, 見本町1-2-3',
    ]);
  });
});
