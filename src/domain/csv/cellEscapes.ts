/** Includes leading apostrophes, so that text which looks escaped is escaped once more. */
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;
const TEXT_LITERAL = /^="([^"]*)"$/;
/** Excel shows a longer integer in scientific notation. */
const SHORT_INTEGER = /^(0|[1-9]\d{0,10})$/;

/** Text that Excel converts to a number, date or boolean. Its literals hold 255 characters. */
const CONVERTIBLE_PATTERNS = [
  /^(?=.*\d)[\d +\-().,/:%$¥₩e年月日년월일]{1,255}$/i,
  /^(?=.*\d)[\d -]{0,5}(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}[\d ,-]{0,9}$/i,
  /^(true|false)$/i,
];

/** Returns a cell that a spreadsheet neither evaluates nor converts. */
export function escapeCell(text: string): string {
  if (!SHORT_INTEGER.test(text) && CONVERTIBLE_PATTERNS.some(pattern => pattern.test(text))) {
    return `="${text}"`;
  }
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeCell`. Other apps' exports use the same two forms. */
export function unescapeCell(cell: string): string {
  if (cell.startsWith("'")) {
    return FORMULA_START.test(cell) ? cell.slice(1) : cell;
  }
  return TEXT_LITERAL.exec(cell)?.[1] ?? cell;
}
