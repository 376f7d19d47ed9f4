import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Touchable, Typography } from '../../../components';
import { radii, sizes, spacing, useTheme } from '../../../themes';
import type { RequestDetail } from '../../../types/api';
import { ProofPreview } from './ProofPreview';

const WINDOW_HEIGHT_FRACTION = 0.235;

/** Shows one document at a time, and opens it in the viewer with the name and new address pinned. */
export function ProofPanel({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(['admin', 'request']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const { documents } = request;
  const document = documents[index];

  if (!document) {
    return null;
  }
  const position = t('review.documentPosition', {
    position: index + 1,
    total: documents.length,
  });
  const openViewer = () =>
    navigation.navigate('DocumentViewer', {
      source: document,
      pinned: { name: request.requesterName, address: request.newAddress },
    });

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Touchable
        role="button"
        aria-label={t('request:viewDocument', { name: document.fileName })}
        onPress={openViewer}
        style={[
          styles.preview,
          {
            height: height * WINDOW_HEIGHT_FRACTION,
            borderColor: colors.border,
          },
        ]}
      >
        <ProofPreview key={document.id} document={document} />
      </Touchable>
      <View style={styles.toolbar}>
        <Typography
          variant="captionMedium"
          numberOfLines={1}
          style={styles.caption}
        >
          {document.fileName}
          {document.pageCount > 1 &&
            ` · ${t('review.pageCount', { count: document.pageCount })}`}
        </Typography>
        {documents.length > 1 && (
          <Touchable
            role="button"
            aria-label={`${position}. ${t('review.nextDocument')}`}
            onPress={() => setIndex((index + 1) % documents.length)}
            style={styles.pager}
          >
            <Typography variant="badge" color="success">
              {position}
            </Typography>
            <ChevronRight size={16} color={colors.link} />
          </Touchable>
        )}
        <IconButton
          icon={Maximize2}
          size={18}
          label={t('review.fullScreen')}
          onPress={openViewer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  preview: { borderBottomWidth: 1, overflow: 'hidden' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  caption: { flex: 1 },
  pager: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
});
