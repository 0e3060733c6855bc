import type { TFunction } from 'i18next';

import type { Category } from '../../domain/category';
import type { Field, FieldType } from '../../domain/field';
import type { ItemSort, SortDirection } from '../../domain/itemQuery';

/** Decides how a sort's directions are worded. */
type OrderKind = 'text' | 'number' | 'day' | 'time' | 'choice';

export interface SortOption {
  value: string;
  label: string;
  section: string;
  /** Has the direction that users expect first. */
  sort: ItemSort;
}

const DIRECTIONS: SortDirection[] = ['asc', 'desc'];

const BUILT_IN_SORTS = [
  { by: 'updatedAt', direction: 'desc' },
  { by: 'createdAt', direction: 'desc' },
  { by: 'title', direction: 'asc' },
  { by: 'alertDate', direction: 'asc' },
] as const;

const BUILT_IN_ORDER_KINDS: Record<Exclude<ItemSort['by'], 'field'>, OrderKind> = {
  updatedAt: 'time',
  createdAt: 'time',
  deletedAt: 'time',
  title: 'text',
  alertDate: 'day',
};

/** Null where a direction has no effect: off counts as empty, and empty values always sort last. */
const FIELD_ORDER_KINDS: Record<FieldType, OrderKind | null> = {
  text: 'text',
  tags: 'text',
  amount: 'number',
  number: 'number',
  date: 'day',
  alertDate: 'day',
  phone: 'number',
  email: 'text',
  url: 'text',
  photo: null,
  dropdown: 'choice',
  switch: null,
  checkbox: null,
};

/** Returns the `value` of the option that `sort` belongs to. */
export function getSortValue(sort: ItemSort): string {
  return sort.by === 'field' ? sort.fieldId : sort.by;
}

/** Returns the built-in sorts, followed by the fields of `categories`. */
export function listSortOptions(t: TFunction, categories: readonly Category[]): SortOption[] {
  const builtInOptions = BUILT_IN_SORTS.map(sort => ({
    value: sort.by,
    label: t(`home.sort.keys.${sort.by}`),
    section: t('home.sort.sortBy'),
    sort,
  }));
  const fieldOptions = categories.flatMap(({ name, fields: [, ...otherFields] }) =>
    otherFields
      .filter(field => field.type !== 'photo')
      .map(({ id, label }): SortOption => ({
        value: id,
        label,
        section: name,
        sort: { by: 'field', fieldId: id, direction: 'asc' },
      })),
  );
  return [...builtInOptions, ...fieldOptions];
}

function findField(categories: readonly Category[], fieldId: string): Field | undefined {
  return categories.flatMap(category => category.fields).find(({ id }) => id === fieldId);
}

function getOrderKind(sort: ItemSort, categories: readonly Category[]): OrderKind | null {
  if (sort.by !== 'field') return BUILT_IN_ORDER_KINDS[sort.by];
  const field = findField(categories, sort.fieldId);
  return field ? FIELD_ORDER_KINDS[field.type] : null;
}

/** Returns null if the direction of `sort` has no effect. */
function getDirectionLabel(
  t: TFunction,
  sort: ItemSort,
  categories: readonly Category[],
): string | null {
  const orderKind = getOrderKind(sort, categories);
  return orderKind && t(`home.sort.directions.${orderKind}.${sort.direction}`);
}

/** Returns no option if the direction of `sort` has no effect. */
export function listDirectionOptions(
  t: TFunction,
  sort: ItemSort,
  categories: readonly Category[],
): { value: SortDirection; label: string }[] {
  return DIRECTIONS.flatMap(direction => {
    const label = getDirectionLabel(t, { ...sort, direction }, categories);
    return label === null ? [] : [{ value: direction, label }];
  });
}

export function describeSort(
  t: TFunction,
  sort: ItemSort,
  categories: readonly Category[],
): string {
  if ((sort.by === 'updatedAt' || sort.by === 'createdAt') && sort.direction === 'desc') {
    return t(`home.sort.recent.${sort.by}`);
  }
  const option = listSortOptions(t, categories).find(({ value }) => value === getSortValue(sort));
  if (!option) return t('home.sort.title');
  return [option.label, getDirectionLabel(t, sort, categories)].filter(Boolean).join(' · ');
}
