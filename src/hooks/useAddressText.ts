import { useLanguage } from '../i18n';
import type { Address } from '../types/api';
import {
  findAddressFormat,
  formatAddressLines,
  formatLocality,
  formatStreet,
  getCountryName,
} from '../utils/address-format';
import { useAddressFormats } from './useReferenceData';

/** Prints addresses in their country's postal order, with the country's name in the app's language. */
export function useAddressText() {
  const { addressFormats } = useAddressFormats();
  const language = useLanguage();

  function getCountry({ country }: Address) {
    const format = findAddressFormat(addressFormats, country);
    return { format, countryName: getCountryName(country, format, language) };
  }

  return {
    summarizeAddress(address: Address, { includeCountry = false } = {}) {
      const { format, countryName } = getCountry(address);
      const locality = formatLocality(address, format);
      return {
        street: formatStreet(address),
        locality: includeCountry ? `${locality}, ${countryName}` : locality,
      };
    },
    /** The last line is the country. */
    listAddressLines(address: Address): string[] {
      const { format, countryName } = getCountry(address);
      return [...formatAddressLines(address, format), countryName];
    },
  };
}
