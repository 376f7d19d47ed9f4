import { millisecondsInHour, secondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Typography } from '../../../components';
import { useFormatters } from '../../../i18n';
import { MAX_DURATION_HOURS } from '../../../i18n/formatters';
import { useGetReviewTimeQuery } from '../../../redux/api';

/** Rounds up to the unit in which the duration is printed, so the text never promises less than `seconds`. */
function roundUpToHours(seconds: number): number {
  const hours = Math.max(1, Math.ceil(seconds / secondsInHour));
  return hours < MAX_DURATION_HOURS ? hours : Math.ceil(hours / 24) * 24;
}

/** Renders nothing until the server has enough recent decisions. */
export function UsualReviewTime() {
  const { t } = useTranslation('newRequest');
  const { formatLongDuration } = useFormatters();
  const seconds = useGetReviewTimeQuery().data?.usualSeconds ?? null;

  if (seconds === null) {
    return null;
  }
  const duration = formatLongDuration(
    roundUpToHours(seconds) * millisecondsInHour,
  );
  return (
    <Typography variant="caption" color="secondary" align="center">
      {t('review.usualTime', { duration })}
    </Typography>
  );
}
