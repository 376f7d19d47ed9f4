import { useEffect, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { normalizeLine } from '../../utils/text';
import { SearchField } from './SearchField';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 254;

interface DebouncedSearchFieldProps {
  label: string;
  /** Receives undefined as soon as the field is empty. A new function restarts the debounce. */
  onQueryChange: (query: string | undefined) => void;
  style?: StyleProp<ViewStyle>;
  autoFocus?: boolean;
}

/** Holds the text itself, so that a keystroke does not re-render the screen and its list. */
export function DebouncedSearchField({
  label,
  onQueryChange,
  style,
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
      style={style}
    />
  );
}
