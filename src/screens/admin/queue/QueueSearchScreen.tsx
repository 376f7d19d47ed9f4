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
  StackScreen,
} from '../../../components';
import { useCurrentTime } from '../../../hooks';
import { useListQueueInfiniteQuery } from '../../../redux/api';
import { spacing } from '../../../themes';
import { QueueRow } from './QueueRow';

export function QueueSearchScreen() {
  const { t } = useTranslation('admin');
  const currentTime = useCurrentTime();
  const [query, setQuery] = useState<string>();
  const results = useListQueueInfiniteQuery(query ? { query } : skipToken);

  return (
    <StackScreen
      title={t('queue.searchTitle')}
      scrollable={!query}
      header={
        <DebouncedSearchField
          autoFocus
          label={t('queue.search')}
          onQueryChange={setQuery}
        />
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
          style={styles.introduction}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // At the position of the list's empty state, and clear of the keyboard.
  introduction: { flexGrow: 0, marginTop: spacing.lg },
});
