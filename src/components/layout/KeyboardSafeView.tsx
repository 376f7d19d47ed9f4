import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface KeyboardSafeViewProps extends PropsWithChildren {
  /** True when the content pads itself by the bottom inset, which the keyboard then covers. */
  hasBottomInset: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Ends its content at the top of the keyboard. It must start at the top of the
 * window. Android needs the padding as iOS does, because an edge-to-edge window
 * is not resized for the keyboard.
 */
export function KeyboardSafeView({
  hasBottomInset,
  style,
  children,
}: KeyboardSafeViewProps) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasBottomInset ? -insets.bottom : 0}
      style={[
        styles.view,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        style,
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
