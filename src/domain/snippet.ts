import { findMatchRanges, normalizeSearchText } from './text';

// Lengths count UTF-16 code units.
const MAX_EXCERPT_LENGTH = 120;
const LEADING_CONTEXT_LENGTH = 12;
const WINDOW_STEP = 500;

const ELLIPSIS = '…';
const SPLIT_SURROGATES = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;
const PARTIAL_FIRST_WORD = /^\S*\s+/;

/** Returns the start of `text` as one line that is short enough to lay out quickly. */
export function buildExcerpt(text: string): string {
  const excerpt = text
    .slice(0, MAX_EXCERPT_LENGTH)
    .replace(SPLIT_SURROGATES, '')
    .replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? excerpt + ELLIPSIS : excerpt;
}

/** Returns an excerpt that starts shortly before the first of the normalized `terms`, if any. */
export function buildSnippet(text: string, terms: readonly string[]): string | null {
  const matchIndex = findMatchIndex(text, terms);
  if (matchIndex === null) {
    return null;
  }
  if (matchIndex <= LEADING_CONTEXT_LENGTH) {
    return buildExcerpt(text);
  }
  const leadingContext = text
    .slice(matchIndex - LEADING_CONTEXT_LENGTH, matchIndex)
    .replace(PARTIAL_FIRST_WORD, '');
  return ELLIPSIS + buildExcerpt(leadingContext + text.slice(matchIndex));
}

/** `findMatchRanges` normalizes each character separately, so it runs only on a matching window. */
function findMatchIndex(text: string, terms: readonly string[]): number | null {
  for (let offset = 0; offset < text.length; offset += WINDOW_STEP) {
    // Windows overlap, so that a match across a window's end is whole in the next one.
    const windowText = text.slice(offset, offset + WINDOW_STEP * 2);
    const normalizedText = normalizeSearchText(windowText);
    if (terms.some(term => normalizedText.includes(term))) {
      const [firstRange] = findMatchRanges(windowText, terms.join(' '));
      return offset + (firstRange?.start ?? 0);
    }
  }
  return null;
}
