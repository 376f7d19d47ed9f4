import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { Animated, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement, useEntranceStyle, useServices } from '../../hooks';
import { radii, spacing, themes, useTheme, type Tone } from '../../themes';
import { DismissArea } from '../buttons/DismissArea';
import { Typography } from '../typography/Typography';

interface ToastContent {
  message: string;
  tone: Tone;
}

interface ToastProps extends ToastContent {
  /** Of the focused screen's footer or tab bar, including the bottom inset. */
  footerHeight: number;
  onDismiss: () => void;
}

function Toast({ message, tone, footerHeight, onDismiss }: ToastProps) {
  const inverseTheme = themes[useTheme().scheme === 'dark' ? 'light' : 'dark'];
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(spacing.lg);
  const Icon = tone === 'success' ? CircleCheck : CircleAlert;
  useAnnouncement(message);

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        {
          bottom: Math.max(insets.bottom, footerHeight) + spacing.md,
          backgroundColor: inverseTheme.colors.surface,
        },
        entranceStyle,
      ]}
    >
      <Icon size={20} color={inverseTheme.tones[tone].text} />
      <Typography
        fill
        variant="label"
        style={{ color: inverseTheme.colors.text }}
      >
        {message}
      </Typography>
      <DismissArea onDismiss={onDismiss} />
    </Animated.View>
  );
}

export const TOAST_DURATION_MS = 5000;

type ShowToast = (message: string, tone?: Tone) => void;

const ToastContext = createContext<ShowToast | null>(null);
const FooterHeightContext = createContext<(height: number) => void>(() => {});

export function ToastProvider({ children }: PropsWithChildren) {
  const { haptics } = useServices();
  const [toast, setToast] = useState<ToastContent>();
  const [footerHeight, setFooterHeight] = useState(0);

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => {
      haptics.triggerFeedback(tone === 'success' ? 'success' : 'warning');
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      setToast({ message, tone });
    },
    [haptics],
  );

  useEffect(() => {
    if (toast === undefined) {
      return;
    }
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <FooterHeightContext value={setFooterHeight}>
        {children}
      </FooterHeightContext>
      {toast && (
        <Toast
          key={toast.message}
          {...toast}
          footerHeight={footerHeight}
          onDismiss={() => setToast(undefined)}
        />
      )}
    </ToastContext>
  );
}

/** Returns `showToast`. A toast is drawn under an open dialog or sheet, so close that first. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

/** Keeps toasts above a footer or tab bar of `height` points while its screen is focused. */
export function useToastInset(height: number): void {
  const setFooterHeight = useContext(FooterHeightContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    setFooterHeight(height);
    return () => setFooterHeight(0);
  }, [height, isFocused, setFooterHeight]);
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
});
