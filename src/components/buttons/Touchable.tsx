import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../../hooks/useServices';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  'aria-label': string;
  /** Plays the selection haptic on each press. */
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and a label, and shows a pressed state. */
export function Touchable({
  haptic = false,
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  const { haptics } = useServices();

  function handlePress(event: GestureResponderEvent) {
    if (haptic) {
      haptics.triggerFeedback('selection');
    }
    onPress?.(event);
  }

  return (
    <Pressable
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
