import type { FieldType } from '../../field';

const DATE_NOTATIONS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
const DECIMAL_NOTATIONS = ['decimalPoint', 'decimalComma'] as const;
/** An X is a tick in an English checklist, and the opposite of O in a Korean or Japanese one. */
const BOOLEAN_NOTATIONS = ['crossIsYes', 'crossIsNo'] as const;

/** A convention that decides what a cell such as 01/02/2027, 1.234 or X means. */
export type Notation = (
  typeof DATE_NOTATIONS | typeof DECIMAL_NOTATIONS | typeof BOOLEAN_NOTATIONS
)[number];

/** Empty for a type whose cells have only one meaning. */
export const NOTATIONS_BY_TYPE: Record<FieldType, readonly Notation[]> = {
  text: [],
  tags: [],
  amount: DECIMAL_NOTATIONS,
  number: DECIMAL_NOTATIONS,
  date: DATE_NOTATIONS,
  alertDate: DATE_NOTATIONS,
  phone: [],
  email: [],
  url: [],
  photo: [],
  dropdown: [],
  switch: BOOLEAN_NOTATIONS,
  checkbox: BOOLEAN_NOTATIONS,
};
