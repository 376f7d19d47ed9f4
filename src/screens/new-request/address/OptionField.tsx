import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  EmptyState,
  RadioRow,
  SearchField,
  SelectField,
} from '../../../components';
import { spacing } from '../../../themes';
import { MAX_LINE_LENGTH } from '../../../utils/schemas';
import { createOptionIndex, searchOptions, type Option } from './options';

interface OptionFieldProps extends Omit<
  ComponentProps<typeof SelectField>,
  'onPress'
> {
  searchLabel: string;
  options: Option[];
  selectedValue: string;
  /** Offers the search text itself as the last option. */
  createTypedOption?: (text: string) => Option;
  onSelect: (value: string) => void;
}

/** A field that opens a searchable list of exclusive options. */
export function OptionField(props: OptionFieldProps) {
  const { label, optional, value, placeholder, error } = props;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        optional={optional}
        value={value}
        placeholder={placeholder}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function OptionSheet({
  label,
  searchLabel,
  options,
  selectedValue,
  createTypedOption,
  onSelect,
  onClose,
}: OptionFieldProps & { onClose: () => void }) {
  const { t } = useTranslation('newRequest');
  const [query, setQuery] = useState('');
  const index = useMemo(() => createOptionIndex(options), [options]);
  const matches = searchOptions(index, query);
  const typedText = query.trim();
  const canUseTypedText =
    typedText !== '' && !matches.some(({ value }) => value === typedText);
  if (createTypedOption && canUseTypedText) {
    matches.push(createTypedOption(typedText));
  }

  return (
    <BottomSheet visible title={label} scrollable={false} onClose={onClose}>
      <SearchField
        label={searchLabel}
        value={query}
        maxLength={MAX_LINE_LENGTH}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={matches}
        keyExtractor={option => option.value}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <RadioRow
            label={item.label}
            description={item.description}
            selected={item.value === selectedValue}
            onPress={() => {
              onSelect(item.value);
              onClose();
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('address.noMatch.title')}
            message={t('address.noMatch.message')}
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.gutter },
});
