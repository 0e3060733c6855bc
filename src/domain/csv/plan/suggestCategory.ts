import type { Category } from '../../category';
import { MAX_NAME_LENGTH } from '../../limits';
import { cleanText, getNameKey } from '../../text';
import { findUnusedName } from '../../uniqueText';
import type { CsvColumn } from '../file/columns';
import { hasHint } from './headerHints';
import { matchFields } from './matchFields';

const MIN_MATCH_COUNT = 3;
const MIN_MATCH_SHARE = 0.75;
/** Google Sheets appends the sheet's name to the name of a download. */
const DEFAULT_SHEET_SUFFIX = / - (Sheet|시트|シート) ?\d+$/;
const HINTED_ICONS = [
  { hint: 'book', icon: 'book-open-page-variant' },
  { hint: 'ledger', icon: 'wallet' },
] as const;

/** Turns "home_inventory 2027-01-09.csv" into "Home inventory". */
function getFileTitle(fileName: string): string {
  const title = cleanText(
    fileName
      // iOS decomposes the Hangul and kana in a file name.
      .normalize('NFC')
      .replace(/([ _-]\d{4}-\d\d-\d\d)?( ?\(\d+\))?\.\w+$/, '')
      .replace(DEFAULT_SHEET_SUFFIX, '')
      .replaceAll('_', ' '),
  );
  return title.charAt(0).toUpperCase() + title.slice(1);
}

export function suggestCategoryName(fileName: string, categories: readonly Category[]): string {
  const usedKeys = new Set(categories.map(({ name }) => getNameKey(name)));
  return findUnusedName(getFileTitle(fileName), usedKeys, MAX_NAME_LENGTH);
}

/** Returns the category that the file is named after, or that has most of its columns. */
export function findMatchingCategory(
  fileName: string,
  columns: readonly CsvColumn[],
  categories: readonly Category[],
): Category | undefined {
  const fileKey = getNameKey(getFileTitle(fileName));
  const minCount = Math.max(MIN_MATCH_COUNT, columns.length * MIN_MATCH_SHARE);
  const matches = categories
    .map(category => ({ category, count: matchFields(columns, category).size }))
    .sort((first, second) => second.count - first.count);
  const match =
    matches.find(({ category, count }) => count > 0 && getNameKey(category.name) === fileKey) ??
    matches.find(({ count }) => count >= minCount);
  return match?.category;
}

/** Returns undefined unless the headers show what kind of list the file is. */
export function suggestCategoryIcon(columns: readonly CsvColumn[]): string | undefined {
  return HINTED_ICONS.find(({ hint }) => columns.some(({ label }) => hasHint(label, hint)))?.icon;
}
