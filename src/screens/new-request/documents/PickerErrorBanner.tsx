import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import type { PickerError } from './useDocumentPicker';

export function PickerErrorBanner({ error }: { error: PickerError }) {
  const { t } = useTranslation(['newRequest', 'common']);
  const { permissions } = useServices();
  const message = t(`documents.pickerErrors.${error}`);

  if (error === 'failed') {
    return <Banner icon={CircleAlert} tone="danger" message={message} />;
  }
  return (
    <Banner
      icon={error === 'cameraDenied' ? CameraOff : ImageOff}
      tone="warning"
      message={message}
      action={{
        label: t('common:actions.openSettings'),
        onPress: () => permissions.openSettings(),
      }}
    />
  );
}
