import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes, spacing, useTheme } from '../../themes';
import { normalizeLine } from '../../utils/text';
import { IconButton } from '../buttons/IconButton';
import { getBoxColors, getThemedInputProps, inputStyles } from './input-styles';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 254;

interface DebouncedSearchFieldProps {
  label: string;
  /** Receives undefined as soon as the field is empty. A new function restarts the debounce. */
  onQueryChange: (query: string | undefined) => void;
  autoFocus?: boolean;
}

/** The search field of a screen's header. It holds the text itself, so that a keystroke does not re-render the screen and its list. */
export function DebouncedSearchField({
  label,
  onQueryChange,
  autoFocus,
}: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');

  useEffect(() => {
    const query = normalizeLine(text) || undefined;
    const timer = setTimeout(
      () => onQueryChange(query),
      query ? DEBOUNCE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [onQueryChange, text]);

  return (
    <SearchField
      label={label}
      value={text}
      onChangeText={setText}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      style={styles.headerField}
    />
  );
}

/** Above this font scale a label no longer fits the field. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface SearchFieldProps {
  /** Also the placeholder, unless the text is large. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Memoized, because its field re-renders for each keystroke. */
const ClearButton = memo(function ClearButtonContent({
  onChangeText,
}: Pick<SearchFieldProps, 'onChangeText'>) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={X}
      size={18}
      label={t('actions.clearSearch')}
      color="secondary"
      onPress={() => onChangeText('')}
    />
  );
});

export const SearchField = memo(function SearchFieldContent({
  label,
  value,
  onChangeText,
  maxLength,
  autoFocus,
  style,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputStyles.box,
        inputStyles.row,
        styles.box,
        getBoxColors(theme, { isFocused }),
        style,
      ]}
    >
      <Search size={20} color={theme.colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={
          fontScale > MAX_LABEL_FONT_SCALE ? t('actions.search') : label
        }
        value={value}
        maxLength={maxLength}
        autoFocus={autoFocus}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        {...getThemedInputProps(theme)}
        style={[inputStyles.text, styles.input, { color: theme.colors.text }]}
      />
      {value !== '' && <ClearButton onChangeText={onChangeText} />}
    </View>
  );
});

const styles = StyleSheet.create({
  headerField: { marginBottom: spacing.sm, marginHorizontal: spacing.gutter },
  box: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
  },
});
