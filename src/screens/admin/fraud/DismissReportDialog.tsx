import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, useToast } from '../../../components';
import {
  useDismissFraudReportMutation,
  useGetRequestForReviewQuery,
} from '../../../redux/api';
import type { FraudReport } from '../../../types/api';

interface DismissReportDialogProps {
  report: FraudReport;
  visible: boolean;
  onClose: () => void;
}

export function DismissReportDialog({
  report,
  visible,
  onClose,
}: DismissReportDialogProps) {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const [dismissFraudReport] = useDismissFraudReportMutation();
  // The list has only open reports. The request also says whether a closed one was dismissed or recalled.
  const { currentData: request } = useGetRequestForReviewQuery(
    report.requestId,
  );
  const currentReport =
    request?.fraudReports?.find(({ id }) => id === report.id) ?? report;

  return (
    <ConfirmDialog<FraudReport>
      visible={visible}
      icon={ShieldCheck}
      tone="info"
      title={t('fraud.dismissal.title', { name: report.institutionName })}
      message={t('fraud.dismissal.message')}
      confirmLabel={t('fraud.dismissal.confirm')}
      onConfirm={() => dismissFraudReport(report)}
      isApplied={currentReport.status !== 'open'}
      onSuccess={({ status } = currentReport) =>
        showToast(
          t(
            status === 'dismissed'
              ? 'fraud.dismissal.done'
              : 'recall.alreadyCancelled',
          ),
        )
      }
      onClose={onClose}
    />
  );
}
