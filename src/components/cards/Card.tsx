import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { resolveGap, type Gap } from '../layout/Flex';

const STRIPE_WIDTH = 5;

type CardProps = PropsWithChildren<{
  stripe?: Tone;
  /** Tints the whole card. */
  tone?: Tone;
  gap?: Gap;
  /** Reduces the padding. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}> &
  (
    | { onPress: () => void; label: string }
    | { onPress?: undefined; label?: undefined }
  );

export function Card({
  stripe,
  tone,
  gap,
  compact,
  style,
  onPress,
  label,
  children,
}: CardProps) {
  const { colors, tones } = useTheme();
  const cardStyle = [
    styles.card,
    compact && styles.compact,
    stripe && styles.withStripe,
    { backgroundColor: tone ? tones[tone].fill : colors.surface },
    { gap: resolveGap(gap) },
    style,
  ];
  const content = (
    <>
      {stripe && (
        <View
          style={[styles.stripe, { backgroundColor: tones[stripe].stripe }]}
        />
      )}
      {children}
    </>
  );

  if (onPress) {
    return (
      <Touchable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={cardStyle}
      >
        {content}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{content}</View>;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
  compact: { padding: spacing.md },
  withStripe: { paddingLeft: spacing.xl },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: STRIPE_WIDTH,
  },
});
