import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components';
import type { LocalFile } from '../../services/files/types';
import { PagedPdf } from './PagedPdf';
import { ZoomableImage } from './ZoomableImage';

export function FileView({ file }: { file: LocalFile }) {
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
  const Content =
    file.mimeType === 'application/pdf' ? PagedPdf : ZoomableImage;
  return (
    <Content
      uri={file.uri}
      label={file.name}
      onError={() => setHasFailed(true)}
    />
  );
}
