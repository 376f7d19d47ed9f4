import { useState, type ComponentProps } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components';
import type { AddressValues } from '../../../redux/draft/draft';
import type { AddressFormat } from '../../../types/api';
import { isUnusualPostalCode, NO_POSTAL_CODE } from '../../../utils/address';

interface PostalCodeFieldProps extends ComponentProps<
  typeof FormTextField<AddressValues, AddressValues>
> {
  format: AddressFormat | undefined;
}

/** A code that does not fit the country gets a hint once typing ends, and is never refused. */
export function PostalCodeField({
  format,
  ...fieldProps
}: PostalCodeFieldProps) {
  const { t } = useTranslation('newRequest');
  const value = useWatch({ control: fieldProps.control, name: 'postalCode' });
  const [isFocused, setIsFocused] = useState(false);

  function getHint() {
    if (format?.hasPostalCode === false && value === NO_POSTAL_CODE) {
      return t('address.noPostalCode');
    }
    if (format && !isFocused && isUnusualPostalCode(value, format)) {
      return t('address.unusualPostalCode', {
        example: format.postalCodeExample,
      });
    }
    return undefined;
  }

  // A number pad would lack the space and hyphen of many numeric codes, and iOS's has no Return key.
  const isNumeric = /^[\d -]+$/.test(format?.postalCodeExample ?? '');

  return (
    <FormTextField
      {...fieldProps}
      hint={getHint()}
      keyboardType={isNumeric ? 'numbers-and-punctuation' : 'default'}
      autoCapitalize="characters"
      autoComplete="postal-code"
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
