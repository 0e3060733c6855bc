import type { SampleItem } from '../sampleItem';

export const measurements: SampleItem[] = [
  {
    title: 'Body weight',
    createdDaysAgo: 364,
    updatedMinutesAgo: 320,
    values: { bodyWeight: 73.2, bodyFat: 24.1, notes: 'In the morning, before breakfast.' },
    entries: [
      { daysAgo: 335, values: { bodyWeight: 72.8 } },
      { daysAgo: 305, values: { bodyWeight: 72.1 } },
      { daysAgo: 274, values: { bodyWeight: 72.4, bodyFat: 23.5 } },
      { daysAgo: 244, values: { bodyWeight: 71.3 } },
      { daysAgo: 222, values: { bodyWeight: 72, bodyFat: 23.2 }, note: 'After the trip' },
      { daysAgo: 183, values: { bodyWeight: 71.1 } },
      { daysAgo: 152, values: { bodyWeight: 70.8, bodyFat: 22.6 } },
      { daysAgo: 112, values: { bodyWeight: 70.9 }, note: 'Started running' },
      { daysAgo: 84, values: { bodyWeight: 70, bodyFat: 21.8 } },
      { daysAgo: 56, values: { bodyWeight: 69.3 } },
      { daysAgo: 35, values: { bodyWeight: 68.9, bodyFat: 21 } },
      { daysAgo: 21, values: { bodyWeight: 68.7 } },
      { daysAgo: 14, values: { bodyWeight: 69.2 } },
      { daysAgo: 7, values: { bodyWeight: 69 } },
      { daysAgo: 3, values: { bodyWeight: 68.6 } },
      { daysAgo: 1, values: { bodyWeight: 68.4, bodyFat: 20.6 } },
    ],
  },
  {
    title: 'Waist',
    createdDaysAgo: 364,
    values: { length: 86 },
    entries: [
      { daysAgo: 274, values: { length: 85 } },
      { daysAgo: 183, values: { length: 84.5 } },
      { daysAgo: 84, values: { length: 83 } },
      { daysAgo: 14, values: { length: 81.5 } },
    ],
  },
  {
    title: 'Monstera height',
    createdDaysAgo: 260,
    values: { length: 42, notes: 'From the soil to the highest leaf.' },
    entries: [
      { daysAgo: 195, values: { length: 49 } },
      { daysAgo: 130, values: { length: 61 }, note: 'Repotted' },
      { daysAgo: 70, values: { length: 68 } },
      { daysAgo: 11, values: { length: 71 } },
    ],
  },
];
