import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../themes';
import { groupByProgress, type MoveRow } from '../../utils/move';
import { Column, Row } from '../layout/Flex';
import { IconText } from '../typography/IconText';

const progressAppearances = [
  { progress: 'done', icon: Check, textColor: 'success', barColor: 'accent' },
  {
    progress: 'needs_you',
    icon: CircleAlert,
    textColor: 'warning',
    barColor: 'attention',
  },
  {
    progress: 'waiting',
    icon: Clock,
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
  const { colors } = useTheme();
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
              { flexGrow: count, backgroundColor: colors[barColor] },
            ]}
          />
        ))}
      </Row>
      <Row accessible wrap gap="lg" rowGap="xs">
        {counts.map(({ progress, icon, textColor, text }) => (
          <IconText
            key={progress}
            icon={icon}
            variant="label"
            color={textColor}
          >
            {text}
          </IconText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { height: 8, borderRadius: radii.full },
});
