// Expo's lint rules, and the direction in which imports may run.

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// A module imports only from earlier rows, and only through the other module's index.js.
const MODULE_LAYERS = [
  ['account'],
  ['plan'],
  ['files'],
  ['library'],
  ['proposal'],
  ['scope', 'pricing', 'sending'],
  ['team'],
  ['messages'],
  ['pipeline'],
  ['outbox'],
].map((names) => names.map((name) => `modules/${name}`));

// Lowest first. A directory imports only from itself and from earlier rows.
const APP_LAYERS = [
  ['lib'],
  ['constants'],
  ['utils'],
  ['services'],
  ['contexts'],
  ['hooks'],
  ['components'],
  ...MODULE_LAYERS,
  ['Screens'],
  ['navigation'],
  ['App.js'],
  ['index.js'],
];
const APP_PATHS = APP_LAYERS.flat();

const layerZones = APP_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((target) => ({
    target,
    from: [...APP_LAYERS.slice(layerIndex).flat(), 'functions'].filter((path) => path !== target),
    message: 'Imports run downward only: see APP_LAYERS in eslint.config.js.',
  })),
);

const moduleIndexZones = MODULE_LAYERS.flat().map((modulePath) => ({
  target: APP_PATHS.filter((path) => path !== modulePath),
  from: modulePath,
  except: ['index.js'],
  message: 'Import another module through its index.js.',
}));

const boundaryZones = [
  {
    target: 'functions',
    from: APP_PATHS.filter((path) => path !== 'lib'),
    message: 'Functions share only lib/ with the app.',
  },
  {
    target: 'components',
    from: ['services/firebase', 'services/sync'],
    message: 'The UI kit does not depend on Firebase.',
  },
  {
    target: [...APP_PATHS, 'functions', 'scripts'],
    from: ['dev', 'tests'],
    message: 'A release must build with dev/ and tests/ deleted.',
  },
];

export default defineConfig([
  globalIgnores(['dist', 'test-results', 'playwright-report', '**/.expo', 'dev/.data']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    linterOptions: { noInlineConfig: true },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${import.meta.dirname}/jsconfig.json` } },
    },
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, ...moduleIndexZones, ...boundaryZones],
        },
      ],
      'max-lines': ['error', 300],
      'no-empty': 'error',
    },
  },
  {
    // Views have PascalCase file names.
    files: ['**/[A-Z]*.js', 'components/**', 'navigation/**', 'lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase', message: 'Call Firebase from a service.' }] },
      ],
    },
  },
  {
    files: ['**/*.cjs', '*.config.js', '{dev,functions,scripts,tests}/**'],
    languageOptions: { globals: globals.node },
    // Only Metro inlines process.env. Node reads it at run time.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['tests/native/**'],
    languageOptions: { globals: globals.jest },
  },
]);
