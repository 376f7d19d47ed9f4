import type { LucideIcon } from 'lucide-react-native';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tint, type Tone } from '../../themes';

interface DiscProps extends PropsWithChildren {
  size: number;
  color: string;
}

/** A decorative circle, hidden from screen readers. */
export function Disc({ size, color, children }: DiscProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      {children}
    </View>
  );
}

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone | Tint | 'accent';
  size?: number;
}

export const IconDisc = memo(function IconDiscContent({
  icon: Icon,
  tone = 'success',
  size = 40,
}: IconDiscProps) {
  const { colors, tones, tints } = useTheme();
  const { text, fill } =
    tone === 'accent'
      ? { text: colors.onAccent, fill: colors.accent }
      : { ...tones, ...tints }[tone];

  return (
    <Disc size={size} color={fill}>
      <Icon
        size={Math.round(size * 0.48)}
        color={text}
        strokeWidth={tone === 'accent' ? 3 : 2}
      />
    </Disc>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
