import User from 'lucide-react-native/icons/user';
import { useTheme } from '../../themes';
import { Typography } from '../typography/Typography';
import { Disc } from './Disc';
import { IconDisc } from './IconDisc';

const FIRST_LETTER = /\p{L}\p{M}*/u;

/** Returns the first letter of the first and last words that contain one. */
function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap(word => word.match(FIRST_LETTER) ?? []);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps) {
  const { tones } = useTheme();
  const initials = getInitials(name);

  if (initials === '') {
    return <IconDisc icon={User} size={size} />;
  }
  return (
    <Disc size={size} color={tones.success.fill}>
      <Typography
        variant="strong"
        color="success"
        allowFontScaling={false}
        style={{
          fontSize: Math.round(size * 0.34),
          lineHeight: Math.round(size * 0.5),
        }}
      >
        {initials}
      </Typography>
    </Disc>
  );
}
