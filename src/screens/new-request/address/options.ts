import type { AddressFormat } from '../../../types/api';
import { getCountryName } from '../../../utils/address-format';
import {
  createSearchIndex,
  foldForSearch,
  searchIndex,
  type SearchIndex,
} from '../../../utils/search';

export interface Option {
  value: string;
  label: string;
  description?: string;
  /** Upper-case abbreviations. A search for exactly one of them lists the option first. */
  codes?: string[];
  /** Further words by which a search finds the option. */
  keywords?: string;
}

/** Abbreviations in common use besides the ISO code. */
const countryAbbreviations: Partial<Record<string, string[]>> = {
  AE: ['UAE', 'EAU'],
  CD: ['DRC', 'RDC'],
  CN: ['PRC'],
  GB: ['UK'],
  SA: ['KSA'],
  US: ['USA', 'EEUU', 'EUA'],
  ZA: ['RSA'],
};

/** Names in common use that the official English and Spanish names do not contain. */
const countryAliases: Partial<Record<string, string>> = {
  AT: 'Österreich',
  CD: 'DR Congo Democratic Republic of the Congo',
  CG: 'Republic of the Congo',
  CH: 'Schweiz Suisse',
  CI: 'Ivory Coast Costa de Marfil',
  CZ: 'Czech Republic República Checa',
  DE: 'Deutschland',
  GB: 'Great Britain England Scotland Wales Northern Ireland Gran Bretaña Inglaterra Escocia Gales Irlanda del Norte',
  IE: 'Republic of Ireland Éire',
  JP: '日本',
  KR: 'Republic of Korea',
  MM: 'Burma Birmania',
  NL: 'The Netherlands Holland Nederland Holanda',
  PL: 'Polska',
  PS: 'Palestine Palestina',
  RU: 'Russian Federation',
  SE: 'Sverige',
  SZ: 'Swaziland Suazilandia',
  TL: 'East Timor Oriental',
  TR: 'Turkey',
  US: 'United States of America Estados Unidos de América',
  VA: 'Holy See',
  VN: 'Viet Nam',
};

/** Sorted by name, with `selectedCountry` first. */
export function listCountryOptions(
  formats: AddressFormat[],
  language: string,
  selectedCountry: string,
): Option[] {
  return formats
    .map(format => {
      const { country, names } = format;
      const label = getCountryName(country, format, language);
      const spelledOutName = names.en
        .replaceAll('St.', 'Saint')
        .replaceAll('&', 'and');
      return {
        value: country,
        label,
        codes: [country, ...(countryAbbreviations[country] ?? [])],
        keywords: [
          ...Object.values(names),
          spelledOutName,
          countryAliases[country],
        ].join(' '),
        sortKey: country === selectedCountry ? '' : foldForSearch(label),
      };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

export function createOptionIndex(options: Option[]): SearchIndex<Option> {
  return createSearchIndex(options, ({ label, description, keywords }) =>
    [label, description, keywords].join(' '),
  );
}

/** A code matches in any case, and with or without full stops and spaces: "u.s.", "EE. UU.". */
export function searchOptions(
  index: SearchIndex<Option>,
  query: string,
): Option[] {
  const code = foldForSearch(query).replace(/[. ]/g, '').toUpperCase();
  const codeMatches = index
    .map(({ item }) => item)
    .filter(({ codes }) => codes?.includes(code));
  return [...new Set([...codeMatches, ...searchIndex(index, query)])];
}
