import { AppError } from '../../errors';
import { MAX_CSV_ROW_COUNT, MAX_LEADING_RECORD_COUNT } from '../limits';
import { buildColumns, type CsvColumn, type GetFallbackLabel } from './columns';
import { type DelimiterName, detectDelimiter } from './delimiters';
import { detectHeaderIndex } from './detectHeader';
import { decodeText, type Encoding } from './encodings';
import { type CsvRecord, parseRecords } from './records';
import { hasColumnSum, hasTotalLabel } from './totalRow';

/** The user's choices. An absent property is detected from the text. */
export interface CsvFormat {
  encoding: Encoding;
  delimiterName?: DelimiterName;
  /** An index into `CsvTable.leadingRecords`. */
  headerIndex?: number;
  skipsTotalRow?: boolean;
}

/** A `rowIndex` is an index into `rowNumbers` and into the cells of each column. */
export interface CsvTable {
  format: Required<CsvFormat>;
  /** The records that can be chosen as the header. */
  leadingRecords: CsvRecord[];
  headerRowNumber: number;
  /** The number of the last row, if it is labelled as a total. */
  totalRowNumber: number | null;
  rowNumbers: number[];
  columns: CsvColumn[];
  /** By `rowIndex`, the first cell past the last column. It suggests an unquoted delimiter. */
  extraCells: Map<number, string>;
}

/** A column past the end of the header counts if most rows have a value in it. */
function countColumns(header: CsvRecord, rows: readonly CsvRecord[]): number {
  const isMostlyFilled = (index: number) =>
    rows.filter(({ cells }) => cells[index]).length > rows.length / 2;
  let columnCount = header.cells.length;
  while (isMostlyFilled(columnCount)) {
    columnCount += 1;
  }
  return columnCount;
}

function findExtraCells(rows: readonly CsvRecord[], columnCount: number): Map<number, string> {
  const extraCells = new Map<number, string>();
  rows.forEach(({ cells }, rowIndex) => {
    const cell = cells.slice(columnCount).find(Boolean);
    if (cell) extraCells.set(rowIndex, cell);
  });
  return extraCells;
}

function separateTotalRow(records: CsvRecord[], format: CsvFormat) {
  const lastRecord = records.at(-1);
  if (!lastRecord || records.length === 1 || !hasTotalLabel(lastRecord)) {
    return { rows: records, totalRowNumber: null, skipsTotalRow: false };
  }
  const otherRecords = records.slice(0, -1);
  const skipsTotalRow = format.skipsTotalRow ?? hasColumnSum(lastRecord, otherRecords);
  const rows = skipsTotalRow ? otherRecords : records;
  return { rows, totalRowNumber: lastRecord.rowNumber, skipsTotalRow };
}

export function parseTable(
  bytes: Uint8Array,
  format: CsvFormat,
  getFallbackLabel: GetFallbackLabel,
): CsvTable {
  const text = decodeText(bytes, format.encoding);
  const delimiterName = format.delimiterName ?? detectDelimiter(text);
  const records = parseRecords(text, delimiterName);
  const headerIndex =
    format.headerIndex ?? detectHeaderIndex(records.slice(0, MAX_LEADING_RECORD_COUNT));
  const header = records[headerIndex];
  const { rows, totalRowNumber, skipsTotalRow } = separateTotalRow(
    records.slice(headerIndex + 1),
    format,
  );
  if (!header || rows.length === 0) {
    throw new AppError('csvNoRows');
  }
  if (rows.length > MAX_CSV_ROW_COUNT) {
    throw new AppError('csvTooManyRows', { max: MAX_CSV_ROW_COUNT });
  }

  const columnCount = countColumns(header, rows);
  const rawColumns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: header.cells[index] ?? '',
    cells: rows.map(({ cells }) => cells[index] ?? ''),
  }));
  return {
    format: { encoding: format.encoding, delimiterName, headerIndex, skipsTotalRow },
    leadingRecords: records.slice(0, Math.min(MAX_LEADING_RECORD_COUNT, records.length - 1)),
    headerRowNumber: header.rowNumber,
    totalRowNumber,
    rowNumbers: rows.map(row => row.rowNumber),
    columns: buildColumns(rawColumns, getFallbackLabel),
    extraCells: findExtraCells(rows, columnCount),
  };
}
