import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, SectionTitle } from '../../../components';
import { institutionsSelected } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing, useReducedMotion } from '../../../themes';
import type { Institution } from '../../../types/api';
import { createSearchIndex, searchIndex } from '../../../utils/search';
import {
  createListRows,
  type InstitutionFilter,
  type ListRow,
} from './institution-rows';
import { InstitutionListHeader } from './InstitutionListHeader';
import { InstitutionOption } from './InstitutionOption';
import { useEarlierInstitutions } from './useEarlierInstitutions';
import { useNotifiedIds } from './useNotifiedIds';

interface InstitutionListProps {
  institutions: Institution[];
  selected: Institution[];
  unavailable: Institution[];
}

function getRowKey(row: ListRow): string {
  return row.kind === 'section' ? row.section : row.institution.id;
}

export function InstitutionList({
  institutions,
  selected,
  unavailable,
}: InstitutionListProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { suggestedIds, earlierReferences } = useEarlierInstitutions();
  const notifiedIds = useNotifiedIds();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const focusedRowIndex = useRef<number>(undefined);
  const animated = !useReducedMotion();
  const [filter, setFilter] = useState<InstitutionFilter>('all');
  const [query, setQuery] = useState('');

  const index = useMemo(
    () => createSearchIndex(institutions, ({ name }) => name),
    [institutions],
  );
  const rows = useMemo(
    () =>
      createListRows({
        matches: searchIndex(index, query),
        isSearching: query.trim() !== '',
        filter,
        selected,
        unavailable,
        suggestedIds,
      }),
    [query, filter, index, suggestedIds, selected, unavailable],
  );

  // At the top of the list, the row whose field has the focus stays clear of the keyboard.
  const revealRow = useCallback(
    (rowIndex: number | undefined) => {
      focusedRowIndex.current = rowIndex;
      if (rowIndex !== undefined) {
        listRef.current?.scrollToIndex({ index: rowIndex, animated });
      }
    },
    [animated],
  );

  const renderRow = useCallback(
    ({ item: row, index: rowIndex }: { item: ListRow; index: number }) => {
      const selectInstitutions = (additions: Institution[]) =>
        dispatch(
          institutionsSelected({ institutions: additions, earlierReferences }),
        );
      if (row.kind === 'section') {
        const selectAll = {
          label: t('institutions.selectAll'),
          onPress: () => selectInstitutions(row.institutions),
        };
        return (
          <SectionTitle
            title={t(`institutions.sections.${row.section}`)}
            action={row.section === 'lastTime' ? selectAll : undefined}
            style={styles.section}
          />
        );
      }
      return (
        <InstitutionOption
          institution={row.institution}
          isAvailable={row.section !== 'unavailable'}
          isAlreadyNotified={notifiedIds.includes(row.institution.id)}
          onSelect={() => selectInstitutions([row.institution])}
          onReferenceFocusChange={isFocused =>
            revealRow(isFocused ? rowIndex : undefined)
          }
        />
      );
    },
    [dispatch, earlierReferences, revealRow, t, notifiedIds],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={row => row.kind}
      onLayout={() => revealRow(focusedRowIndex.current)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <InstitutionListHeader
          filter={filter}
          onFilterChange={setFilter}
          onQueryChange={setQuery}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('institutions.noMatch.title')}
          message={t('institutions.noMatch.message')}
          style={styles.noMatch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  noMatch: { paddingTop: 2 * spacing.xxl },
  section: { minHeight: 40 },
});
