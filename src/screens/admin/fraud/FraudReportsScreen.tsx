import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PagedList,
  StackScreen,
  useOverlayTarget,
} from '../../../components';
import { RequestLink } from '../../../components/request';
import type { RootScreenProps } from '../../../navigation/types';
import { useListFraudReportsInfiniteQuery } from '../../../redux/api';
import type { FraudReport } from '../../../types/api';
import { RecallSheet } from '../review/RecallSheet';
import { DismissReportDialog } from './DismissReportDialog';
import { FraudReportCard } from './FraudReportCard';

export function FraudReportsScreen({
  navigation,
}: RootScreenProps<'FraudReports'>) {
  const { t } = useTranslation('admin');
  const reports = useListFraudReportsInfiniteQuery();
  // The screen holds the overlays, since a card leaves the list as soon as its report is closed.
  const recall = useOverlayTarget<FraudReport>();
  const dismissal = useOverlayTarget<FraudReport>();

  return (
    <StackScreen title={t('fraud.title')} scrollable={false}>
      <PagedList
        query={reports}
        renderItem={report => (
          <FraudReportCard
            report={report}
            onRecall={() => recall.openOverlay(report)}
            onDismiss={() => dismissal.openOverlay(report)}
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
      {recall.target && (
        <RecallSheet
          key={recall.target.requestId}
          {...recall.overlayProps}
          requestId={recall.target.requestId}
          referenceCode={recall.target.referenceCode}
        />
      )}
      {dismissal.target && (
        <DismissReportDialog
          key={dismissal.target.id}
          {...dismissal.overlayProps}
          report={dismissal.target}
        />
      )}
    </StackScreen>
  );
}
