import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../themes';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, { backgroundColor: colors.border }, style]} />
  );
}

const styles = StyleSheet.create({
  line: { height: 1 },
});
