import { parse, unparse } from 'papaparse';

import { AppError } from '../../errors';
import { unescapeCell } from '../cellEscapes';
import { MAX_CSV_COLUMN_COUNT, MAX_CSV_ROW_COUNT, MAX_LEADING_RECORD_COUNT } from '../limits';
import {
  DELIMITER_DECLARATION,
  type DelimiterName,
  DELIMITERS,
  includePadding,
} from './delimiters';

/** Without it, Excel reads UTF-8 in the computer's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Leaves room for the records up to the header, and for a row of totals. */
const MAX_RECORD_COUNT = MAX_LEADING_RECORD_COUNT + MAX_CSV_ROW_COUNT + 1;
/** Bounds the time spent on empty rows. A sheet has at most 1,048,576. */
const MAX_ROW_NUMBER = 1_100_000;
/** A table that was copied from a chat or a wiki can be inside a Markdown code fence. */
const CODE_FENCE = /^```\w*(\r?\n[^]*\n)```\s*$/;
const BLANK_CELL = /^[\s\0]*$/;

/** A row of the file that is not empty. */
export interface CsvRecord {
  /** The number that a spreadsheet shows for the row. */
  rowNumber: number;
  cells: string[];
}

function cleanCell(cell: string): string {
  return BLANK_CELL.test(cell) ? '' : unescapeCell(cell.trim()).trim();
}

/** Stops at the first record that is past a limit. */
export function parseRecords(fileText: string, delimiterName: DelimiterName): CsvRecord[] {
  const text = fileText.replace(DELIMITER_DECLARATION, '').replace(CODE_FENCE, '$1');
  const delimiter = includePadding(text, DELIMITERS[delimiterName]);
  // Fast mode would split the whole text into lines before the first step.
  const options = { delimiter, fastMode: false };
  // Splitting at LF also reads CRLF and mixed line endings, because cells are trimmed.
  const newline = parse(text, { ...options, preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
  const records: CsvRecord[] = [];
  let rowNumber = 0;

  parse<string[]>(text + newline, {
    ...options,
    newline,
    step({ data, errors }) {
      rowNumber += 1;
      // An unbalanced quote merges the rows after it, so it is not a problem of one row.
      if (errors.length > 0) {
        throw new AppError('csvUnbalancedQuote', { rowNumber });
      }
      if (data.slice(MAX_CSV_COLUMN_COUNT).some(cleanCell)) {
        throw new AppError('csvTooManyColumns', { max: MAX_CSV_COLUMN_COUNT });
      }
      const cells = data.slice(0, MAX_CSV_COLUMN_COUNT).map(cleanCell);
      if (cells.some(Boolean)) {
        records.push({ rowNumber, cells });
      }
      if (records.length > MAX_RECORD_COUNT || rowNumber > MAX_ROW_NUMBER) {
        throw new AppError('csvTooManyRows', { max: MAX_CSV_ROW_COUNT });
      }
    },
  });
  return records;
}

/** Returns comma-separated lines that each end in CRLF. */
export function serializeRows(rows: string[][]): string {
  // A reader that splits at semicolons or tabs must not find a formula after one.
  return `${unparse(rows, { newline: '\r\n', quotes: (cell: string) => /[;\t]/.test(cell) })}\r\n`;
}
