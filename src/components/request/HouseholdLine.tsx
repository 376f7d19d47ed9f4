import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePeopleText } from '../../hooks/usePeopleText';
import { spacing, useTheme } from '../../themes';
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
    <View style={styles.row}>
      <Users size={18} color={colors.text} />
      <Typography selectable style={styles.text}>
        {t('people.with', { names: formatNames(memberNames) })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
