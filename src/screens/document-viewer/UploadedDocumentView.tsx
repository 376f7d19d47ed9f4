import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorState, Skeleton, SkeletonGroup } from '../../components';
import { useDocumentFile } from '../../hooks/useDocumentFile';
import { useErrorText } from '../../hooks/useErrorText';
import { spacing } from '../../themes';
import type { Document } from '../../types/api';
import { DeletedDocument } from './DeletedDocument';
import { FileView } from './FileView';

interface UploadedDocumentViewProps {
  document: Document;
  initialPage?: number;
}

export function UploadedDocumentView({
  document,
  initialPage,
}: UploadedDocumentViewProps) {
  const { t } = useTranslation('viewer');
  const { getErrorText } = useErrorText();
  const { fileName: name, mimeType, previewStatus } = document;
  // An image's preview is upright and in a format that every phone decodes.
  const shouldShowPreview =
    mimeType.startsWith('image/') && previewStatus === 'ready';
  const { uri, error, retryDownload } = useDocumentFile(
    document,
    shouldShowPreview ? 'preview' : 'content',
  );

  if (uri) {
    return (
      <FileView file={{ uri, name, mimeType }} initialPage={initialPage} />
    );
  }
  if (error?.code === 'not_found') {
    return <DeletedDocument />;
  }
  if (error) {
    return (
      <ErrorState
        title={t('failedTitle')}
        message={getErrorText(error)}
        onRetry={retryDownload}
      />
    );
  }
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={420} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    overflow: 'hidden',
  },
});
