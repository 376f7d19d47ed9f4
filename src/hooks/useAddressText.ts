import { useLanguage } from '../i18n';
import type { Address } from '../types/api';
import {
  findAddressFormat,
  formatAddressLines,
  formatAddressParts,
  getCountryName,
} from '../utils/address-format';
import { makeSpacesNonBreaking } from '../utils/text';
import { useAddressFormats } from './useReferenceData';

/** Prints addresses in their country's postal order, with the country's name in the app's language. */
export function useAddressText() {
  const { addressFormats } = useAddressFormats();
  const language = useLanguage();

  function getCountry({ country }: Address) {
    const format = findAddressFormat(addressFormats, country);
    return { format, countryName: getCountryName(country, format, language) };
  }

  /** The first part has the street. Each is isolated, and joined by commas they are the address on one line. */
  function listAddressParts(address: Address, { includeCountry = false } = {}) {
    const { format, countryName } = getCountry(address);
    const postalCode = makeSpacesNonBreaking(address.postalCode);
    const parts = formatAddressParts({ ...address, postalCode }, format);
    return includeCountry ? [...parts, countryName] : parts;
  }

  return {
    listAddressParts,
    /** Returns one line, which names the country only if that of `compared` differs. */
    formatAddress(address: Address, compared: Address): string {
      const includeCountry = address.country !== compared.country;
      return listAddressParts(address, { includeCountry }).join(', ');
    },
    /** The last line is the country. To print them in one text, join them with `joinIsolated`. */
    listAddressLines(address: Address): string[] {
      const { format, countryName } = getCountry(address);
      return [...formatAddressLines(address, format), countryName];
    },
  };
}
