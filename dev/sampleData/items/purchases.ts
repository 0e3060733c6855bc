import { coffeeBag, coffeeCup, oilBottle, receipt, teaBowl } from '../illustrations/groceries';
import type { SampleItem } from '../sampleItem';

export const purchases: SampleItem[] = [
  {
    title: 'Ethiopia Guji beans',
    createdDaysAgo: 340,
    updatedMinutesAgo: 5,
    values: {
      price: 16,
      weight: 250,
      tags: ['coffee', 'light roast'],
      shop: 'https://roastery.example.com',
    },
    photos: [coffeeBag, coffeeCup, receipt],
    entries: [
      { daysAgo: 298, values: { price: 16, weight: 250 } },
      { daysAgo: 255, values: { price: 16.5, weight: 250 } },
      { daysAgo: 214, values: { price: 15, weight: 250 }, note: 'Member discount' },
      { daysAgo: 170, values: { price: 17, weight: 250 } },
      { daysAgo: 128, values: { price: 17, weight: 250 } },
      { daysAgo: 87, values: { price: 18, weight: 250 } },
      { daysAgo: 50, values: { price: 17.5, weight: 250 } },
      { daysAgo: 28, values: { price: 19.5, weight: 250 } },
      { daysAgo: 1, values: { price: 21, weight: 250 }, note: 'New harvest' },
    ],
    edits: [
      { daysAgo: 214, oldValues: { shop: null } },
      { daysAgo: 28, oldValues: { tags: ['coffee'], weight: 200 } },
    ],
  },
  {
    title: 'Extra virgin olive oil',
    createdDaysAgo: 310,
    currency: 'EUR',
    values: {
      price: 11.9,
      weight: 690,
      tags: ['kitchen'],
      shop: 'https://market.example.com/olive-oil',
    },
    photos: [oilBottle],
    entries: [
      { daysAgo: 205, values: { price: 12.9 } },
      { daysAgo: 104, values: { price: 14.5 } },
      { daysAgo: 6, values: { price: 13.9 } },
    ],
  },
  {
    title: '宇治抹茶',
    createdDaysAgo: 232,
    currency: 'JPY',
    values: {
      price: 1620,
      weight: 30,
      tags: ['お茶'],
      shop: 'https://tea.example.com',
      notes: '開封後は冷蔵庫で保存。80℃のお湯で点てる。',
    },
    photos: [teaBowl],
    entries: [
      { daysAgo: 121, values: { price: 1940 } },
      { daysAgo: 7, values: { price: 2160 }, note: '少し値上がり' },
    ],
  },
  {
    title: 'Dry cat food',
    createdDaysAgo: 355,
    values: { price: 32.99, weight: 4000, tags: ['pets'], shop: 'https://pets.example.com' },
    entries: [
      { daysAgo: 284, values: { price: 32.99 } },
      { daysAgo: 216, values: { price: 34.49 } },
      { daysAgo: 145, values: { price: 29.99 }, note: 'On sale' },
      { daysAgo: 74, values: { price: 34.49 } },
      { daysAgo: 4, values: { price: 35.99 } },
    ],
  },
  {
    title: 'Desk lamp',
    createdDaysAgo: 5,
    values: {
      price: 48,
      tags: ['home'],
      shop: 'https://home.example.com/lamps',
      returnDeadline: 9,
      notes: 'Check that the clamp fits the desk before the return date.',
    },
  },
  {
    title: 'Cast iron skillet',
    createdDaysAgo: 152,
    values: {
      price: 39.95,
      weight: 2400,
      tags: ['kitchen'],
      notes: 'Dry and oil it after washing.',
    },
  },
  {
    title: 'Paper coffee filters',
    createdDaysAgo: 270,
    values: { price: 7.5, tags: ['coffee'] },
    entries: [
      { daysAgo: 139, values: { price: 7.5 } },
      { daysAgo: 8, values: { price: 8.25 } },
    ],
  },
  {
    title: '순면 수건 세트',
    createdDaysAgo: 96,
    currency: 'KRW',
    values: { price: 32000, weight: 900, tags: ['home'], notes: '처음 세 번은 단독 세탁하기' },
  },
];
