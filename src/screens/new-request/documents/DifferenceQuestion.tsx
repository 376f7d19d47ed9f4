import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Card, Column, Row, Typography } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing, useTheme } from '../../../themes';
import type { ProofDifference } from '../../../types/api';
import { useStepNavigation } from '../useStepNavigation';
import { describeDifferences } from './proof-findings';

/** At a font scale of 1. Narrower buttons are stacked. */
const MIN_BUTTON_WIDTH = 140;

interface DifferenceQuestionProps {
  /** Not empty. */
  differences: ProofDifference[];
  onConfirm: () => void;
}

export function DifferenceQuestion({
  differences,
  onConfirm,
}: DifferenceQuestionProps) {
  const { t } = useTranslation('proof');
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { navigation } = useStepNavigation();
  const [{ field, typed, read }] = differences;
  const title =
    differences.length > 1
      ? t('question.severalTitle')
      : t(typed ? 'question.title' : 'question.omittedTitle', { typed, read });
  const message = describeDifferences(differences, t);
  useAnnouncement(`${title} ${message}`);

  const buttonStyle = {
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH * fontScale,
    backgroundColor: colors.background,
  };

  return (
    <Card tone="warning" style={styles.card}>
      <Row gap="sm" align="stretch">
        <CircleAlert size={20} color={tones.warning.text} />
        <Column role="alert" fill>
          <Typography variant="strong">{title}</Typography>
          <Typography>{message}</Typography>
        </Column>
      </Row>
      <Row wrap gap="sm" align="stretch">
        <Button
          compact
          variant="secondary"
          label={t('question.edit')}
          onPress={() =>
            navigation.push('NewAddress', { differingField: field })
          }
          style={buttonStyle}
        />
        <Button
          compact
          variant="secondary"
          label={t('question.confirm')}
          onPress={onConfirm}
          style={buttonStyle}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
});
