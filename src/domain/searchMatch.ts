import type { FieldValue } from './fieldValue';
import type { ItemSummary } from './itemQuery';
import { getPhoneDigits } from './links';
import { buildSnippet } from './snippet';
import { normalizeSearchText, splitSearchTerms } from './text';
import { getPhoneTerm, listSearchableTexts } from './valueKeys';

export interface LabeledValue {
  label: string;
  value: FieldValue;
}

/** The part of a value that explains why its item is a search result. */
export interface FieldMatch {
  label: string;
  snippet: string;
  /** The terms to highlight in `snippet`. */
  highlightText: string;
}

/** Outside search results, both properties are absent. */
export interface ListedItem extends ItemSummary {
  /** The terms to highlight in the title. */
  highlightText?: string;
  fieldMatch?: FieldMatch;
}

/** Returns the terms of `searchText` that `title` does not contain. */
export function listTermsOutsideTitle(title: string, searchText: string): string[] {
  const normalizedTitle = normalizeSearchText(title);
  return splitSearchTerms(searchText).filter(term => !normalizedTitle.includes(term));
}

/** Returns the first field that contains a term which the title lacks. */
export function findFieldMatch(
  title: string,
  values: readonly LabeledValue[],
  searchText: string,
): FieldMatch | undefined {
  const terms = listTermsOutsideTitle(title, searchText);
  for (const { label, value } of values) {
    const text = listSearchableTexts(value).join(', ');
    const snippet = buildSnippet(text, terms);
    if (snippet !== null) {
      return { label, snippet, highlightText: searchText };
    }
    if (matchesPhoneDigits(value, terms)) {
      // The digits can span separators, so the whole number is highlighted.
      return { label, snippet: text, highlightText: text };
    }
  }
  return undefined;
}

function matchesPhoneDigits(value: FieldValue, terms: readonly string[]): boolean {
  return (
    value.type === 'phone' &&
    terms
      .map(getPhoneTerm)
      .some(digits => digits !== null && getPhoneDigits(value.text).includes(digits))
  );
}
