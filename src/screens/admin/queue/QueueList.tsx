import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, PagedList } from '../../../components';
import { statusAppearances } from '../../../components/request';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useTabBarInset } from '../../../navigation/useTabBarInset';
import {
  pruneQueueTab,
  useGetQueueCountsQuery,
  useListQueueInfiniteQuery,
} from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import type { QueueStatus } from './queue-tabs';
import { QueueAlerts } from './QueueAlerts';
import { QueueRow } from './QueueRow';
import { ReviewNextButton } from './ReviewNextButton';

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
  header: { marginHorizontal: -spacing.gutter, marginBottom: spacing.xs },
});
