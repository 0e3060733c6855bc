const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const SERVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'expo-haptics',
  'expo-image-manipulator',
  'react-native-bootsplash',
  'react-native-dialog',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-nitro-sqlite',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-zip-archive',
];

const PREVIEW_LIBRARIES = ['@sqlite.org/sqlite-wasm', 'fflate', 'react-dom', 'react-native-web'];

const BROWSER_AND_NODE_GLOBALS = [
  '__dirname',
  '__filename',
  'alert',
  'Buffer',
  'confirm',
  'crypto',
  'document',
  'DOMParser',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'process',
  'prompt',
  'sessionStorage',
  'window',
  'Worker',
];

const HERMES_MESSAGE = 'Hermes lacks this API on iOS, Android or both.';

// TextDecoder and structuredClone are not listed because Expo's runtime polyfills them.
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
  },
];

const HERMES_MISSING_SYNTAX = [
  'Property[key.name="notation"] Literal[value="compact"]',
  'Property[key.name="signDisplay"]',
];

/** In each zone, files under `target` must not import files under `from`. */
const ENTRY_POINT_ZONES = [
  {
    target: ['{bench,dev,e2e,test}/**', 'src/*', 'src/!(services)/**', 'src/services/*'],
    from: 'src/services/native',
    message: 'Only index.js imports the native adapters.',
  },
  { target: 'src', from: 'dev', message: 'src must work without dev.' },
];

const LAYER_ZONES = [
  { target: 'src', from: ['bench', 'e2e', 'test'], message: 'Only tests import test code.' },
  {
    target: 'src/domain',
    from: 'src',
    except: ['domain'],
    message: 'domain imports nothing else from src.',
  },
  {
    target: 'src/db',
    from: 'src',
    except: ['db', 'domain', 'services/sqlite.ts'],
    message: 'db imports only domain and the SQLite interface.',
  },
  {
    target: 'src/components',
    from: ['src/db', 'src/features'],
    message: 'Shared components depend on no feature and no repository.',
  },
];

const previewLibraryImports = {
  group: PREVIEW_LIBRARIES,
  message: 'This library belongs to the browser preview in dev.',
};

const serviceLibraryImports = {
  group: SERVICE_LIBRARIES,
  message: 'Only src/services/native imports this library. Use the services object.',
};

module.exports = defineConfig([
  globalIgnores([
    '{android,ios,build,coverage}/',
    '**/.expo/',
    'dev/{dist,public/sqlite}/',
    'e2e/results/',
  ]),
  expoConfig,
  {
    name: 'all code',
    plugins: { 'simple-import-sort': simpleImportSort },
    linterOptions: { noInlineConfig: true },
    // Keeps the import rules from parsing dependencies.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: ENTRY_POINT_ZONES }],
      'no-empty': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    name: 'CommonJS configuration',
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    name: 'SQLite worker',
    files: ['dev/public/sqliteWorker.js'],
    // The preview copies this module from node_modules when it starts.
    rules: { 'import/no-unresolved': ['error', { ignore: ['/sqlite3.mjs$'] }] },
  },
  {
    name: 'TypeScript',
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false, fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    name: 'code that runs on the phone',
    files: ['index.js', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': ['error', { allow: ['buffer'] }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...ENTRY_POINT_ZONES, ...LAYER_ZONES] },
      ],
      'no-restricted-globals': ['error', ...BROWSER_AND_NODE_GLOBALS],
      'no-restricted-imports': [
        'error',
        { patterns: [previewLibraryImports, serviceLibraryImports] },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(property => ({ ...property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map(selector => ({ selector, message: HERMES_MESSAGE })),
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'src never tests for the web platform. Pass a stand-in from dev instead.',
        },
      ],
    },
  },
  {
    name: 'native adapters',
    files: ['src/services/native/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [previewLibraryImports] }] },
  },
  {
    name: 'feature user interface',
    files: ['src/features/*/{screens,components,hooks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+db(/|$)',
              allowTypeImports: true,
              message: "Read and write through the feature's api.ts.",
            },
          ],
        },
      ],
    },
  },
  {
    name: 'React-free code',
    files: ['src/{db,domain}/**/*.{ts,tsx}', 'src/features/*/operations/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              // react-native-uuid is plain JavaScript.
              regex: '^(?!react-native-uuid)(@?react|styled-components)($|[-/])',
              message: 'Rules, repositories and operations import neither React nor React Native.',
            },
          ],
        },
      ],
    },
  },
]);
