import { useEffect, useState } from 'react';

import { SEARCH_DEBOUNCE_MS } from '@/config';

/** Returns the props of a `SearchBar`, and its text once typing has paused. */
export function useSearch() {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text.trim()), text ? SEARCH_DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return {
    search: debouncedText,
    inputProps: { value: text, onChangeText: setText },
    clearSearch: () => setText(''),
  };
}
