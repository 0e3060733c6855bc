import type { FieldType } from '../../field';
import { MAX_LABEL_LENGTH } from '../../limits';
import { getNameKey } from '../../text';
import { findUnusedName } from '../../uniqueText';
import type { Cell } from '../cells/cell';
import { findCurrency } from '../cells/currencySymbols';
import { DETAIL_SUFFIXES, type DetailType, getHeaderKey, splitHeader } from '../headers';
import { isUndecodable } from './encodings';

const DETAIL_TYPES: DetailType[] = ['amount', 'alertDate'];
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

interface RawColumn {
  /** The position in the file, from 0. */
  index: number;
  header: string;
  /** One for each row of the table. */
  cells: string[];
}

export interface CsvColumn extends RawColumn {
  /** The header as a field label: one line, not blank, and unique in the table. */
  label: string;
  /** The type whose detail column the file has for this column. */
  declaredType?: DetailType;
  /** By field type, what each row's value takes from another column or from the header. */
  details: Partial<Record<FieldType, string[]>>;
}

/** Names a column that has no readable header, given its letter in a spreadsheet. */
export type GetFallbackLabel = (letter: string) => string;

export function getCell(column: CsvColumn, type: FieldType, rowIndex: number): Cell {
  return { text: column.cells[rowIndex] ?? '', detail: column.details[type]?.[rowIndex] ?? '' };
}

function getColumnLetter(index: number): string {
  const firstLetter = LETTERS.charAt(Math.floor(index / LETTERS.length) - 1);
  return firstLetter + LETTERS.charAt(index % LETTERS.length);
}

function listDetailKeys(header: string, type: DetailType): string[] {
  return Object.values(DETAIL_SUFFIXES[type]).map(suffix => getHeaderKey(header + suffix));
}

/** Moves each detail column, such as "Price (currency)", into the column that it describes. */
function mergeDetailColumns(columns: readonly CsvColumn[]): CsvColumn[] {
  const candidates = columns
    .filter(({ header }) => splitHeader(header).suffix !== '')
    .map(column => ({ ...column, key: getHeaderKey(column.header) }));
  const mergedIndexes = new Set<number>();

  function mergeDetailColumn(column: CsvColumn): CsvColumn {
    for (const type of DETAIL_TYPES) {
      const keys = listDetailKeys(column.header, type);
      const detail = candidates.find(
        ({ key, index }) => keys.includes(key) && !mergedIndexes.has(index),
      );
      if (detail) {
        mergedIndexes.add(detail.index);
        return { ...column, declaredType: type, details: { [type]: detail.cells } };
      }
    }
    return column;
  }

  return columns.map(mergeDetailColumn).filter(({ index }) => !mergedIndexes.has(index));
}

/** Looks in the header, as in "Price (EUR)", then for a "Price currency" or "Currency" column. */
function findCurrencyCells(
  { header, cells }: RawColumn,
  cellsByHeaderKey: ReadonlyMap<string, string[]>,
): string[] | undefined {
  const { suffix } = splitHeader(header);
  if (findCurrency(suffix)) {
    return cells.map(() => suffix);
  }
  return [...listDetailKeys(header, 'amount'), ...listDetailKeys('', 'amount')]
    .map(key => cellsByHeaderKey.get(key))
    .find(Boolean);
}

/** Drops the columns that have neither a header nor a value. */
export function buildColumns(
  rawColumns: readonly RawColumn[],
  getFallbackLabel: GetFallbackLabel,
): CsvColumn[] {
  const usedColumns = rawColumns.filter(
    ({ header, cells }) => header !== '' || cells.some(Boolean),
  );
  const cellsByHeaderKey = new Map(
    usedColumns.map(({ header, cells }) => [getHeaderKey(header), cells]),
  );
  const labelKeys = new Set<string>();

  const columns = usedColumns.map(column => {
    const header = column.header.replace(/\s+/g, ' ');
    const isReadable = header !== '' && !isUndecodable(header);
    const name = isReadable ? header : getFallbackLabel(getColumnLetter(column.index));
    const label = findUnusedName(name, labelKeys, MAX_LABEL_LENGTH);
    labelKeys.add(getNameKey(label));
    const currencyCells = findCurrencyCells({ ...column, header }, cellsByHeaderKey);
    return { ...column, header, label, details: { amount: currencyCells } };
  });
  return mergeDetailColumns(columns);
}
