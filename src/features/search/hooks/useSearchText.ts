import { useEffect, useState } from 'react';

import { cleanSearchText } from '../../../domain/search';

const COMPOSITION_DEBOUNCE_MS = 150;
/** Hangul, kana and full-width letters, which an input method composes over several keystrokes. */
const COMPOSED_CHARACTER = /[\u1100-\u11ff\u3040-\u30ff\u3130-\u318f\uac00-\ud7a3\uff41-\uff5a]/;

/**
 * Returns the text to search for. Korean and Japanese input is debounced, because its incomplete
 * syllables match nothing and would empty the list between keystrokes.
 */
export function useSearchText(typedText: string): string {
  const searchText = cleanSearchText(typedText);
  const [settledText, setSettledText] = useState(searchText);
  if (settledText !== searchText && !COMPOSED_CHARACTER.test(typedText)) setSettledText(searchText);

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(searchText), COMPOSITION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return settledText;
}
