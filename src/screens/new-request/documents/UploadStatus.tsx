import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, IconText, ProgressBar } from '../../../components';
import { useErrorText } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { DraftDocument } from '../../../redux/draft/draft';
import { useAppSelector } from '../../../redux/hooks';
import { isConnectionError } from '../../../services/api/api-error';
import { spacing } from '../../../themes';
import { makeSpacesNonBreaking } from '../../../utils/text';

/** Subscribes to the upload by itself, so that progress re-renders nothing else. `useUploadError` covers a failure. */
export function UploadStatus({ document }: { document: DraftDocument }) {
  const { t } = useTranslation('newRequest');
  const { formatFileSize } = useFormatters();
  const upload = useAppSelector(
    state => state.draftTransfer.uploads[document.key],
  );

  if (upload?.status === 'uploading') {
    const percent = Math.round(upload.progress * 100);
    return (
      <>
        <Caption>{t('documents.uploading', { percent })}</Caption>
        <ProgressBar
          progress={upload.progress}
          label={t('documents.uploadProgress', { name: document.fileName })}
          style={styles.progress}
        />
      </>
    );
  }
  if (upload || document.uploaded?.previewStatus === 'failed') {
    return null;
  }
  return document.uploaded ? (
    <IconText icon={CircleCheck} variant="caption" color="success">
      {t('documents.uploaded', {
        size: makeSpacesNonBreaking(formatFileSize(document.sizeBytes)),
      })}
    </IconText>
  ) : (
    <IconText icon={CloudOff} variant="caption" color="warning">
      {t('documents.waiting')}
    </IconText>
  );
}

/** Returns why the upload or the preview of `document` failed. */
export function useUploadError({ key, fileName, uploaded }: DraftDocument) {
  const { t } = useTranslation('newRequest');
  const { getErrorText } = useErrorText();
  const error = useAppSelector(({ draftTransfer: { uploads } }) =>
    uploads[key]?.status === 'failed' ? uploads[key].error : undefined,
  );

  if (error) {
    return isConnectionError(error)
      ? t('documents.interrupted')
      : getErrorText(error);
  }
  return uploaded?.previewStatus === 'failed'
    ? t('documents.previewFailed', { name: fileName })
    : undefined;
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});
