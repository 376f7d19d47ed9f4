import { useTranslation } from 'react-i18next';
import { Caption, Card, Column, Typography } from '../../../components';
import {
  getProblem,
  InstitutionRow,
  useProblemText,
} from '../../../components/request';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { getNoticeInstitution } from '../../../utils/move';
import { NoticeActions, type NoticeProps } from './NoticeActions';

export function NeedsYouCard({ notice, followUp }: NoticeProps) {
  const { t } = useTranslation('request');
  const customersText = useReferenceText().describeNoticeCustomers(notice);
  const describeProblem = useProblemText();
  const problem = getProblem(notice);
  // "Fix and resend" is the advice for as long as it is offered.
  const needsAdvice =
    problem !== 'customer_not_found' || notice.reissuesLeft === 0;

  return (
    <Card tone="warning" gap="md">
      <InstitutionRow
        institution={getNoticeInstitution(notice)}
        detail={[describeProblem(notice), customersText]
          .filter(Boolean)
          .join('\n')}
      />
      {(notice.institutionNote || needsAdvice) && (
        <Column gap="xs">
          {notice.institutionNote ? (
            <Typography selectable>
              {t('followUp.note', { note: notice.institutionNote })}
            </Typography>
          ) : null}
          {needsAdvice && <Caption>{t(`advice.${problem}`)}</Caption>}
        </Column>
      )}
      <NoticeActions notice={notice} followUp={followUp} />
    </Card>
  );
}
