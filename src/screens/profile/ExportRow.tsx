import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { IconRow, useToast } from '../../components';
import { useErrorText } from '../../hooks/useErrorText';
import { useServices } from '../../hooks/useServices';
import { EXPORT_FILE_NAME, useExportUserDataMutation } from '../../redux/api';
import { isConnectionError } from '../../services/api/api-error';

export function ExportRow() {
  const { t } = useTranslation('profile');
  const { share } = useServices();
  const { getErrorText } = useErrorText();
  const showToast = useToast();
  const [exportUserData, { isLoading }] = useExportUserDataMutation();

  async function shareExport() {
    try {
      const uri = await exportUserData().unwrap();
      await share.shareFile({
        uri,
        name: EXPORT_FILE_NAME,
        mimeType: 'application/zip',
      });
    } catch (error) {
      showToast(
        isConnectionError(error) ? getErrorText(error) : t('export.failed'),
        'danger',
      );
    }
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
