import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import type { RequestDetail } from '../../types/api';
import { Banner } from '../feedback/Banner';

/** Replaces the documents of a request once retention has erased them. */
export function ErasedDocuments({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('request');
  const { formatDate } = useFormatters();
  const erasedAt = request.auditEvents.find(
    ({ action, version }) =>
      action === 'documents_erased' && version === request.version,
  )?.at;

  if (erasedAt === undefined) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon={FileX}
      title={t('erased.title', { count: request.documentIds.length })}
      message={t('erased.message', { date: formatDate(erasedAt) })}
    />
  );
}
