import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Caption,
  Card,
  Column,
  IconDisc,
  Row,
  Typography,
  useToast,
} from '../../components';
import { useDraftActions } from '../../components/request/useDraftActions';
import { useSubmittedDraft } from '../../hooks';
import { getDraftSteps } from '../../redux/draft/draft';
import { selectDraft, selectIsCorrection } from '../../redux/draft/draft-slice';
import { useAppSelector } from '../../redux/hooks';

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
  const isCorrection = useAppSelector(selectIsCorrection);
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
    <Card gap="md">
      <Row gap="md">
        <IconDisc icon={FilePen} tone="warning" />
        <Column fill>
          <Typography variant="strong">
            {t(
              isResubmission || isCorrection
                ? 'draft.resubmissionTitle'
                : 'draft.title',
            )}
          </Typography>
          <Caption>
            {t('draft.progress', {
              stepNumber: steps.indexOf(step) + 1,
              stepCount: steps.length,
            })}
          </Caption>
        </Column>
      </Row>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('draft.discard')}
          aria-label={t('draft.discardLabel')}
          onPress={discardDraft}
        />
        <Button
          compact
          label={t('draft.continue')}
          aria-label={t('draft.continueLabel')}
          onPress={openDraft}
        />
      </ButtonRow>
      {dialog}
    </Card>
  );
}
