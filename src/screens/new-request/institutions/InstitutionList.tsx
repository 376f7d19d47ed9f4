import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  EmptyState,
  SearchField,
  SectionTitle,
} from '../../../components';
import { useLastApprovedRequest } from '../../../hooks/useRequests';
import { institutionsSelected } from '../../../redux/draft/draft-slice';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing } from '../../../themes';
import type { Institution } from '../../../types/api';
import { createSearchIndex, searchIndex } from '../../../utils/search';
import { ChipRow } from '../ChipRow';
import { StepHeading } from '../StepHeading';
import {
  createListRows,
  INSTITUTION_FILTERS,
  type InstitutionFilter,
  type ListRow,
} from './institution-rows';
import { InstitutionOption } from './InstitutionOption';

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
  const { request: lastRequest } = useLastApprovedRequest();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const [filter, setFilter] = useState<InstitutionFilter>('all');
  const [query, setQuery] = useState('');
  // The field shows each keystroke before the list follows it.
  const deferredQuery = useDeferredValue(query);

  const index = useMemo(
    () => createSearchIndex(institutions, ({ name }) => name),
    [institutions],
  );
  const rows = useMemo(
    () =>
      createListRows({
        matches: searchIndex(index, deferredQuery),
        isSearching: deferredQuery.trim() !== '',
        filter,
        selected,
        unavailable,
        lastTimeIds: lastRequest?.institutionIds ?? [],
      }),
    [deferredQuery, filter, index, lastRequest, selected, unavailable],
  );

  const renderRow = useCallback(
    ({ item: row, index: rowIndex }: { item: ListRow; index: number }) => {
      const selectInstitutions = (additions: Institution[]) =>
        dispatch(
          institutionsSelected({
            institutions: additions,
            earlierReferences: lastRequest?.customerReferences,
          }),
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
          onSelect={() => selectInstitutions([row.institution])}
          // At the top of the list, the field stays clear of the keyboard.
          onReferenceFocus={() =>
            listRef.current?.scrollToIndex({ index: rowIndex, animated: true })
          }
        />
      );
    },
    [dispatch, lastRequest, t],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={row => row.kind}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <StepHeading />
          <SearchField
            label={t('institutions.search')}
            value={query}
            onChangeText={setQuery}
          />
          <ChipRow label={t('institutions.filterLabel')}>
            {INSTITUTION_FILTERS.map(item => (
              <Chip
                key={item}
                label={t(`institutions.filters.${item}`)}
                selected={item === filter}
                onPress={() => setFilter(item)}
              />
            ))}
          </ChipRow>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('institutions.noMatch.title')}
          message={t('institutions.noMatch.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.sm },
  section: { minHeight: 40 },
});
