import type { SeriesPoint } from '../../domain/statistics/series';
import { hasValue, type Mark, type ValueMark } from './marks';

const BAR_WIDTH_FRACTION = 0.66;
const MAX_BAR_WIDTH = 32;
const MAX_BAR_RADIUS = 4;
/** Keeps a small value visible beside a much larger one. */
const MIN_BAR_HEIGHT = 2;

const MAX_LARGE_DOT_COUNT = 14;
const MAX_DOT_COUNT = 31;
const DOT_RADII = { large: 5, medium: 3.5, small: 2 };

export interface Bar {
  point: SeriesPoint;
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
}

export interface Dot {
  x: number;
  y: number;
  radius: number;
}

/** A value of 0 has no bar. */
export function listBars(marks: Mark[], slotWidth: number, baselineY: number): Bar[] {
  const width = Math.min(Math.round(slotWidth * BAR_WIDTH_FRACTION), MAX_BAR_WIDTH);
  const radius = Math.min(width / 3, MAX_BAR_RADIUS);
  return marks
    .filter(hasValue)
    .filter(mark => mark.point.value !== 0n)
    .map(({ point, x, y }) => {
      const height = Math.max(Math.round(Math.abs(baselineY - y)), MIN_BAR_HEIGHT);
      const top = Number(point.value) < 0 ? baselineY : baselineY - height;
      return { point, x: x - width / 2, y: top, width, height, radius };
    });
}

/** Splits a line at its gaps. */
export function listSegments(marks: Mark[]): ValueMark[][] {
  const segments: ValueMark[][] = [[]];
  for (const mark of marks) {
    if (hasValue(mark)) {
      segments.at(-1)?.push(mark);
    } else {
      segments.push([]);
    }
  }
  return segments.filter(segment => segment.length > 0);
}

export function isDenseLine(segments: ValueMark[][]): boolean {
  return segments.flat().length > MAX_DOT_COUNT;
}

/** A dense line has dots only for the values between two gaps, which it could not show. */
export function listDots(segments: ValueMark[][]): Dot[] {
  if (isDenseLine(segments)) {
    const isolatedMarks = segments.filter(segment => segment.length === 1).flat();
    return isolatedMarks.map(({ x, y }) => ({ x, y, radius: DOT_RADII.small }));
  }
  const marks = segments.flat();
  const radius = marks.length <= MAX_LARGE_DOT_COUNT ? DOT_RADII.large : DOT_RADII.medium;
  return marks.map(({ x, y }) => ({ x, y, radius }));
}
