import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Typography } from '../../components';
import { useServices } from '../../hooks/useServices';
import { ViewerFrame, type FileContentProps } from './ViewerFrame';

export function PagedPdf({ uri, label, onError }: FileContentProps) {
  const { t } = useTranslation('viewer');
  const { PdfView } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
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
