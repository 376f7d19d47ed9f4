import { useTranslation } from 'react-i18next';
import { Caption, Column, Row, Typography } from '../../../components';
import { ProofFindings, type ProofFinding } from '../../../components/request';
import type { DraftDocument } from '../../../redux/draft/draft';
import { useAppSelector } from '../../../redux/hooks';
import { DraftThumbnail } from '../documents/DraftThumbnail';
import { UploadStatus } from '../documents/UploadStatus';
import { describeDifferences, useProofCheck } from '../documents/useProofCheck';
import { ReviewCard } from './ReviewCard';

export function DocumentsCard({ error }: { error: string | undefined }) {
  const { t } = useTranslation('newRequest');
  const documents = useAppSelector(state => state.draft.documents);
  const title = t('review.documentCount', { count: documents.length });
  const pendingDocument = documents.find(({ uploaded }) => uploaded === null);
  const failedPreviewDocuments = documents.filter(
    ({ uploaded }) => uploaded?.previewStatus === 'failed',
  );

  return (
    <ReviewCard heading={{ title, step: 'Documents' }} error={error}>
      <Row gap="sm" align="stretch">
        {documents.map(document => (
          <DraftThumbnail key={document.key} document={document} />
        ))}
      </Row>
      {documents.map(document => (
        <ProofResultLine key={document.key} document={document} />
      ))}
      {pendingDocument && <UploadStatus document={pendingDocument} />}
      {failedPreviewDocuments.map(document => (
        <UploadStatus key={document.key} document={document} />
      ))}
      <Caption>{t('review.attachmentNote')}</Caption>
    </ReviewCard>
  );
}

/** Renders nothing until the check of `document` has a result. */
function ProofResultLine({ document }: { document: DraftDocument }) {
  const { t } = useTranslation('proof');
  const { findings, openDifferences } = useProofCheck(document);
  const shownFindings: ProofFinding[] =
    openDifferences.length > 0
      ? [{ tone: 'warning', text: describeDifferences(openDifferences, t) }]
      : findings;

  if (shownFindings.length === 0) {
    return null;
  }
  return (
    <Column aria-live="polite" gap={2}>
      <Typography variant="medium" numberOfLines={1} ellipsizeMode="middle">
        {document.fileName}
      </Typography>
      <ProofFindings findings={shownFindings} />
    </Column>
  );
}
