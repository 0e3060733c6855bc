import { blueBook, greenBook, navyBook, redBook } from '../illustrations/collectibles';
import type { SampleItem } from '../sampleItem';

export const books: SampleItem[] = [
  {
    title: 'Kokoro',
    createdDaysAgo: 41,
    updatedMinutesAgo: 190,
    values: {
      author: 'Natsume Sōseki',
      status: 'finished',
      rating: 'fiveStars',
      pageCount: 248,
      finishDate: -1,
      price: 14,
      tags: ['novel', 'classic'],
      notes: 'The last part changes everything before it. Worth reading twice.',
    },
    photos: [navyBook],
    edits: [{ daysAgo: 1, oldValues: { status: 'reading', rating: null, finishDate: null } }],
  },
  {
    title: 'Pride and Prejudice',
    createdDaysAgo: 318,
    values: {
      author: 'Jane Austen',
      status: 'finished',
      rating: 'fourStars',
      pageCount: 432,
      finishDate: -280,
      price: 9.99,
      tags: ['novel', 'classic'],
    },
    photos: [redBook],
    edits: [{ daysAgo: 280, oldValues: { status: 'reading' } }],
  },
  {
    title: 'Walden',
    createdDaysAgo: 66,
    values: {
      author: 'Henry David Thoreau',
      status: 'reading',
      pageCount: 352,
      price: 12.5,
      tags: ['essays'],
    },
    photos: [greenBook],
    edits: [{ daysAgo: 2, oldValues: { status: 'toRead' } }],
  },
  {
    title: 'Moby-Dick',
    createdDaysAgo: 134,
    values: {
      author: 'Herman Melville',
      status: 'toRead',
      pageCount: 720,
      price: 17,
      tags: ['novel'],
    },
    photos: [blueBook],
  },
  {
    title: 'Frankenstein',
    createdDaysAgo: 3,
    values: {
      author: 'Mary Shelley',
      status: 'toRead',
      pageCount: 288,
      price: 11,
      tags: ['novel'],
    },
  },
  {
    title: 'The Time Machine',
    createdDaysAgo: 199,
    values: {
      author: 'H. G. Wells',
      status: 'finished',
      rating: 'threeStars',
      pageCount: 128,
      finishDate: -190,
      price: 8,
    },
  },
  {
    title: 'Les Misérables',
    createdDaysAgo: 162,
    currency: 'EUR',
    values: { author: 'Victor Hugo', status: 'toRead', pageCount: 1344, price: 14.9 },
  },
  {
    title: '하늘과 바람과 별과 시',
    createdDaysAgo: 98,
    currency: 'KRW',
    values: { author: '윤동주', status: 'toRead', pageCount: 160, price: 9800, tags: ['시집'] },
  },
  {
    title: '銀河鉄道の夜',
    createdDaysAgo: 234,
    currency: 'JPY',
    values: { author: '宮沢賢治', status: 'toRead', pageCount: 264, price: 520, tags: ['童話'] },
  },
];
