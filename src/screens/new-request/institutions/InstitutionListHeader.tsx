import { memo, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, SearchField } from '../../../components';
import { spacing } from '../../../themes';
import { HouseholdRow } from '../household/HouseholdRow';
import { StepHeading } from '../StepScreen';
import {
  INSTITUTION_FILTERS,
  type InstitutionFilter,
} from './institution-rows';

interface QueryFieldProps {
  onQueryChange: (query: string) => void;
}

interface InstitutionListHeaderProps extends QueryFieldProps {
  /** A new value empties the search field. */
  searchKey: number;
  filter: InstitutionFilter;
  onFilterChange: (filter: InstitutionFilter) => void;
}

/**
 * Shows each keystroke at once, and reports the text afterwards. `onQueryChange` must not run in a transition:
 * FlashList mutates its layout while it renders, and throws after an interrupted render.
 */
function QueryField({ onQueryChange }: QueryFieldProps) {
  const { t } = useTranslation('newRequest');
  const [text, setText] = useState('');
  const query = useDeferredValue(text);

  useEffect(() => {
    onQueryChange(query);
  }, [onQueryChange, query]);

  return (
    <SearchField
      label={t('institutions.search')}
      value={text}
      onChangeText={setText}
    />
  );
}

/** Memoized, because the list re-renders for each query. */
export const InstitutionListHeader = memo(
  function InstitutionListHeaderContent({
    searchKey,
    filter,
    onFilterChange,
    onQueryChange,
  }: InstitutionListHeaderProps) {
    const { t } = useTranslation('newRequest');

    return (
      <View style={styles.header}>
        <StepHeading />
        <HouseholdRow />
        <QueryField key={searchKey} onQueryChange={onQueryChange} />
        <ChipRow label={t('institutions.filterLabel')}>
          {INSTITUTION_FILTERS.map(item => (
            <Chip
              key={item}
              label={t(`institutions.filters.${item}`)}
              selected={item === filter}
              onPress={() => onFilterChange(item)}
            />
          ))}
        </ChipRow>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
});
