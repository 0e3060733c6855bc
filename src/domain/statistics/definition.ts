import { type Category, getTitleField } from '../category';
import type { Aggregation, CustomStatistic } from '../customStatistic';
import type { Field } from '../field';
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

/** Any field except a photo field can be counted. The other aggregations need numbers. */
export function canAggregate(field: Field, aggregation: Aggregation): boolean {
  return aggregation === 'count' ? field.type !== 'photo' : isNumericField(field);
}

/** Counting the title field counts the category's items. */
export function getDefaultField(category: Category): Field {
  return category.fields.find(isNumericField) ?? getTitleField(category);
}

/** Keeps `aggregation` if the field supports it, and otherwise counts. */
export function selectField(
  { category, field }: CategoryField,
  aggregation: Aggregation,
): Omit<StatisticDefinition, 'grouping'> {
  return {
    categoryId: category.id,
    fieldId: field.id,
    aggregation: canAggregate(field, aggregation) ? aggregation : 'count',
  };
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
