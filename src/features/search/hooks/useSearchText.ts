import { useEffect, useState } from 'react';

import { cleanSearchText } from '../../../domain/search';

const DEBOUNCE_MS = 150;

/**
 * Returns the text to search for. The debounce skips the incomplete syllables of Korean and
 * Japanese input, which match nothing and would empty the list between keystrokes.
 */
export function useSearchText(typedText: string): string {
  const [searchText, setSearchText] = useState(() => cleanSearchText(typedText));

  useEffect(() => {
    const delay = typedText === '' ? 0 : DEBOUNCE_MS;
    const timer = setTimeout(() => setSearchText(cleanSearchText(typedText)), delay);
    return () => clearTimeout(timer);
  }, [typedText]);

  return searchText;
}
