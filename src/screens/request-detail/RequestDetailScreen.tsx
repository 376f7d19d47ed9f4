import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import {
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  StackHeader,
} from '../../components';
import { StaleDataBanner } from '../../components/request';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRequestDetail } from '../../hooks/useRequests';
import type { RootScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/api-error';
import { DetailSkeleton } from './DetailSkeleton';
import { RequestSections } from './RequestSections';
import { ResubmitButton } from './ResubmitButton';
import { useShareNotice } from './useShareNotice';

export function RequestDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RequestDetail'>) {
  const { t } = useTranslation('request');
  const { getErrorText } = useErrorText();
  const { request, listed, error, refetch } = useRequestDetail(
    route.params.requestId,
  );
  const isOnline = useIsOnline();
  // The list's copy stands in only if the detail cannot load, since the layout would jump when it arrives.
  const shownRequest = request ?? (error || !isOnline ? listed : undefined);
  const refreshControlProps = usePullToRefresh(refetch);
  const shareNotice = useShareNotice();

  function renderContent() {
    if (shownRequest) {
      return (
        <RequestSections
          key={shownRequest.id}
          request={shownRequest}
          detail={request}
        />
      );
    }
    if (isAccessError(error)) {
      return (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('detail.accessDenied.title')}
          message={t('detail.accessDenied.message')}
          action={{
            label: t('detail.accessDenied.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Requests' }),
          }}
        />
      );
    }
    return error ? (
      <ErrorState message={getErrorText(error)} onRetry={refetch} />
    ) : (
      <DetailSkeleton />
    );
  }

  return (
    <Screen
      header={
        <>
          <StackHeader
            title={shownRequest?.referenceCode ?? t('detail.title')}
            onBack={navigation.goBack}
            right={
              request?.status === 'approved' && (
                <IconButton
                  icon={Share}
                  label={t('share.action')}
                  onPress={() => shareNotice(request)}
                />
              )
            }
          />
          {shownRequest && <StaleDataBanner error={error} onRetry={refetch} />}
        </>
      }
      footer={
        request?.status === 'rejected' && <ResubmitButton request={request} />
      }
      refreshControl={<RefreshControl {...refreshControlProps} />}
    >
      {renderContent()}
    </Screen>
  );
}
