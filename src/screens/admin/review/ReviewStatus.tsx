import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, Typography } from '../../../components';
import { StatusBadge } from '../../../components/request';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { RequestDetail } from '../../../types/api';
import { joinIsolated } from '../../../utils/bidi';
import { useCurrentTime } from '../useCurrentTime';
import type { ReviewState } from './review-state';

interface ReviewStatusProps {
  request: RequestDetail;
  state: ReviewState;
  isOpening: boolean;
}

/** The status line, then the reason why the request cannot be decided, then the warnings. */
export function ReviewStatus({ request, state, isOpening }: ReviewStatusProps) {
  const { t } = useTranslation('admin');
  const { formatDuration, formatDateTime } = useFormatters();
  const currentTime = useCurrentTime();
  const { review, decidedAt } = request;
  const warnings = review?.warnings ?? [];
  const previousName = warnings.find(
    ({ code }) => code === 'name_changed',
  )?.previousName;
  const reusedFileNames = request.documents
    .filter(({ id }) => warnings.some(({ documentId }) => documentId === id))
    .map(({ fileName }) => fileName);
  const facts = [
    state === 'assignedToMe' &&
      review?.expiresAt &&
      t('review.timeLeft', {
        duration: formatDuration(Date.parse(review.expiresAt) - currentTime),
      }),
    decidedAt && formatDateTime(decidedAt),
    request.referenceCode,
  ];
  const isReadOnly = state !== 'assignedToMe' && state !== 'decided';

  return (
    <>
      <View style={styles.line}>
        <StatusBadge status={request.status} />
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
      {review?.requesterDeleted && (
        <Banner
          icon={UserRoundX}
          tone="neutral"
          message={t('review.requesterDeleted')}
        />
      )}
      {reusedFileNames.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('review.documentReused', {
            names: joinIsolated(reusedFileNames),
          })}
        />
      )}
      {previousName ? (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('review.nameChanged', { name: previousName })}
        />
      ) : null}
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
