import { useMemo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import {
  FieldMessage,
  LinkButton,
  Row,
  TextField,
  type TextFieldProps,
} from '../../../components';
import { useErrorText } from '../../../hooks';
import { blankAddress, type AddressName } from '../../../redux/draft/draft';
import { addressChanged } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import type { AddressFormat, AddressRegion } from '../../../types/api';
import {
  isRegionMissing,
  isUnusualPostalCode,
  NO_POSTAL_CODE,
} from '../../../utils/address';
import { findFieldError, MAX_LINE_LENGTH } from '../../../utils/schemas';
import {
  findRegion,
  getRegionValue,
  listFieldsInOrder,
  listPostalCodeRow,
  type LayoutField,
} from './address-values';
import { OptionField } from './OptionField';
import type { Option } from './options';
import type { AddressSchema } from './validation';

/** The window width, at a font scale of 1, from which two fields share a row. */
const TWO_COLUMN_MIN_WIDTH = 350;

/** On Android, React Native maps `address-line1` and `address-line2` to the region and the city. */
const autoCompleteHints = {
  line1: { android: 'street-address', other: 'address-line1' },
  line2: { android: 'postal-address-extended', other: 'address-line2' },
  city: { android: 'postal-address-locality', other: undefined },
  region: { android: 'postal-address-region', other: undefined },
  postalCode: { android: 'postal-code', other: 'postal-code' },
} as const;

export type AddressInputs = Partial<Record<LayoutField, TextInput | null>>;

interface AddressFieldsProps {
  name: AddressName;
  format: AddressFormat | undefined;
  /** Undefined while the fields hide their errors. */
  schema: AddressSchema | undefined;
  inputs: RefObject<AddressInputs>;
}

/** The fields of one address of the draft, in the postal order of its country. */
export function AddressFields(props: AddressFieldsProps) {
  const { name, format } = props;
  const { width, fontScale } = useWindowDimensions();
  const fields = listFieldsInOrder(format);
  const textFields = fields.filter(
    field => field !== 'region' || !format?.regions.length,
  );
  const halfWidthFields =
    width / fontScale >= TWO_COLUMN_MIN_WIDTH ? listPostalCodeRow(format) : [];

  return (
    <Row wrap gap="md" align="stretch">
      {fields.map(field => (
        <View
          key={field}
          style={halfWidthFields.includes(field) ? styles.half : styles.full}
        >
          <AddressField
            {...props}
            field={field}
            nextField={textFields[textFields.indexOf(field) + 1]}
          />
          {field === 'region' && format && (
            <MissingRegionWarning
              key={format.country}
              name={name}
              format={format}
            />
          )}
        </View>
      ))}
    </Row>
  );
}

interface AddressFieldProps extends AddressFieldsProps {
  field: LayoutField;
  /** The text field that Return moves to. */
  nextField: LayoutField | undefined;
}

/** Selects only its own value from the draft, so a keystroke re-renders no other field. */
function AddressField({
  name,
  field,
  nextField,
  format,
  schema,
  inputs,
}: AddressFieldProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { getFieldErrorText } = useErrorText();
  const value = useAppSelector(state => state.draft[name][field]);
  const labelKeys = {
    line1: 'line1',
    line2: 'line2',
    city: `city.${format?.cityLabel ?? 'city'}`,
    region: `region.${format?.regionLabel ?? 'region'}`,
    postalCode: `postalCode.${format?.postalCodeLabel ?? 'postal'}`,
  } as const;

  function getErrorText(): string | undefined {
    const code = schema && findFieldError(schema.shape[field], value);
    // A screen reader announces an error without its label, so the text names the field.
    if (code === 'required' && field !== 'line2' && field !== 'region') {
      return t(`address.required.${labelKeys[field]}`);
    }
    return code && getFieldErrorText(code, MAX_LINE_LENGTH);
  }

  const fieldProps: FieldProps = {
    label: t(`address.${labelKeys[field]}`),
    optional:
      field === 'line2' || (field === 'region' && !format?.isRegionExpected),
    value,
    error: getErrorText(),
    onChangeText: text =>
      dispatch(addressChanged({ name, values: { [field]: text } })),
  };
  if (field === 'region' && format?.regions.length) {
    return <RegionSelectField {...fieldProps} format={format} />;
  }

  const textProps: FieldProps & TextFieldProps = {
    ...fieldProps,
    ref: input => {
      inputs.current[field] = input;
    },
    autoCapitalize: 'words',
    autoComplete:
      autoCompleteHints[field][Platform.OS === 'android' ? 'android' : 'other'],
    autoCorrect: false,
    returnKeyType: nextField ? 'next' : 'done',
    onSubmitEditing: () => nextField && inputs.current[nextField]?.focus(),
  };
  switch (field) {
    case 'postalCode':
      return <PostalCodeField {...textProps} format={format} />;
    case 'city':
      return <TextField {...textProps} textContentType="addressCity" />;
    case 'region':
      return <TextField {...textProps} textContentType="addressState" />;
    default:
      return <TextField {...textProps} />;
  }
}

interface FieldProps extends Pick<
  TextFieldProps,
  'label' | 'optional' | 'value' | 'error'
> {
  onChangeText: (text: string) => void;
}

/** A code that does not fit the country gets a hint once typing ends, and is still accepted. */
function PostalCodeField({
  format,
  ...textProps
}: FieldProps & { format: AddressFormat | undefined }) {
  const { t } = useTranslation('newRequest');
  const { value, onChangeText } = textProps;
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
      <TextField
        {...textProps}
        hint={getHint()}
        keyboardType={isNumeric ? 'numbers-and-punctuation' : 'default'}
        autoCapitalize="characters"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {isOmissionOffered && (
        <LinkButton
          label={t('address.omitPostalCode')}
          onPress={() => onChangeText(NO_POSTAL_CODE)}
          style={styles.link}
        />
      )}
    </>
  );
}

function toOption(region: AddressRegion): Option {
  return {
    value: getRegionValue(region, blankAddress),
    label: region.latinName ?? region.name,
    description: region.latinName && region.name,
    codes: region.code ? [region.code] : [],
  };
}

/** Also takes a typed name, since regions change more often than the list does. */
function RegionSelectField({
  format,
  value,
  onChangeText,
  ...fieldProps
}: FieldProps & { format: AddressFormat }) {
  const { t } = useTranslation('newRequest');
  const region = findRegion(format, value);
  const selectedOption = region && toOption(region);
  const hasValue = value !== '';
  const options = useMemo(
    () => [
      ...(hasValue ? [{ value: '', label: t('address.noRegion') }] : []),
      ...format.regions.map(toOption),
    ],
    [format, hasValue, t],
  );

  return (
    <OptionField
      {...fieldProps}
      value={selectedOption?.label ?? value}
      placeholder={t('address.chooseRegion')}
      searchLabel={t('address.searchRegions')}
      options={options}
      selectedValue={selectedOption?.value ?? value}
      createTypedOption={text => ({
        value: text,
        label: t('address.useTypedRegion', { text }),
      })}
      onSelect={onChangeText}
    />
  );
}

/** Appears once the city and the postal code are entered, so that a blank form has no warning. */
function MissingRegionWarning({
  name,
  format,
}: {
  name: AddressName;
  format: AddressFormat;
}) {
  const { t } = useTranslation('newRequest');
  const isVisible = useAppSelector(({ draft }) => {
    const { city, postalCode } = draft[name];
    return (
      city !== '' && postalCode !== '' && isRegionMissing(draft[name], format)
    );
  });

  return (
    isVisible && (
      <FieldMessage tone="warning" message={t('address.missingRegion')} />
    )
  );
}

const styles = StyleSheet.create({
  full: { width: '100%', gap: 6 },
  half: { flexGrow: 1, width: '45%', gap: 6 },
  link: { alignSelf: 'flex-start', marginVertical: -6, paddingHorizontal: 2 },
});
