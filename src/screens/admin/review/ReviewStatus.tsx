import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, Typography } from '../../../components';
import { StatusBadge } from '../../../components/request';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { RequestDetail } from '../../../types/api';
import { listMoveBadges } from '../move-badges';
import { MoveBanner } from './MoveBanner';
import { ReleaseNote } from './ReleaseNote';
import type { ReviewState } from './review-state';
import { ReviewWarnings } from './ReviewWarnings';

interface ReviewStatusProps {
  request: RequestDetail;
  state: ReviewState;
  isOpening: boolean;
}

/** The status line, then the reason why the request cannot be decided, a colleague's note and the warnings. */
export function ReviewStatus({ request, state, isOpening }: ReviewStatusProps) {
  const { t } = useTranslation('admin');
  const { formatDuration, formatDateTime } = useFormatters();
  const currentTime = useCurrentTime();
  const { review, decidedAt } = request;
  const facts = [
    state === 'assignedToMe' &&
      review?.expiresAt &&
      t('review.timeLeft', {
        duration: formatDuration(Date.parse(review.expiresAt) - currentTime),
      }),
    decidedAt && formatDateTime(decidedAt),
    request.referenceCode,
  ];
  // Cancelling a move withdraws its open request, which the move's banner explains.
  const isReadOnly =
    state !== 'assignedToMe' && state !== 'decided' && !request.cancelledAt;

  return (
    <>
      <View style={styles.line}>
        <StatusBadge status={request.status} />
        {listMoveBadges(request, t).map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
        {request.version > 1 && (
          <Badge label={t('queue.resubmitted')} icon={RotateCcw} tone="info" />
        )}
        <Typography
          variant="caption"
          color="secondary"
          selectable
          style={styles.facts}
        >
          {facts.filter(Boolean).join(' · ')}
        </Typography>
      </View>
      {isReadOnly && !(state === 'unassigned' && isOpening) && (
        <Banner
          icon={Info}
          tone="info"
          message={t(`review.state.${state}`, {
            name: review?.assignedAdminName,
          })}
        />
      )}
      <MoveBanner request={request} />
      {review?.requesterDeleted && (
        <Banner
          icon={UserRoundX}
          tone="neutral"
          message={t('review.requesterDeleted')}
        />
      )}
      <ReleaseNote request={request} />
      <ReviewWarnings request={request} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  facts: { flexShrink: 1 },
});
