import { skipToken } from '@reduxjs/toolkit/query';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  DebouncedSearchField,
  EmptyState,
  PagedList,
  Screen,
  StackHeader,
} from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { RootScreenProps } from '../../../navigation/types';
import { useListQueueInfiniteQuery } from '../../../redux/api';
import { spacing } from '../../../themes';
import { QueueRow } from './QueueRow';

export function QueueSearchScreen({
  navigation,
}: RootScreenProps<'QueueSearch'>) {
  const { t } = useTranslation('admin');
  const currentTime = useCurrentTime();
  const [query, setQuery] = useState<string>();
  const results = useListQueueInfiniteQuery(query ? { query } : skipToken);

  return (
    <Screen
      scrollable={!query}
      header={
        <>
          <StackHeader
            title={t('queue.searchTitle')}
            onBack={navigation.goBack}
          />
          <DebouncedSearchField
            autoFocus
            label={t('queue.search')}
            onQueryChange={setQuery}
            style={styles.search}
          />
        </>
      }
    >
      {query ? (
        <PagedList
          key={query}
          query={results}
          hasDividers
          renderItem={item => (
            <QueueRow item={item} currentTime={currentTime} />
          )}
          emptyState={
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('queue.noMatch.title')}
              message={t('queue.noMatch.message')}
            />
          }
        />
      ) : (
        <EmptyState
          icon={Search}
          tone="neutral"
          title={t('queue.noQuery.title')}
          message={t('queue.noQuery.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.sm, marginHorizontal: spacing.gutter },
});
