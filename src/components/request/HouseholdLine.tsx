import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePeopleText } from '../../hooks/usePeopleText';
import { useTheme } from '../../themes';
import { Row } from '../layout/Flex';
import { Typography } from '../typography/Typography';

/** Renders nothing if `memberNames` is empty. */
export function HouseholdLine({ memberNames }: { memberNames: string[] }) {
  const { t } = useTranslation('request');
  const { colors } = useTheme();
  const { formatNames } = usePeopleText();

  if (memberNames.length === 0) {
    return null;
  }
  return (
    <Row gap="md">
      <Users size={18} color={colors.text} />
      <Typography selectable style={styles.text}>
        {t('people.with', { names: formatNames(memberNames) })}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
