const MAX_SAMPLE_SIZE = 200;
const MAX_EXAMPLE_COUNT = 3;

/** Returns cells at even intervals, so that a suggestion costs the same for any row count. */
export function sampleCells(cells: readonly string[]): string[] {
  const length = Math.min(cells.length, MAX_SAMPLE_SIZE);
  const interval = cells.length / length;
  return Array.from({ length }, (_, index) => cells[Math.floor(index * interval)] ?? '');
}

/** Returns the share of `texts`, from 0 to 1, that satisfy `predicate`. */
export function computeShare(
  texts: readonly string[],
  predicate: (text: string) => boolean,
): number {
  return texts.length === 0 ? 0 : texts.filter(predicate).length / texts.length;
}

/** Returns a few different values by which the user can recognize a column. */
export function listExamples(cells: readonly string[]): string[] {
  const texts = [cells.find(Boolean) ?? '', ...sampleCells(cells)].filter(Boolean);
  return [...new Set(texts)].slice(0, MAX_EXAMPLE_COUNT);
}
