import { getAddressFormat } from '../../../../test/address-formats';
import { blankAddress, type AddressValues } from '../../../redux/draft/draft';
import {
  changeCountry,
  completeAddress,
  findRegion,
  getRegionValue,
  listFieldsInOrder,
} from './address-values';

function moveTo(country: string, values: Partial<AddressValues>) {
  const address = { ...blankAddress, country: 'US', ...values };
  return changeCountry(address, getAddressFormat(country));
}

describe('listFieldsInOrder', () => {
  test.each([
    ['US', 'line1 line2 city region postalCode'],
    ['DE', 'line1 line2 postalCode city region'],
    ['JP', 'postalCode region city line1 line2'],
    ['QA', 'line1 line2 city postalCode region'],
  ])('orders %s as %s', (country, expected) => {
    expect(listFieldsInOrder(getAddressFormat(country)).join(' ')).toBe(
      expected,
    );
  });
});

describe('changeCountry', () => {
  test('fills in N/A for a country without postal codes', () => {
    expect(moveTo('QA', {}).postalCode).toBe('N/A');
  });

  test('clears N/A for a country with postal codes', () => {
    expect(moveTo('DE', { country: 'QA', postalCode: 'N/A' }).postalCode).toBe(
      '',
    );
  });

  test.each(['CA', 'Avon'])('clears the region %s', region => {
    expect(moveTo('DE', { region }).region).toBe('');
  });

  test('keeps a typed postal code through a country without postal codes', () => {
    const inQatar = moveTo('QA', { postalCode: '95014' });
    expect(moveTo('US', inQatar).postalCode).toBe('95014');
  });

  test('keeps typed text', () => {
    const typed = {
      line1: 'Hauptstraße 1',
      postalCode: '48143',
    };
    expect(moveTo('DE', typed)).toMatchObject(typed);
  });
});

describe('getRegionValue', () => {
  test.each([
    ['US', 'California', 'Cupertino', 'CA'],
    ['JP', 'Tokyo', 'Setagaya', 'Tokyo'],
    ['JP', 'Tokyo', '世田谷区', '東京都'],
  ])(
    'in %s writes %s for the city %s as %s',
    (country, name, city, expected) => {
      const region = findRegion(getAddressFormat(country), name)!;
      expect(getRegionValue(region, { line1: '', city })).toBe(expected);
    },
  );
});

test('submits a postal code in capitals', () => {
  const values = { ...blankAddress, country: 'GB', postalCode: 'bs6 5qt' };
  expect(completeAddress(values, getAddressFormat('GB')).postalCode).toBe(
    'BS6 5QT',
  );
});
