import { useState } from 'react';
import type { FraudReport } from '../../../types/api';
import { DismissReportDialog } from './DismissReportDialog';
import { FraudReportCard } from './FraudReportCard';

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
