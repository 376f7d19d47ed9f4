import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components';
import { findProofPage } from '../../components/request';
import type { RootScreenProps } from '../../navigation/types';
import { useGetRequestForReviewQuery } from '../../redux/api';
import { DeletedDocument } from './DeletedDocument';
import { DocumentPager } from './DocumentPager';
import { FileView } from './FileView';
import { PinnedFacts } from './PinnedFacts';
import { UploadedDocumentView } from './UploadedDocumentView';

export function DocumentViewerScreen({
  navigation,
  route,
}: RootScreenProps<'DocumentViewer'>) {
  const { t } = useTranslation('admin');
  const { source, documents = [], pinned } = route.params;
  const isLocal = 'uri' in source;
  // Only a review pins facts. Its requester may delete their account while the viewer is open.
  const { data: reviewedRequest } = useGetRequestForReviewQuery(
    pinned && !isLocal ? source.requestId : skipToken,
  );

  if (reviewedRequest?.review?.requesterDeleted) {
    return (
      <Screen
        header={
          <StackHeader
            title={t('review.deletedUser')}
            onClose={navigation.goBack}
          />
        }
      >
        <DeletedDocument />
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title={isLocal ? source.name : source.fileName}
          onClose={navigation.goBack}
        />
      }
    >
      {pinned && <PinnedFacts {...pinned} />}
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
    </Screen>
  );
}
