import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Caption,
  Card,
  Icon,
  SectionTitle,
  TouchableRow,
  Typography,
  useOpenLink,
} from '../../../components';
import {
  ErasedDocuments,
  HouseholdLine,
  Timeline,
} from '../../../components/request';
import { spacing } from '../../../themes';
import type { RequestDetail, Review } from '../../../types/api';
import { buildMailUrl } from '../../../utils/mail-url';
import { countInstitutions, listMemberNames } from '../../../utils/request';
import { AddressComparison } from './AddressComparison';
import { CorrectionCard } from './CorrectionCard';
import { ProofPanel } from './ProofPanel';
import { ResubmissionCard } from './ResubmissionCard';
import { ReviewInstitutions } from './ReviewInstitutions';

function ContactCard({ review }: { review: Review }) {
  const { t } = useTranslation('admin');

  const openLink = useOpenLink();
  const { requesterEmail: email, requesterPhone: phone } = review;
  const contacts = [
    {
      icon: Mail,
      text: email,
      label: t('review.sendEmail', { email }),
      url: buildMailUrl(email),
    },
    {
      icon: Phone,
      text: phone,
      label: t('review.call', { phone }),
      url: `tel:${phone}`,
    },
  ];

  return (
    <Card style={styles.card}>
      {contacts.map(({ icon, text, label, url }) => (
        <TouchableRow
          gap="md"
          key={url}
          role="link"
          aria-label={label}
          onPress={() => openLink(url)}
        >
          <Icon icon={icon} size={18} color="success" />
          <Typography fill>{text}</Typography>
        </TouchableRow>
      ))}
    </Card>
  );
}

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
          <Caption>
            {t('review.rejectionNote', {
              reason: t(`reject.reasons.${request.rejectReason ?? 'other'}`),
            })}
          </Caption>
          <Typography selectable>{adminNote}</Typography>
        </Card>
      ) : null}
      {previousVersion && !review?.requesterDeleted && (
        <ResubmissionCard request={request} previousVersion={previousVersion} />
      )}
      {userMessage ? (
        <Card stripe="neutral">
          <Caption>{t('review.userMessage')}</Caption>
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

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
