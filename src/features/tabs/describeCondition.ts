import type { TFunction } from 'i18next';

import type { Category } from '../../domain/category';
import type { Condition, FieldCondition, FieldOperator } from '../../domain/condition';
import { type Field, type FieldType, getDefaultConfiguration } from '../../domain/field';
import type { FieldValue } from '../../domain/fieldValue';
import { findConditionField } from '../../domain/tabReferences';
import type { Formatters } from '../../i18n/createFormatters';

/** Delimits the values in a translated sentence. `cleanText` removes it from users' text. */
const VALUE_DELIMITER = '\0';

const CHECKBOX_KEYS = { isOn: 'isChecked', isOff: 'isUnchecked' } as const;

interface ConditionDescription {
  subject: string;
  /** The rest of the sentence, in reading order. */
  segments: { text: string; isValue: boolean }[];
  /** The whole sentence as plain text. */
  text: string;
}

export function describeCondition(
  t: TFunction,
  formatters: Formatters,
  condition: Condition,
  categories: readonly Category[],
): ConditionDescription {
  const field = findConditionField(condition, categories);
  const subject = describeSubject(t, condition, field);
  const texts = describePredicate(t, formatters, condition, field).split(VALUE_DELIMITER);
  return {
    subject,
    segments: texts.map((text, index) => ({ text, isValue: index % 2 === 1 })),
    text: t('tabs.sentence', { subject, predicate: texts.join('') }),
  };
}

/** A null `categoryId` is every category. */
export function describeCategory(
  t: TFunction,
  categoryId: string | null,
  categories: readonly Category[],
): string {
  if (categoryId === null) return t('tabs.allCategories');
  return categories.find(({ id }) => id === categoryId)?.name ?? t('tabs.broken.category');
}

export function describeOperator(
  t: TFunction,
  operator: FieldOperator,
  fieldType: FieldType,
): string {
  if (operator === 'isOn' || operator === 'isOff') {
    return t(`tabs.operators.${getStateKey(operator, fieldType)}`);
  }
  const isDay = fieldType === 'date' || fieldType === 'alertDate';
  return t(`tabs.operators.${operator === 'equals' && isDay ? 'onDay' : operator}`);
}

function getStateKey(operator: 'isOn' | 'isOff', fieldType: FieldType) {
  return fieldType === 'checkbox' ? CHECKBOX_KEYS[operator] : operator;
}

function delimitValue(text: string): string {
  return VALUE_DELIMITER + text + VALUE_DELIMITER;
}

function describeSubject(t: TFunction, { operator }: Condition, field: Field | undefined): string {
  if (operator === 'inCategory') return t('tabs.condition.wholeCategory');
  if (operator === 'anyTextContains') return t('tabs.condition.anyText');
  return field?.label ?? t('tabs.broken.field');
}

function describePredicate(
  t: TFunction,
  formatters: Formatters,
  condition: Condition,
  field: Field | undefined,
): string {
  switch (condition.operator) {
    case 'inCategory':
      return t('tabs.predicates.inCategory', {
        value: delimitValue(t('tabs.predicateValues.everyItem')),
      });
    case 'anyTextContains':
      return t('tabs.predicates.contains', { value: delimitValue(condition.value) });
    default: {
      const configuration = field ?? getDefaultConfiguration(condition.fieldType);
      return describeFieldPredicate(t, condition, value =>
        // Without its field, a choice would be formatted as "(removed)".
        delimitValue(
          !field && 'text' in value ? value.text : formatters.formatValue(configuration, value),
        ),
      );
    }
  }
}

function describeFieldPredicate(
  t: TFunction,
  condition: FieldCondition,
  formatOperand: (value: FieldValue) => string,
): string {
  switch (condition.operator) {
    case 'equals':
    case 'greaterThan':
    case 'lessThan':
    case 'before':
    case 'after':
      return t(`tabs.predicates.${condition.operator}`, { value: formatOperand(condition.value) });
    case 'between': {
      const { from, to } = condition.value;
      return t('tabs.predicates.between', { from: formatOperand(from), to: formatOperand(to) });
    }
    case 'contains':
    case 'hasTag':
      return t(`tabs.predicates.${condition.operator}`, { value: delimitValue(condition.value) });
    case 'withinNextDays':
      return condition.value === 0
        ? t('tabs.predicates.equals', { value: delimitValue(t('tabs.predicateValues.today')) })
        : t('tabs.predicates.withinNextDays', {
            value: delimitValue(t('tabs.condition.dayCount', { count: condition.value })),
          });
    case 'isOn':
    case 'isOff': {
      const state = t(
        `tabs.predicateValues.${getStateKey(condition.operator, condition.fieldType)}`,
      );
      return t('tabs.predicates.hasState', { value: delimitValue(state) });
    }
  }
}
