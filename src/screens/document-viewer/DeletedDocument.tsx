import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function DeletedDocument() {
  const { t } = useTranslation('viewer');

  return (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title={t('deletedTitle')}
      message={t('deletedMessage')}
    />
  );
}
