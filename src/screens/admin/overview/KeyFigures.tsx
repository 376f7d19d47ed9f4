import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Card,
  Row,
  Typography,
  useWrappingStyle,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import { roundDuration } from '../../../i18n/formatters';
import type { Overview } from '../../../types/api';
import { computePercent } from './percent';

const MIN_TILE_WIDTH = 104;

interface Figure {
  label: string;
  value: string;
  detail: string;
  /** Replaces the three texts for a screen reader. */
  spokenText?: string;
}

export function KeyFigures({ overview }: { overview: Overview }) {
  const { t } = useTranslation('overview');
  const { formatDuration, formatLongDuration, formatNumber } = useFormatters();
  const tileStyle = useWrappingStyle(MIN_TILE_WIDTH);
  const { approvedCount, rejectedCount, confirmedCount, noticeCount } =
    overview;

  function createMissingFigure(label: string): Figure {
    const detail = t('figures.none');
    return { label, value: '–', detail, spokenText: `${label}: ${detail}` };
  }

  function createWaitFigure({ medianWaitSeconds, p90WaitSeconds }: Overview) {
    const label = t('figures.medianWait');
    if (medianWaitSeconds === null || p90WaitSeconds === null) {
      return createMissingFigure(label);
    }
    const median = roundDuration(
      medianWaitSeconds * millisecondsInSecond,
      Math.round,
    );
    // Rounded up, since the text says that 90% took no longer.
    const p90 = roundDuration(p90WaitSeconds * millisecondsInSecond, Math.ceil);
    return {
      label,
      value: formatDuration(median),
      detail: t('figures.p90', { duration: formatDuration(p90) }),
      spokenText: t('figures.spokenWait', {
        median: formatLongDuration(median),
        p90: formatLongDuration(p90),
      }),
    };
  }

  function createShareFigure(
    label: string,
    count: number,
    total: number,
  ): Figure {
    if (total === 0) {
      return createMissingFigure(label);
    }
    return {
      label,
      value: t('percent', { percent: computePercent(count, total) }),
      detail: t('figures.part', {
        part: formatNumber(count),
        total: formatNumber(total),
      }),
    };
  }

  const figures: Figure[] = [
    createWaitFigure(overview),
    createShareFigure(
      t('figures.approved'),
      approvedCount,
      approvedCount + rejectedCount,
    ),
    createShareFigure(t('figures.confirmed'), confirmedCount, noticeCount),
  ];

  return (
    <Row wrap gap="sm" align="stretch">
      {figures.map(({ label, value, detail, spokenText }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={spokenText ?? `${label}: ${value}, ${detail}`}
          style={tileStyle}
        >
          <Card compact style={styles.card}>
            <Typography variant="title" role="none">
              {value}
            </Typography>
            <Typography variant="captionMedium">{label}</Typography>
            <Caption>{detail}</Caption>
          </Card>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
