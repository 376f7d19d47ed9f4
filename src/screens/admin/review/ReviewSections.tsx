import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, Typography } from '../../../components';
import {
  ErasedDocuments,
  HouseholdLine,
  Timeline,
} from '../../../components/request';
import type { RequestDetail } from '../../../types/api';
import { countInstitutions, listMemberNames } from '../../../utils/request';
import { AddressComparison } from './AddressComparison';
import { ContactCard } from './ContactCard';
import { CorrectionCard } from './CorrectionCard';
import { ProofPanel } from './ProofPanel';
import { ResubmissionCard } from './ResubmissionCard';
import { ReviewInstitutions } from './ReviewInstitutions';

export function ReviewSections({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(['admin', 'request']);
  const { review, adminNote, userMessage } = request;
  const memberNames = listMemberNames(request);
  const previousVersion = request.earlierVersions.at(-1);

  return (
    <>
      {!review?.requesterDeleted && <ErasedDocuments request={request} />}
      <ProofPanel key={request.version} request={request} />
      {memberNames.length > 0 && (
        <Card>
          <HouseholdLine memberNames={memberNames} />
        </Card>
      )}
      {review?.correctedRequest && !review.requesterDeleted && (
        <CorrectionCard
          request={request}
          correctedRequest={review.correctedRequest}
        />
      )}
      <AddressComparison request={request} />
      {adminNote ? (
        <Card stripe="danger">
          <Typography variant="caption" color="secondary">
            {t('review.rejectionNote', {
              reason: t(`reject.reasons.${request.rejectReason ?? 'other'}`),
            })}
          </Typography>
          <Typography selectable>{adminNote}</Typography>
        </Card>
      ) : null}
      {previousVersion && !review?.requesterDeleted && (
        <ResubmissionCard request={request} previousVersion={previousVersion} />
      )}
      {userMessage ? (
        <Card stripe="neutral">
          <Typography variant="caption" color="secondary">
            {t('review.userMessage')}
          </Typography>
          <Typography selectable>{userMessage}</Typography>
        </Card>
      ) : null}
      {review && !review.requesterDeleted && <ContactCard review={review} />}
      <SectionTitle
        title={t('request:institutionCount', {
          count: countInstitutions(request),
        })}
      />
      <ReviewInstitutions request={request} />
      <SectionTitle title={t('request:detail.timeline')} />
      <Timeline request={request} />
    </>
  );
}
