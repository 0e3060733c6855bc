import { splitQuantity } from './quantity';

it.each(['8½', '8 ½ in', '¾', '10²', '120¹', '①'])('finds no plain number in %j', text => {
  expect(splitQuantity(text)).toBeNull();
});

it.each([
  ['12 m²', { prefix: '', numberText: '12', suffix: 'm2' }],
  ['１２㎡', { prefix: '', numberText: '12', suffix: 'm2' }],
])('splits %j into its number and its unit', (text, expected) => {
  expect(splitQuantity(text)).toEqual(expected);
});
