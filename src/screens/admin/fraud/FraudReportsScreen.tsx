import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PagedList,
  Screen,
  StackHeader,
} from '../../../components';
import { RequestLink } from '../../../components/request';
import type { RootScreenProps } from '../../../navigation/types';
import { useListFraudReportsInfiniteQuery } from '../../../redux/api';
import type { FraudReport } from '../../../types/api';
import { RecallSheet } from '../review/RecallSheet';
import { DismissReportDialog } from './DismissReportDialog';
import { FraudReportCard } from './FraudReportCard';

type ReportAction = 'recall' | 'dismiss';

export function FraudReportsScreen({
  navigation,
}: RootScreenProps<'FraudReports'>) {
  const { t } = useTranslation('admin');
  const reports = useListFraudReportsInfiniteQuery();
  // The screen holds the overlays, since a card leaves the list as soon as its report is closed.
  const [selectedReport, setSelectedReport] = useState<FraudReport>();
  const [overlay, setOverlay] = useState<ReportAction>();
  const closeOverlay = () => setOverlay(undefined);

  function openOverlay(report: FraudReport, action: ReportAction) {
    setSelectedReport(report);
    setOverlay(action);
  }

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader title={t('fraud.title')} onBack={navigation.goBack} />
      }
    >
      <PagedList
        query={reports}
        renderItem={report => (
          <FraudReportCard
            report={report}
            onRecall={() => openOverlay(report, 'recall')}
            onDismiss={() => openOverlay(report, 'dismiss')}
          >
            <RequestLink
              requestId={report.requestId}
              referenceCode={report.referenceCode}
              requesterName={
                report.requesterDeleted
                  ? t('review.deletedUser')
                  : report.requesterName
              }
            />
          </FraudReportCard>
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('fraud.empty.title')}
            message={t('fraud.empty.message')}
            action={{
              label: t('next.backToQueue'),
              onPress: navigation.goBack,
            }}
          />
        }
      />
      {selectedReport && (
        <>
          <RecallSheet
            key={selectedReport.requestId}
            requestId={selectedReport.requestId}
            referenceCode={selectedReport.referenceCode}
            visible={overlay === 'recall'}
            onClose={closeOverlay}
          />
          <DismissReportDialog
            key={selectedReport.id}
            report={selectedReport}
            visible={overlay === 'dismiss'}
            onClose={closeOverlay}
          />
        </>
      )}
    </Screen>
  );
}
