import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import {
  Banner,
  Button,
  Caption,
  FieldMessage,
  IconRow,
  RowGroup,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import {
  useGetQueueCountsQuery,
  useListAssignedRequestsQuery,
} from '../../../redux/api';
import type { QueueCounts } from '../../../types/api';
import { useClaimNext } from './useClaimNext';

const MAX_WINDOW_HEIGHT_FRACTION = 0.25;

/** Says that the queue is empty, and lists the requests that the admin still has in review. */
function AssignedRequests({ onOpen }: { onOpen: (requestId: string) => void }) {
  const { t } = useTranslation('admin');
  const { height } = useWindowDimensions();
  const { data, isError, refetch } = useListAssignedRequestsQuery();
  const items = data?.items ?? [];

  if (isError) {
    return (
      <Banner
        icon={Eye}
        tone="warning"
        message={t('next.assignedFailed')}
        onPress={refetch}
      />
    );
  }
  return (
    <>
      <Caption role="status" align="center">
        {items.length > 0
          ? t('next.assignedCount', { count: items.length })
          : t(data ? 'next.queueEmpty' : 'next.checking')}
      </Caption>
      {items.length > 0 && (
        <ScrollView
          style={[
            styles.list,
            { maxHeight: height * MAX_WINDOW_HEIGHT_FRACTION },
          ]}
        >
          <RowGroup>
            {items.map(({ id, requesterName, referenceCode }) => (
              <IconRow
                key={id}
                icon={Eye}
                label={requesterName}
                value={referenceCode}
                onPress={() => onOpen(id)}
              />
            ))}
          </RowGroup>
        </ScrollView>
      )}
    </>
  );
}

/** Claims the next pending request, or lists the admin's unfinished reviews when there is none to claim. */
export function NextRequestButton() {
  const { t } = useTranslation('admin');
  const navigation =
    useNavigation<RootScreenProps<'ReviewRequest'>['navigation']>();
  const { data: counts } = useGetQueueCountsQuery();
  const [countsAtLastClaim, setCountsAtLastClaim] = useState<QueueCounts>();
  const openRequest = (requestId: string) =>
    navigation.replace('ReviewRequest', { requestId });
  const claim = useClaimNext({ onClaimed: openRequest });
  // `counts.pending` includes the admin's own request, which they cannot claim,
  // so a `queue_empty` error overrides it until `counts` changes.
  const isQueueEmpty =
    (claim.wasQueueEmpty && counts === countsAtLastClaim) ||
    (counts?.pending === 0 && !claim.isUnresolved && !claim.isSuccess);

  function handlePress() {
    setCountsAtLastClaim(counts);
    return claim.claimNext();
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
      <FieldMessage message={claim.errorText} />
      {counts && counts.pending > 0 && (
        <Caption align="center">
          {t('next.pendingCount', { count: counts.pending })}
        </Caption>
      )}
      <Button
        icon={ArrowRight}
        label={t('next.action')}
        loading={claim.isRunning}
        onPress={handlePress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
