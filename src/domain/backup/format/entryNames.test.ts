import { isUnsafeEntryName } from './entryNames';

it.each([
  '../data.json',
  'photos/../../a.jpg',
  '/data.json',
  '..\\a.jpg',
  'C:/a.jpg',
  'photos/..',
  'a\0',
])('treats %j as unsafe', entryName => {
  expect(isUnsafeEntryName(entryName)).toBe(true);
});

it.each(['data.json', 'photos/', 'photos/a..jpg', '__MACOSX/._data.json'])(
  'treats %j as safe',
  entryName => {
    expect(isUnsafeEntryName(entryName)).toBe(false);
  },
);
