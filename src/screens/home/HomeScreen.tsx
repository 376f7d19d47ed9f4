import { FlashList } from '@shopify/flash-list';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  Column,
  EmptyState,
  QueryPlaceholder,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonGroup,
  Spinner,
  StaleDataBanner,
  TabHeader,
  Touchable,
} from '../../components';
import {
  useOpenDraft,
  usePullToRefresh,
  usePushPermission,
  useRequestList,
  useSignedInUser,
} from '../../hooks';
import type { TabScreenProps } from '../../navigation/types';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { settingsChanged } from '../../redux/settings-slice';
import { radii, spacing } from '../../themes';
import { listCurrentRequests } from './current-requests';
import { CurrentRequestCard } from './CurrentRequestCard';
import { DraftCard } from './DraftCard';
import { HistoryRow } from './HistoryRow';
import { MoveBackCard } from './MoveBackCard';
import { MoveCard } from './MoveCard';

export function HomeScreen({ navigation }: TabScreenProps<'Requests'>) {
  const { t } = useTranslation('home');
  const { fullName } = useSignedInUser();
  const { requests, error, refetch, loadNextPage, isFetchingNextPage } =
    useRequestList();
  const refreshControl = <RefreshControl {...usePullToRefresh(refetch)} />;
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
          <Touchable
            role="button"
            aria-label={t('openProfile')}
            onPress={() => navigation.navigate('Profile')}
          >
            <Avatar name={fullName} />
          </Touchable>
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
        refreshControl={refreshControl}
      >
        <PushTip />
        <DraftCard />
        {requests ? (
          <EmptyState
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              icon: Plus,
              onPress: openDraft,
            }}
          />
        ) : (
          <QueryPlaceholder query={{ error, refetch }}>
            <HomeSkeleton />
          </QueryPlaceholder>
        )}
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
          isFetchingNextPage ? <Spinner aria-label={t('loadingMore')} /> : null
        }
        onEndReached={loadNextPage}
        // The default anchors the first row, which would push a new card above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom,
        }}
      />
    </Screen>
  );
}

/** Shown after the notification permission is denied, until the user dismisses it. */
function PushTip() {
  const { t } = useTranslation(['home', 'common']);
  const dispatch = useAppDispatch();
  const { isDenied, enablePush } = usePushPermission();
  const isDismissed = useAppSelector(
    state => state.settings.isPushTipDismissed,
  );

  if (!isDenied || isDismissed) {
    return null;
  }
  return (
    <Banner
      icon={BellOff}
      tone="info"
      title={t('tip.title')}
      message={t('tip.message')}
      action={{ label: t('common:actions.openSettings'), onPress: enablePush }}
      onDismiss={() => dispatch(settingsChanged({ isPushTipDismissed: true }))}
    />
  );
}

function HomeSkeleton() {
  return (
    <SkeletonGroup gap="md">
      <Card gap="xxl">
        <Skeleton width={92} height={24} radius={radii.full} />
        <Skeleton width="70%" height={34} />
        <Skeleton width="58%" height={54} />
        <Skeleton height={6} />
        <Skeleton width="84%" height={16} />
      </Card>
      <Skeleton width={72} height={18} style={styles.sectionTitle} />
      {['62%' as const, '48%' as const].map(width => (
        <Card key={width} style={styles.row}>
          <Skeleton width={44} height={48} />
          <Column fill gap="sm">
            <Skeleton width={width} height={16} />
            <Skeleton width="80%" height={12} />
            <Skeleton width={92} height={22} radius={radii.full} />
          </Column>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  listHeader: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  sectionTitle: { marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
});
