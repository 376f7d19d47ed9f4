import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable, Typography } from '../../../components';
import { useFormatters } from '../../../i18n';
import { getTabListProps, getTabRole } from '../../../navigation/tab-roles';
import { radii, spacing, useTheme } from '../../../themes';
import type { QueueCounts } from '../../../types/api';

const MAX_FONT_SCALE = 1.2;

const countKeysByStatus = {
  pending: 'pending',
  in_review: 'inReview',
  approved: 'approved',
  rejected: 'rejected',
} as const;

/** A status that has a tab. It is also the tab's route name. */
export type QueueStatus = keyof typeof countKeysByStatus;

export const queueStatuses = Object.keys(countKeysByStatus) as QueueStatus[];

interface QueueTabBarProps {
  counts: QueueCounts | undefined;
  selectedStatus: QueueStatus | undefined;
  onSelect: (status: QueueStatus) => void;
}

export function QueueTabBar({
  counts,
  selectedStatus,
  onSelect,
}: QueueTabBarProps) {
  const { t } = useTranslation('admin');
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();

  function renderTab(status: QueueStatus) {
    const isSelected = status === selectedStatus;
    const color = isSelected ? 'primary' : 'secondary';
    const label = t(`queue.tabs.${status}`);
    const countText = counts && formatNumber(counts[countKeysByStatus[status]]);
    return (
      <Touchable
        key={status}
        role={getTabRole()}
        aria-label={countText ? `${label}, ${countText}` : label}
        aria-selected={isSelected}
        haptic
        onPress={() => onSelect(status)}
        style={styles.tab}
      >
        <Typography
          variant="heading"
          role="none"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {countText ?? '–'}
        </Typography>
        <Typography
          variant="captionMedium"
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Typography>
        {isSelected && (
          <View
            style={[styles.indicator, { backgroundColor: colors.accent }]}
          />
        )}
      </Touchable>
    );
  }

  return (
    <View
      {...getTabListProps()}
      style={[styles.bar, { borderColor: colors.border }]}
    >
      {/* Labels that do not fit on one line wrap in pairs. */}
      <View style={styles.pair}>
        {queueStatuses.slice(0, 2).map(renderTab)}
      </View>
      <View style={styles.pair}>{queueStatuses.slice(2).map(renderTab)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
  },
  pair: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderRadius: radii.full,
  },
});
