import type { Address, AddressFormat } from '../types/api';
import { convertDigitsToAscii, foldCase, normalizeLine } from './text';

/** The postal code of an address in a country that has none. */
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
export function isSameAddressField(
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

/**
 * Reports whether `postalCode` deserves a hint. Case, width, spacing, the kind of hyphen and the
 * script of the digits never cause one.
 */
export function isUnusualPostalCode(
  postalCode: string,
  format: AddressFormat,
): boolean {
  const code = convertDigitsToAscii(normalizeLine(postalCode).normalize('NFKC'))
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .toUpperCase();
  if (code === '' || format.postalCodePattern === undefined) {
    return false;
  }
  const pattern = new RegExp(format.postalCodePattern);
  return !pattern.test(code) && !pattern.test(code.replace(/\s/g, ''));
}
