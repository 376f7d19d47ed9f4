import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, useToast } from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import { useAppDispatch } from '../../redux/hooks';
import { shareUserData } from '../../redux/share-thunks';
import { isConnectionError, toApiError } from '../../services/api/api-error';

export function ExportRow() {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const { getErrorText } = useErrorText();
  const showToast = useToast();
  const [isLoading, setIsLoading] = useState(false);

  async function shareExport() {
    setIsLoading(true);
    try {
      await dispatch(shareUserData());
    } catch (error) {
      const hasOwnText =
        isConnectionError(error) || toApiError(error).code === 'rate_limited';
      showToast(
        hasOwnText ? getErrorText(error) : t('export.failed'),
        'danger',
      );
    }
    setIsLoading(false);
  }

  return (
    <IconRow
      icon={Download}
      label={t('export.title')}
      loading={isLoading}
      onPress={shareExport}
    />
  );
}
