import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components';
import { blankAddress } from '../../../redux/draft/draft';
import type { AddressFormat, AddressRegion } from '../../../types/api';
import { findRegion, getRegionValue } from './address-values';
import type { Option } from './options';
import { OptionSheet } from './OptionSheet';
import type { AddressForm } from './useAddressForm';

function toOption(region: AddressRegion): Option {
  return {
    value: getRegionValue(region, blankAddress),
    label: region.latinName ?? region.name,
    description: region.latinName && region.name,
    codes: region.code ? [region.code] : [],
  };
}

interface RegionSelectFieldProps {
  control: AddressForm['control'];
  format: AddressFormat;
  label: string;
  optional: boolean;
  translateError: (code: string) => string;
}

/** Also takes a typed name, since regions change more often than the list does. */
export function RegionSelectField({
  control,
  format,
  label,
  optional,
  translateError,
}: RegionSelectFieldProps) {
  const { t } = useTranslation('newRequest');
  const { field, fieldState } = useController({ control, name: 'region' });
  const [isOpen, setIsOpen] = useState(false);
  const region = findRegion(format, field.value);
  const selectedOption = region && toOption(region);
  const errorCode = fieldState.error?.message;
  const hasValue = field.value !== '';
  const options = useMemo(
    () => [
      ...(hasValue ? [{ value: '', label: t('address.noRegion') }] : []),
      ...format.regions.map(toOption),
    ],
    [format, hasValue, t],
  );

  return (
    <>
      <SelectField
        label={label}
        optional={optional}
        value={selectedOption?.label ?? field.value}
        placeholder={t('address.chooseRegion')}
        error={errorCode && translateError(errorCode)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          searchLabel={t('address.searchRegions')}
          options={options}
          selectedValue={selectedOption?.value ?? field.value}
          createTypedOption={text => ({
            value: text,
            label: t('address.useTypedRegion', { text }),
          })}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
