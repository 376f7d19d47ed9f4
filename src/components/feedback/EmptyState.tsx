import type { LucideIcon } from 'lucide-react-native';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing, type Tone } from '../../themes';
import { IconDisc } from '../badges/IconDisc';
import { Button, type ButtonAction } from '../buttons/Button';
import { MovingIllustration } from '../illustrations/MovingIllustration';
import { Typography } from '../typography/Typography';

const SHORT_WINDOW_HEIGHT = 680;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the illustration. */
  icon?: LucideIcon;
  tone?: Tone;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  style,
}: EmptyStateProps) {
  const { height } = useWindowDimensions();

  return (
    <View style={[styles.state, style]}>
      {icon ? (
        <IconDisc icon={icon} tone={tone} size={72} />
      ) : (
        <MovingIllustration width={height < SHORT_WINDOW_HEIGHT ? 170 : 280} />
      )}
      <Typography variant="heading" align="center" style={styles.title}>
        {title}
      </Typography>
      {message ? (
        <Typography color="secondary" align="center" style={styles.message}>
          {message}
        </Typography>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  title: { paddingTop: spacing.lg },
  message: { maxWidth: 300 },
  action: { minWidth: 220, marginTop: spacing.lg },
});
