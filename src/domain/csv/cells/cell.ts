import type { FieldValue } from '../../fieldValue';
import type { ValidationIssue } from '../../validation';

export interface Cell {
  text: string;
  /** The currency of an amount, or the offsets of an alert date. Empty if the file has none. */
  detail: string;
}

export type CellIssue =
  | ValidationIssue
  | { code: 'undecodable' | 'extraCells' | 'invalidBoolean' | 'invalidOffsets' | 'unexpectedUnit' };

/** The value of an empty cell is null. */
export type CellResult =
  { isValid: true; value: FieldValue | null } | { isValid: false; issue: CellIssue };

const PLACEHOLDER =
  /^([-–—―ー－?]+|#?n\/a|na|nan|null|none|unknown|tbd|없음|미정|なし|不明|未定)$/i;

/** Returns whether `text` is a usual way to write that there is no value. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

/** Equal cells have the same key. */
export function getCellKey({ text, detail }: Cell): string {
  return detail === '' ? text : `${text}\0${detail}`;
}

export function rejectCell(issue: CellIssue): CellResult {
  return { isValid: false, issue };
}
