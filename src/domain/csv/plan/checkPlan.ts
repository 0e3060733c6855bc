import type { FieldValues } from '../../fieldValue';
import type { TaskOptions } from '../../progress';
import { type Notation, NOTATIONS_BY_TYPE } from '../cells/notation';
import { isUndecodable } from '../file/encodings';
import type { CsvTable } from '../file/parseTable';
import { checkColumn, type ColumnCheck } from './checkColumn';
import { type ColumnSource, detectNotations, type NotationDetection } from './detectNotations';
import type { ImportPlan } from './importPlan';
import { createRowScanner } from './rowScanner';

export interface CheckedPlan extends ImportPlan {
  /** One for each column that is imported. */
  checks: ColumnCheck[];
  /** In ascending order. */
  problemRowIndexes: number[];
  hasUndecodableText: boolean;
}

interface DetectedColumn {
  source: ColumnSource;
  detection: NotationDetection;
  chosenNotation: Notation | undefined;
}

function getKnownNotation({ detection, chosenNotation }: DetectedColumn): Notation | undefined {
  return detection.notations.length === 1 ? detection.notations[0] : chosenNotation;
}

/** Returns the user's answer, or else the one notation that the file's other columns use. */
function findAnswer(
  { detection, chosenNotation }: DetectedColumn,
  columns: readonly DetectedColumn[],
): Notation | undefined {
  const options = detection.ambiguity?.readings.map(reading => reading.notation) ?? [];
  if (chosenNotation && options.includes(chosenNotation)) {
    return chosenNotation;
  }
  // A "yes" in one column says nothing about an X in another.
  const knownNotations = columns.map(getKnownNotation).filter(notation => notation !== 'crossIsNo');
  const usedOptions = options.filter(option => knownNotations.some(known => known === option));
  return usedOptions.length === 1 ? usedOptions[0] : undefined;
}

function listProblemRowIndexes(table: CsvTable, checks: readonly ColumnCheck[]): number[] {
  const hasProblem = table.rowNumbers.map((_, rowIndex) => table.extraCells.has(rowIndex));
  for (const { problemRowIndexes } of checks) {
    for (const rowIndex of problemRowIndexes) {
      hasProblem[rowIndex] = true;
    }
  }
  return [...hasProblem.keys()].filter(rowIndex => hasProblem[rowIndex]);
}

function hasUndecodableText({ column, problemRowIndexes }: ColumnCheck): boolean {
  return (
    isUndecodable(column.header) ||
    problemRowIndexes.some(rowIndex => isUndecodable(column.cells[rowIndex] ?? ''))
  );
}

/** Validates every imported cell. A column that `previousChecks` covers is not read again. */
export async function checkPlan(
  plan: ImportPlan,
  previousChecks: readonly ColumnCheck[] = [],
  task: TaskOptions = {},
): Promise<CheckedPlan> {
  const { table, baseCategory, defaults } = plan;
  const fields = plan.mappings.flatMap(({ field }) => field ?? []);
  const detectionCount = fields.filter(({ type }) => NOTATIONS_BY_TYPE[type].length > 0).length;
  const scanRows = createRowScanner(table.rowNumbers.length, detectionCount + fields.length, task);
  const findPreviousCheck = ({ column, field }: ColumnSource) =>
    previousChecks.find(check => check.column === column && check.field === field);

  const detectedColumns: DetectedColumn[] = [];
  for (const { column, field, chosenNotation } of plan.mappings) {
    if (!field) continue;
    const source = { column, field, defaultCurrency: defaults.defaultCurrency };
    const detection =
      findPreviousCheck(source)?.detection ?? (await detectNotations(source, scanRows));
    detectedColumns.push({ source, detection, chosenNotation });
  }

  const checks: ColumnCheck[] = [];
  for (const detectedColumn of detectedColumns) {
    const { source, detection } = detectedColumn;
    const answer = findAnswer(detectedColumn, detectedColumns);
    const previousCheck = findPreviousCheck(source);
    checks.push(
      previousCheck && previousCheck.answer === answer
        ? previousCheck
        : await checkColumn({ ...source, detection, answer }, baseCategory, scanRows),
    );
  }
  return {
    ...plan,
    checks,
    problemRowIndexes: listProblemRowIndexes(table, checks),
    hasUndecodableText: checks.some(hasUndecodableText),
  };
}

/** The row must have no problem. */
export function readRowValues({ checks }: CheckedPlan, rowIndex: number): FieldValues {
  const values: FieldValues = {};
  for (const { field, readCell } of checks) {
    const result = readCell(rowIndex);
    if (!result.isValid) {
      throw new Error(`rowIndex ${rowIndex} is invalid in field ${field.id}: ${result.issue.code}`);
    }
    if (result.value) values[field.id] = result.value;
  }
  return values;
}
