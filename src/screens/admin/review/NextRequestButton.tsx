import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldMessage, Typography } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { useServices } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/types';
import {
  useClaimNextRequestMutation,
  useGetQueueCountsQuery,
} from '../../../redux/api';
import { claimResolved, claimStarted } from '../../../redux/claim-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import type { QueueCounts, RequestDetail } from '../../../types/api';
import { createUuid } from '../../../utils/uuid';
import { AssignedRequests } from './AssignedRequests';

/** Claims the next pending request, or ends the run when there is none to claim. */
export function NextRequestButton() {
  const { t } = useTranslation('admin');
  const navigation =
    useNavigation<RootScreenProps<'ReviewRequest'>['navigation']>();
  const { random } = useServices();
  const dispatch = useAppDispatch();
  const unresolvedClaimId = useAppSelector(
    state => state.claim.unresolvedClaimId,
  );
  const { data: counts } = useGetQueueCountsQuery();
  const [claimNextRequest, { isSuccess }] = useClaimNextRequestMutation();
  const [countsAtLastClaim, setCountsAtLastClaim] = useState<QueueCounts>();
  const openRequest = (requestId: string) =>
    navigation.replace('ReviewRequest', { requestId });
  const { runCall, isRunning, error, errorText } = useServerCall<RequestDetail>(
    {
      onSuccess(request) {
        if (request && navigation.isFocused()) {
          dispatch(claimResolved());
          openRequest(request.id);
        }
      },
      onError({ code }) {
        if (code === 'queue_empty') {
          dispatch(claimResolved());
        }
      },
    },
  );
  const wasQueueEmpty = error?.code === 'queue_empty';
  // The count includes the admin's own request, so a refused claim stands until the counts change.
  const isQueueEmpty =
    (wasQueueEmpty && counts === countsAtLastClaim) ||
    (counts?.pending === 0 && unresolvedClaimId === null && !isSuccess);

  function claimNext() {
    const claimId = unresolvedClaimId ?? createUuid(random);
    dispatch(claimStarted(claimId));
    setCountsAtLastClaim(counts);
    return runCall(() => claimNextRequest(claimId));
  }

  if (isQueueEmpty) {
    return (
      <>
        <AssignedRequests onOpen={openRequest} />
        <Button
          label={t('next.backToQueue')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Queue' })}
        />
      </>
    );
  }
  return (
    <>
      {errorText && !wasQueueEmpty && <FieldMessage message={errorText} />}
      {counts && counts.pending > 0 && (
        <Typography variant="caption" color="secondary" align="center">
          {t('next.pendingCount', { count: counts.pending })}
        </Typography>
      )}
      <Button
        icon={ArrowRight}
        label={t('next.action')}
        loading={isRunning}
        onPress={claimNext}
      />
    </>
  );
}
