import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Touchable, Typography } from '../../../components';
import { useGetRequestForReviewQuery } from '../../../redux/api';
import { radii, sizes, spacing, useTheme } from '../../../themes';
import type { Document, RequestDetail } from '../../../types/api';
import { ProofPreview } from './ProofPreview';

const WINDOW_HEIGHT_FRACTION = 0.28;
const PREVIEW_POLLING_INTERVAL_MS = 2000;

/** Shows one document at a time, and opens it in the viewer with the name and new address pinned. */
export function ProofPanel({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(['admin', 'request']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const [pressCount, setPressCount] = useState(0);
  const { documents } = request;
  const index = pressCount % documents.length;
  const document = documents[index];

  // No live update announces a finished preview.
  useGetRequestForReviewQuery(request.id, {
    skip: documents.every(({ previewStatus }) => previewStatus !== 'pending'),
    pollingInterval: PREVIEW_POLLING_INTERVAL_MS,
  });

  if (!document) {
    return null;
  }
  const captionParts = [
    documents.length > 1 &&
      t('review.documentPosition', {
        position: index + 1,
        total: documents.length,
      }),
    document.pageCount > 1 &&
      t('review.pageCount', { count: document.pageCount }),
    document.fileName,
  ];
  const overlayStyle = { backgroundColor: colors.scrim };

  function openViewer(source: Document) {
    navigation.navigate('DocumentViewer', {
      source,
      pinned: { name: request.requesterName, address: request.newAddress },
    });
  }

  return (
    <View>
      <Touchable
        role="button"
        aria-label={t('request:viewDocument', { name: document.fileName })}
        onPress={() => openViewer(document)}
        style={[
          styles.frame,
          {
            height: height * WINDOW_HEIGHT_FRACTION,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        ]}
      >
        <ProofPreview key={document.id} document={document} />
        <View style={[styles.expand, overlayStyle]}>
          <Maximize2 size={18} color={colors.onScrim} />
        </View>
        <View style={[styles.caption, overlayStyle]}>
          <Typography
            variant="badge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={{ color: colors.onScrim }}
          >
            {captionParts.filter(Boolean).join(' · ')}
          </Typography>
        </View>
      </Touchable>
      {documents.length > 1 && (
        <IconButton
          icon={ChevronRight}
          label={t('review.nextDocument')}
          color={colors.onScrim}
          onPress={() => setPressCount(pressCount + 1)}
          style={[styles.next, overlayStyle]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  caption: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '75%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.full,
  },
  expand: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 13,
    borderRadius: radii.full,
  },
  next: {
    position: 'absolute',
    right: spacing.sm + 1,
    bottom: sizes.touchTarget + spacing.lg,
    borderRadius: radii.full,
  },
});
