import type { CustomStatistic } from '../../src/domain/customStatistic';
import { createId } from '../../src/domain/id';
import type { SavedTab } from '../../src/domain/savedTab';
import type { SampleCategories, SampleCategory } from './sampleCategories';
import type { SavedViewNames } from './savedViewNames';

function referenceField({ category, getField }: SampleCategory, fieldKey: string) {
  return { categoryId: category.id, fieldId: getField(fieldKey).id };
}

export function buildSampleTabs(
  { books, food, medicine }: SampleCategories,
  names: SavedViewNames,
  updatedAt: number,
): SavedTab[] {
  const expiryFields = [referenceField(food, 'expiry'), referenceField(medicine, 'medicineExpiry')];
  return [
    {
      id: createId(),
      name: names.expiringSoon,
      matchMode: 'any',
      conditions: expiryFields.map(field => ({
        ...field,
        fieldType: 'alertDate',
        operator: 'withinNextDays',
        value: 7,
      })),
      sort: { by: 'alertDate', direction: 'asc' },
      updatedAt,
    },
    {
      id: createId(),
      name: names.toRead,
      matchMode: 'all',
      conditions: [
        {
          ...referenceField(books, 'status'),
          fieldType: 'dropdown',
          operator: 'equals',
          value: { type: 'dropdown', text: books.getChoice('status', 'toRead') },
        },
      ],
      sort: { by: 'title', direction: 'asc' },
      updatedAt,
    },
  ];
}

export function buildSampleStatistics(
  { food, measurements, purchases }: SampleCategories,
  names: SavedViewNames,
  updatedAt: number,
): CustomStatistic[] {
  const definitions = [
    {
      name: names.spendingByTag,
      ...referenceField(purchases, 'price'),
      aggregation: 'sum',
      grouping: 'tag',
      chart: 'bar',
    },
    {
      name: names.averageWeight,
      ...referenceField(measurements, 'bodyWeight'),
      aggregation: 'average',
      grouping: 'month',
      chart: 'line',
    },
    {
      name: names.weeklyGroceries,
      ...referenceField(food, 'price'),
      aggregation: 'sum',
      grouping: 'week',
      chart: 'bar',
    },
  ] as const;
  return definitions.map(definition => ({ id: createId(), ...definition, updatedAt }));
}
