import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Typography } from '../../../components';
import { useAppSelector } from '../../../redux/hooks';
import { spacing, useTheme } from '../../../themes';

export function ProofGuidance() {
  const { t } = useTranslation('newRequest');
  const { colors } = useTheme();
  const street = useAppSelector(state => state.draft.newAddress.line1);
  const hasHousehold = useAppSelector(
    state => state.draft.householdMembers.length > 0,
  );
  const topics = [
    hasHousehold ? 'householdIdentity' : 'identity',
    'kind',
    'framing',
  ] as const;

  return (
    <Card tone="success" style={styles.card}>
      {topics.map(topic => (
        <Row key={topic} gap="sm" align="stretch">
          <Check size={20} color={colors.link} />
          <Typography style={styles.text}>
            {t(`documents.guidance.${topic}`, { street })}
          </Typography>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 14 },
  text: { flex: 1 },
});
