import {
  useFocusEffect,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, EmptyState } from '../../../components';
import { statusAppearances } from '../../../components/request';
import { useTabBarInset } from '../../../navigation/useTabBarInset';
import {
  pruneQueueTab,
  useGetQueueCountsQuery,
  useListQueueInfiniteQuery,
} from '../../../redux/api';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import { PagedList } from '../PagedList';
import { useCurrentTime } from '../useCurrentTime';
import type { QueueStatus } from './queue-tabs';
import { QueueRow } from './QueueRow';

interface QueueListProps {
  status: QueueStatus;
  /** Replaces the selected tab's requests with the matches in every status. */
  searchQuery: string | undefined;
}

export function QueueList({ status, searchQuery }: QueueListProps) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isSelected = useNavigationState(
    state => state.routeNames[state.index] === status,
  );
  const query = isSelected ? searchQuery : undefined;
  const currentTime = useCurrentTime();
  const paddingBottom = useTabBarInset();
  const queue = useListQueueInfiniteQuery(query ? { query } : { status });
  const { data: counts, refetch: refetchCounts } = useGetQueueCountsQuery();
  const dispatch = useAppDispatch();

  useFocusEffect(
    useCallback(() => {
      dispatch(pruneQueueTab(status));
    }, [dispatch, status]),
  );

  function renderBanners() {
    const { fraudReports = 0, failedEmails = 0 } = counts ?? {};
    if (query || fraudReports + failedEmails === 0) {
      return undefined;
    }
    return (
      <View style={styles.banners}>
        {fraudReports > 0 && (
          <Banner
            icon={ShieldAlert}
            tone="danger"
            message={t('queue.fraudReports', { count: fraudReports })}
            onPress={() => navigation.navigate('FraudReports')}
          />
        )}
        {failedEmails > 0 && (
          <Banner
            icon={MailWarning}
            tone="danger"
            message={t('queue.failedEmails', { count: failedEmails })}
            onPress={() => navigation.navigate('FailedEmails')}
          />
        )}
      </View>
    );
  }

  return (
    <PagedList
      key={query}
      query={queue}
      onRefresh={refetchCounts}
      paddingBottom={paddingBottom}
      header={renderBanners()}
      renderItem={item => (
        <QueueRow
          item={item}
          currentTime={currentTime}
          showsStatus={query !== undefined || item.status !== status}
        />
      )}
      emptyState={
        query ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('queue.noMatch.title')}
            message={t('queue.noMatch.message')}
          />
        ) : (
          <EmptyState
            icon={
              status === 'pending'
                ? statusAppearances.approved.icon
                : statusAppearances[status].icon
            }
            tone={status === 'pending' ? 'success' : 'neutral'}
            title={t(`queue.empty.${status}.title`)}
            message={t(`queue.empty.${status}.message`)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
