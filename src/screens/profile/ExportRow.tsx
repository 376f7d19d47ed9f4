import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { IconRow, useToast } from '../../components';
import { useErrorText } from '../../hooks';
import { useAppDispatch } from '../../redux/hooks';
import { shareUserData } from '../../redux/share-thunks';
import { isConnectionError, toApiError } from '../../services/api/api-error';

export function ExportRow() {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const { getErrorText } = useErrorText();
  const showToast = useToast();

  async function shareExport() {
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
  }

  return (
    <IconRow
      icon={Download}
      label={t('export.title')}

      onPress={shareExport}
    />
  );
}
