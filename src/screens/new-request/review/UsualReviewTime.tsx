import { millisecondsInSecond, secondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components';
import { useFormatters } from '../../../i18n';
import { roundDuration } from '../../../i18n/formatters';
import { useGetReviewTimeQuery } from '../../../redux/api';

/** Renders nothing until the server has enough recent decisions. */
export function UsualReviewTime() {
  const { t } = useTranslation('newRequest');
  const { formatLongDuration } = useFormatters();
  const seconds = useGetReviewTimeQuery().data?.usualSeconds ?? null;

  if (seconds === null) {
    return null;
  }
  // Rounded up, and to at least an hour, so the text never promises less than `seconds`.
  const duration = formatLongDuration(
    roundDuration(
      Math.max(seconds, secondsInHour) * millisecondsInSecond,
      Math.ceil,
    ),
  );
  return (
    <Caption align="center">{t('review.usualTime', { duration })}</Caption>
  );
}
