import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { en } from '../src/i18n/locales/en';
import { flattenStrings } from './flattenStrings';

const SOURCE_DIRECTORY = resolve(__dirname, '../src');
/** Captures a quoted key, in which `${…}` can follow the first segment. */
const KEY_LITERAL = /['"`](\w+\.(?:[\w.]|\$\{[^}]+\})+)['"`]/g;

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
}

/** Each `${…}` in `literal` matches one segment of a key. */
function buildKeyPattern(literal) {
  const pattern = literal.replaceAll('.', '\\.').replace(/\$\{[^}]+\}/g, '[^.]+');
  return new RegExp(`^${pattern}(_one|_other)?$`);
}

function listUnusedKeys(keys, code) {
  const patterns = [...code.matchAll(KEY_LITERAL)].map(([, literal]) => buildKeyPattern(literal));
  return keys.filter(key => !patterns.some(pattern => pattern.test(key)));
}

it('uses every translation key in a source file', () => {
  const keys = flattenStrings(en).map(([key]) => key);

  expect(listUnusedKeys(keys, readSourceCode())).toEqual([]);
});

it.each([
  ['common.clear', "t('common.clearSearch')"],
  ['tabs.newTab', 't(`tabs.operators.${operator}`)'],
  ['history.entries.saved', 't(`history.${kind}.emptyTitle`)'],
])('reports %s as unused by %s', (key, code) => {
  expect(listUnusedKeys([key], code)).toEqual([key]);
});
