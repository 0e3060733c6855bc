import { limitFontSize } from './limitFontSize';

it.each([
  [0.85, 30],
  [1.3, 30],
  [2, 20],
])('at font scale %d, limits 30 to %i', (fontScale, expectedSize) => {
  expect(limitFontSize(30, fontScale)).toBe(expectedSize);
});
