import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconDisc, Typography, useToast } from '../../components';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useSubmittedDraft } from '../../hooks/useSubmittedDraft';
import { getDraftSteps } from '../../redux/draft/draft';
import { selectDraft } from '../../redux/draft/draft-slice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../themes';

export function DraftCard() {
  const { t } = useTranslation(['home', 'newRequest']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { openDraft, discardDraft, dialog } = useDraftActions();
  // Home stays mounted beneath the form, so it selects only values that a keystroke leaves unchanged.
  const step = useAppSelector(state => selectDraft(state)?.step);
  const steps = useAppSelector(state => getDraftSteps(state.draft));
  const isResubmission = useAppSelector(
    state => state.draft.origin.kind === 'resubmission',
  );
  const isCorrection = useAppSelector(
    state => state.draft.moveLink?.kind === 'correction',
  );
  const isSubmitted = useSubmittedDraft(kind => {
    // An open form shows the outcome itself.
    if (navigation.isFocused()) {
      showToast(
        t(`newRequest:outcome.${kind}.toast`),
        kind === 'submitted' ? 'success' : 'warning',
      );
    }
  });

  if (step === undefined || isSubmitted) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconDisc icon={FilePen} tone="warning" />
        <View style={styles.text}>
          <Typography variant="strong">
            {t(
              isResubmission || isCorrection
                ? 'draft.resubmissionTitle'
                : 'draft.title',
            )}
          </Typography>
          <Typography variant="caption" color="secondary">
            {t('draft.progress', {
              stepNumber: steps.indexOf(step) + 1,
              stepCount: steps.length,
            })}
          </Typography>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          compact
          variant="secondary"
          label={t('draft.discard')}
          aria-label={t('draft.discardLabel')}
          onPress={discardDraft}
          style={styles.action}
        />
        <Button
          compact
          label={t('draft.continue')}
          aria-label={t('draft.continueLabel')}
          onPress={openDraft}
          style={styles.action}
        />
      </View>
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
