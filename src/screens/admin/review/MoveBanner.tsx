import Ban from 'lucide-react-native/icons/ban';
import Replace from 'lucide-react-native/icons/replace';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { RequestDetail } from '../../../types/api';
import { findRecallEvent } from './review-state';
import { useLinkedRequest } from './useLinkedRequest';

/** Says that a request no longer holds: its move was recalled or cancelled, or a correction replaced it. */
export function MoveBanner({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');
  const { formatInlineDateTime } = useFormatters();
  const { showLinkedRequest } = useLinkedRequest();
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
