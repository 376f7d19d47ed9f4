import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Caption,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Spinner,
  Touchable,
  Typography,
} from '../../../components';
import {
  findProofPage,
  formatDifference,
  ProofExcerpt,
  ProofFindings,
  useExcerptDescription,
  type ProofFinding,
} from '../../../components/request';
import { useDocumentFile, useImageSize } from '../../../hooks';
import { radii, spacing, useTheme } from '../../../themes';
import type { Document, ProofCheck, RequestDetail } from '../../../types/api';
import { listMemberNames } from '../../../utils/request';
import { findInitialDocumentIndex } from './request-changes';

/** Fills its parent's width from the top of the page, where a bill has its name and address. */
function ProofPreview({ document }: { document: Document }) {
  const { t } = useTranslation('admin');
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
    <Column
      fill
      gap="sm"
      align="center"
      justify="center"
      style={styles.placeholder}
    >
      {error || isUnreadable || document.previewStatus === 'failed' ? (
        <>
          <Icon icon={FileText} size={32} color="secondary" />
          <Caption align="center">{t('review.noPreview')}</Caption>
        </>
      ) : (
        <Spinner aria-hidden />
      )}
    </Column>
  );
}

function listFindings(check: ProofCheck, t: TFunction<'proof'>) {
  const { status, nameMatch, addressMatch, nameAsRead: name } = check;
  const findings: ProofFinding[] = [];
  const addWarning = (text: string) => findings.push({ tone: 'warning', text });
  // A document that is still being read may have what the others lack.
  const isReady = status === 'ready';

  if (nameMatch === 'found') {
    const key = check.householdName ? 'memberFound' : 'nameFound';
    findings.push({ tone: 'success', text: t(`review.${key}`, { name }) });
  } else if (nameMatch === 'not_found' && isReady) {
    addWarning(t('review.nameMissing'));
  }
  if (addressMatch === 'found') {
    findings.push({ tone: 'success', text: t('review.addressFound') });
  } else if (addressMatch === 'not_found' && isReady) {
    const key = check.hasOnlyCurrentAddress
      ? 'onlyCurrentAddress'
      : 'addressMissing';
    addWarning(t(`review.${key}`));
  }
  for (const { typed, read } of check.differences.map(formatDifference)) {
    addWarning(
      t(typed ? 'review.difference' : 'review.omission', { typed, read }),
    );
  }
  if (!isReady && findings.length > 0) {
    findings.push({ tone: 'neutral', text: t('review.pending') });
  }
  return findings;
}

/** Draws nothing until something has been read. */
function ProofResults({ check }: { check: ProofCheck }) {
  const { t } = useTranslation('proof');
  const findings = listFindings(check, t);

  if (findings.length === 0) {
    return null;
  }
  return (
    <Card compact gap={6}>
      <ProofFindings findings={findings} />
      <Caption>{t('review.source', { count: check.documents.length })}</Caption>
    </Card>
  );
}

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
  const captionParts = [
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
        <Row style={styles.toolbar}>
          <View style={styles.caption}>
            <Typography
              variant="captionMedium"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {document.fileName}
            </Typography>
            {captionParts.length > 0 && (
              <Caption aria-live="polite">{captionParts.join(' · ')}</Caption>
            )}
          </View>
          {documents.length > 1 && (
            <IconButton
              icon={ChevronRight}
              label={t('viewer:nextDocument')}
              color="success"
              onPress={() => setSelectedIndex((index + 1) % documents.length)}
            />
          )}
          <IconButton
            icon={Maximize2}
            size={18}
            label={t('review.fullScreen')}
            onPress={openViewer}
          />
        </Row>
      </View>
      {review?.proofCheck && <ProofResults check={review.proofCheck} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%' },
  placeholder: { padding: spacing.lg },
  panel: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  preview: { borderBottomWidth: 1, overflow: 'hidden' },
  toolbar: { paddingLeft: spacing.md },
  caption: { flex: 1, paddingVertical: spacing.xs },
});
