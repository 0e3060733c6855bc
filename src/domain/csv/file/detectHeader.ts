import type { CsvRecord } from './records';

/** A line such as "Exported, 2027-01-09" has two cells. */
const METADATA_CELL_COUNT = 2;
/** A number or a date. A year can be a header. */
const VALUE_PATTERN = /^(?!(19|20)\d\d$)[\d\s.,/:+-]+$/;

function countFilledCells({ cells }: CsvRecord): number {
  return cells.filter(Boolean).length;
}

function isHeaderAfterPreamble(
  record: CsvRecord,
  index: number,
  records: readonly CsvRecord[],
): boolean {
  const width = countFilledCells(record);
  const preambleWidth = Math.max(...records.slice(0, index).map(countFilledCells));
  const laterRecords = records.slice(index + 1);
  const widerRecords = laterRecords.filter(({ cells }) => cells.slice(preambleWidth).some(Boolean));
  return (
    index > 0 &&
    width > preambleWidth &&
    preambleWidth <= Math.max(METADATA_CELL_COUNT, width / 2) &&
    !record.cells.some(cell => VALUE_PATTERN.test(cell)) &&
    widerRecords.length >= Math.max(1, laterRecords.length / 2)
  );
}

/** Returns 0, unless the first records are a title or notes that are narrower than the table. */
export function detectHeaderIndex(leadingRecords: readonly CsvRecord[]): number {
  return Math.max(0, leadingRecords.findLastIndex(isHeaderAfterPreamble));
}
