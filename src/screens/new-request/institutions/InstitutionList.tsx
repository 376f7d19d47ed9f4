import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, SectionTitle } from '../../../components';
import { languages } from '../../../i18n/languages';
import {
  institutionsSelected,
  selectUnlistedNames,
} from '../../../redux/draft/draft-slice';
import type { CustomersByInstitution } from '../../../redux/draft/household';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { spacing, useReducedMotion } from '../../../themes';
import type { Institution } from '../../../types/api';
import { createSearchIndex, searchIndex } from '../../../utils/search';
import { normalizeName } from '../../../utils/text';
import {
  createListRows,
  isCategory,
  type InstitutionFilter,
  type ListRow,
} from './institution-rows';
import { InstitutionListHeader } from './InstitutionListHeader';
import { InstitutionOption } from './InstitutionOption';
import { UnlistedOffer, UnlistedSection } from './UnlistedInstitutions';
import { useNotifiedIds } from './useSelectedInstitutions';

interface InstitutionListProps {
  institutions: Institution[];
  selected: Institution[];
  unavailable: Institution[];
  suggestedIds: string[];
  earlierCustomers: CustomersByInstitution;
}

interface ScrollPosition {
  index: number;
  viewOffset: number;
}

/** In points. Each keystroke renders these off-screen rows too, so it is below FlashList's default of 250. */
const DRAW_DISTANCE = 100;

function getRowKey(row: ListRow): string {
  if (row.kind === 'institution') {
    return row.institution.id;
  }
  return row.kind === 'section' ? row.section : row.kind;
}

/** Re-renders for each keystroke of the search, so its parent runs the queries. */
export function InstitutionList({
  institutions,
  selected,
  unavailable,
  suggestedIds,
  earlierCustomers,
}: InstitutionListProps) {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const notifiedIds = useNotifiedIds();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const focusedPosition = useRef<ScrollPosition>(undefined);
  const animated = !useReducedMotion();
  const [filter, setFilter] = useState<InstitutionFilter>('all');
  const [query, setQuery] = useState('');
  const [searchKey, setSearchKey] = useState(0);
  const hasUnlisted = useAppSelector(selectUnlistedNames).length > 0;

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

  // Scrolls the focused field to the top of the list, where the keyboard cannot cover it.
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
            action={row.section === 'suggested' ? selectAll : undefined}
            style={styles.section}
          />
        );
      }
      const isAvailable = row.section !== 'unavailable';
      const isAlreadyNotified = notifiedIds.includes(row.institution.id);
      const notifiedDetail = isAlreadyNotified
        ? t('institutions.alreadyNotified')
        : undefined;
      return (
        <InstitutionOption
          institution={row.institution}
          isAvailable={isAvailable}
          isAlreadyNotified={isAlreadyNotified}
          detail={isAvailable ? notifiedDetail : t('institutions.unavailable')}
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
      drawDistance={DRAW_DISTANCE}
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

/** Indexes each institution's name, its keywords, and the words for its category in every language. */
function useInstitutionIndex(institutions: Institution[]) {
  const { t } = useTranslation('newRequest');

  return useMemo(() => {
    const categoryKeywords = languages.map(lng =>
      t('institutions.categoryKeywords', { lng, returnObjects: true }),
    );
    return createSearchIndex(
      institutions,
      ({ name }) => name,
      ({ category, keywords = [] }) => [
        ...keywords,
        ...categoryKeywords.map(byCategory => byCategory[category]),
      ],
    );
  }, [institutions, t]);
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  noMatch: { paddingTop: 2 * spacing.xxl },
  section: { minHeight: 40 },
});
