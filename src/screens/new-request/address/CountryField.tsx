import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components';
import { useLanguage } from '../../../i18n';
import type { AddressFormat } from '../../../types/api';
import { listCountryOptions } from './options';
import { OptionSheet } from './OptionSheet';
import type { AddressForm } from './useAddressForm';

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
