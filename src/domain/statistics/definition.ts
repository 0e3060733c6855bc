import { type Category, getTitleField } from '../category';
import type { Aggregation, CustomStatistic, Grouping } from '../customStatistic';
import type { Field, FieldOfType } from '../field';
import { isNumericField } from './measure';

/** The part of a custom statistic that determines its values. */
export type StatisticDefinition = Pick<
  CustomStatistic,
  'categoryId' | 'fieldId' | 'aggregation' | 'grouping'
>;

export type StatisticProblem = 'categoryDeleted' | 'fieldDeleted' | 'fieldRetyped';

export interface CategoryField<FieldKind extends Field = Field> {
  category: Category;
  field: FieldKind;
}

export function listCategoryFields<FieldKind extends Field>(
  categories: readonly Category[],
  isIncluded: (field: Field) => field is FieldKind,
): CategoryField<FieldKind>[] {
  return categories.flatMap(category =>
    category.fields.filter(isIncluded).map(field => ({ category, field })),
  );
}

export function isInTotals(field: Field): field is FieldOfType<'amount'> {
  return field.type === 'amount' && field.options.isInTotals;
}

/** Any field except a photo field can be counted. The other aggregations need numbers. */
export function canAggregate(field: Field, aggregation: Aggregation): boolean {
  return aggregation === 'count' ? field.type !== 'photo' : isNumericField(field);
}

/** Sums the first amount, or else the first number, or else counts titles, and so the items. */
export function createDefinition(category: Category, grouping: Grouping): StatisticDefinition {
  const { fields } = category;
  const field = fields.find(isInTotals) ?? fields.find(isNumericField) ?? getTitleField(category);
  const aggregation = isNumericField(field) ? 'sum' : 'count';
  return { categoryId: category.id, fieldId: field.id, aggregation, grouping };
}

export function changeCategory(
  definition: StatisticDefinition,
  category: Category,
): StatisticDefinition {
  return category.id === definition.categoryId
    ? definition
    : createDefinition(category, definition.grouping);
}

/** Keeps the aggregation if `field` supports it, and otherwise counts. */
export function changeField(definition: StatisticDefinition, field: Field): StatisticDefinition {
  const aggregation = canAggregate(field, definition.aggregation)
    ? definition.aggregation
    : 'count';
  return { ...definition, fieldId: field.id, aggregation };
}

export function resolveDefinition(
  { categoryId, fieldId, aggregation }: StatisticDefinition,
  categories: readonly Category[],
): { problem: StatisticProblem } | ({ problem: null } & CategoryField) {
  const category = categories.find(({ id }) => id === categoryId);
  if (!category) {
    return { problem: 'categoryDeleted' };
  }
  const field = category.fields.find(({ id }) => id === fieldId);
  if (!field) {
    return { problem: 'fieldDeleted' };
  }
  return canAggregate(field, aggregation)
    ? { problem: null, category, field }
    : { problem: 'fieldRetyped' };
}
