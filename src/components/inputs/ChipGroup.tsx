import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Flex';
import { Typography } from '../typography/Typography';
import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  label: string;
  values: readonly Value[];
  /** An array makes the chips independent, instead of exclusive. */
  selectedValue: Value | Value[] | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A labelled set of chips that wraps, so that every choice is visible. */
export function ChipGroup<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChipGroupProps<Value>) {
  const isMultiple = Array.isArray(selectedValue);

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      <Typography variant="label">{label}</Typography>
      <Row wrap gap="sm" rowGap={0} style={styles.chips}>
        {values.map(value => (
          <Chip
            key={value}
            label={getLabel(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            selected={
              isMultiple
                ? selectedValue.includes(value)
                : value === selectedValue
            }
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: 2 },
});
