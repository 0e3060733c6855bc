import { groupBy } from '../../domain/collections';
import type { SeriesPoint } from '../../domain/statistics/series';

// The chart library creates views for every mark, so their number is bounded by the plot's width.
export const COLUMN_WIDTH = 3;
const MAX_MARKS_PER_COLUMN = 3;

/** Added to the distance of a gap or a 0, so that a touch beside a thin bar selects the bar. */
const EMPTY_MARK_PENALTY = 10;

/** A point of the series at its coordinates. */
export interface Mark {
  point: SeriesPoint;
  x: number;
  /** Null for a gap. */
  y: number | null;
}

export interface ValueMark extends Mark {
  y: number;
}

export function hasValue(mark: Mark): mark is ValueMark {
  return mark.y !== null;
}

function groupByColumn(marks: Mark[]): [columnIndex: number, marks: Mark[]][] {
  return [...groupBy(marks, mark => Math.floor(mark.x / COLUMN_WIDTH))];
}

function findExtremes(marks: Mark[]): { highest?: ValueMark; lowest?: ValueMark } {
  const sortedMarks = marks.filter(hasValue).sort((first, second) => first.y - second.y);
  return { highest: sortedMarks[0], lowest: sortedMarks.at(-1) };
}

/**
 * Keeps the highest and the lowest mark of each crowded column, and a gap at its start. Every peak
 * therefore remains, and so does every gap that is at least a column wide.
 */
export function downsampleLine(marks: Mark[]): Mark[] {
  return groupByColumn(marks).flatMap(([, columnMarks]) => {
    if (columnMarks.length <= MAX_MARKS_PER_COLUMN) {
      return columnMarks;
    }
    const { highest, lowest } = findExtremes(columnMarks);
    return columnMarks.filter((mark, index) =>
      hasValue(mark) ? mark === highest || mark === lowest : index === 0,
    );
  });
}

/** Keeps the longest bar of each column on either side of 0, which would cover the others. */
export function downsampleBars(marks: Mark[], baselineY: number): Mark[] {
  return groupByColumn(marks).flatMap(([columnIndex, columnMarks]) => {
    const { highest, lowest } = findExtremes(columnMarks);
    const longestMarks = [
      ...(highest && highest.y < baselineY ? [highest] : []),
      ...(lowest && lowest.y > baselineY ? [lowest] : []),
    ];
    const keptMarks = longestMarks.length > 0 ? longestMarks : columnMarks.slice(0, 1);
    return keptMarks.map(mark => ({ ...mark, x: (columnIndex + 0.5) * COLUMN_WIDTH }));
  });
}

export function findNearestMark(marks: Mark[], x: number): Mark | undefined {
  const distances = marks.map(
    mark => Math.abs(mark.x - x) + (mark.point.value ? 0 : EMPTY_MARK_PENALTY),
  );
  return marks[distances.indexOf(Math.min(...distances))];
}
