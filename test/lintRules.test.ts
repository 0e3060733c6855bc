import { resolve } from 'node:path';

import { Linter } from 'eslint';

import eslintConfig from '../eslint.config';

const linter = new Linter();

function listViolatedRules(filePath, code) {
  return linter
    .verify(code, eslintConfig, resolve(__dirname, '..', filePath))
    .map(({ ruleId, message }) => ruleId ?? message);
}

describe('import boundaries', () => {
  it.each([
    ['src/domain/example.ts', '../services/sqlite'],
    ['src/db/example.ts', '../services/fileSystem'],
    ['src/components/Example.tsx', '../db/openDatabase'],
    ['src/Example.tsx', './services/native/sqlite'],
    ['src/services/example.ts', './native/sqlite'],
    ['src/features/items/example.ts', '../../services/native/sqlite'],
    ['dev/example.ts', '../src/services/native/sqlite'],
    ['src/example.ts', '../dev/services/zip'],
    ['src/example.test.ts', '../dev/services/zip'],
    ['src/example.ts', '../test/timeZone'],
  ])('reports %s importing the file %s', (filePath, source) => {
    expect(listViolatedRules(filePath, `import '${source}';`)).toEqual([
      'import/no-restricted-paths',
    ]);
  });

  it.each([
    ['src/features/items/screens/Example.tsx', '../../../db/openDatabase'],
    ['src/features/items/operations/example.ts', 'react'],
    ['src/features/items/operations/example.ts', 'react-native'],
    ['src/features/alerts/example.ts', '@notifee/react-native'],
    ['src/services/native/example.ts', 'react-native-web'],
  ])('reports %s importing the module %s', (filePath, source) => {
    expect(listViolatedRules(filePath, `import '${source}';`)).toEqual([
      expect.stringContaining('no-restricted-imports'),
    ]);
  });

  it.each([
    ['src/db/example.ts', '../services/sqlite'],
    ['src/domain/example.ts', 'react-native-uuid'],
    ['index.js', './src/services/native/sqlite'],
    ['src/services/native/example.ts', './sqlite'],
    ['src/services/native/example.ts', '@notifee/react-native'],
    ['src/domain/example.test.ts', '../../test/timeZone'],
  ])('allows %s to import %s', (filePath, source) => {
    expect(listViolatedRules(filePath, `import '${source}';`)).toEqual([]);
  });

  it('allows a screen to import a type from db', () => {
    const code = `
      import type { Database } from '../../../db/database';
      export type Example = Database;`;

    expect(listViolatedRules('src/features/items/screens/Example.tsx', code)).toEqual([]);
  });
});

describe.each([
  ['[2, 1].toSorted();', 'no-restricted-properties'],
  ['Object.groupBy([], String);', 'no-restricted-properties'],
  ['new Intl.RelativeTimeFormat();', 'no-restricted-properties'],
  ['new Intl.NumberFormat().formatToParts(1);', 'no-restricted-properties'],
  ["new Intl.NumberFormat('en', { notation: 'compact' });", 'no-restricted-syntax'],
  ["document.createElement('a');", 'no-restricted-globals'],
  ["Buffer.from('a');", 'no-restricted-globals'],
  ["import 'node:fs';", 'import/no-nodejs-modules'],
])('%s', (code, expectedRule) => {
  it('is reported in src', () => {
    expect(listViolatedRules('src/example.ts', code)).toEqual([expectedRule]);
  });

  it('is allowed in dev', () => {
    expect(listViolatedRules('dev/example.ts', code)).toEqual([]);
  });
});
