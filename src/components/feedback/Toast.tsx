import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntranceStyle } from '../../hooks/useTransitionValue';
import { radii, spacing, themes, useTheme, type Tone } from '../../themes';
import { Typography } from '../typography/Typography';

/** Clears both the tab bar's raised button and a screen's footer. */
const BOTTOM_OFFSET = 100;

export interface ToastProps {
  message: string;
  tone: Tone;
}

export function Toast({ message, tone }: ToastProps) {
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
          bottom: insets.bottom + BOTTOM_OFFSET,
          backgroundColor: inverseTheme.colors.surface,
        },
        entranceStyle,
      ]}
    >
      <Icon size={20} color={inverseTheme.tones[tone].text} />
      <Typography
        variant="label"
        style={[styles.message, { color: inverseTheme.colors.text }]}
      >
        {message}
      </Typography>
    </Animated.View>
  );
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
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
