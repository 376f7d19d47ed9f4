import { useNavigation } from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Icon,
  Row,
  TouchableRow,
  Typography,
  useWrappingStyle,
} from '../../../components';
import { radii, spacing, useTheme } from '../../../themes';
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
  const backgroundColor = useTheme().tones.danger.fill;
  const wrappingStyle = useWrappingStyle(MIN_ALERT_WIDTH);

  return (
    <Row wrap gap="sm" rowGap={0} align="stretch">
      {alerts.map(({ countKey, icon, route }) => {
        const count = counts[countKey] ?? 0;
        const label = t(`queue.${countKey}`, { count });
        return (
          count > 0 && (
            <TouchableRow
              gap="sm"
              key={countKey}
              role="button"
              aria-label={label}
              onPress={() => navigation.navigate(route)}
              style={[styles.alert, wrappingStyle, { backgroundColor }]}
            >
              <Icon icon={icon} size={18} color="danger" />
              <Typography fill variant="captionMedium" color="danger">
                {label}
              </Typography>
            </TouchableRow>
          )
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  alert: {
    marginTop: spacing.sm,
    marginBottom: 2,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.input,
  },
});
