import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { getTextColor, useTheme, type TextColor } from '../../themes';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
}

export function Icon({ icon: Glyph, size = 20, color = 'primary' }: IconProps) {
  return <Glyph size={size} color={getTextColor(useTheme(), color)} />;
}

/** Ends a row that opens something. */
export function Chevron() {
  return <Icon icon={ChevronRight} size={18} color="secondary" />;
}
