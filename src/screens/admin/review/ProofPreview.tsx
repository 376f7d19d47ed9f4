import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Typography } from '../../../components';
import { useDocumentFile } from '../../../hooks/useDocumentFile';
import { useImageSize } from '../../../hooks/useImageSize';
import { spacing, useTheme } from '../../../themes';
import type { Document } from '../../../types/api';

/** Fills its parent's width from the top of the page, where a bill has its name and address. */
export function ProofPreview({ document }: { document: Document }) {
  const { t } = useTranslation('admin');
  const { colors } = useTheme();
  const { uri, error } = useDocumentFile(document, 'preview');
  const { size, isUnreadable } = useImageSize(uri);

  if (size) {
    return (
      <Image
        testID="document-preview"
        source={{ uri }}
        style={[styles.page, { aspectRatio: size.width / size.height }]}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      {error || isUnreadable || document.previewStatus === 'failed' ? (
        <>
          <FileText size={32} color={colors.secondaryText} />
          <Typography variant="caption" color="secondary" align="center">
            {t('review.noPreview')}
          </Typography>
        </>
      ) : (
        <ActivityIndicator aria-hidden color={colors.secondaryText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
