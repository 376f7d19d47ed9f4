import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  Row,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components';
import { StaleDataBanner } from '../../components/request';
import { useDraftActions } from '../../components/request/useDraftActions';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRequestDetail } from '../../hooks/useRequests';
import type { RootScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/api-error';
import { radii, spacing } from '../../themes';
import type { RequestDetail } from '../../types/api';
import { isInEffect, listMoveNotices, listMoveRows } from '../../utils/move';
import { CancelMoveDialog } from './CancelMoveDialog';
import { ChangeMoveSheet } from './ChangeMoveSheet';
import { MoveNotices } from './follow-up/MoveNotices';
import { ReissueSheet } from './follow-up/ReissueSheet';
import { useFollowUp } from './follow-up/useFollowUp';
import { RequestInstitutions, UnloadedSections } from './RequestInstitutions';
import { RequestSections } from './RequestSections';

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
  // `listed` is shown only if the detail cannot load, since the layout would shift when the detail arrives.
  const shownRequest = request ?? (error || !isOnline ? listed : undefined);
  const refreshControlProps = usePullToRefresh(refetch);
  const isMoveOpen = request !== undefined && isInEffect(request);
  const notices = isMoveOpen ? listMoveRows(request) : [];
  const followUp = useFollowUp(requestId, notices);
  const [modal, setModal] = useState<'change' | 'cancel'>();
  const closeModal = () => setModal(undefined);

  function renderInstitutions() {
    if (!request) {
      return listed && <UnloadedSections request={listed} />;
    }
    if (!isMoveOpen) {
      return <RequestInstitutions request={request} followUp={followUp} />;
    }
    return (
      <>
        <MoveNotices request={request} notices={notices} followUp={followUp} />
        <Button
          compact
          variant="secondary"
          label={t('change.title')}
          onPress={() => setModal('change')}
        />
      </>
    );
  }

  function renderContent() {
    if (shownRequest) {
      return (
        <RequestSections
          request={shownRequest}
          detail={request}
          notices={notices}
        >
          {renderInstitutions()}
        </RequestSections>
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

/** Enabled offline too, since it only opens a draft. */
function ResubmitButton({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('request');
  const { startResubmission, dialog } = useDraftActions();

  return (
    <>
      <Button
        icon={Pencil}
        label={t('detail.resubmit')}
        onPress={() => startResubmission(request)}
      />
      {dialog}
    </>
  );
}

function SkeletonRow({ discSize }: { discSize: number }) {
  return (
    <Row gap="md">
      <Skeleton width={discSize} height={discSize} radius={radii.full} />
      <Column fill gap="sm">
        <Skeleton width="50%" height={discSize * 0.38} />
        <Skeleton width="75%" height={12} />
      </Column>
    </Row>
  );
}

function DetailSkeleton() {
  return (
    <SkeletonGroup style={styles.sections}>
      <SkeletonRow discSize={52} />
      <Skeleton height={144} radius={radii.card} />
      <Skeleton width={104} height={18} />
      <SkeletonRow discSize={40} />
      <SkeletonRow discSize={40} />
      <SkeletonRow discSize={40} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
});
