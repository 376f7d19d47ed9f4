import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable, Typography } from '../../../components';
import { radii, sizes, spacing, useTheme } from '../../../themes';
import type { QueueCounts } from '../../../types/api';

const MIN_ALERT_WIDTH = 150;

const alerts = [
  { countKey: 'fraudReports', icon: ShieldAlert, route: 'FraudReports' },
  { countKey: 'failedEmails', icon: MailWarning, route: 'FailedEmails' },
] as const;

/** Links to the open fraud reports and the failed emails, on one line where both fit. */
export function QueueAlerts({ counts }: { counts: QueueCounts }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { text, fill } = useTheme().tones.danger;
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.alerts}>
      {alerts.map(({ countKey, icon: Icon, route }) => {
        const count = counts[countKey] ?? 0;
        const label = t(`queue.${countKey}`, { count });
        return (
          count > 0 && (
            <Touchable
              key={countKey}
              role="button"
              aria-label={label}
              onPress={() => navigation.navigate(route)}
              style={[
                styles.alert,
                {
                  backgroundColor: fill,
                  flexBasis: MIN_ALERT_WIDTH * fontScale,
                },
              ]}
            >
              <Icon size={18} color={text} />
              <Typography
                variant="captionMedium"
                color="danger"
                style={styles.label}
              >
                {label}
              </Typography>
            </Touchable>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  alert: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: 2,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.input,
  },
  label: { flex: 1 },
});
