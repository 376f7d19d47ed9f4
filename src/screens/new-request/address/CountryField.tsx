import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components';
import { useLanguage } from '../../../i18n';
import type { AddressFormat } from '../../../types/api';
import { getCountryName } from '../../../utils/address-format';
import { foldForSearch } from '../../../utils/search';
import { OptionSheet, type Option } from './OptionSheet';
import type { AddressForm } from './useAddressForm';

/** Names in common use that neither the official names nor the ISO code contain. */
const countryAliases: Partial<Record<string, string>> = {
  AE: 'UAE EAU',
  CZ: 'Czech Republic República Checa',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland Inglaterra Escocia Gales',
  NL: 'Holland Holanda',
  TR: 'Turkey',
  US: 'USA America EEUU',
};

/** Sorted by name, with `selectedCountry` first. */
function listCountryOptions(
  formats: AddressFormat[],
  language: string,
  selectedCountry: string,
): Option[] {
  return formats
    .map(format => {
      const { country, names } = format;
      const label = getCountryName(country, format, language);
      const keywords = [
        ...Object.values(names),
        country,
        countryAliases[country],
      ];
      const sortKey = country === selectedCountry ? '' : foldForSearch(label);
      return { value: country, label, keywords: keywords.join(' '), sortKey };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

interface CountryFieldProps {
  control: AddressForm['control'];
  formats: AddressFormat[];
  onSelect: (country: string) => void;
}

export function CountryField({
  control,
  formats,
  onSelect,
}: CountryFieldProps) {
  const { t } = useTranslation('newRequest');
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'country' });
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(
    () => listCountryOptions(formats, language, field.value),
    [field.value, formats, language],
  );

  return (
    <>
      <SelectField
        label={t('address.country')}
        value={options.find(({ value }) => value === field.value)?.label}
        placeholder={t('address.chooseCountry')}
        error={fieldState.error && t('address.chooseCountry')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('address.country')}
          searchLabel={t('address.searchCountries')}
          options={options}
          selectedValue={field.value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
