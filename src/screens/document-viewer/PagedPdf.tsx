import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Typography } from '../../components';
import { useServices } from '../../hooks/useServices';
import { ViewerFrame, type FileContentProps } from './ViewerFrame';

interface PagedPdfProps extends FileContentProps {
  initialPage?: number;
}

export function PagedPdf({
  uri,
  label,
  initialPage = 1,
  onError,
}: PagedPdfProps) {
  const { t } = useTranslation('viewer');
  const { PdfView } = useServices();
  const [pageNumber, setPageNumber] = useState(initialPage);
  const [pageCount, setPageCount] = useState<number>();

  return (
    <ViewerFrame
      toolbar={
        <Typography variant="label" color="secondary" aria-live="polite">
          {pageCount === undefined
            ? t('loading')
            : t('page', { pageNumber, pageCount })}
        </Typography>
      }
    >
      <PdfView
        uri={uri}
        accessibilityLabel={label}
        initialPage={initialPage}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={onError}
        style={styles.pdf}
      />
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
