import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Banner, Typography } from '../../components';
import { useAppSelector } from '../../redux/hooks';
import { useStepNavigation } from './useStepNavigation';

/** The step's question and, in a resubmission, the note that it answers. */
export function StepHeading() {
  const { t } = useTranslation(['newRequest', 'request']);
  const { step } = useStepNavigation();
  const origin = useAppSelector(state => state.draft.origin);
  const isCorrection = useAppSelector(
    state => state.draft.moveLink?.kind === 'correction',
  );

  return (
    <>
      <Typography variant="title">
        {t(
          isCorrection && step === 'NewAddress'
            ? 'correction.title'
            : `titles.${step}`,
        )}
      </Typography>
      {origin.kind === 'resubmission' && origin.adminNote !== null && (
        <Banner
          icon={MessageSquareText}
          tone="info"
          title={t('request:detail.note')}
          message={origin.adminNote}
        />
      )}
    </>
  );
}
