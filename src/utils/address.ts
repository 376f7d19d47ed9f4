import type { Address, AddressFormat } from '../types/api';
import { foldCase, normalizeLine, normalizeNumericText } from './text';

/** The postal code of an address that has none. */
export const NO_POSTAL_CODE = 'N/A';

export const ADDRESS_FIELDS = [
  'country',
  'line1',
  'line2',
  'city',
  'region',
  'postalCode',
] as const;

export type AddressField = (typeof ADDRESS_FIELDS)[number];

/** Compares one field after normalization and case folding. A null `line2` equals an empty one. */
function isSameAddressField(
  first: Address,
  second: Address,
  field: AddressField,
): boolean {
  const getKey = (address: Address) =>
    foldCase(normalizeLine(address[field] ?? ''));
  return getKey(first) === getKey(second);
}

export function isSameAddress(first: Address, second: Address): boolean {
  return ADDRESS_FIELDS.every(field =>
    isSameAddressField(first, second, field),
  );
}

/** Case-sensitive, unlike `isSameAddress`, since notices print the address as it is typed. */
export function isIdenticalAddress(first: Address, second: Address): boolean {
  return ADDRESS_FIELDS.every(
    field => (first[field] ?? '') === (second[field] ?? ''),
  );
}

export function isRegionMissing(
  { region }: Address,
  format: AddressFormat,
): boolean {
  return format.isRegionExpected === true && normalizeLine(region) === '';
}

/**
 * Reports whether `postalCode` does not fit `format`. It ignores case, width, spacing, the kind of
 * hyphen, the script of the digits and Japan's postal mark.
 */
export function isUnusualPostalCode(
  postalCode: string,
  format: AddressFormat,
): boolean {
  const code = normalizeNumericText(normalizeLine(postalCode))
    .replace(/^〒/, '')
    .toUpperCase();
  if (code === '') {
    return false;
  }
  if (code === NO_POSTAL_CODE) {
    return format.hasPostalCode && !format.isPostalCodeOptional;
  }
  if (format.postalCodePattern === undefined) {
    return !format.hasPostalCode;
  }
  const pattern = new RegExp(format.postalCodePattern);
  return !pattern.test(code) && !pattern.test(code.replace(/\s/g, ''));
}
