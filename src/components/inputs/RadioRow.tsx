import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../themes';
import { OptionRow, type OptionProps } from './OptionRow';

interface RadioRowProps extends OptionProps {
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ selected, ...optionProps }: RadioRowProps) {
  const { colors } = useTheme();
  const color = selected ? colors.link : colors.secondaryText;
  const mark = (
    <View style={[styles.ring, { borderColor: color }]}>
      {selected && <View style={[styles.dot, { backgroundColor: color }]} />}
    </View>
  );

  return (
    <OptionRow {...optionProps} role="radio" checked={selected} mark={mark} />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
  },
  dot: { width: 12, height: 12, borderRadius: radii.full },
});
