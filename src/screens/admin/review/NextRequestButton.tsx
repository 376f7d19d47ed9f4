import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldMessage, Typography } from '../../../components';
import { useErrorText } from '../../../hooks/useErrorText';
import type { RootScreenProps } from '../../../navigation/types';
import {
  useClaimNextRequestMutation,
  useGetQueueCountsQuery,
} from '../../../redux/api';
import { toApiError } from '../../../services/api/api-error';
import type { QueueCounts } from '../../../types/api';

/** Claims the oldest pending request, or leads back to the queue when there is none to claim. */
export function NextRequestButton() {
  const { t } = useTranslation('admin');
  const navigation =
    useNavigation<RootScreenProps<'ReviewRequest'>['navigation']>();
  const { getErrorText } = useErrorText();
  const { data: counts } = useGetQueueCountsQuery();
  const [claimNextRequest, { error, isLoading, isSuccess }] =
    useClaimNextRequestMutation();
  const [countsAtLastClaim, setCountsAtLastClaim] = useState<QueueCounts>();
  const wasQueueEmpty = toApiError(error).code === 'queue_empty';
  // The count includes the admin's own request, so a refused claim stands until the counts change.
  const isQueueEmpty =
    (wasQueueEmpty && counts === countsAtLastClaim) ||
    (counts?.pending === 0 && !isLoading && !isSuccess);

  async function openNextRequest() {
    setCountsAtLastClaim(counts);
    const { data } = await claimNextRequest();
    if (data && navigation.isFocused()) {
      navigation.replace('ReviewRequest', { requestId: data.id });
    }
  }

  if (isQueueEmpty) {
    return (
      <>
        <Typography
          role="status"
          variant="caption"
          color="secondary"
          align="center"
        >
          {t('next.queueEmpty')}
        </Typography>
        <Button
          label={t('next.backToQueue')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Queue' })}
        />
      </>
    );
  }
  return (
    <>
      {error && !wasQueueEmpty && (
        <FieldMessage message={getErrorText(error)} />
      )}
      {counts && counts.pending > 0 && (
        <Typography variant="caption" color="secondary" align="center">
          {t('next.pendingCount', { count: counts.pending })}
        </Typography>
      )}
      <Button
        icon={ArrowRight}
        label={t('next.action')}
        loading={isLoading}
        onPress={openNextRequest}
      />
    </>
  );
}
