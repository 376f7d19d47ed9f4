import Ban from 'lucide-react-native/icons/ban';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Replace from 'lucide-react-native/icons/replace';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Banner, Caption, Row } from '../../../components';
import { listMoveBadges, StatusBadge } from '../../../components/request';
import { useCurrentTime } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { RequestDetail } from '../../../types/api';
import { isOpenStatus } from '../../../utils/request';
import { findRecallEvent, type ReviewState } from './review-state';
import { ReviewWarnings } from './ReviewWarnings';
import { useLinkedRequest } from './useLinkedRequest';

/** Says that the request's move was recalled or cancelled, or that a correction replaced the request. */
function MoveBanner({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');
  const { formatInlineDateTime } = useFormatters();
  const showLinkedRequest = useLinkedRequest();
  const { cancelledAt, replacedByRequestId, review } = request;

  if (cancelledAt) {
    const time = formatInlineDateTime(cancelledAt);
    const recall = findRecallEvent(request);
    return recall ? (
      <Banner
        icon={Ban}
        tone="neutral"
        title={t('move.recalledBy', {
          name:
            review?.actorNames[recall.actorId ?? ''] ?? t('review.deletedUser'),
          time,
        })}
        message={recall.note ?? t('move.erasedNote')}
      />
    ) : (
      <Banner
        icon={Ban}
        tone="neutral"
        message={t('move.cancelledByRequester', { time })}
      />
    );
  }
  return replacedByRequestId ? (
    <Banner
      icon={Replace}
      tone="neutral"
      message={t('move.replacedByCorrection')}
      onPress={() => showLinkedRequest(replacedByRequestId)}
    />
  ) : null;
}

/** The latest note that an admin left on releasing this version, until it is decided. The timeline has every note. */
function ReleaseNote({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');
  const event = request.auditEvents
    .filter(
      ({ action, version, note }) =>
        action === 'released' && version === request.version && note,
    )
    .at(-1);

  if (!event?.note || !isOpenStatus(request.status)) {
    return null;
  }
  const name = event.actorId && request.review?.actorNames[event.actorId];
  return (
    <Banner
      icon={MessageSquare}
      tone="info"
      title={t('release.noteFrom', { name: name ?? t('review.deletedUser') })}
      message={event.note}
    />
  );
}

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
  const detailParts = [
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
      <Row wrap gap="sm" rowGap="xs">
        <StatusBadge status={request.status} />
        {listMoveBadges(request, t).map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
        {request.version > 1 && (
          <Badge label={t('queue.resubmitted')} icon={RotateCcw} tone="info" />
        )}
        <Caption selectable style={styles.details}>
          {detailParts.filter(Boolean).join(' · ')}
        </Caption>
      </Row>
      {isReadOnly && !(state === 'unassigned' && isOpening) && (
        <Banner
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
  details: { flexShrink: 1 },
});
