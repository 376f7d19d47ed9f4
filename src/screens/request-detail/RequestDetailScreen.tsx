import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import {
  Button,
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
import { isInEffect, listMoveNotices, listMoveRows } from '../../utils/move';
import { CancelMoveDialog } from './CancelMoveDialog';
import { ChangeMoveSheet } from './ChangeMoveSheet';
import { DetailSkeleton } from './DetailSkeleton';
import { MoveNotices } from './follow-up/MoveNotices';
import { ReissueSheet } from './follow-up/ReissueSheet';
import { useFollowUp } from './follow-up/useFollowUp';
import { RequestSections } from './RequestSections';
import { ResubmitButton } from './ResubmitButton';

type DetailScreenProps = RootScreenProps<'RequestDetail'>;

/** A push notification or a submission reuses this screen for another request, which must not inherit an open sheet. */
export function RequestDetailScreen(props: DetailScreenProps) {
  return <RequestDetailContent key={props.route.params.requestId} {...props} />;
}

function RequestDetailContent({ navigation, route }: DetailScreenProps) {
  const { requestId } = route.params;
  const { t } = useTranslation('request');
  const { getErrorText } = useErrorText();
  const { request, listed, error, refetch } = useRequestDetail(requestId);
  const isOnline = useIsOnline();
  // The list's copy stands in only if the detail cannot load, since the layout would jump when it arrives.
  const shownRequest = request ?? (error || !isOnline ? listed : undefined);
  const refreshControlProps = usePullToRefresh(refetch);
  const isMoveOpen = request !== undefined && isInEffect(request);
  const notices = isMoveOpen ? listMoveRows(request) : [];
  const followUp = useFollowUp(requestId, notices);
  const [modal, setModal] = useState<'change' | 'cancel'>();
  const closeModal = () => setModal(undefined);

  function renderContent() {
    if (shownRequest) {
      return (
        <RequestSections
          request={shownRequest}
          detail={request}
          notices={notices}
          followUp={followUp}
          followUpSections={
            isMoveOpen ? (
              <>
                <MoveNotices
                  request={request}
                  notices={notices}
                  followUp={followUp}
                />
                <Button
                  compact
                  variant="secondary"
                  label={t('change.title')}
                  onPress={() => setModal('change')}
                />
              </>
            ) : undefined
          }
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
      isLocked={followUp.isRunning || followUp.sharing.isRunning}
      header={
        <>
          <StackHeader
            title={
              shownRequest
                ? t('detail.moveTitle', { city: shownRequest.newAddress.city })
                : t('detail.title')
            }
            onBack={navigation.goBack}
            right={
              isMoveOpen && (
                <IconButton
                  icon={Ellipsis}
                  label={t('change.open')}
                  onPress={() => setModal('change')}
                />
              )
            }
          />
          {shownRequest && <StaleDataBanner error={error} onRetry={refetch} />}
        </>
      }
      footer={
        request?.status === 'rejected' &&
        !request.cancelledAt && <ResubmitButton request={request} />
      }
      refreshControl={<RefreshControl {...refreshControlProps} />}
    >
      {renderContent()}
      {isMoveOpen && modal === 'change' && (
        <ChangeMoveSheet
          request={request}
          onCancelMove={() => setModal('cancel')}
          onClose={closeModal}
        />
      )}
      {shownRequest && (
        <CancelMoveDialog
          request={shownRequest}
          unlistedNotices={request?.unlistedNotices ?? []}
          visible={modal === 'cancel'}
          onClose={closeModal}
        />
      )}
      {followUp.reissueTarget && (
        <ReissueSheet
          requestId={requestId}
          notice={followUp.reissueTarget}
          latestNotices={isMoveOpen ? listMoveNotices(request) : []}
          onClose={() => followUp.setReissueTarget(undefined)}
        />
      )}
    </Screen>
  );
}
