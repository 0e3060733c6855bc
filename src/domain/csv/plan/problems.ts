import type { Field } from '../../field';
import { validateItemValue } from '../../validateValue';
import type { CellIssue } from '../cells/cell';
import { type CsvColumn, getCell } from '../file/columns';
import { isUndecodable } from '../file/encodings';
import type { CheckedPlan } from './checkPlan';

export interface Problem {
  rowNumber: number;
  /** Null for a cell past the last column. */
  column: CsvColumn | null;
  text: string;
  issue: CellIssue;
}

export function listRowProblems({ table, checks }: CheckedPlan, rowIndex: number): Problem[] {
  const rowNumber = table.rowNumbers[rowIndex] ?? 0;
  const extraCell = table.extraCells.get(rowIndex);
  // The row's cells are probably shifted, so their own problems would mislead.
  if (extraCell !== undefined) {
    return [{ rowNumber, column: null, text: extraCell, issue: { code: 'extraCells' } }];
  }
  return checks.flatMap(({ column, field, readCell }) => {
    const result = readCell(rowIndex);
    if (result.isValid) return [];
    const { text, detail } = getCell(column, field.type, rowIndex);
    return { rowNumber, column, text: text && `${text} ${detail}`.trim(), issue: result.issue };
  });
}

export function listHeaderProblems({ table, checks }: CheckedPlan): Problem[] {
  return checks
    .filter(({ column }) => isUndecodable(column.header))
    .map(({ column }) => ({
      rowNumber: table.headerRowNumber,
      column,
      text: column.header,
      issue: { code: 'undecodable' },
    }));
}

/** Returns a required field that no column goes to. */
export function findMissingField({ baseCategory, checks }: CheckedPlan): Field | undefined {
  return baseCategory.fields.find(
    field =>
      validateItemValue(baseCategory, field, null) !== null &&
      !checks.some(check => check.field.id === field.id),
  );
}

export function countValidRows({ table, problemRowIndexes }: CheckedPlan): number {
  return table.rowNumbers.length - problemRowIndexes.length;
}

export function canImport(plan: CheckedPlan, skipsProblemRows: boolean): boolean {
  return (
    plan.checks.every(({ detection, answer }) => !detection.ambiguity || answer !== undefined) &&
    listHeaderProblems(plan).length === 0 &&
    findMissingField(plan) === undefined &&
    countValidRows(plan) > 0 &&
    (skipsProblemRows || plan.problemRowIndexes.length === 0)
  );
}
