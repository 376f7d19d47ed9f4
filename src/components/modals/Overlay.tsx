import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { Animated, Modal, StyleSheet } from 'react-native';
import { useEntranceStyle } from '../../hooks';
import { useTheme } from '../../themes';
import { DismissArea } from '../buttons/DismissArea';
import { InputLockContext } from '../layout/input-lock';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'center' | 'bottom';
  /** Set while a call runs: nothing closes the overlay, and its content takes no input. */
  isLocked?: boolean;
  /** Called for the backdrop, Android's back button, VoiceOver's escape gesture, and when another screen opens. */
  onClose: () => void;
}

/**
 * The modal layer under a dialog or a sheet. It animates in by itself and
 * leaves at once, because iOS drops a modal, picker or share sheet that is
 * presented while another one is still animating out. iOS also presents only one
 * of two siblings: render a dialog that opens over a sheet among its children.
 */
export function Overlay({
  label,
  position,
  isLocked = false,
  onClose,
  children,
}: OverlayProps) {
  const { colors } = useTheme();
  const panelStyle = useEntranceStyle(position === 'bottom' ? 160 : 16);
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();

  function requestClose() {
    if (!isLocked) {
      onClose();
    }
  }

  const handleBlur = useEffectEvent(requestClose);
  useEffect(
    () => navigation.addListener('blur', () => handleBlur()),
    [navigation],
  );

  // With `isLocked`, a blur does not close the overlay: it is hidden until the screen is focused again.
  if (!isScreenFocused) {
    return null;
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={requestClose}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: panelStyle.opacity },
        ]}
      />
      <KeyboardSafeView hasBottomInset style={styles[position]}>
        <DismissArea onDismiss={requestClose} />
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[styles.panel, panelStyle]}
        >
          <InputLockContext value={isLocked}>{children}</InputLockContext>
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
