import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Row,
  Skeleton,
  SkeletonGroup,
  StackScreen,
} from '../../components';
import { useDraftActions } from '../../components/request/useDraftActions';
import { useIsOnline, useRequestDetail } from '../../hooks';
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
  const { request, listed, error, refetch } = useRequestDetail(requestId);
  const isOnline = useIsOnline();
  // `listed` is shown only if the detail cannot load, since the layout would shift when the detail arrives.
  const shownRequest = request ?? (error || !isOnline ? listed : undefined);
  const query = { currentData: shownRequest, error, refetch };
  const isMoveInEffect = request !== undefined && isInEffect(request);
  const notices = isMoveInEffect ? listMoveRows(request) : [];
  const followUp = useFollowUp(requestId, notices);
  const [modal, setModal] = useState<'change' | 'cancel'>();
  const closeModal = () => setModal(undefined);

  function renderInstitutions() {
    if (!request) {
      return listed && <UnloadedSections request={listed} />;
    }
    if (!isMoveInEffect) {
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
          style={styles.changeButton}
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
    return (
      <QueryPlaceholder query={query}>
        <DetailSkeleton />
      </QueryPlaceholder>
    );
  }

  return (
    <StackScreen
      isLocked={followUp.isRunning || followUp.sharing.isRunning}
      title={
        shownRequest
          ? t('detail.moveTitle', { city: shownRequest.newAddress.city })
          : t('detail.title')
      }
      headerRight={
        isMoveInEffect && (
          <IconButton
            icon={Ellipsis}
            label={t('change.open')}
            onPress={() => setModal('change')}
          />
        )
      }
      query={query}
      footer={
        request?.status === 'rejected' &&
        !request.cancelledAt && <ResubmitButton request={request} />
      }
    >
      {renderContent()}
      {isMoveInEffect && modal === 'change' && (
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
          latestNotices={isMoveInEffect ? listMoveNotices(request) : []}
          onClose={() => followUp.setReissueTarget(undefined)}
        />
      )}
    </StackScreen>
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
    <SkeletonGroup gap="lg">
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
  changeButton: { marginTop: spacing.sm },
});
