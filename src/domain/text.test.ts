import fc from 'fast-check';

import {
  exceedsLength,
  findMatchRanges,
  getNameKey,
  getNaturalSortKey,
  normalizeSearchText,
} from './text';

describe('normalizeSearchText', () => {
  it.each([
    ['Écharpe', 'echarpe'],
    ['ＵＳＢ－Ｃ', 'usb-c'],
    ['コーヒー', 'こーひー'],
    ['ｶﾞｽ', 'がす'],
    ['우유'.normalize('NFD'), '우유'],
  ])('folds %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it.each([
    ['がす', 'か'],
    ['강', '가'],
  ])('keeps %j from containing %j', (text, term) => {
    expect(normalizeSearchText(text)).not.toContain(normalizeSearchText(term));
  });
});

describe('findMatchRanges', () => {
  it.each([
    ['Écharpe grise', 'echarpe', ['Écharpe']],
    ['E\u0301charpe', 'ec', ['E\u0301c']],
    ['ｶﾞｽ代', 'がす', ['ｶﾞｽ']],
    ['🍵 緑茶と麦茶', '茶', ['茶', '茶']],
    ['light roast', 'roast light', ['light', 'roast']],
    ['notebook', 'note ebo', ['notebo']],
    ['notebook', ' ', []],
  ])('finds in %j the parts that match %j', (text, query, expectedParts) => {
    const parts = findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
    expect(parts).toEqual(expectedParts);
  });
});

describe('getNaturalSortKey', () => {
  it('orders titles by the value of their digits', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (first, second) => {
        expect(getNaturalSortKey(`Box ${first}`) < getNaturalSortKey(`box 0${second}`)).toBe(
          first < second,
        );
      }),
    );
  });
});

it.each([
  [' Books ', 'BOOKS'],
  ['Straße', 'STRASSE'],
  ['책'.normalize('NFD'), '책'],
])('gives the names %j and %j one key', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

it.each([
  [40, false],
  [41, true],
])('counts %d emoji as that many characters', (count, expected) => {
  expect(exceedsLength('📚'.repeat(count), 40)).toBe(expected);
});
