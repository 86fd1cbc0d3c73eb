import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

// The app's layers, top first. A layer may import only from those below it.
const LAYERS = [['app'], ['components'], ['store'], ['sync', 'sheet'], ['db'], ['lib']];
const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**'];

const forbid = (folders, message) => ({ regex: `^(@|\\.\\.(/\\.\\.)*)/(${folders.join('|')})(/|$)`, message });

const upward = (index) =>
  forbid(LAYERS.slice(0, index).flat(), 'Imports point down: app, components, store, sync and sheet, db, lib.');
const PAST_THE_STORE = forbid(['db'], 'Screens read and write through store/.');

const layerRules = LAYERS.map((folders, index) => ({
  files: folders.map((folder) => `apps/mobile/${folder}/**`),
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [index > 0 && upward(index), index < 2 && PAST_THE_STORE].filter(Boolean) },
    ],
  },
}));

// What Node and browsers have, and the phone's engine has not.
const NOT_ON_HERMES = 'Hermes lacks this.';
const INTL = [
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'DurationFormat',
  'Locale',
];
const hermesRules = {
  files: ['apps/mobile/**/*.{ts,tsx}', 'packages/*/src/**'],
  ignores: [...TESTS, '**/*.web.*'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['FinalizationRegistry', 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'Iterator', 'Temporal'].map(
        (name) => ({ name, message: NOT_ON_HERMES }),
      ),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { property: 'groupBy' },
        { object: 'Array', property: 'fromAsync' },
        ...INTL.map((property) => ({ object: 'Intl', property })),
      ].map((use) => ({
        ...use,
        message: NOT_ON_HERMES,
      })),
    ],
  },
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.generated.ts', '**/test-results/', 'apps/mobile/{android,ios}/']),
  expo,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // The type checker and the bundlers resolve imports; these rules would parse every dependency again.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      eqeqeq: ['error', 'smart'],
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], ignores: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  ...layerRules,
  hermesRules,
]);
