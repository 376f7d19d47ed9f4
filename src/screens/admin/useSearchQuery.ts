import { useEffect, useState } from 'react';
import { normalizeLine } from '../../utils/text';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 254;

/** `query` is the debounced text of a `SearchField`, and is undefined as soon as the field is empty. */
export function useSearchQuery() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState<string>();

  useEffect(() => {
    const nextQuery = normalizeLine(text) || undefined;
    const timer = setTimeout(
      () => setQuery(nextQuery),
      nextQuery ? DEBOUNCE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [text]);

  return {
    query,
    clearSearch: () => setText(''),
    searchFieldProps: {
      value: text,
      onChangeText: setText,
      maxLength: MAX_QUERY_LENGTH,
    },
  };
}
