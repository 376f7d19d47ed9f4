import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, type TextColor } from '../../themes';
import { Icon } from '../badges/Icon';
import { Spinner } from '../feedback/Spinner';
import { Touchable } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  /** A spinner replaces the icon while a returned promise is pending. */
  onPress: () => unknown;
  color?: TextColor;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  disabled = false,
  style,
}: IconButtonProps) {
  const { handlePress, isPending } = useExclusivePress(onPress);

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      {isPending ? (
        <Spinner aria-hidden />
      ) : (
        <Icon icon={icon} size={size} color={color} />
      )}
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
