import { useState, type ComponentProps } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField, LinkButton } from '../../../components';
import type { AddressValues } from '../../../redux/draft/draft';
import type { AddressFormat } from '../../../types/api';
import { isUnusualPostalCode, NO_POSTAL_CODE } from '../../../utils/address';

interface PostalCodeFieldProps extends ComponentProps<
  typeof FormTextField<AddressValues, AddressValues>
> {
  format: AddressFormat | undefined;
  onOmit: () => void;
}

/** A code that does not fit the country gets a hint once typing ends, and is never refused. */
export function PostalCodeField({
  format,
  onOmit,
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
      return format.hasPostalCode
        ? t('address.unusualPostalCode', { example: format.postalCodeExample })
        : t('address.unexpectedPostalCode');
    }
    return undefined;
  }

  // A number pad would lack the space and hyphen of many numeric codes, and iOS's has no Return key.
  const isNumeric = /^[\d -]+$/.test(format?.postalCodeExample ?? '');

  const isOmissionOffered = format?.hasPostalCode
    ? format.isPostalCodeOptional && value === ''
    : format && value !== NO_POSTAL_CODE;

  return (
    <>
      <FormTextField
        {...fieldProps}
        hint={getHint()}
        keyboardType={isNumeric ? 'numbers-and-punctuation' : 'default'}
        autoCapitalize="characters"
        autoComplete="postal-code"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {isOmissionOffered && (
        <LinkButton
          label={t('address.omitPostalCode')}
          onPress={onOmit}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -6, paddingHorizontal: 2 },
});
