import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  FieldMessage,
  IconDisc,
  Typography,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatters } from '../../../i18n';
import { spacing } from '../../../themes';
import type { FraudReport } from '../../../types/api';

interface FraudReportCardProps extends PropsWithChildren {
  report: FraudReport;
  onRecall: () => void;
  onDismiss: () => void;
}

/** A clerk's report. `children` go above the buttons, which only an open report has. */
export function FraudReportCard({
  report,
  onRecall,
  onDismiss,
  children,
}: FraudReportCardProps) {
  const { t } = useTranslation('admin');
  const isOnline = useIsOnline();
  const { formatInlineDateTime } = useFormatters();
  const { institutionName, referenceCode, note, status } = report;
  const isOpen = status === 'open';
  const tone = isOpen ? 'danger' : 'neutral';
  const nameAction = (label: string) => ({
    label,
    'aria-label': `${label}: ${institutionName}, ${referenceCode}`,
  });

  return (
    <Card stripe={tone} style={styles.card}>
      <View style={styles.heading}>
        <IconDisc icon={ShieldAlert} tone={tone} size={40} />
        <View style={styles.headingText}>
          <Typography variant="strong">
            {t('fraud.reportTitle', { name: institutionName })}
          </Typography>
          <Typography variant="caption" color="secondary">
            {t(`fraud.status.${status}`, {
              time: formatInlineDateTime(report.reportedAt),
            })}
          </Typography>
        </View>
      </View>
      {note ? (
        <Typography selectable>{t('fraud.note', { note })}</Typography>
      ) : (
        <Typography color="secondary">{t('fraud.noNote')}</Typography>
      )}
      {report.isRetracted && (
        <FieldMessage tone="warning" message={t('fraud.retracted')} />
      )}
      {children}
      {isOpen && (
        <ButtonRow>
          <Button
            compact
            variant="secondary"
            {...nameAction(t('fraud.dismiss'))}
            disabled={!isOnline}
            onPress={onDismiss}
          />
          <Button
            compact
            variant="danger"
            icon={Ban}
            {...nameAction(t('fraud.recall'))}
            disabled={!isOnline}
            onPress={onRecall}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1 },
});
