import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFormatters } from '../../../i18n';
import { refusalChanged } from '../../../redux/draft/transfer-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';

/** Names the file that was last refused, and what to do instead. */
export function FileRefusalBanner() {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { formatFileSize } = useFormatters();
  const refusal = useAppSelector(state => state.draftTransfer.refusal);

  if (refusal === null) {
    return null;
  }
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title={t(`documents.refusals.${refusal.code}.title`)}
      message={t(`documents.refusals.${refusal.code}.message`, {
        name: refusal.fileName,
        size: formatFileSize(refusal.sizeBytes),
      })}
      onDismiss={() => dispatch(refusalChanged(null))}
    />
  );
}
