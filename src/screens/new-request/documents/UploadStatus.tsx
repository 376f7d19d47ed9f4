import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Caption,
  FieldMessage,
  ProgressBar,
  Row,
  Typography,
} from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFormatters } from '../../../i18n';
import type { DraftDocument } from '../../../redux/draft/draft';
import { useAppSelector } from '../../../redux/hooks';
import { isConnectionError } from '../../../services/api/api-error';
import { spacing, useTheme } from '../../../themes';

/** Subscribes to the upload by itself, so that progress re-renders nothing else. */
export function UploadStatus({ document }: { document: DraftDocument }) {
  const { t } = useTranslation('newRequest');
  const { tones } = useTheme();
  const { getErrorText } = useErrorText();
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
  if (upload?.status === 'failed') {
    return (
      <FieldMessage
        message={
          isConnectionError(upload.error)
            ? t('documents.interrupted')
            : getErrorText(upload.error)
        }
      />
    );
  }
  if (document.uploaded?.previewStatus === 'failed') {
    return (
      <FieldMessage
        message={t('documents.previewFailed', { name: document.fileName })}
      />
    );
  }

  const tone = document.uploaded ? 'success' : 'warning';
  const Icon = document.uploaded ? CircleCheck : CloudOff;
  return (
    <Row gap="xs">
      <Icon size={15} color={tones[tone].text} />
      <Typography variant="caption" color={tone} style={styles.text}>
        {document.uploaded
          ? t('documents.uploaded', {
              size: formatFileSize(document.sizeBytes),
            })
          : t('documents.waiting')}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
  text: { flexShrink: 1 },
});
