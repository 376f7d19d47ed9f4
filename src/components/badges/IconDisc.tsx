import type { LucideIcon } from 'lucide-react-native';
import { useTheme, type Tone } from '../../themes';
import { Disc } from './Disc';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone | 'accent';
  size?: number;
}

export function IconDisc({
  icon: Icon,
  tone = 'success',
  size = 40,
}: IconDiscProps) {
  const { colors, tones } = useTheme();
  const { text, fill } =
    tone === 'accent'
      ? { text: colors.onAccent, fill: colors.accent }
      : tones[tone];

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
