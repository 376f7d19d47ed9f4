import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import type { RequestDetail } from '../../../types/api';
import { isOpenStatus } from '../../../utils/request';

/** The latest note that an admin left on releasing this version, until it is decided. The timeline has every note. */
export function ReleaseNote({ request }: { request: RequestDetail }) {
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
