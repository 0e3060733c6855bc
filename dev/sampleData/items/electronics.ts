import { camera, headphones, laptop } from '../illustrations/devices';
import { receipt } from '../illustrations/groceries';
import type { SampleItem } from '../sampleItem';

export const electronics: SampleItem[] = [
  {
    title: 'Wireless headphones',
    createdDaysAgo: 311,
    updatedMinutesAgo: 70,
    values: {
      price: 279,
      weight: 254,
      warrantyEnd: 420,
      supportEmail: 'support@audio.example.com',
      serialNumber: 'HP-4821-0937',
      condition: 'new',
      registered: true,
      boxKept: true,
    },
    photos: [headphones, receipt],
    edits: [
      { daysAgo: 304, oldValues: { price: 299 } },
      { daysAgo: 1, oldValues: { warrantyEnd: 54, registered: false } },
    ],
  },
  {
    title: '14-inch laptop',
    createdDaysAgo: 507,
    values: {
      price: 1249.99,
      weight: 1380,
      warrantyEnd: 223,
      supportEmail: 'help@computers.example.com',
      serialNumber: 'LT14-77K2-5106',
      condition: 'good',
      registered: true,
      boxKept: true,
    },
    photos: [laptop],
  },
  {
    title: 'ミラーレスカメラ',
    createdDaysAgo: 598,
    currency: 'JPY',
    values: {
      price: 98800,
      weight: 410,
      warrantyEnd: 132,
      serialNumber: 'MC-2093-1184',
      condition: 'good',
      boxKept: true,
    },
    photos: [camera],
  },
  {
    title: 'Robot vacuum',
    createdDaysAgo: 344,
    values: {
      price: 329,
      warrantyEnd: 21,
      supportEmail: 'care@home.example.com',
      condition: 'needsRepair',
      registered: true,
    },
    edits: [{ daysAgo: 10, oldValues: { condition: 'good' } }],
  },
  {
    title: 'E-reader',
    createdDaysAgo: 45,
    values: { price: 139.99, weight: 205, warrantyEnd: 320, condition: 'new', registered: true },
  },
  {
    title: '기계식 키보드',
    createdDaysAgo: 462,
    currency: 'KRW',
    values: { price: 139000, weight: 920, warrantyEnd: 268, condition: 'good' },
  },
  {
    title: 'Old inkjet printer',
    createdDaysAgo: 358,
    deletedDaysAgo: 19,
    values: { price: 79, condition: 'needsRepair' },
  },
];
