import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Touchable, Typography } from '../../../components';
import {
  findProofPage,
  ProofExcerpt,
  useExcerptDescription,
} from '../../../components/request';
import { radii, spacing, useTheme } from '../../../themes';
import type { RequestDetail } from '../../../types/api';
import { listMemberNames } from '../../../utils/request';
import { ProofPreview } from './ProofPreview';
import { ProofResults } from './ProofResults';
import { findInitialDocumentIndex } from './request-changes';

const WINDOW_HEIGHT_FRACTION = 0.235;

/** Shows one document at a time above what was read, and opens it in the viewer with the name and new address pinned. */
export function ProofPanel({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(['admin', 'proof', 'request', 'viewer']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const describeExcerpt = useExcerptDescription();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const index = selectedIndex ?? findInitialDocumentIndex(request);
  const { documents, review } = request;
  const document = documents[index];

  if (!document) {
    return null;
  }
  const { pageCount } = document;
  const proofPage = findProofPage(review?.proofCheck, document.id);
  const preview = <ProofPreview key={document.id} document={document} />;
  const facts = [
    documents.length > 1 &&
      t('viewer:documentPosition', {
        position: index + 1,
        total: documents.length,
      }),
    pageCount > 1 &&
      (proofPage
        ? t('proof:review.page', { page: proofPage.page, pageCount })
        : t('review.pageCount', { count: pageCount })),
  ].filter(Boolean);
  const openViewer = () =>
    navigation.navigate('DocumentViewer', {
      source: document,
      documents,
      pinned: {
        name: request.requesterName,
        memberNames: listMemberNames(request),
        address: request.newAddress,
      },
    });

  return (
    <>
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Touchable
          role="button"
          aria-label={t('request:viewDocument', { name: document.fileName })}
          accessibilityHint={proofPage && describeExcerpt(document, proofPage)}
          onPress={openViewer}
          style={[styles.preview, { height, borderColor: colors.border }]}
        >
          {proofPage ? (
            <ProofExcerpt
              key={document.id}
              document={document}
              proofPage={proofPage}
              height={height}
              fallback={preview}
            />
          ) : (
            preview
          )}
        </Touchable>
        <View style={styles.toolbar}>
          <View style={styles.caption}>
            <Typography
              variant="captionMedium"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {document.fileName}
            </Typography>
            {facts.length > 0 && (
              <Typography
                variant="caption"
                color="secondary"
                aria-live="polite"
              >
                {facts.join(' · ')}
              </Typography>
            )}
          </View>
          {documents.length > 1 && (
            <IconButton
              icon={ChevronRight}
              label={t('viewer:nextDocument')}
              color={colors.link}
              onPress={() => setSelectedIndex((index + 1) % documents.length)}
            />
          )}
          <IconButton
            icon={Maximize2}
            size={18}
            label={t('review.fullScreen')}
            onPress={openViewer}
          />
        </View>
      </View>
      {review?.proofCheck && <ProofResults check={review.proofCheck} />}
    </>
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
  caption: { flex: 1, paddingVertical: spacing.xs },
});
