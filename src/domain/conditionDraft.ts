import type { Category } from './category';
import { type Condition, OPERATORS_BY_FIELD_TYPE } from './condition';
import type { NumberSeparators } from './decimal';
import type { Field } from './field';
import { createEmptyDraft, type FieldDraft, toDraft } from './fieldDraft';
import type { FieldValue } from './fieldValue';
import { findConditionField } from './tabReferences';

type Operator = Condition['operator'];
export type OperandName = 'operand' | 'endOperand';

/** What a condition tests: one field, every text of an item, or only the item's category. */
export type ConditionSubject = Field | 'anyTextContains' | 'inCategory';

/** A condition while it is edited. An operand that `operator` does not use is ignored. */
export interface ConditionDraft {
  categoryId: string | null;
  field: Field | null;
  /** Null until a subject is chosen. */
  operator: Operator | null;
  operand: FieldDraft;
  /** The end of a `between` range. */
  endOperand: FieldDraft;
}

const EMPTY_TEXT: FieldDraft = { type: 'text', text: '' };
const DEFAULT_DAY_COUNT = 7;

export function getOperandText(operand: FieldDraft): string {
  return 'text' in operand ? operand.text : '';
}

function toDayCountOperand(dayCount: number): FieldDraft {
  return { type: 'number', text: String(dayCount) };
}

/** An alert date is compared by its day, so its operand has no offsets. */
function omitAlertOffsets(operand: FieldDraft): FieldDraft {
  return operand.type === 'alertDate' ? { type: 'date', day: operand.day } : operand;
}

function createEmptyOperand(
  field: Field | null,
  operator: Operator | null,
  defaultCurrency: string,
): FieldDraft {
  if (field === null || operator === 'contains' || operator === 'hasTag') {
    return EMPTY_TEXT;
  }
  return operator === 'withinNextDays'
    ? toDayCountOperand(DEFAULT_DAY_COUNT)
    : omitAlertOffsets(createEmptyDraft(field, defaultCurrency));
}

/** Across all categories (a null `categoryId`), the only subject is any text. */
export function createConditionDraft(categoryId: string | null): ConditionDraft {
  const operator = categoryId === null ? 'anyTextContains' : null;
  return { categoryId, field: null, operator, operand: EMPTY_TEXT, endOperand: EMPTY_TEXT };
}

/** Keeps the subject if the new category has it too. */
export function setDraftCategory(draft: ConditionDraft, categoryId: string | null): ConditionDraft {
  const keepsSubject =
    categoryId === draft.categoryId ||
    draft.operator === 'anyTextContains' ||
    (draft.operator === 'inCategory' && categoryId !== null);
  return keepsSubject ? { ...draft, categoryId } : createConditionDraft(categoryId);
}

/** Selects the subject's first operator, and keeps typed text if that operator takes text. */
export function setDraftSubject(
  draft: ConditionDraft,
  subject: ConditionSubject,
  defaultCurrency: string,
): ConditionDraft {
  const field = typeof subject === 'string' ? null : subject;
  const [operator = null] =
    typeof subject === 'string' ? [subject] : OPERATORS_BY_FIELD_TYPE[subject.type];
  const emptyOperand = createEmptyOperand(field, operator, defaultCurrency);
  const keepsText = draft.operand.type === 'text' && emptyOperand.type === 'text';
  const operand = keepsText ? draft.operand : emptyOperand;
  return { ...draft, field, operator, operand, endOperand: emptyOperand };
}

/** Keeps as much of the input as `operator` can use. */
export function setDraftOperator(
  draft: ConditionDraft,
  operator: Operator,
  defaultCurrency: string,
): ConditionDraft {
  const emptyOperand = createEmptyOperand(draft.field, operator, defaultCurrency);
  if (emptyOperand.type === draft.operand.type) {
    return { ...draft, operator };
  }
  const operand =
    'text' in draft.operand && 'text' in emptyOperand && emptyOperand.type !== 'dropdown'
      ? { ...emptyOperand, text: draft.operand.text }
      : emptyOperand;
  return { ...draft, operator, operand, endOperand: emptyOperand };
}

/** Both ends of an amount range share one currency. */
export function setDraftOperand(
  draft: ConditionDraft,
  name: OperandName,
  operand: FieldDraft,
): ConditionDraft {
  const otherName = name === 'operand' ? 'endOperand' : 'operand';
  const otherOperand =
    operand.type === 'amount'
      ? { ...draft[otherName], currency: operand.currency }
      : draft[otherName];
  return { ...draft, [name]: operand, [otherName]: otherOperand };
}

/** Has no effect unless the operand is typed as text. */
export function setDraftText(draft: ConditionDraft, text: string): ConditionDraft {
  return 'text' in draft.operand ? { ...draft, operand: { ...draft.operand, text } } : draft;
}

/** The inverse of `parseConditionDraft`. A lost field leaves the subject unchosen. */
export function toConditionDraft(
  condition: Condition,
  categories: readonly Category[],
  separators: NumberSeparators,
  defaultCurrency: string,
): ConditionDraft {
  const { categoryId, operator } = condition;
  const field = findConditionField(condition, categories) ?? null;
  const emptyOperand = createEmptyOperand(field, operator, defaultCurrency);
  const draft = { categoryId, field, operator, operand: emptyOperand, endOperand: emptyOperand };
  const toOperand = (value: FieldValue) => omitAlertOffsets(toDraft(value, separators));

  if ('fieldId' in condition && field === null) {
    return createConditionDraft(categoryId);
  }
  switch (operator) {
    case 'inCategory':
    case 'isOn':
    case 'isOff':
      return draft;
    case 'anyTextContains':
    case 'contains':
    case 'hasTag':
      return { ...draft, operand: { type: 'text', text: condition.value } };
    case 'withinNextDays':
      return { ...draft, operand: toDayCountOperand(condition.value) };
    case 'between':
      return {
        ...draft,
        operand: toOperand(condition.value.from),
        endOperand: toOperand(condition.value.to),
      };
    case 'equals':
    case 'greaterThan':
    case 'lessThan':
    case 'before':
    case 'after':
      return setDraftOperand(draft, 'operand', toOperand(condition.value));
  }
}
