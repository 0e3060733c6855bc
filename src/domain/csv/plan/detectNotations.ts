import type { Field } from '../../field';
import { areValuesEqual } from '../../fieldValue';
import { type CellResult, getCellKey } from '../cells/cell';
import { type Notation, NOTATIONS_BY_TYPE } from '../cells/notation';
import { parseBoolean } from '../cells/parseBoolean';
import { parseCell } from '../cells/parseCell';
import { type CsvColumn, getCell } from '../file/columns';
import type { ScanRows } from './rowScanner';

export interface ColumnSource {
  column: CsvColumn;
  field: Field;
  defaultCurrency: string;
}

export interface Reading {
  notation: Notation;
  result: CellResult;
}

/** A cell that has different meanings under different notations. */
export interface Ambiguity {
  text: string;
  readings: Reading[];
}

export interface NotationDetection {
  /** The notations that the column's own cells leave possible. */
  notations: readonly Notation[];
  /** The first cell on which those notations disagree. */
  ambiguity?: Ambiguity;
}

/** A well-formed cell can still be invalid: as an amount, 3.499 has too many decimals. */
export function isWellFormed(result: CellResult): boolean {
  return result.isValid || !['invalidNumber', 'invalidDate'].includes(result.issue.code);
}

function areResultsEqual(first: CellResult, second: CellResult): boolean {
  return first.isValid && second.isValid
    ? areValuesEqual(first.value, second.value)
    : first.isValid === second.isValid;
}

function hasDifferentResults([first, ...others]: readonly Reading[]): boolean {
  return first !== undefined && others.some(({ result }) => !areResultsEqual(first.result, result));
}

/** Rules out each notation under which a cell is malformed, as month-first is by 31/01/2027. */
export async function detectNotations(
  { column, field, defaultCurrency }: ColumnSource,
  scanRows: ScanRows,
): Promise<NotationDetection> {
  const allNotations = NOTATIONS_BY_TYPE[field.type];
  if (allNotations.length === 0) {
    return { notations: [] };
  }
  if (allNotations.includes('crossIsNo') && column.cells.some(text => text && parseBoolean(text))) {
    return { notations: ['crossIsNo'] };
  }

  const visitedKeys = new Set<string>();
  const ambiguities: Ambiguity[] = [];
  let commonNotations = allNotations;
  await scanRows(rowIndex => {
    const cell = getCell(column, field.type, rowIndex);
    const key = getCellKey(cell);
    if (visitedKeys.has(key)) return;
    visitedKeys.add(key);

    const readings = allNotations
      .map(notation => ({ notation, result: parseCell(cell, field, defaultCurrency, notation) }))
      .filter(({ result }) => isWellFormed(result));
    if (readings.length === 0) return;
    commonNotations = commonNotations.filter(common =>
      readings.some(({ notation }) => notation === common),
    );
    if (hasDifferentResults(readings)) ambiguities.push({ text: cell.text, readings });
  });

  // A column that mixes notations rules none out.
  const notations = commonNotations.length > 0 ? commonNotations : allNotations;
  const ambiguity = ambiguities
    .map(({ text, readings }) => ({
      text,
      readings: readings.filter(({ notation }) => notations.includes(notation)),
    }))
    .find(({ readings }) => hasDifferentResults(readings));
  return { notations, ambiguity };
}
