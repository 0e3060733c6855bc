import { coin, stamp, vinylRecord } from '../illustrations/collectibles';
import { watch } from '../illustrations/devices';
import type { SampleItem } from '../sampleItem';

export const collections: SampleItem[] = [
  {
    title: 'Piano nocturnes LP',
    createdDaysAgo: 183,
    values: {
      series: 'Vinyl records',
      condition: 'good',
      price: 28,
      estimatedValue: 35,
      onDisplay: true,
      tags: ['music', 'vintage'],
    },
    photos: [vinylRecord],
    entries: [{ daysAgo: 20, values: { estimatedValue: 45 }, note: 'Record fair price' }],
  },
  {
    title: 'Hand-wound wristwatch',
    createdDaysAgo: 164,
    currency: 'EUR',
    values: {
      series: 'Watches',
      condition: 'good',
      price: 180,
      estimatedValue: 180,
      tags: ['vintage'],
      notes: 'Flea market find. Gains about ten seconds a day.',
    },
    photos: [watch],
    entries: [
      { daysAgo: 90, values: { estimatedValue: 240 }, note: 'After servicing' },
      { daysAgo: 15, values: { estimatedValue: 260 } },
    ],
    edits: [{ daysAgo: 90, oldValues: { condition: 'needsRepair' } }],
  },
  {
    title: '富士山の記念切手',
    createdDaysAgo: 231,
    currency: 'JPY',
    values: {
      series: '切手',
      condition: 'new',
      price: 840,
      estimatedValue: 1200,
      tags: ['お土産'],
    },
    photos: [stamp],
  },
  {
    title: 'Silver star token',
    createdDaysAgo: 286,
    values: {
      series: 'Coins',
      condition: 'worn',
      price: 32,
      estimatedValue: 41,
      tags: ['vintage'],
    },
    photos: [coin],
  },
  {
    title: '청자 찻잔',
    createdDaysAgo: 99,
    currency: 'KRW',
    values: {
      series: '도자기',
      condition: 'new',
      price: 45000,
      estimatedValue: 45000,
      onDisplay: true,
    },
  },
  {
    title: 'Lighthouse postcards',
    createdDaysAgo: 8,
    values: { series: 'Postcards', condition: 'good', price: 15, estimatedValue: 20 },
  },
  {
    title: 'Amethyst cluster',
    createdDaysAgo: 77,
    values: { series: 'Minerals', price: 24, estimatedValue: 30, onDisplay: true },
  },
];
