import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../../hooks';
import { sizes } from '../../themes';
import { resolveGap, type Gap } from '../layout/Flex';
import { useIsInputLocked } from '../layout/input-lock';
import { detectDoubleTap } from './double-tap';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  'aria-label': string;
  /** Plays the selection haptic on each press. */
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and a label, shows a pressed state, and ignores a double tap's second half. */
export function Touchable({
  haptic = false,
  disabled,
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  const { haptics } = useServices();
  const isLocked = useIsInputLocked();
  const { role, 'aria-label': label } = pressableProps;

  function handlePress(event: GestureResponderEvent) {
    if (detectDoubleTap(event, role === 'checkbox' ? label : undefined)) {
      return;
    }
    if (haptic) {
      haptics.triggerFeedback('selection');
    }
    onPress?.(event);
  }

  return (
    <Pressable
      disabled={isLocked || disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

/** A control whose children are in a row, at least as high as a touch target. */
export function TouchableRow({
  gap,
  style,
  ...touchableProps
}: TouchableProps & { gap?: Gap }) {
  return (
    <Touchable
      {...touchableProps}
      style={[styles.row, { gap: resolveGap(gap) }, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  pressed: { opacity: 0.6 },
});
