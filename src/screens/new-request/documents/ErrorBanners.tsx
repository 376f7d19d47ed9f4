import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useServices } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { fileErrorDismissed } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import type { PickerError } from './useDocumentPicker';

/** Names each rejected file, and what to do instead. */
export function FileErrorBanners() {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { formatFileSize } = useFormatters();
  const fileErrors = useAppSelector(state => state.draft.fileErrors);

  return fileErrors.map(({ key, code, fileName, sizeBytes, isRetake }) => {
    const message = t(`documents.fileErrors.${code}.message`, {
      name: fileName,
      size: formatFileSize(sizeBytes),
    });
    return (
      <Banner
        key={key}
        icon={CircleAlert}
        tone="danger"
        title={t(`documents.fileErrors.${code}.title`)}
        message={
          isRetake ? t('documents.earlierPhotoKept', { message }) : message
        }
        onDismiss={() => dispatch(fileErrorDismissed(key))}
      />
    );
  });
}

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
