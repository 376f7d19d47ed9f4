import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../../components';
import type { AddressFormat } from '../../../types/api';
import { listFieldsInOrder, listPostalCodeRow } from './address-values';
import { AddressLayoutField } from './AddressLayoutField';
import { MissingRegionWarning } from './MissingRegionWarning';
import type { AddressForm } from './useAddressForm';

/** The window width, at a font scale of 1, from which two fields share a row. */
const TWO_COLUMN_MIN_WIDTH = 350;

interface AddressFieldsProps {
  form: AddressForm;
  format: AddressFormat | undefined;
}

export function AddressFields({ form, format }: AddressFieldsProps) {
  const { width, fontScale } = useWindowDimensions();
  const names = listFieldsInOrder(format);
  const textFieldNames = names.filter(
    name => name !== 'region' || !format?.regions.length,
  );
  const halfWidthNames =
    width / fontScale >= TWO_COLUMN_MIN_WIDTH ? listPostalCodeRow(format) : [];

  return (
    <Row wrap gap="md" align="stretch">
      {names.map(name => (
        <View
          key={name}
          style={halfWidthNames.includes(name) ? styles.half : styles.full}
        >
          <AddressLayoutField
            form={form}
            name={name}
            nextName={textFieldNames[textFieldNames.indexOf(name) + 1]}
            format={format}
          />
          {name === 'region' && format && (
            <MissingRegionWarning
              key={format.country}
              control={form.control}
              format={format}
            />
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  full: { width: '100%', gap: 6 },
  half: { flexGrow: 1, width: '45%', gap: 6 },
});
