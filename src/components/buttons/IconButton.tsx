import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, useTheme } from '../../themes';
import { Touchable } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  /** A colour from the theme. Defaults to the text colour. */
  color?: string;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color,
  size = 22,
  disabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const handlePress = useExclusivePress(onPress, false);

  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Icon size={size} color={color ?? colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
