import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../themes';
import { Typography } from '../typography/Typography';

export function Logo() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.logo}>
      <View style={[styles.mark, { backgroundColor: colors.accent }]}>
        <MapPinHouse size={22} color={colors.onAccent} />
      </View>
      <Typography variant="heading" role={undefined}>
        {t('appName')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  mark: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
