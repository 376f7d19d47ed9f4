import { skipToken } from '@reduxjs/toolkit/query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileX from 'lucide-react-native/icons/file-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  EmptyState,
  ErrorState,
  Icon,
  IconButton,
  Row,
  Skeleton,
  SkeletonGroup,
  StackScreen,
  Typography,
} from '../../components';
import { findProofPage } from '../../components/request';
import {
  useAddressText,
  useDocumentFile,
  useErrorText,
  usePeopleText,
} from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import { useGetRequestForReviewQuery } from '../../redux/api';
import { spacing, useTheme } from '../../themes';
import type { Address, Document } from '../../types/api';
import { FileView } from './FileView';

export function DocumentViewerScreen({
  navigation,
  route,
}: RootScreenProps<'DocumentViewer'>) {
  const { t } = useTranslation('admin');
  const { source, documents = [], pinned } = route.params;
  const isLocal = 'uri' in source;
  // Only a review passes `pinned`. Its requester may delete their account while the viewer is open.
  const { data: reviewedRequest } = useGetRequestForReviewQuery(
    pinned && !isLocal ? source.requestId : skipToken,
  );

  if (reviewedRequest?.review?.requesterDeleted) {
    return (
      <StackScreen isModal title={t('review.deletedUser')}>
        <DeletedDocument />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      isModal
      title={isLocal ? source.name : source.fileName}
      scrollable={false}
    >
      {pinned && <ComparisonBar {...pinned} />}
      {!isLocal && documents.length > 1 && (
        <DocumentPager
          documents={documents}
          selectedId={source.id}
          onSelect={document => navigation.setParams({ source: document })}
        />
      )}
      {isLocal ? (
        <FileView file={source} />
      ) : (
        <UploadedDocumentView
          key={source.id}
          document={source}
          initialPage={
            findProofPage(reviewedRequest?.review?.proofCheck, source.id)?.page
          }
        />
      )}
    </StackScreen>
  );
}

interface ComparisonBarProps {
  name: string;
  memberNames?: string[];
  address: Address;
}

function ComparisonBar({
  name,
  memberNames = [],
  address,
}: ComparisonBarProps) {
  const { t } = useTranslation('request');
  const { formatNames } = usePeopleText();
  const { colors } = useTheme();
  const addressParts = useAddressText().listAddressParts(address, {
    includeCountry: true,
  });

  // The font scale is capped, so that the document keeps most of the screen.
  return (
    <Row
      accessible
      gap="md"
      style={[styles.bar, { backgroundColor: colors.surface }]}
    >
      <Icon icon={MapPin} color="secondary" />
      <Column fill>
        <Typography variant="strong" maxFontSizeMultiplier={1.4}>
          {name}
        </Typography>
        {memberNames.length > 0 && (
          <Typography variant="captionMedium" maxFontSizeMultiplier={1.4}>
            {t('people.with', { names: formatNames(memberNames) })}
          </Typography>
        )}
        <Typography variant="label" maxFontSizeMultiplier={1.4}>
          {addressParts.join(', ')}
        </Typography>
      </Column>
    </Row>
  );
}

interface DocumentPagerProps {
  documents: Document[];
  selectedId: string;
  onSelect: (document: Document) => void;
}

function DocumentPager({
  documents,
  selectedId,
  onSelect,
}: DocumentPagerProps) {
  const { t } = useTranslation('viewer');
  const index = documents.findIndex(({ id }) => id === selectedId);
  const previousDocument = documents[index - 1];
  const nextDocument = documents[index + 1];

  return (
    <Row style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('previousDocument')}
        disabled={!previousDocument}
        onPress={() => previousDocument && onSelect(previousDocument)}
      />
      <Typography
        variant="label"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        fill
      >
        {t('documentPosition', {
          position: index + 1,
          total: documents.length,
        })}
      </Typography>
      <IconButton
        icon={ChevronRight}
        label={t('nextDocument')}
        disabled={!nextDocument}
        onPress={() => nextDocument && onSelect(nextDocument)}
      />
    </Row>
  );
}

interface UploadedDocumentViewProps {
  document: Document;
  initialPage?: number;
}

function UploadedDocumentView({
  document,
  initialPage,
}: UploadedDocumentViewProps) {
  const { t } = useTranslation('viewer');
  const { getErrorText } = useErrorText();
  const { fileName: name, mimeType, previewStatus } = document;
  // An image's preview is upright and in a format that every phone decodes.
  const shouldShowPreview =
    mimeType.startsWith('image/') && previewStatus === 'ready';
  const { uri, error, retryDownload } = useDocumentFile(
    document,
    shouldShowPreview ? 'preview' : 'content',
  );

  if (uri) {
    return (
      <FileView file={{ uri, name, mimeType }} initialPage={initialPage} />
    );
  }
  if (error?.code === 'not_found') {
    return <DeletedDocument />;
  }
  if (error) {
    return (
      <ErrorState
        title={t('failedTitle')}
        message={getErrorText(error)}
        onRetry={retryDownload}
      />
    );
  }
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={420} />
    </SkeletonGroup>
  );
}

function DeletedDocument() {
  const { t } = useTranslation('viewer');

  return (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title={t('deletedTitle')}
      message={t('deletedMessage')}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 10, paddingHorizontal: spacing.gutter },
  pager: { paddingHorizontal: spacing.sm },
  skeleton: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    overflow: 'hidden',
  },
});
