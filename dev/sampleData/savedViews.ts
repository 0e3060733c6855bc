import type { CustomStatistic } from '../../src/domain/customStatistic';
import { createId } from '../../src/domain/id';
import type { SavedTab } from '../../src/domain/savedTab';
import type { SampleCategories, SampleCategory } from './sampleCategories';

function referenceField({ category, getField }: SampleCategory, fieldKey: string) {
  return { categoryId: category.id, fieldId: getField(fieldKey).id };
}

export function buildSampleTabs(
  { books, food, medicine }: SampleCategories,
  updatedAt: number,
): SavedTab[] {
  return [
    {
      id: createId(),
      name: 'Expiring soon',
      matchMode: 'any',
      conditions: [food, medicine].map(category => ({
        ...referenceField(category, 'expiry'),
        fieldType: 'alertDate',
        operator: 'withinNextDays',
        value: 7,
      })),
      sort: { by: 'alertDate', direction: 'asc' },
      updatedAt,
    },
    {
      id: createId(),
      name: 'To read',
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
  updatedAt: number,
): CustomStatistic[] {
  const definitions = [
    {
      name: 'Spending by tag',
      ...referenceField(purchases, 'price'),
      aggregation: 'sum',
      grouping: 'tag',
      chart: 'bar',
    },
    {
      name: 'Average weight',
      ...referenceField(measurements, 'weight'),
      aggregation: 'average',
      grouping: 'week',
      chart: 'line',
    },
    {
      name: 'Weekly groceries',
      ...referenceField(food, 'price'),
      aggregation: 'sum',
      grouping: 'week',
      chart: 'bar',
    },
  ] as const;
  return definitions.map(definition => ({ id: createId(), ...definition, updatedAt }));
}
