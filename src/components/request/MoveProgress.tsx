import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTextColor, radii, spacing, useTheme } from '../../themes';
import { groupByProgress, type MoveRow } from '../../utils/move';
import { Column, Row } from '../layout/Flex';
import { Typography } from '../typography/Typography';

const progressAppearances = [
  { progress: 'done', Icon: Check, textColor: 'success', barColor: 'accent' },
  {
    progress: 'needs_you',
    Icon: CircleAlert,
    textColor: 'warning',
    barColor: 'attention',
  },
  {
    progress: 'waiting',
    Icon: Clock,
    textColor: 'secondary',
    barColor: 'border',
  },
] as const;

/** The counts of `notices` that are not zero, each with its text, such as "8 done". */
export function useProgressCounts(notices: MoveRow[]) {
  const { t } = useTranslation('request');
  const groups = groupByProgress(notices);
  return progressAppearances
    .map(appearance => {
      const count = groups[appearance.progress].length;
      return {
        ...appearance,
        count,
        text: t(`progress.${appearance.progress}`, { count }),
      };
    })
    .filter(({ count }) => count > 0);
}

export function MoveProgress({ notices }: { notices: MoveRow[] }) {
  const theme = useTheme();
  const counts = useProgressCounts(notices);

  if (counts.length === 0) {
    return null;
  }
  return (
    <Column gap={10}>
      <Row aria-hidden gap={3} align="stretch">
        {counts.map(({ progress, count, barColor }) => (
          <View
            key={progress}
            style={[
              styles.segment,
              { flexGrow: count, backgroundColor: theme.colors[barColor] },
            ]}
          />
        ))}
      </Row>
      <View accessible style={styles.counts}>
        {counts.map(({ progress, Icon, textColor, text }) => (
          <View key={progress} style={styles.count}>
            <Icon size={16} color={getTextColor(theme, textColor)} />
            <Typography variant="label" color={textColor} style={styles.text}>
              {text}
            </Typography>
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { height: 8, borderRadius: radii.full },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
