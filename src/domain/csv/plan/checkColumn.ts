import type { Category } from '../../category';
import { getChoices } from '../../fieldEdit';
import { MAX_CHOICE_COUNT } from '../../limits';
import { getNameKey } from '../../text';
import { validateItemValue } from '../../validateValue';
import { acceptValue } from '../../validation';
import { type Cell, type CellResult, getCellKey, rejectCell } from '../cells/cell';
import type { Notation } from '../cells/notation';
import { parseCell } from '../cells/parseCell';
import { getCell } from '../file/columns';
import { type ColumnSource, isWellFormed, type NotationDetection } from './detectNotations';
import type { ScanRows } from './rowScanner';

/** Most columns repeat a few values. The limit bounds the memory of those that do not. */
const MAX_CACHED_RESULT_COUNT = 2000;

interface CheckRequest extends ColumnSource {
  detection: NotationDetection;
  /** The notation that resolves `detection.ambiguity`, once it is known. */
  answer: Notation | undefined;
}

export interface ColumnCheck extends CheckRequest {
  /** Returns the validated value that the row gets. */
  readCell(rowIndex: number): CellResult;
  problemRowIndexes: number[];
  /** The dropdown choices that the cells add to `field`. */
  newChoices: string[];
}

/** Uses the answer, or else the first possible notation under which the cell is well formed. */
function parseColumnCell(request: CheckRequest, cell: Cell): CellResult {
  const { field, defaultCurrency, detection, answer = detection.notations[0] } = request;
  const parseAs = (notation?: Notation) => parseCell(cell, field, defaultCurrency, notation);
  const result = parseAs(answer);
  return isWellFormed(result)
    ? result
    : (detection.notations.map(parseAs).find(isWellFormed) ?? result);
}

/** Resolves texts to choices regardless of case, and collects the choices that are new. */
function createChoiceResolver(storedChoices: readonly string[]) {
  const choicesByKey = new Map(storedChoices.map(choice => [getNameKey(choice), choice]));
  const newChoices: string[] = [];

  function resolveChoice(text: string): CellResult {
    const key = getNameKey(text);
    if (!choicesByKey.has(key)) {
      if (storedChoices.length + newChoices.length >= MAX_CHOICE_COUNT) {
        return rejectCell({ code: 'tooManyChoices', params: { max: MAX_CHOICE_COUNT } });
      }
      choicesByKey.set(key, text);
      newChoices.push(text);
    }
    return acceptValue({ type: 'dropdown', text: choicesByKey.get(key) ?? text });
  }

  return { resolveChoice, newChoices };
}

/** Validates every cell of a column by the Item Editor's rules. */
export async function checkColumn(
  request: CheckRequest,
  category: Category,
  scanRows: ScanRows,
): Promise<ColumnCheck> {
  const { resolveChoice, newChoices } = createChoiceResolver(getChoices(request.field));
  const resultsByKey = new Map<string, CellResult>();

  function validateCell(cell: Cell): CellResult {
    const result = parseColumnCell(request, cell);
    if (!result.isValid) {
      return result;
    }
    const issue = validateItemValue(category, request.field, result.value);
    if (issue) {
      return rejectCell(issue);
    }
    return result.value?.type === 'dropdown' ? resolveChoice(result.value.text) : result;
  }

  function readCell(rowIndex: number): CellResult {
    const cell = getCell(request.column, request.field.type, rowIndex);
    const key = getCellKey(cell);
    const result = resultsByKey.get(key) ?? validateCell(cell);
    if (resultsByKey.size < MAX_CACHED_RESULT_COUNT) resultsByKey.set(key, result);
    return result;
  }

  const problemRowIndexes: number[] = [];
  await scanRows(rowIndex => {
    if (!readCell(rowIndex).isValid) problemRowIndexes.push(rowIndex);
  });
  return { ...request, readCell, problemRowIndexes, newChoices };
}
