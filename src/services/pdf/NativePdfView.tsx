import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './types';

const MAX_ZOOM_SCALE = 5;

export function NativePdfView({
  uri,
  accessibilityLabel,
  initialPage,
  style,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps) {
  return (
    <View aria-label={accessibilityLabel} style={[styles.container, style]}>
      <Pdf
        source={{ uri }}
        page={initialPage}
        trustAllCerts={false}
        maxScale={MAX_ZOOM_SCALE}
        onLoadComplete={pageCount => onLoad(pageCount)}
        onPageChanged={pageNumber => onPageChange(pageNumber)}
        onError={() => onError()}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
