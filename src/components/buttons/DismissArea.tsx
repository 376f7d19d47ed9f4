import { Pressable, StyleSheet } from 'react-native';
import { detectDoubleTap } from './double-tap';

/** An invisible tap target that fills its parent. Screen readers and keyboards skip it. */
export function DismissArea({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Pressable
      testID="dismiss-area"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={event => {
        if (!detectDoubleTap(event)) {
          onDismiss();
        }
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
