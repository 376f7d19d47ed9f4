import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useIsCompactHeight,
  useServerCall,
  type CallResult,
} from '../../hooks';
import { radii, spacing, useTheme, type Tone } from '../../themes';
import { IconDisc } from '../badges/IconDisc';
import { Button } from '../buttons/Button';
import { useToast } from '../feedback/ToastProvider';
import { FieldMessage } from '../inputs/FieldMessage';
import { Typography } from '../typography/Typography';
import { DialogScrollView } from './DialogScrollView';
import { Overlay } from './Overlay';

interface ConfirmDialogProps<Data> extends PropsWithChildren {
  visible: boolean;
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** Without it the dialog only informs, and has no confirm button and no error. */
  confirmLabel?: string;
  /** Defaults to true for the tone `danger`. */
  isDestructive?: boolean;
  cancelLabel?: string;
  /** The dialog is locked until a returned promise settles, and shows its `error` or rejection. */
  onConfirm?: () => Promise<CallResult<Data> | void> | void;
  /** Whether the server's latest data shows the confirmed change. See `useServerCall`. */
  isApplied?: boolean;
  /** Set when a success leads to another step of the same dialog. */
  staysOpenOnSuccess?: boolean;
  /** Shown as a toast after a success. */
  successMessage?: string;
  /** Called after `onClose` when `onConfirm` has succeeded. `data` is undefined after a lost response. */
  onSuccess?: (data: Data | undefined) => void;
  /** Called to cancel, and after a success. */
  onClose: () => void;
}

/**
 * Every dialog of the app. It owns the confirmed call's progress and error, and
 * closes on success. `children` scroll with the message, above the fixed buttons. Keep it
 * mounted while it is hidden, so that it can report a success that is learned late.
 */
export function ConfirmDialog<Data>({
  visible,
  icon,
  tone,
  title,
  message,
  confirmLabel,
  isDestructive = tone === 'danger',
  cancelLabel,
  onConfirm,
  isApplied,
  staysOpenOnSuccess = false,
  successMessage,
  onSuccess,
  onClose,
  children,
}: ConfirmDialogProps<Data>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompactHeight = useIsCompactHeight();
  const showToast = useToast();
  const { runCall, isRunning, errorText } = useServerCall<Data>({
    isApplied,
    isOpen: visible,
    onSuccess(data) {
      if (!staysOpenOnSuccess) {
        onClose();
      }
      if (successMessage) {
        showToast(successMessage);
      }
      onSuccess?.(data);
    },
  });

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  if (!visible && !isRunning) {
    return null;
  }
  return (
    <Overlay
      label={title}
      position="center"
      isLocked={isRunning}
      onClose={onClose}
    >
      <View
        style={[
          styles.dialog,
          {
            backgroundColor: colors.elevated,
            borderColor: colors.border,
            marginBottom: insets.bottom + spacing.md,
          },
        ]}
      >
        {/* A new `title` is a new question, which the key shows from its start. */}
        <DialogScrollView key={title}>
          <View style={styles.heading}>
            {!isCompactHeight && <IconDisc icon={icon} tone={tone} size={68} />}
            <Typography variant="heading" align="center" style={styles.title}>
              {title}
            </Typography>
            {message ? (
              <Typography color="secondary" align="center">
                {message}
              </Typography>
            ) : null}
          </View>
          {children}
          {confirmLabel !== undefined && <FieldMessage message={errorText} />}
        </DialogScrollView>
        <View
          style={[styles.buttons, isCompactHeight && styles.compactButtons]}
        >
          {confirmLabel !== undefined && (
            <Button
              loading={isRunning}
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => runCall(async () => onConfirm?.())}
            />
          )}
          <Button
            variant="secondary"
            label={
              cancelLabel ??
              t(confirmLabel ? 'actions.cancel' : 'actions.close')
            }
            disabled={isRunning}
            onPress={onClose}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    marginTop: spacing.md,
    borderRadius: radii.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  buttons: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.sm },
  compactButtons: { gap: spacing.sm, padding: spacing.md },
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  title: { paddingTop: spacing.xs },
});
