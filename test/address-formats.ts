import catalog from '../server/internal/address/formats.json';
import type { AddressFormat } from '../src/types/api';

const countryNames = {
  en: new Intl.DisplayNames('en', { type: 'region' }),
  es: new Intl.DisplayNames('es', { type: 'region' }),
};

/** The items of GET /address-formats: the data that the server embeds, with country names. */
export const addressFormats = catalog.formats.map(format => ({
  ...format,
  names: {
    en: countryNames.en.of(format.country),
    es: countryNames.es.of(format.country),
  },
})) as AddressFormat[];

export function getAddressFormat(country: string): AddressFormat {
  const format = addressFormats.find(item => item.country === country);
  if (!format) {
    throw new Error(`no address format for country "${country}"`);
  }
  return format;
}
