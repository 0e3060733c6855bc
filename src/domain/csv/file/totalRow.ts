import type { DecimalMark } from '../../decimal';
import { parseNumberText, splitQuantity } from '../cells/quantity';
import type { CsvRecord } from './records';

const TOTAL_LABEL = /^((grand )?totals?|sum|합계|총계|총합계?|合計|総計|計):?$/i;
const DECIMAL_MARKS: DecimalMark[] = ['.', ','];
const SUM_SCALE = 3;

export function hasTotalLabel({ cells }: CsvRecord): boolean {
  return TOTAL_LABEL.test(cells.find(Boolean) ?? '');
}

function parseSummand(text: string | undefined, decimalMark: DecimalMark): number {
  const quantity = splitQuantity(text ?? '');
  const result = quantity && parseNumberText(quantity.numberText, SUM_SCALE, decimalMark);
  return result?.isValid ? result.value : 0;
}

/** Tells a row of totals from an item that is named "Total". */
export function hasColumnSum(totalRecord: CsvRecord, records: readonly CsvRecord[]): boolean {
  function isSum(columnIndex: number, mark: DecimalMark): boolean {
    const total = parseSummand(totalRecord.cells[columnIndex], mark);
    const addCell = (sum: number, { cells }: CsvRecord) =>
      sum + parseSummand(cells[columnIndex], mark);
    return total !== 0 && total === records.reduce(addCell, 0);
  }

  return (
    records.length > 1 &&
    totalRecord.cells.some((_, index) => DECIMAL_MARKS.some(mark => isSum(index, mark)))
  );
}
