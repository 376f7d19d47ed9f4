import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, SectionTitle } from '../../../components';
import { institutionsSelected } from '../../../redux/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing, useReducedMotion } from '../../../themes';
import type { Institution } from '../../../types/api';
import { searchIndex } from '../../../utils/search';
import { normalizeName } from '../../../utils/text';
import {
  createListRows,
  isCategory,
  type InstitutionFilter,
  type ListRow,
} from './institution-rows';
import { InstitutionListHeader } from './InstitutionListHeader';
import { InstitutionOption } from './InstitutionOption';
import { UnlistedOffer } from './UnlistedOffer';
import { UnlistedSection } from './UnlistedSection';
import { useEarlierInstitutions } from './useEarlierInstitutions';
import { useInstitutionIndex } from './useInstitutionIndex';
import { useNotifiedIds } from './useNotifiedIds';

interface InstitutionListProps {
  institutions: Institution[];
  selected: Institution[];
  unavailable: Institution[];
}

interface ScrollPosition {
  index: number;
  viewOffset: number;
}

function getRowKey(row: ListRow): string {
  if (row.kind === 'institution') {
    return row.institution.id;
  }
  return row.kind === 'section' ? row.section : row.kind;
}

export function InstitutionList({
  institutions,
  selected,
  unavailable,
}: InstitutionListProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const { suggestedIds, earlierCustomers } = useEarlierInstitutions();
  const notifiedIds = useNotifiedIds();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const focusedPosition = useRef<ScrollPosition>(undefined);
  const animated = !useReducedMotion();
  const [filter, setFilter] = useState<InstitutionFilter>('all');
  const [query, setQuery] = useState('');
  const [searchKey, setSearchKey] = useState(0);
  const hasUnlisted = useAppSelector(
    state => state.draft.unlistedInstitutionNames.length > 0,
  );

  const index = useInstitutionIndex(institutions);
  const rows = useMemo(
    () =>
      createListRows({
        matches: searchIndex(index, query),
        query: normalizeName(query),
        filter,
        selected,
        unavailable,
        hasUnlisted,
        suggestedIds,
      }),
    [query, filter, index, suggestedIds, selected, unavailable, hasUnlisted],
  );

  const clearSearch = useCallback(() => {
    setQuery('');
    setFilter('all');
    setSearchKey(key => key + 1);
  }, []);

  // Near the top of the list, the field that has the focus stays clear of the keyboard.
  const revealField = useCallback(
    (position: ScrollPosition | undefined) => {
      focusedPosition.current = position;
      if (position) {
        listRef.current?.scrollToIndex({ ...position, animated });
      }
    },
    [animated],
  );

  const renderRow = useCallback(
    ({ item: row, index: rowIndex }: { item: ListRow; index: number }) => {
      const selectInstitutions = (additions: Institution[]) =>
        dispatch(
          institutionsSelected({ institutions: additions, earlierCustomers }),
        );
      if (row.kind === 'unlistedOffer') {
        return <UnlistedOffer name={row.name} onAdded={clearSearch} />;
      }
      if (row.kind === 'unlistedSection') {
        return <UnlistedSection />;
      }
      if (row.kind === 'section') {
        const selectAll = {
          label: t('institutions.selectAll'),
          onPress: () => selectInstitutions(row.institutions),
        };
        return (
          <SectionTitle
            title={t(
              isCategory(row.section)
                ? `institutions.filters.${row.section}`
                : `institutions.sections.${row.section}`,
            )}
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
          showsCategory={!isCategory(row.section)}
          onSelect={() => selectInstitutions([row.institution])}
          onReferenceFocusChange={viewOffset =>
            revealField(
              viewOffset === undefined
                ? undefined
                : { index: rowIndex, viewOffset },
            )
          }
        />
      );
    },
    [clearSearch, dispatch, earlierCustomers, revealField, t, notifiedIds],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={row => row.kind}
      onLayout={() => revealField(focusedPosition.current)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <InstitutionListHeader
          searchKey={searchKey}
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
