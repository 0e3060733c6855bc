// A reference implementation of tab conditions. It imports only types from src/, so that it shares
// no fault with the SQL that it is compared to.
import type { Category } from '../../src/domain/category';
import type { Condition, FieldCondition } from '../../src/domain/condition';
import type { Field } from '../../src/domain/field';
import type { FieldValue } from '../../src/domain/fieldValue';
import type { ItemRecord } from '../../src/domain/item';
import type { ItemFilter } from '../../src/domain/itemQuery';

export type ConditionFilter = Extract<ItemFilter, { kind: 'conditions' }>;

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

export function evaluateFilter(
  { matchMode, conditions, today }: ConditionFilter,
  category: Category,
  record: ItemRecord,
): boolean {
  const results = conditions
    .filter(({ categoryId }) => categoryId === null || categoryId === category.id)
    .map(condition => evaluateCondition(condition, today, category, record));
  const isMatch = results.includes(true) && (matchMode === 'any' || !results.includes(false));
  return isMatch && record.deletedAt === null;
}

function evaluateCondition(
  condition: Condition,
  today: string,
  category: Category,
  record: ItemRecord,
): boolean {
  if (condition.operator === 'inCategory') {
    return true;
  }
  if (condition.operator === 'anyTextContains') {
    const values = category.fields.flatMap(field => getCurrentValue(category, field, record) ?? []);
    return condition.value
      .split(/\s+/)
      .every(term => values.some(value => containsText(value, term)));
  }
  const field = category.fields.find(({ id }) => id === condition.fieldId);
  if (field?.type !== condition.fieldType) {
    return false;
  }
  const value = getCurrentValue(category, field, record);
  return value ? evaluateOperator(condition, today, value) : condition.operator === 'isOff';
}

function evaluateOperator(condition: FieldCondition, today: string, value: FieldValue): boolean {
  switch (condition.operator) {
    case 'equals':
      return isEqual(value, condition.value);
    case 'greaterThan':
    case 'after':
      return subtractValues(value, condition.value) > 0;
    case 'lessThan':
    case 'before':
      return subtractValues(value, condition.value) < 0;
    case 'between':
      return (
        subtractValues(value, condition.value.from) >= 0 &&
        subtractValues(value, condition.value.to) <= 0
      );
    case 'withinNextDays': {
      const dayCount = subtractValues(value, { type: 'date', day: today });
      return dayCount >= 0 && dayCount <= condition.value;
    }
    case 'contains':
      return containsText(value, condition.value);
    case 'hasTag':
      return listTexts(value).map(foldTag).includes(foldTag(condition.value));
    case 'isOn':
      return 'isOn' in value && value.isOn;
    case 'isOff':
      return 'isOn' in value && !value.isOn;
  }
}

export function getCurrentValue(
  category: Category,
  field: Field,
  record: ItemRecord,
): FieldValue | undefined {
  const dateField = category.fields.find(
    ({ options }) => 'isStatisticsDate' in options && options.isStatisticsDate,
  );
  const date = dateField && record.values[dateField.id];
  const ownValues = {
    day: date && 'day' in date ? date.day : record.createdDay,
    values: record.values,
  };
  const entries = category.isRepeatable && field.isRepeatable ? record.entries : [];
  // The sort is stable, so an entry wins a tie.
  return [ownValues, ...entries]
    .sort((first, second) => first.day.localeCompare(second.day))
    .flatMap(({ values }) => values[field.id] ?? [])
    .at(-1);
}

/** Returns NaN, which fails every comparison, for amounts in different currencies. */
function subtractValues(first: FieldValue, second: FieldValue): number {
  if ('day' in first && 'day' in second) {
    return (Date.parse(first.day) - Date.parse(second.day)) / MILLISECONDS_PER_DAY;
  }
  if ('currency' in first && 'currency' in second && first.currency !== second.currency) {
    return NaN;
  }
  return 'scaled' in first && 'scaled' in second ? first.scaled - second.scaled : NaN;
}

function isEqual(value: FieldValue, operand: FieldValue): boolean {
  if (!('text' in value && 'text' in operand)) {
    return subtractValues(value, operand) === 0;
  }
  if (value.type === 'dropdown') {
    return value.text === operand.text;
  }
  const getKey = value.type === 'phone' ? getDigits : foldText;
  return getKey(value.text) === getKey(operand.text);
}

function containsText(value: FieldValue, term: string): boolean {
  const isPhoneTerm = /^[\d +()-]+$/.test(term) && /\d/.test(term);
  return (
    listTexts(value).some(text => foldText(text).includes(foldText(term))) ||
    (value.type === 'phone' && isPhoneTerm && getDigits(value.text).includes(getDigits(term)))
  );
}

export function listTexts(value: FieldValue): string[] {
  if ('tags' in value) return value.tags;
  return 'text' in value ? [value.text] : [];
}

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, hiragana => String.fromCharCode(hiragana.charCodeAt(0) + 0x60));
}

function foldTag(tag: string): string {
  return tag.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}
