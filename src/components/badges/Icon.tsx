import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { getTextColor, useTheme, type TextColor } from '../../themes';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
}

export function Icon({ icon: Glyph, size = 20, color = 'primary' }: IconProps) {
  return <Glyph size={size} color={getTextColor(useTheme(), color)} />;
}

/** Ends a row that opens something or, with `isExpanded`, expands in place. */
export function Chevron({ isExpanded }: { isExpanded?: boolean }) {
  const expansionIcon = isExpanded ? ChevronUp : ChevronDown;
  const icon = isExpanded === undefined ? ChevronRight : expansionIcon;
  return <Icon icon={icon} size={18} color="secondary" />;
}
