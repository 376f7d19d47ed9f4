import { useFocusEffect, useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconDisc,
  Screen,
  SuccessMark,
  Typography,
} from '../../components';
import { useAnnouncement } from '../../hooks';
import type { RootScreenProps } from '../../navigation/types';
import type { DraftOutcome } from '../../redux/draft/transfer-slice';
import { spacing } from '../../themes';

const SUCCESS_DURATION_MS = 2000;

interface OutcomeScreenProps {
  outcome: DraftOutcome;
}

/** Leads to the request's detail: by itself after a submission, and otherwise by a button. */
export function OutcomeScreen({
  outcome: { kind, requestId },
}: OutcomeScreenProps) {
  const { t } = useTranslation('newRequest');
  const navigation =
    useNavigation<RootScreenProps<'NewRequest'>['navigation']>();
  const title = t(`outcome.${kind}.title`);
  useAnnouncement(title);

  // `popTo` reuses the detail screen that opened the form, and otherwise replaces the form.
  const openRequest = useCallback(
    () => navigation.popTo('RequestDetail', { requestId }),
    [navigation, requestId],
  );

  useFocusEffect(
    useCallback(() => {
      if (kind === 'submitted') {
        const timer = setTimeout(openRequest, SUCCESS_DURATION_MS);
        return () => clearTimeout(timer);
      }
    }, [kind, openRequest]),
  );

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        kind === 'superseded' && (
          <Button
            label={t('outcome.superseded.action')}
            onPress={openRequest}
          />
        )
      }
    >
      {kind === 'submitted' ? (
        <SuccessMark size={128} />
      ) : (
        <IconDisc icon={MailCheck} tone="info" size={96} />
      )}
      <Typography variant="title" align="center" style={styles.title}>
        {title}
      </Typography>
      <Typography color="secondary" align="center" style={styles.message}>
        {t(`outcome.${kind}.message`)}
      </Typography>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { paddingTop: spacing.lg },
  message: { maxWidth: 300 },
});
