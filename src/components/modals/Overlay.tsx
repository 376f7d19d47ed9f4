import type { PropsWithChildren } from 'react';
import { Animated, Modal, Pressable, StyleSheet } from 'react-native';
import { useEntranceStyle } from '../../hooks/useTransitionValue';
import { useTheme } from '../../themes';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'center' | 'bottom';
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/**
 * The modal layer under a dialog or a sheet. It animates in by itself and
 * leaves at once, because iOS drops a modal, picker or share sheet that is
 * presented while another one is still animating out. iOS also presents only one
 * of two siblings: render a dialog that opens over a sheet among its children.
 */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const panelStyle = useEntranceStyle(position === 'bottom' ? 160 : 16);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: panelStyle.opacity },
        ]}
      />
      <KeyboardSafeView hasBottomInset style={styles[position]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardSafeView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, pointerEvents: 'box-none' },
});
