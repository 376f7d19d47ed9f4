import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FormTextField } from '../../../components';
import type { AddressFormat } from '../../../types/api';
import { NO_POSTAL_CODE } from '../../../utils/address';
import { MAX_LINE_LENGTH } from '../../../utils/schemas';
import { useTextErrorTranslator } from '../useTextErrorTranslator';
import type { LayoutField } from './address-values';
import { PostalCodeField } from './PostalCodeField';
import { RegionSelectField } from './RegionSelectField';
import type { AddressForm } from './useAddressForm';

/** On Android, React Native maps `address-line1` and `address-line2` to the region and the city. */
const androidStreetHints = {
  line1: 'street-address',
  line2: 'postal-address-extended',
} as const;

interface AddressLayoutFieldProps {
  form: AddressForm;
  name: LayoutField;
  /** The text field that Return moves to. */
  nextName: LayoutField | undefined;
  format: AddressFormat | undefined;
}

/** One field of an address, with the label and the control that its country calls for. */
export function AddressLayoutField({
  form: { control, setFocus, setValue },
  name,
  nextName,
  format,
}: AddressLayoutFieldProps) {
  const { t } = useTranslation('newRequest');
  const translateTextError = useTextErrorTranslator(MAX_LINE_LENGTH);
  const cityLabel = format?.cityLabel ?? 'city';
  const postalCodeLabel = format?.postalCodeLabel ?? 'postal';
  // An announced error is heard without its label, so it names the field.
  const requiredMessages: Partial<Record<LayoutField, string>> = {
    line1: t('address.required.line1'),
    city: t(`address.required.city.${cityLabel}`),
    postalCode: t(`address.required.postalCode.${postalCodeLabel}`),
  };
  const translateError = (code: string) =>
    (code === 'required' && requiredMessages[name]) || translateTextError(code);
  const textProps = {
    control,
    name,
    translateError,
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: nextName ? 'next' : 'done',
    onSubmitEditing: () => nextName && setFocus(nextName),
  } as const;

  switch (name) {
    case 'line1':
    case 'line2':
      return (
        <FormTextField
          {...textProps}
          label={t(`address.${name}`)}
          optional={name === 'line2'}
          autoComplete={
            Platform.OS === 'android'
              ? androidStreetHints[name]
              : `address-${name}`
          }
        />
      );
    case 'city':
      return (
        <FormTextField
          {...textProps}
          label={t(`address.city.${cityLabel}`)}
          autoComplete={Platform.select({ android: 'postal-address-locality' })}
          textContentType="addressCity"
        />
      );
    case 'postalCode':
      return (
        <PostalCodeField
          {...textProps}
          label={t(`address.postalCode.${postalCodeLabel}`)}
          format={format}
          onOmit={() =>
            setValue('postalCode', NO_POSTAL_CODE, { shouldValidate: true })
          }
        />
      );
    case 'region': {
      const regionProps = {
        label: t(`address.region.${format?.regionLabel ?? 'region'}`),
        optional: !format?.isRegionExpected,
      };
      return format?.regions.length ? (
        <RegionSelectField
          {...regionProps}
          control={control}
          format={format}
          translateError={translateError}
        />
      ) : (
        <FormTextField
          {...textProps}
          {...regionProps}
          autoComplete={Platform.select({ android: 'postal-address-region' })}
          textContentType="addressState"
        />
      );
    }
  }
}
