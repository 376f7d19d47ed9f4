import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components';
import type { LocalFile } from '../../services/files/types';
import { PagedPdf } from './PagedPdf';
import { ZoomableImage } from './ZoomableImage';

interface FileViewProps {
  file: LocalFile;
  /** Applies to a PDF. */
  initialPage?: number;
}

export function FileView({ file, initialPage }: FileViewProps) {
  const { t } = useTranslation('viewer');
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ErrorState
        title={t('failedTitle')}
        message={t('unreadable')}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  const content = {
    uri: file.uri,
    label: file.name,
    onError: () => setHasFailed(true),
  };
  return file.mimeType === 'application/pdf' ? (
    <PagedPdf {...content} initialPage={initialPage} />
  ) : (
    <ZoomableImage {...content} />
  );
}
