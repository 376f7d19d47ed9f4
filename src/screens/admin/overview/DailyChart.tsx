import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  Caption,
  Card,
  LinkButton,
  Row,
  Typography,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import { spacing, useTheme } from '../../../themes';
import type { DayCount } from '../../../types/api';

const CHART_HEIGHT = 92;
/** The share of a day's width that its bar fills. */
const BAR_WIDTH_SHARE = 0.72;
const EMPTY_BAR_HEIGHT = 2;
/** Keeps a quiet day distinct from an empty one beside a spike. */
const MIN_BAR_HEIGHT = 5;

function SpreadRow(props: ComponentProps<typeof Row>) {
  return <Row wrap gap="md" rowGap={0} justify="space-between" {...props} />;
}

interface DailyChartProps {
  /** Oldest first, ending with today. */
  days: DayCount[];
  totalCount: number;
}

export function DailyChart({ days, totalCount }: DailyChartProps) {
  const { t } = useTranslation('overview');
  const { colors } = useTheme();
  const { formatDateParts, formatNumber } = useFormatters();
  const [isListShown, setIsListShown] = useState(false);
  const busiestDay = days.reduce((busiest, day) =>
    day.submittedCount >= busiest.submittedCount ? day : busiest,
  );
  const dayWidthPercent = 100 / days.length;

  function formatDay(date: string): string {
    const { day, month } = formatDateParts(date);
    return `${Number(day)}\u00a0${month}`;
  }

  const summary =
    totalCount === 0
      ? t('daily.none')
      : t('daily.busiest', {
          date: formatDay(busiestDay.date),
          number: formatNumber(busiestDay.submittedCount),
        });

  function getBarHeight(count: number): number {
    if (count === 0) {
      return EMPTY_BAR_HEIGHT;
    }
    const height = (CHART_HEIGHT * count) / busiestDay.submittedCount;
    return Math.max(MIN_BAR_HEIGHT, height);
  }

  return (
    <Card style={styles.card}>
      <SpreadRow>
        <Typography variant="strong" role="heading">
          {t('daily.title')}
        </Typography>
        <Caption>
          {t('daily.total', { number: formatNumber(totalCount) })}
        </Caption>
      </SpreadRow>
      <View
        accessible
        role="img"
        aria-label={t('daily.chart', {
          date: formatDay(days[0].date),
          summary,
        })}
        style={styles.chart}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {days.map(({ date, submittedCount }, index) => (
            <Rect
              key={date}
              x={`${dayWidthPercent * (index + (1 - BAR_WIDTH_SHARE) / 2)}%`}
              y={CHART_HEIGHT - getBarHeight(submittedCount)}
              width={`${dayWidthPercent * BAR_WIDTH_SHARE}%`}
              height={getBarHeight(submittedCount)}
              rx={3}
              fill={submittedCount === 0 ? colors.border : colors.accent}
            />
          ))}
        </Svg>
        <SpreadRow>
          <Caption>{formatDay(days[0].date)}</Caption>
          <Caption>{t('daily.today')}</Caption>
        </SpreadRow>
      </View>
      <SpreadRow>
        <Typography variant="captionMedium">{summary}</Typography>
        <LinkButton
          label={t(isListShown ? 'daily.hideList' : 'daily.showList')}
          onPress={() => setIsListShown(!isListShown)}
        />
      </SpreadRow>
      {isListShown &&
        [...days].reverse().map(({ date, submittedCount }) => (
          <SpreadRow
            key={date}
            accessible
            role="group"
            aria-label={t('daily.spokenDay', {
              date: formatDay(date),
              count: submittedCount,
            })}
            style={[styles.day, { borderTopColor: colors.border }]}
          >
            <Typography color="secondary">{formatDay(date)}</Typography>
            <Typography>{formatNumber(submittedCount)}</Typography>
          </SpreadRow>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  chart: { gap: spacing.sm, paddingTop: spacing.lg },
  day: { paddingVertical: spacing.sm, borderTopWidth: 1 },
});
