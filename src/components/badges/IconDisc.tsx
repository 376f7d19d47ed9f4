import type { LucideIcon } from 'lucide-react-native';
import { useTheme, type Tint, type Tone } from '../../themes';
import { Disc } from './Disc';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone | Tint | 'accent';
  size?: number;
}

export function IconDisc({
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
}
