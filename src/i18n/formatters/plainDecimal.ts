import type { NumberSeparators } from '../../domain/decimal';

const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** Applies `separators` to `plainDecimal`, which has the form `-1234.5`. */
export function formatPlainDecimal(plainDecimal: string, separators: NumberSeparators): string {
  const [integer = '', fraction] = plainDecimal.split('.');
  const groupedInteger = integer.replace(THOUSANDS_BOUNDARY_PATTERN, separators.groupingSeparator);
  return fraction ? `${groupedInteger}${separators.decimalSeparator}${fraction}` : groupedInteger;
}
