import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import {
  EmptyState,
  ErrorState,
  ProfileButton,
  Screen,
  SectionTitle,
  TabHeader,
} from '../../components';
import { StaleDataBanner } from '../../components/request';
import { useErrorText } from '../../hooks/useErrorText';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRequestList } from '../../hooks/useRequests';
import { useSignedInUser } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/types';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import { spacing, useTheme } from '../../themes';
import { listCurrentRequests } from './current-requests';
import { CurrentRequestCard } from './CurrentRequestCard';
import { DraftCard } from './DraftCard';
import { HistoryRow } from './HistoryRow';
import { HomeSkeleton } from './HomeSkeleton';
import { MoveBackCard } from './MoveBackCard';
import { MoveCard } from './MoveCard';
import { PushTip } from './PushTip';

export function HomeScreen({ navigation }: TabScreenProps<'Requests'>) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const { getErrorText } = useErrorText();
  const { fullName } = useSignedInUser();
  const { requests, error, refetch, loadNextPage, isFetchingNextPage } =
    useRequestList();
  const refreshControlProps = usePullToRefresh(refetch);
  const { openDraft } = useOpenDraft();
  const paddingBottom = useTabBarInset();

  const currentRequests = listCurrentRequests(requests ?? []);
  const earlierRequests =
    requests?.filter(request => !currentRequests.includes(request)) ?? [];

  const showRequest = (requestId: string) =>
    navigation.navigate('RequestDetail', { requestId });

  const header = (
    <>
      <TabHeader
        title={t('title')}
        subtitle={t('greeting', { name: fullName.split(' ')[0] })}
        right={
          <ProfileButton
            name={fullName}
            onPress={() => navigation.navigate('Profile')}
          />
        }
      />
      {requests && <StaleDataBanner error={error} onRetry={refetch} />}
    </>
  );

  if (requests === undefined || requests.length === 0) {
    return (
      <Screen
        header={header}
        contentStyle={{ paddingBottom }}
        refreshControl={<RefreshControl {...refreshControlProps} />}
      >
        <PushTip />
        <DraftCard />
        {requests && (
          <EmptyState
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              icon: Plus,
              onPress: openDraft,
            }}
          />
        )}
        {!requests &&
          (error ? (
            <ErrorState message={getErrorText(error)} onRetry={refetch} />
          ) : (
            <HomeSkeleton />
          ))}
      </Screen>
    );
  }

  return (
    <Screen header={header} scrollable={false}>
      <FlashList
        data={earlierRequests}
        keyExtractor={request => request.id}
        renderItem={({ item }) => (
          <HistoryRow request={item} onPress={() => showRequest(item.id)} />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <PushTip />
            <DraftCard />
            <MoveBackCard requests={requests} />
            {currentRequests.map(request => {
              const RequestCard =
                request.status === 'approved' ? MoveCard : CurrentRequestCard;
              return (
                <RequestCard
                  key={request.id}
                  request={request}
                  onPress={() => showRequest(request.id)}
                />
              );
            })}
            {earlierRequests.length > 0 && (
              <SectionTitle title={t('earlier')} />
            )}
          </View>
        }
        ListFooterComponent={
          isFetchingNextPage ? (
            <ActivityIndicator
              aria-label={t('loadingMore')}
              color={colors.secondaryText}
            />
          ) : null
        }
        onEndReached={loadNextPage}
        // The default anchors the first row, which would push a new card above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
