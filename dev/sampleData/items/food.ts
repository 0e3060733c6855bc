import { honeyJar, kimchiJar } from '../illustrations/groceries';
import type { SampleItem } from '../sampleItem';

export const food: SampleItem[] = [
  {
    title: 'Greek yogurt',
    createdDaysAgo: 80,
    updatedMinutesAgo: 25,
    values: {
      storedIn: 'fridge',
      expiry: 2,
      price: 5.49,
      quantity: 1,
      tags: ['dairy', 'breakfast'],
    },
    entries: [
      { daysAgo: 61, values: { price: 5.49, quantity: 1 } },
      { daysAgo: 43, values: { price: 9.98, quantity: 2 }, note: 'Two-pack' },
      { daysAgo: 22, values: { price: 5.79, quantity: 1 } },
      { daysAgo: 7, values: { price: 5.79, quantity: 1 } },
    ],
    edits: [{ daysAgo: 7, oldValues: { expiry: -10 } }],
  },
  {
    title: 'Miso paste',
    createdDaysAgo: 58,
    updatedMinutesAgo: 600,
    values: { storedIn: 'fridge', expiry: 124, price: 7.25, quantity: 1, tags: ['seasoning'] },
  },
  {
    title: '저지방 우유',
    createdDaysAgo: 2,
    currency: 'KRW',
    values: { storedIn: 'fridge', expiry: 5, price: 2980, quantity: 1, tags: ['dairy'] },
  },
  {
    title: '배추김치',
    createdDaysAgo: 94,
    currency: 'KRW',
    values: { storedIn: 'fridge', expiry: 38, price: 15900, quantity: 1, tags: ['반찬'] },
    photos: [kimchiJar],
    entries: [
      { daysAgo: 16, values: { price: 17500, quantity: 1 }, note: '이번엔 조금 더 매운맛' },
    ],
  },
  {
    title: 'Free-range eggs',
    createdDaysAgo: 72,
    values: { storedIn: 'fridge', expiry: 18, price: 4.99, quantity: 12, tags: ['breakfast'] },
    entries: [
      { daysAgo: 54, values: { price: 5.29, quantity: 12 } },
      { daysAgo: 36, values: { price: 5.99, quantity: 12 } },
      { daysAgo: 17, values: { price: 6.49, quantity: 12 } },
      { daysAgo: 2, values: { price: 5.99, quantity: 12 } },
    ],
  },
  {
    title: 'Wildflower honey',
    createdDaysAgo: 176,
    values: { storedIn: 'pantry', expiry: 540, price: 12, quantity: 1, tags: ['breakfast'] },
    photos: [honeyJar],
  },
  {
    title: 'Salmon fillets',
    createdDaysAgo: 13,
    values: { storedIn: 'freezer', expiry: 76, price: 18.4, quantity: 4 },
  },
  {
    title: '讃岐うどん',
    createdDaysAgo: 230,
    currency: 'JPY',
    values: { storedIn: 'pantry', expiry: 26, price: 980, quantity: 6, tags: ['お土産'] },
  },
  {
    title: 'Baby spinach',
    createdDaysAgo: 12,
    deletedDaysAgo: 4,
    values: { storedIn: 'fridge', expiry: -5, price: 3.49, quantity: 1 },
  },
];
