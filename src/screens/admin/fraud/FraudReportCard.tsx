import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Caption,
  Card,
  Column,
  FieldMessage,
  IconDisc,
  Row,
  Typography,
} from '../../../components';
import { useIsOnline } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { FraudReport } from '../../../types/api';
import { DismissReportDialog } from './DismissReportDialog';

interface RequestFraudReportsProps {
  reports: FraudReport[];
  onRecall: () => void;
}

/** The open and closed reports on a request's move. */
export function RequestFraudReports({
  reports,
  onRecall,
}: RequestFraudReportsProps) {
  const [selectedReportId, setSelectedReportId] = useState<string>();

  return reports.map(report => (
    <FraudReportCard
      key={report.id}
      report={report}
      onRecall={onRecall}
      onDismiss={() => setSelectedReportId(report.id)}
    >
      <DismissReportDialog
        report={report}
        visible={selectedReportId === report.id}
        onClose={() => setSelectedReportId(undefined)}
      />
    </FraudReportCard>
  ));
}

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
  const subject = `${institutionName}, ${referenceCode}`;

  return (
    <Card stripe={tone} gap="md">
      <Row gap="md">
        <IconDisc icon={ShieldAlert} tone={tone} />
        <Column fill>
          <Typography variant="strong">
            {t('fraud.reportTitle', { name: institutionName })}
          </Typography>
          <Caption>
            {t(`fraud.status.${status}`, {
              time: formatInlineDateTime(report.reportedAt),
            })}
          </Caption>
        </Column>
      </Row>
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
            label={t('fraud.dismiss')}
            subject={subject}
            disabled={!isOnline}
            onPress={onDismiss}
          />
          <Button
            compact
            variant="danger"
            icon={Ban}
            label={t('fraud.recall')}
            subject={subject}
            disabled={!isOnline}
            onPress={onRecall}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
