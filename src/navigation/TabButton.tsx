import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable, Typography } from '../components';
import { getTextColor, sizes, useTheme } from '../themes';
import { getTabRole } from './tab-roles';
import type { TabParamList } from './types';

const icons: Record<keyof TabParamList, LucideIcon> = {
  Queue: Inbox,
  Institutions: Landmark,
  Requests: House,
  Profile: UserRound,
};

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  /** Keeps the label at its default size, since a larger one would be truncated. */
  isNarrow: boolean;
  onPress: () => void;
}

export function TabButton({
  name,
  isSelected,
  isNarrow,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const Icon = icons[name];
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'success' : 'secondary';

  // The bar has a fixed height. At large font sizes iOS shows the label on a long press.
  return (
    <Touchable
      role={getTabRole()}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      haptic={!isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        size={24}
        strokeWidth={isSelected ? 2.3 : 1.9}
        color={getTextColor(theme, color)}
      />
      <Typography
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isNarrow ? 1 : 1.3}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
