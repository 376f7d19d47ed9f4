import User from 'lucide-react-native/icons/user';
import { useTheme, type Tint } from '../../themes';
import { Typography } from '../typography/Typography';
import { Disc, IconDisc } from './IconDisc';

const FIRST_LETTER = /\p{L}\p{M}*/u;
const TINTS: Tint[] = ['indigo', 'teal', 'orange', 'plum', 'slate'];

/** Returns the first letter of the first and last words that contain one. */
function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap(word => word.match(FIRST_LETTER) ?? []);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function getTint(name: string): Tint {
  const codeSum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TINTS[codeSum % TINTS.length] ?? 'slate';
}

interface AvatarProps {
  name: string;
  size?: number;
  /** Derives the colour from `name`, which tells the people in a list apart. */
  isTinted?: boolean;
}

export function Avatar({ name, size = 44, isTinted = false }: AvatarProps) {
  const { tones, tints } = useTheme();
  const { text, fill } = isTinted ? tints[getTint(name)] : tones.success;
  const initials = getInitials(name);

  if (initials === '') {
    return <IconDisc icon={User} size={size} />;
  }
  return (
    <Disc size={size} color={fill}>
      <Typography
        variant="strong"
        allowFontScaling={false}
        style={{
          color: text,
          fontSize: Math.round(size * 0.34),
          lineHeight: Math.round(size * 0.5),
        }}
      >
        {initials}
      </Typography>
    </Disc>
  );
}
