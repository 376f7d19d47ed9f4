import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Typography } from '../../../components';
import {
  getProblem,
  InstitutionRow,
  useProblemText,
} from '../../../components/request';
import { useReferenceText } from '../../../hooks/useReferenceText';
import { spacing } from '../../../themes';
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
    <Card tone="warning" style={styles.card}>
      <InstitutionRow
        institution={getNoticeInstitution(notice)}
        detail={[describeProblem(notice), customersText]
          .filter(Boolean)
          .join('\n')}
      />
      {(notice.institutionNote || needsAdvice) && (
        <View style={styles.text}>
          {notice.institutionNote ? (
            <Typography selectable>
              {t('followUp.note', { note: notice.institutionNote })}
            </Typography>
          ) : null}
          {needsAdvice && (
            <Typography variant="caption" color="secondary">
              {t(`advice.${problem}`)}
            </Typography>
          )}
        </View>
      )}
      <NoticeActions notice={notice} followUp={followUp} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { gap: spacing.xs },
});
