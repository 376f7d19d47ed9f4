import { blankAddress, type AddressValues } from '../../../redux/draft/draft';
import type { AddressFormat, AddressRegion } from '../../../types/api';
import { NO_POSTAL_CODE, type AddressField } from '../../../utils/address';
import { hasNonLatinLetter } from '../../../utils/address-format';
import { normalizeLine } from '../../../utils/text';

export type LayoutField = Exclude<AddressField, 'country'>;

const fieldsByLayoutToken: Record<string, LayoutField[]> = {
  '%A': ['line1', 'line2'],
  '%C': ['city'],
  '%Z': ['postalCode'],
  '%S': ['region'],
};

/** Lists the fields in the country's postal order, then those that the country does not use. */
export function listFieldsInOrder(
  format: AddressFormat | undefined,
): LayoutField[] {
  const tokens = new Set([
    ...(format?.layout.match(/%[ACSZ]/g) ?? []),
    ...Object.keys(fieldsByLayoutToken),
  ]);
  return [...tokens].flatMap(token => fieldsByLayoutToken[token]);
}

/** Lists the postal code and the city or region next to it, which are short enough to share a row. */
export function listPostalCodeRow(
  format: AddressFormat | undefined,
): LayoutField[] {
  const names = listFieldsInOrder(format);
  const neighbor = (['city', 'region'] as const).find(
    name => Math.abs(names.indexOf(name) - names.indexOf('postalCode')) === 1,
  );
  // Without postal codes, the field needs the full width for its explanation.
  return neighbor && format?.hasPostalCode ? [neighbor, 'postalCode'] : [];
}

/** Keeps what the user typed. Only the region, which belongs to the previous country, is cleared. */
export function changeCountry(
  values: AddressValues,
  format: AddressFormat,
): AddressValues {
  if (format.country === values.country) {
    return values;
  }
  const typedPostalCode =
    values.postalCode === NO_POSTAL_CODE ? '' : values.postalCode;
  return {
    ...values,
    country: format.country,
    region: '',
    postalCode: typedPostalCode || (format.hasPostalCode ? '' : NO_POSTAL_CODE),
  };
}

export function createBlankAddress(
  format: AddressFormat | undefined,
): AddressValues {
  return format ? changeCountry(blankAddress, format) : blankAddress;
}

export function findRegion(
  format: AddressFormat | undefined,
  value: string,
): AddressRegion | undefined {
  return format?.regions.find(({ code, name, latinName }) =>
    [code, name, latinName].includes(value),
  );
}

/** Returns `region` as mail shows it: its abbreviation, or its name in the script of `values`. */
export function getRegionValue(
  region: AddressRegion,
  { line1, city }: Pick<AddressValues, 'line1' | 'city'>,
): string {
  const latinName = hasNonLatinLetter(line1 + city)
    ? undefined
    : region.latinName;
  return region.code ?? latinName ?? region.name;
}

/**
 * Returns `values` as they are submitted. The region can be chosen before the street shows which
 * script the address is in, the user can clear the postal code of a country that has none, and a
 * pasted postal code can be in lower case.
 */
export function completeAddress(
  values: AddressValues,
  format: AddressFormat | undefined,
): AddressValues {
  const region = findRegion(format, values.region);
  const needsPlaceholder =
    format?.hasPostalCode === false && normalizeLine(values.postalCode) === '';
  return {
    ...values,
    region: region ? getRegionValue(region, values) : values.region,
    postalCode: needsPlaceholder
      ? NO_POSTAL_CODE
      : values.postalCode.toUpperCase(),
  };
}
