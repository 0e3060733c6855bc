import { groupBy } from '../../collections';

export const DELIMITERS = { comma: ',', semicolon: ';', tab: '\t' } as const;

export type DelimiterName = keyof typeof DELIMITERS;

/** From the most to the least likely to occur inside a cell. */
export const DELIMITER_NAMES: readonly DelimiterName[] = ['comma', 'semicolon', 'tab'];

/** The first line by which a file tells Excel its delimiter. */
export const DELIMITER_DECLARATION = /^sep=([,;\t])[,;\t ]*(?:\r\n?|\n)/i;

const QUOTED_TEXT = /"[^"]*(?:"|$)/g;
const SAMPLE_LENGTH = 64 * 1024;

/** Counts the lines that have `delimiter`, and again those that agree on how many they have. */
function scoreDelimiter(lines: readonly string[], delimiter: string): number {
  const splitLines = lines.filter(line => line.includes(delimiter));
  // A table has a header and at least one row.
  if (splitLines.length < 2) {
    return 0;
  }
  const groups = [...groupBy(splitLines, line => line.split(delimiter).length).values()];
  return splitLines.length + Math.max(...groups.map(group => group.length));
}

export function detectDelimiter(text: string): DelimiterName {
  const declaredDelimiter = DELIMITER_DECLARATION.exec(text)?.[1];
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_TEXT, '')
    .split(/[\r\n]+/);
  let best: { name: DelimiterName; score: number } = { name: 'comma', score: 1 };
  for (const name of DELIMITER_NAMES) {
    if (DELIMITERS[name] === declaredDelimiter) {
      return name;
    }
    const score = scoreDelimiter(lines, DELIMITERS[name]);
    if (score >= best.score) {
      best = { name, score };
    }
  }
  return best.name;
}

/**
 * Returns `delimiter` with the space that always follows it, as in `a, "b, c"`, if it has one.
 * Papa Parse recognizes a quote only directly after the delimiter.
 */
export function includePadding(text: string, delimiter: string): string {
  const isPadded =
    text.includes(`${delimiter} "`) &&
    !new RegExp(`${delimiter}(?! )`).test(text.replace(QUOTED_TEXT, '""'));
  return isPadded ? `${delimiter} ` : delimiter;
}
