import type { Address, AddressFormat } from '../types/api';
import { NO_POSTAL_CODE } from './address';
import { hasRightToLeft, joinIsolated } from './bidi';
import { foldForSearch } from './search';

type LayoutValues = Partial<Record<string, string>>;

/** Used until the formats are loaded. */
const DEFAULT_LAYOUT = '%A%n%C %S %Z';

const LAYOUT_FIELD = /([^%]*)(%[ACSZ])/g;
const NON_LATIN_LETTER = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

export function hasNonLatinLetter(text: string): boolean {
  return NON_LATIN_LETTER.test(text);
}

/** Returns a layout with line feeds that has every field, also those that the country does not use. */
function completeLayout(countryLayout: string): string {
  let layout = countryLayout.replaceAll('%n', '\n');
  if (!layout.includes('%S')) {
    layout = layout.replace(/%C.*/, '$&\n%S');
  }
  return layout.includes('%Z') ? layout : `${layout}\n%Z`;
}

/** Omits an empty field together with its separator, and never starts a line with a separator. */
function fillLayoutLine(layoutLine: string, values: LayoutValues): string {
  let line = '';
  for (const match of layoutLine.matchAll(LAYOUT_FIELD)) {
    const [, literal = '', field = ''] = match;
    const value = values[field];
    if (value) {
      // A user may have typed the literal, such as Japan's postal mark.
      const hasLiteral =
        (match.index === 0 || line !== '') && !value.startsWith(literal);
      // After right-to-left letters, the groups of a code such as 11936-54321 would swap without an isolate.
      const needsIsolate = field === '%Z' && hasRightToLeft(line);
      line += hasLiteral ? literal : '';
      line += needsIsolate ? `\u2066${value}\u2069` : value;
    }
  }
  return line;
}

/**
 * Reports whether the region's line would repeat the city, as in Dubai, or the layout spells the
 * region out, as Puerto Rico's does.
 */
function isRegionRedundant(
  { city, region, country }: Address,
  layoutLines: string[],
): boolean {
  const repeatsCity =
    layoutLines.includes('%S') && foldForSearch(region) === foldForSearch(city);
  return repeatsCity || (country === 'PR' && region.toUpperCase() === 'PR');
}

function fillLayout(
  address: Address,
  format: AddressFormat | undefined,
  streetLines: string[],
): string[] {
  const latinLayout = hasNonLatinLetter(address.line1 + address.city)
    ? undefined
    : format?.latinLayout;
  const hasPostalCode = address.postalCode.toUpperCase() !== NO_POSTAL_CODE;
  const layoutLines = completeLayout(
    latinLayout ?? format?.layout ?? DEFAULT_LAYOUT,
  ).split('\n');
  const values = {
    '%A': streetLines.join('\n'),
    '%C': address.city,
    '%S': isRegionRedundant(address, layoutLines) ? '' : address.region,
    '%Z': hasPostalCode ? address.postalCode : '',
  };
  return layoutLines
    .flatMap(layoutLine => fillLayoutLine(layoutLine, values).split('\n'))
    .filter(line => line !== '');
}

function listStreetLines({ line1, line2 }: Address): string[] {
  return line2 ? [line1, line2] : [line1];
}

/** Returns the lines of `address` in its country's postal order, without the country's name. */
export function formatAddressLines(
  address: Address,
  format: AddressFormat | undefined,
): string[] {
  return fillLayout(address, format, listStreetLines(address));
}

/** Returns both street lines as one: "48 Alder Grove, Flat 2". */
export function formatStreet(address: Address): string {
  return joinIsolated(listStreetLines(address));
}

/**
 * Returns `address` in postal order as the street and the locality: "48 Alder Grove" and
 * "Bristol, BS6 5QT". Where the street does not come first, the whole address is one part.
 */
export function formatAddressParts(
  address: Address,
  format: AddressFormat | undefined,
): string[] {
  const street = formatStreet(address);
  const lines = fillLayout(address, format, [street]);
  return lines[0] === street
    ? [street, joinIsolated(lines.slice(1))]
    : [joinIsolated(lines)];
}

/** Falls back to `country`, the ISO code, until the formats are loaded. */
export function getCountryName(
  country: string,
  format: AddressFormat | undefined,
  language: string,
): string {
  return format?.names[language] ?? country;
}

export function findAddressFormat(
  formats: AddressFormat[] | undefined,
  country: string,
): AddressFormat | undefined {
  return formats?.find(format => format.country === country);
}
