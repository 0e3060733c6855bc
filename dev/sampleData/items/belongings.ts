import { bicycle, suitcase, tent } from '../illustrations/equipment';
import type { SampleItem } from '../sampleItem';

export const belongings: SampleItem[] = [
  {
    title: 'City bicycle',
    createdDaysAgo: 362,
    values: {
      location: 'storage',
      estimatedValue: 540,
      insured: true,
      tags: ['outdoors'],
      notes: 'Tires at 65 psi. The spare key is in the desk drawer.',
    },
    photos: [bicycle],
    edits: [{ daysAgo: 44, oldValues: { estimatedValue: 620, insured: false } }],
  },
  {
    title: 'Two-person tent',
    createdDaysAgo: 221,
    values: {
      location: 'storage',
      estimatedValue: 210,
      lentTo: 'Hiking club',
      dueDate: 12,
      tags: ['camping', 'outdoors'],
    },
    photos: [tent],
    edits: [{ daysAgo: 3, oldValues: { lentTo: null, dueDate: null } }],
  },
  {
    title: 'Carry-on suitcase',
    createdDaysAgo: 246,
    values: { location: 'bedroom', estimatedValue: 130, tags: ['travel'] },
    photos: [suitcase],
  },
  {
    title: 'Cordless drill',
    createdDaysAgo: 330,
    values: {
      location: 'storage',
      estimatedValue: 85,
      lentTo: 'Next door',
      dueDate: -6,
      tags: ['tools'],
    },
  },
  {
    title: 'Oak dining chairs',
    createdDaysAgo: 361,
    values: {
      location: 'kitchen',
      quantity: 4,
      estimatedValue: 480,
      insured: true,
      tags: ['home'],
    },
  },
  {
    title: '캠핑 의자',
    createdDaysAgo: 188,
    currency: 'KRW',
    values: { location: 'storage', quantity: 2, estimatedValue: 78000, tags: ['camping'] },
  },
];
