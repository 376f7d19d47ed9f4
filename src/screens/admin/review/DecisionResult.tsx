import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  IconDisc,
  StackScreen,
  SuccessMark,
  Typography,
} from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { spacing } from '../../../themes';
import type { RequestDetail } from '../../../types/api';
import { NextRequestButton } from './NextRequestButton';
import { ReviewInstitutions } from './ReviewInstitutions';

/** Confirms the admin's decision. After an approval it follows each email's delivery. */
export function DecisionResult({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');

  const decision = request.status === 'approved' ? 'approved' : 'rejected';
  const title = t(`result.${decision}.title`);
  useAnnouncement(title);

  return (
    <StackScreen
      title={t('review.title')}
      footer={<NextRequestButton />}
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        {decision === 'approved' ? (
          <SuccessMark size={112} />
        ) : (
          <IconDisc icon={MessageSquareText} tone="info" size={96} />
        )}
        <Typography variant="title" align="center" style={styles.title}>
          {title}
        </Typography>
        <Typography color="secondary" align="center">
          {t(`result.${decision}.message`, { name: request.requesterName })}
        </Typography>
      </View>
      {decision === 'approved' ? (
        <ReviewInstitutions request={request} />
      ) : (
        <Card stripe="danger">
          <Typography>{request.adminNote}</Typography>
        </Card>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  summary: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.lg },
  title: { paddingTop: spacing.md },
});
