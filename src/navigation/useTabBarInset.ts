import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../themes';

export const TAB_BAR_HEIGHT = 58;

/** How far the New request button rises above the bar. */
export const TAB_BUTTON_OVERHANG = 28;

/** Returns the bottom padding that lets a tab's content scroll clear of the bar, which overlays it. */
export function useTabBarInset(): number {
  return (
    useSafeAreaInsets().bottom +
    TAB_BAR_HEIGHT +
    TAB_BUTTON_OVERHANG +
    spacing.md
  );
}
