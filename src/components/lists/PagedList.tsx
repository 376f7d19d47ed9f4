import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useErrorText,
  useNextPageLoader,
  usePullToRefresh,
  type PagingState,
} from '../../hooks';
import { radii, spacing } from '../../themes';
import { Card } from '../cards/Card';
import { Divider } from '../cards/Divider';
import { ErrorState } from '../feedback/ErrorState';
import { Skeleton, SkeletonGroup } from '../feedback/Skeleton';
import { Spinner } from '../feedback/Spinner';
import { StaleDataBanner } from '../feedback/StaleDataBanner';
import { Column } from '../layout/Flex';

const SKELETON_ROW_COUNT = 6;

function ListSkeleton({ hasPlainRows }: { hasPlainRows: boolean }) {
  const Container = hasPlainRows ? View : Card;

  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Container key={index} style={styles.skeletonRow}>
          <Skeleton width={42} height={42} radius={radii.full} />
          <Column fill gap="sm">
            <Skeleton width="45%" height={15} />
            <Skeleton width="75%" height={12} />
          </Column>
        </Container>
      ))}
    </SkeletonGroup>
  );
}

/** The part of an infinite query's result that the list needs. */
interface PagedQuery<Item> extends PagingState<{ items: Item[] }> {
  isFetchingNextPage: boolean;
  refetch: () => PromiseLike<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list, and is also shown while the list is empty. */
  header?: ReactElement;
  /** Set when the items are not cards, so that the skeleton matches them. */
  hasPlainRows?: boolean;
  /** Set for plain rows that pad themselves, and have a line between them. */
  hasDividers?: boolean;
  /** Defaults to a padding that clears the home bar. */
  paddingBottom?: number;
  /** Refetches whatever else a pull should refresh. */
  onRefresh?: () => void;
}

/** A virtualized list with its loading, empty, error, offline and refreshing states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  hasPlainRows = false,
  hasDividers = false,
  paddingBottom,
  onRefresh,
}: PagedListProps<Item>) {
  const { t } = useTranslation();

  const insets = useSafeAreaInsets();
  const { getErrorText } = useErrorText();
  const { currentData, error } = query;
  const cellStyle = hasDividers ? undefined : styles.row;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items),
    [currentData],
  );

  function refreshList() {
    onRefresh?.();
    return query.refetch();
  }
  const refreshControlProps = usePullToRefresh(refreshList);
  const loadNextPage = useNextPageLoader(query);

  // Live updates can remove every loaded row, and an empty list never reports its end.
  const needsNextPage = items?.length === 0 && query.hasNextPage;
  useEffect(() => {
    if (needsNextPage) {
      loadNextPage();
    }
  });

  function renderPlaceholder() {
    if ((!items || needsNextPage) && !error) {
      return <ListSkeleton hasPlainRows={hasPlainRows || hasDividers} />;
    }
    return (
      <View style={styles.message}>
        {items ? (
          emptyState
        ) : (
          <ErrorState message={getErrorText(error)} onRetry={refreshList} />
        )}
      </View>
    );
  }

  return (
    <>
      {items && <StaleDataBanner error={error} onRetry={refreshList} />}
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <View style={cellStyle}>{renderItem(item)}</View>
        )}
        ItemSeparatorComponent={hasDividers ? Divider : undefined}
        ListHeaderComponent={
          header ? <View style={cellStyle}>{header}</View> : null
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <Spinner aria-label={t('loading')} />
          ) : null
        }
        onEndReached={loadNextPage}
        // A row that is added above the visible ones moves none of them, unless the list is at its top.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: paddingBottom ?? insets.bottom + spacing.xl,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.xs },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  row: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  message: { paddingTop: spacing.xxl },
});
