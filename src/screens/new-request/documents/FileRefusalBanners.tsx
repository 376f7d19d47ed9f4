import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFormatters } from '../../../i18n';
import { refusalDismissed } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';

/** Names each refused file, and what to do instead. */
export function FileRefusalBanners() {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { formatFileSize } = useFormatters();
  const refusals = useAppSelector(state => state.draft.refusals);

  return refusals.map(({ key, code, fileName, sizeBytes, isRetake }) => {
    const message = t(`documents.refusals.${code}.message`, {
      name: fileName,
      size: formatFileSize(sizeBytes),
    });
    return (
      <Banner
        key={key}
        icon={CircleAlert}
        tone="danger"
        title={t(`documents.refusals.${code}.title`)}
        message={
          isRetake ? t('documents.earlierPhotoKept', { message }) : message
        }
        onDismiss={() => dispatch(refusalDismissed(key))}
      />
    );
  });
}
