export const MAX_CSV_MEGABYTE_COUNT = 25;
export const MAX_CSV_BYTE_COUNT = MAX_CSV_MEGABYTE_COUNT * 1_000_000;
/** Counts the rows below the header that are not empty. */
export const MAX_CSV_ROW_COUNT = 50_000;
/** Holds a category's export in which every field has a detail column. */
export const MAX_CSV_COLUMN_COUNT = 200;
/** The header is one of this many first records. */
export const MAX_LEADING_RECORD_COUNT = 30;
