import fc from 'fast-check';
import { addressFormats, getAddressFormat } from '../../test/address-formats';
import { arbitraryText, assertProperty } from '../../test/properties';
import addressPairs from '../../testdata/address-pairs.json';
import { ADDRESS_FIELDS, isSameAddress, isUnusualPostalCode } from './address';

const arbitraryAddress = fc.record({
  line1: arbitraryText,
  line2: arbitraryText,
  city: arbitraryText,
  region: arbitraryText,
  postalCode: arbitraryText,
  country: fc.constantFrom('GB', 'JP'),
});
const arbitraryField = fc.constantFrom(...ADDRESS_FIELDS);

describe('isSameAddress', () => {
  test.each(addressPairs)('agrees with the server: $note', pair => {
    expect(isSameAddress(pair.current, pair.new)).toBe(
      pair.expected === 'same',
    );
  });

  test('ignores case, composition and surrounding white space in any field', () => {
    assertProperty(
      fc.property(arbitraryAddress, arbitraryField, (address, field) => {
        const variant = ` ${address[field].toLowerCase().normalize('NFD')}\n`;
        expect(isSameAddress(address, { ...address, [field]: variant })).toBe(
          true,
        );
      }),
    );
  });

  test('detects an added character in any field', () => {
    assertProperty(
      fc.property(arbitraryAddress, arbitraryField, (address, field) => {
        const variant = `${address[field]}7`;
        expect(isSameAddress(address, { ...address, [field]: variant })).toBe(
          false,
        );
      }),
    );
  });
});

describe('isUnusualPostalCode', () => {
  test.each([
    ['GB', 'ec1y8sy'],
    ['IN', '110 001'],
    ['JP', '１５４－００２３'],
    ['JP', '〒154ー0023'],
    ['GB', '\u200eSW1A 1AA'],
    ['SA', '١١٥٦٤'],
    ['SE', '114\u00a055'],
    ['US', '22162\u20131010'],
    ['US', ''],
    ['QA', 'N/A'],
    ['IE', 'N/A'],
    ['NG', 'n/a'],
  ])('gives no hint in %s for "%s"', (country, postalCode) => {
    expect(isUnusualPostalCode(postalCode, getAddressFormat(country))).toBe(
      false,
    );
  });

  test('gives a hint for a code that does not fit the country', () => {
    expect(isUnusualPostalCode('9501', getAddressFormat('US'))).toBe(true);
  });

  test.each([
    ['US', 'N/A'],
    ['QA', 'BS6 5QT'],
  ])('gives a hint in %s for "%s"', (country, postalCode) => {
    expect(isUnusualPostalCode(postalCode, getAddressFormat(country))).toBe(
      true,
    );
  });

  test('gives no hint for the example that the hint shows', () => {
    const formatsWithUnusualExample = addressFormats.filter(format =>
      isUnusualPostalCode(format.postalCodeExample ?? '', format),
    );
    expect(formatsWithUnusualExample).toEqual([]);
  });
});
