import { useTranslation } from 'react-i18next';
import {
  Caption,
  Column,
  FieldMessage,
  Row,
  Typography,
} from '../../../components';
import { ProofFindings, type ProofFinding } from '../../../components/request';
import type { DraftDocument } from '../../../redux/draft/draft';
import { useAppSelector } from '../../../redux/hooks';
import { DraftThumbnail } from '../documents/DraftThumbnail';
import { UploadStatus, useUploadError } from '../documents/UploadStatus';
import { describeDifferences, useProofCheck } from '../documents/useProofCheck';
import { ReviewCard } from './ReviewCard';

export function DocumentsCard({ error }: { error: string | undefined }) {
  const { t } = useTranslation('newRequest');
  const documents = useAppSelector(state => state.draft.documents);
  const title = t('review.documentCount', { count: documents.length });

  return (
    <ReviewCard heading={{ title, step: 'Documents' }} error={error}>
      <Row gap="sm" align="stretch">
        {documents.map(document => (
          <DraftThumbnail key={document.key} document={document} />
        ))}
      </Row>
      {documents.map(document => (
        <DocumentStatus key={document.key} document={document} />
      ))}
      <Caption>{t('review.attachmentNote')}</Caption>
    </ReviewCard>
  );
}

/** Renders nothing for an uploaded document whose check has no result yet. */
function DocumentStatus({ document }: { document: DraftDocument }) {
  const { t } = useTranslation('proof');
  const { findings, openDifferences } = useProofCheck(document);
  const uploadError = useUploadError(document);
  const shownFindings: ProofFinding[] =
    openDifferences.length > 0
      ? [{ tone: 'warning', text: describeDifferences(openDifferences, t) }]
      : findings;

  if (document.uploaded && !uploadError && shownFindings.length === 0) {
    return null;
  }
  return (
    <Column gap={2}>
      <Typography variant="medium" numberOfLines={1} ellipsizeMode="middle">
        {document.fileName}
      </Typography>
      {!document.uploaded && <UploadStatus document={document} />}
      <FieldMessage message={uploadError} />
      <Column aria-live="polite" gap={2}>
        <ProofFindings findings={shownFindings} />
      </Column>
    </Column>
  );
}
