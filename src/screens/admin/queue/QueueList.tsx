import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  FieldMessage,
  PagedList,
  useToast,
} from '../../../components';
import { statusAppearances } from '../../../components/request';
import { useCurrentTime, useIsOnline } from '../../../hooks';
import { useTabBarInset } from '../../../navigation/useTabBarInset';
import {
  pruneQueueTab,
  useGetQueueCountsQuery,
  useListQueueInfiniteQuery,
} from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { useClaimNext } from '../review/useClaimNext';
import { QueueAlerts } from './QueueAlerts';
import { QueueRow } from './QueueRow';
import type { QueueStatus } from './QueueTabBar';

/** Shown while the list has rows, even if none is still pending: removing the button would shift the rows. */
function ReviewNextButton({ isListEmpty }: { isListEmpty: boolean }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { claimNext, isRunning, isUnresolved, errorText } = useClaimNext({
    onClaimed: requestId => navigation.navigate('ReviewRequest', { requestId }),
    onQueueEmpty: () => showToast(t('next.queueEmpty')),
  });

  // With `isUnresolved`, a lost call may have claimed the last pending request, so the button stays to retry it.
  if (isListEmpty && !isUnresolved) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Button
        icon={Play}
        label={t('queue.reviewNext')}
        loading={isRunning}
        disabled={!isOnline}
        onPress={claimNext}
      />
      <FieldMessage message={errorText} />
    </View>
  );
}

interface QueueListProps {
  status: QueueStatus;
  /** Spans the screen above the rows, and scrolls with them. */
  header: ReactNode;
}

export function QueueList({ status, header }: QueueListProps) {
  const { t } = useTranslation('admin');
  const currentTime = useCurrentTime();
  const paddingBottom = useTabBarInset();
  const queue = useListQueueInfiniteQuery({ status });
  const { data: counts, refetch: refetchCounts } = useGetQueueCountsQuery();
  const dispatch = useAppDispatch();
  const isPendingTab = status === 'pending';
  const isListEmpty =
    queue.currentData?.pages.every(page => page.items.length === 0) ?? false;

  useFocusEffect(
    useCallback(() => {
      dispatch(pruneQueueTab(status));
    }, [dispatch, status]),
  );

  return (
    <PagedList
      query={queue}
      hasDividers
      onRefresh={refetchCounts}
      paddingBottom={paddingBottom}
      header={
        <>
          <View style={styles.header}>{header}</View>
          {isPendingTab && <ReviewNextButton isListEmpty={isListEmpty} />}
          {counts && <QueueAlerts counts={counts} />}
        </>
      }
      renderItem={item => (
        <QueueRow item={item} currentTime={currentTime} tabStatus={status} />
      )}
      emptyState={
        <EmptyState
          icon={statusAppearances[isPendingTab ? 'approved' : status].icon}
          tone={isPendingTab ? 'success' : 'neutral'}
          title={t(`queue.empty.${status}.title`)}
          message={t(`queue.empty.${status}.message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.sm },
  header: { marginHorizontal: -spacing.gutter, marginBottom: spacing.xs },
});
