import type { Category } from './category';
import {
  type Condition,
  type FieldCondition,
  type FieldOperator,
  MAX_WITHIN_DAY_COUNT,
} from './condition';
import { type ConditionDraft, getOperandText, type OperandName } from './conditionDraft';
import { type NumberSeparators, parseDecimal } from './decimal';
import { type FieldDraft, parseDraft } from './fieldDraft';
import type { FieldValue } from './fieldValue';
import { MAX_LABEL_LENGTH } from './limits';
import { cleanText, normalizeSearchText, splitSearchTerms } from './text';
import {
  acceptValue,
  type ParseResult,
  rejectValue,
  validateLength,
  type ValidationIssue,
} from './validation';
import { getMatchKey, getPhoneTerm } from './valueKeys';

export type ConditionIssues = Partial<
  Record<'category' | 'subject' | OperandName, ValidationIssue>
>;

/** Has either a condition or at least one issue. */
interface ConditionResult {
  condition?: Condition;
  issues?: ConditionIssues;
}

type FieldReference = Pick<FieldCondition, 'categoryId' | 'fieldId' | 'fieldType'>;

const REQUIRED: ValidationIssue = { code: 'required' };

export function parseConditionDraft(
  draft: ConditionDraft,
  categories: readonly Category[],
  separators: NumberSeparators,
): ConditionResult {
  const { categoryId, field, operator } = draft;
  if (categoryId !== null && !categories.some(({ id }) => id === categoryId)) {
    return { issues: { category: REQUIRED } };
  }
  if (operator === 'anyTextContains') {
    return buildResult(parseTerm(draft.operand), value => ({ operator, categoryId, value }));
  }
  if (categoryId === null || operator === null) {
    return { issues: { subject: REQUIRED } };
  }
  if (operator === 'inCategory') {
    return { condition: { operator, categoryId } };
  }
  if (field === null) {
    return { issues: { subject: REQUIRED } };
  }
  const reference = { categoryId, fieldId: field.id, fieldType: field.type };
  return parseFieldCondition(reference, operator, draft, separators);
}

function parseFieldCondition(
  reference: FieldReference,
  operator: FieldOperator,
  { operand, endOperand }: ConditionDraft,
  separators: NumberSeparators,
): ConditionResult {
  switch (operator) {
    case 'isOn':
    case 'isOff':
      return { condition: { ...reference, operator } };
    case 'contains':
    case 'hasTag': {
      const term = reference.fieldType === 'phone' ? parsePhoneTerm(operand) : parseTerm(operand);
      return buildResult(term, value => ({ ...reference, operator, value }));
    }
    case 'withinNextDays':
      return buildResult(parseDayCount(operand, separators), value => ({
        ...reference,
        operator,
        value,
      }));
    case 'between':
      return parseRange(
        reference,
        parseValue(operand, separators),
        parseValue(endOperand, separators),
      );
    case 'equals':
    case 'greaterThan':
    case 'lessThan':
    case 'before':
    case 'after':
      return buildResult(parseValue(operand, separators), value => ({
        ...reference,
        operator,
        value,
      }));
  }
}

function buildResult<Value>(
  operand: ParseResult<Value>,
  buildCondition: (value: Value) => Condition,
): ConditionResult {
  return operand.isValid
    ? { condition: buildCondition(operand.value) }
    : { issues: { operand: operand.issue } };
}

function parseRange(
  reference: FieldReference,
  from: ParseResult<FieldValue>,
  to: ParseResult<FieldValue>,
): ConditionResult {
  if (!from.isValid || !to.isValid) {
    return {
      issues: {
        operand: from.isValid ? undefined : from.issue,
        endOperand: to.isValid ? undefined : to.issue,
      },
    };
  }
  return getMatchKey(to.value) < getMatchKey(from.value)
    ? { issues: { endOperand: { code: 'reversedRange' } } }
    : {
        condition: { ...reference, operator: 'between', value: { from: from.value, to: to.value } },
      };
}

/** Text that normalizes to nothing, such as a lone accent, would be contained in every value. */
function parseTerm(operand: FieldDraft): ParseResult<string> {
  const text = cleanText(getOperandText(operand));
  const issue =
    splitSearchTerms(text).length === 0 ? REQUIRED : validateLength(text, MAX_LABEL_LENGTH);
  return issue ? rejectValue(issue) : acceptValue(text);
}

/** A phone field is compared by its digits, so other text would match nothing. */
function parsePhoneTerm(operand: FieldDraft): ParseResult<string> {
  const term = parseTerm(operand);
  return term.isValid && getPhoneTerm(normalizeSearchText(term.value)) === null
    ? rejectValue({ code: 'invalidNumber' })
    : term;
}

function parseDayCount(operand: FieldDraft, separators: NumberSeparators): ParseResult<number> {
  const result = parseDecimal(cleanText(getOperandText(operand)), 0, separators);
  return result.isValid && result.value >= 0 && result.value <= MAX_WITHIN_DAY_COUNT
    ? result
    : rejectValue({ code: 'integerOutOfRange', params: { min: 0, max: MAX_WITHIN_DAY_COUNT } });
}

function parseValue(operand: FieldDraft, separators: NumberSeparators): ParseResult<FieldValue> {
  const result = parseDraft(operand, separators);
  if (!result.isValid) {
    return result;
  }
  return result.value ? acceptValue(result.value) : rejectValue(REQUIRED);
}
