import type { SampleItem } from '../sampleItem';

export const medicine: SampleItem[] = [
  {
    title: 'Allergy tablets',
    createdDaysAgo: 290,
    updatedMinutesAgo: 130,
    values: {
      remaining: 60,
      medicineExpiry: -3,
      dosage: 'One tablet a day',
      prescription: false,
      pharmacyPhone: '+1 (202) 555-0142',
      price: 14.99,
    },
    entries: [
      { daysAgo: 240, values: { remaining: 31 } },
      { daysAgo: 110, values: { remaining: 12 } },
    ],
  },
  {
    title: 'Vitamin D',
    createdDaysAgo: 68,
    values: { remaining: 120, medicineExpiry: 410, dosage: 'One with breakfast', price: 11.49 },
    entries: [
      { daysAgo: 38, values: { remaining: 91 } },
      { daysAgo: 9, values: { remaining: 63 } },
    ],
  },
  {
    title: 'Iron supplement',
    createdDaysAgo: 24,
    values: {
      remaining: 36,
      medicineExpiry: 200,
      dosage: 'Every other morning',
      prescription: true,
      pharmacyPhone: '+1 (202) 555-0142',
      price: 9,
      notes: 'One refill left.',
    },
  },
  {
    title: '종합 감기약',
    createdDaysAgo: 101,
    currency: 'KRW',
    values: { remaining: 6, medicineExpiry: 45, dosage: '식후 30분', price: 4500 },
  },
  {
    title: '酔い止め',
    createdDaysAgo: 236,
    currency: 'JPY',
    values: { remaining: 8, medicineExpiry: 310, dosage: '乗車の30分前', price: 748 },
  },
];
