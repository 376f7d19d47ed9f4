import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldMessage, Typography } from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { useGetQueueCountsQuery } from '../../../redux/api';
import type { QueueCounts } from '../../../types/api';
import { AssignedRequests } from './AssignedRequests';
import { useClaimNext } from './useClaimNext';

/** Claims the next pending request, or ends the run when there is none to claim. */
export function NextRequestButton() {
  const { t } = useTranslation('admin');
  const navigation =
    useNavigation<RootScreenProps<'ReviewRequest'>['navigation']>();
  const { data: counts } = useGetQueueCountsQuery();
  const [countsAtLastClaim, setCountsAtLastClaim] = useState<QueueCounts>();
  const openRequest = (requestId: string) =>
    navigation.replace('ReviewRequest', { requestId });
  const {
    claimNext,
    isRunning,
    isSuccess,
    isUnresolved,
    wasQueueEmpty,
    errorText,
  } = useClaimNext({ onClaimed: openRequest });
  // The count includes the admin's own request, so a refused claim stands until the counts change.
  const isQueueEmpty =
    (wasQueueEmpty && counts === countsAtLastClaim) ||
    (counts?.pending === 0 && !isUnresolved && !isSuccess);

  function handlePress() {
    setCountsAtLastClaim(counts);
    return claimNext();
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
      {errorText && <FieldMessage message={errorText} />}
      {counts && counts.pending > 0 && (
        <Typography variant="caption" color="secondary" align="center">
          {t('next.pendingCount', { count: counts.pending })}
        </Typography>
      )}
      <Button
        icon={ArrowRight}
        label={t('next.action')}
        loading={isRunning}
        onPress={handlePress}
      />
    </>
  );
}
