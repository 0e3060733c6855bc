import { flattenStrings } from '../../../test/flattenStrings';
import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';

function getPlaceholdersByKey(strings) {
  const entries = flattenStrings(strings)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]);
  return Object.fromEntries(entries);
}

it.each([
  ['ko', ko],
  ['ja', ja],
])('gives %s the English keys and placeholders', (_language, strings) => {
  expect(getPlaceholdersByKey(strings)).toEqual(getPlaceholdersByKey(en));
});

it('gives every English plural both forms', () => {
  const keys = flattenStrings(en).map(([key]) => key);
  const listBaseKeys = suffix =>
    new Set(keys.filter(key => key.endsWith(suffix)).map(key => key.slice(0, -suffix.length)));

  expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
});

it('nests no translation in another', () => {
  const nestingEntries = flattenStrings({ en, ko, ja }).filter(([, text]) => text.includes('$t('));

  expect(nestingEntries).toEqual([]);
});
