import { acceptValue, type ParseResult, rejectValue } from './validation';

// A decimal is stored as a scaled integer: its value times 10 to the power of its scale.
export const AMOUNT_SCALE = 2;
export const NUMBER_SCALE = 6;

/** A scaled integer has at most 15 digits, so a double holds it exactly. */
const MAX_DIGIT_COUNT = 15;
export const MAX_SCALED_VALUE = 10 ** MAX_DIGIT_COUNT - 1;

export type DecimalMark = '.' | ',';

export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface DecimalParts {
  isNegative: boolean;
  integerDigits: string;
  /** Without trailing zeros. */
  fractionDigits: string;
}

/** Groups of three, or the Indian groups of two before the last three. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
/** One mark before exactly three digits can be a decimal mark or a grouping separator. */
const AMBIGUOUS_DECIMAL = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;
/** U+2212 is the minus sign; a Japanese keyboard's minus key types U+30FC. */
const LEADING_MINUS = /^[\u2212\u30fc]/;

function normalizeDigits(text: string): string {
  // NFKC of the whole text would also turn 10² into 102.
  return text
    .replace(FULL_WIDTH_CHARACTERS, characters => characters.normalize('NFKC'))
    .trim()
    .replace(/\s/g, ' ')
    .replace(LEADING_MINUS, '-');
}

/** Parses text whose decimal mark is known. Grouping separators must be correctly spaced. */
export function parseDecimalWithMark(
  text: string,
  scale: number,
  decimalMark: DecimalMark,
): ParseResult<number> {
  const signedText = normalizeDigits(text);
  const [integerText = '', fractionText = '', ...extraParts] = signedText
    .replace(/^[+-]/, '')
    .split(decimalMark);
  const isWellFormed =
    extraParts.length === 0 &&
    integerText + fractionText !== '' &&
    (/^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText)) &&
    /^\d*$/.test(fractionText);
  if (!isWellFormed) {
    return rejectValue({ code: 'invalidNumber' });
  }
  if (/[1-9]/.test(fractionText.slice(scale))) {
    return rejectValue({ code: 'tooManyDecimals', params: { max: scale } });
  }

  const fractionDigits = fractionText.slice(0, scale).padEnd(scale, '0');
  const magnitude = Number(integerText.replace(/\D/g, '') + fractionDigits);
  if (magnitude > MAX_SCALED_VALUE) {
    return rejectValue({ code: 'tooManyDigits', params: { max: MAX_DIGIT_COUNT - scale } });
  }
  return acceptValue(signedText.startsWith('-') && magnitude > 0 ? -magnitude : magnitude);
}

/**
 * Parses typed text with the region's separators, or with the other decimal mark if only that
 * reading is well formed. Text with two plausible readings is rejected.
 */
export function parseDecimal(
  text: string,
  scale: number,
  separators: NumberSeparators,
): ParseResult<number> {
  const regionMark = getDecimalMark(separators);
  const otherMark = regionMark === '.' ? ',' : '.';
  const digits = normalizeDigits(text);

  if (AMBIGUOUS_DECIMAL.test(digits) && digits.includes(otherMark)) {
    // People type a decimal point in every region, including those that group with points.
    const canBeDecimalPoint = otherMark === '.' && scale >= 3;
    if (canBeDecimalPoint || otherMark !== separators.groupingSeparator) {
      const asInteger = digits.replace(otherMark, '');
      const asFraction = digits.replace(otherMark, regionMark);
      return rejectValue({ code: 'ambiguousNumber', params: { asInteger, asFraction } });
    }
  }

  const result = parseDecimalWithMark(digits, scale, regionMark);
  const isMalformed = !result.isValid && result.issue.code === 'invalidNumber';
  return isMalformed ? parseDecimalWithMark(digits, scale, otherMark) : result;
}

export function getDecimalMark(separators: NumberSeparators): DecimalMark {
  return separators.decimalSeparator === ',' ? ',' : '.';
}

function splitDecimal(scaled: number | bigint, scale: number): DecimalParts {
  const digits = String(scaled)
    .replace('-', '')
    .padStart(scale + 1, '0');
  const markIndex = digits.length - scale;
  return {
    isNegative: scaled < 0,
    integerDigits: digits.slice(0, markIndex),
    fractionDigits: digits.slice(markIndex).replace(/0+$/, ''),
  };
}

/** Writes a decimal without grouping, so that parsing the text returns the same value. */
export function serializeDecimal(
  scaled: number | bigint,
  scale: number,
  decimalMark: DecimalMark,
  minFractionLength = 0,
): string {
  const { isNegative, integerDigits, fractionDigits } = splitDecimal(scaled, scale);
  const fraction = fractionDigits.padEnd(minFractionLength, '0');
  return (isNegative ? '-' : '') + integerDigits + (fraction === '' ? '' : decimalMark + fraction);
}
