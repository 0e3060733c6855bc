import { findDevelopmentFiles } from './findDevelopmentFiles';

const lockfile = {
  packages: {
    'node_modules/expo': {},
    'node_modules/fflate': { dev: true },
    'node_modules/expo/node_modules/fflate': {},
    'node_modules/@noble/ciphers': { dev: true },
    'node_modules/react-native-web': { devOptional: true },
  },
};

it.each([
  'dev/services/zip.ts',
  'test/fakes/sqlite.ts',
  'src/domain/decimal.test.ts',
  'node_modules/fflate',
  'node_modules/@noble/ciphers/aes.js',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', path => {
  expect(findDevelopmentFiles([path], lockfile)).toEqual([path]);
});

it.each([
  'index.js',
  'src/services/device.ts',
  'node_modules/expo/dev/index.js',
  'node_modules/expo/node_modules/fflate/index.js',
])('accepts %s', path => {
  expect(findDevelopmentFiles([path], lockfile)).toEqual([]);
});
