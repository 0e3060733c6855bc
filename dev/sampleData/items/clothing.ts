import { raincoat, sneaker, sweater } from '../illustrations/clothes';
import type { SampleItem } from '../sampleItem';

export const clothing: SampleItem[] = [
  {
    title: 'Merino sweater',
    createdDaysAgo: 4,
    updatedMinutesAgo: 480,
    currency: 'EUR',
    values: { size: 'medium', season: 'winter', price: 89, dryCleanOnly: true, tags: ['wool'] },
    photos: [sweater],
  },
  {
    title: 'Yellow raincoat',
    createdDaysAgo: 276,
    values: { size: 'large', season: 'springAndFall', price: 120, tags: ['outdoors'] },
    photos: [raincoat],
  },
  {
    title: 'Running shoes',
    createdDaysAgo: 113,
    values: { season: 'allYear', price: 134.95, tags: ['sport'] },
    photos: [sneaker],
  },
  {
    title: 'Linen shirt',
    createdDaysAgo: 208,
    values: { size: 'medium', season: 'summer', price: 54, tags: ['work'] },
  },
  {
    title: 'Écharpe grise',
    createdDaysAgo: 160,
    currency: 'EUR',
    values: { season: 'winter', price: 35, dryCleanOnly: true, tags: ['wool'] },
  },
  {
    title: '경량 패딩',
    createdDaysAgo: 33,
    currency: 'KRW',
    values: { size: 'large', season: 'winter', price: 79900, tags: ['travel'] },
  },
];
