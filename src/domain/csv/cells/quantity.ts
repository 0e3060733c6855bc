import { type DecimalMark, parseDecimalWithMark } from '../../decimal';
import { type ParseResult, rejectValue } from '../../validation';

const MAX_QUANTITY_LENGTH = 160;

/** Accountants write a negative number in brackets, after a triangle or before a minus sign. */
const NEGATIVE_FORMS = /^(?:([^\d(]*)\((.+)\)|[\u2212▲△](.+)|([\d.,]*\d)-)$/;
const QUANTITY =
  /^([+-]?)([^\d.,+-]*)([+-]?[.,]?\d(?:[\d.,'’ ]*\d)?(?:e[+-]\d{1,2})?) *([^\d\s.,:+-].*)?$/i;
/** NFKC turns these into plain digits, so that 8½ would be 81 with a unit. m² remains a unit. */
const DIGIT_LIKE_SYMBOL = /[¼-¾⅐-⅟①-⑳]|(?:^|[^a-zａ-ｚ])[¹²³⁰⁴-⁹]/i;
const SCIENTIFIC_NOTATION = /^([+-]?\d)(?:[.,](\d+))?e([+-]\d+)$/i;

/** A number with the currency symbol or unit around it. */
export interface Quantity {
  prefix: string;
  /** Includes the sign and the separators. */
  numberText: string;
  suffix: string;
}

export function splitQuantity(text: string): Quantity | null {
  if (text.length > MAX_QUANTITY_LENGTH || DIGIT_LIKE_SYMBOL.test(text)) {
    return null;
  }
  const match = QUANTITY.exec(text.normalize('NFKC').replace(NEGATIVE_FORMS, '-$1$2$3$4'));
  if (!match) {
    return null;
  }
  const [, sign = '', prefix = '', digits = '', suffix = ''] = match;
  return { prefix: prefix.trim(), numberText: sign + digits, suffix };
}

/** Parses the `numberText` of a quantity into a scaled integer. */
export function parseNumberText(
  numberText: string,
  scale: number,
  decimalMark: DecimalMark,
): ParseResult<number> {
  const [, integer, fraction = '', exponent] = SCIENTIFIC_NOTATION.exec(numberText) ?? [];
  if (exponent === undefined) {
    return parseDecimalWithMark(numberText, scale, decimalMark);
  }
  const mantissaScale = scale + Number(exponent);
  const result =
    mantissaScale >= 0 ? parseDecimalWithMark(`${integer}.${fraction}`, mantissaScale, '.') : null;
  return result?.isValid ? result : rejectValue({ code: 'invalidNumber' });
}
