import { defineConfig, globalIgnores } from 'eslint/config';
import universeNative from 'eslint-config-universe/flat/native.js';
import globals from 'globals';
import { readdirSync } from 'node:fs';

import { HERMES_AND_SAFARI_RULES, HERMES_RULES, SAFARI_RULES } from './dev/engineRules.js';

const SHIPPED_PATHS = [
  './index.js',
  './App.js',
  './app.config.js',
  './appConfig',
  './src',
  './common',
  './server',
  './web',
];

const IMPORT_ZONES = [
  { target: SHIPPED_PATHS, from: ['./dev', './test', './bench'] },
  { target: './common', from: ['./src', './server', './web'] },
  { target: './server', from: ['./src', './web'] },
  { target: './web', from: ['./src', './server'] },
  { target: './src', from: ['./server', './web'] },
  { target: ['./App.js', './src/*.js', './src/!(adapters)/**'], from: './src/adapters' },
  { target: './src/components', from: './src/api' },
  { target: './src/state', from: './src/components' },
  { target: ['./src/api', './src/adapters'], from: ['./src/components', './src/state'] },
];

const SERVER_IMPORT_ZONES = [
  {
    target: './server/src/infrastructure',
    from: './server/src',
    except: ['./infrastructure'],
    message: 'infrastructure/ imports no domain.',
  },
  {
    target: './server/src/*/**',
    from: ['./server/src/*.js', './server/src/*/**/routes.js'],
    message: 'A domain imports neither routes nor the wiring files of server/src.',
  },
  {
    target: './server/src/**/queries.js',
    from: './server/src/!(infrastructure)/**/!(queries).js',
    message: 'Imports run from routes to services to queries.',
  },
];

const DEVICE_LIBRARIES = [
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  '@bugsnag/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'react-native-maps',
  'react-native-volume-manager',
];

const SERVER_DIRECTORIES = readdirSync(new URL('./server/src', import.meta.url)).filter(
  (name) => !name.includes('.')
);

const CROSS_DOMAIN_WRITES = {
  regex: `^(\\.\\./)+(${SERVER_DIRECTORIES.join('|')})/(.+/)?queries\\.js$`,
  allowImportNamePattern: '^(find|list|count|has)[A-Z]',
  message: "Change another domain's rows through its service.",
};

const SQL_HELPERS = {
  regex: '/infrastructure/database/',
  importNamePattern: '^(runQuery|queryPage|\\w+Rows?)$',
  message: "Write SQL in the domain's queries.js.",
};

const TRANSACTIONS = {
  regex: '/infrastructure/database/',
  importNames: ['runTransaction'],
  message: 'Run the transaction in a service.',
};

function restrictImports(options) {
  return { 'no-restricted-imports': ['error', options] };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  universeNative,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest' },
      globals: { AbortController: 'readonly' },
    },
    rules: {
      // `npm run lint` runs Prettier itself.
      'prettier/prettier': 'off',
      'import/no-restricted-paths': ['error', { zones: [...IMPORT_ZONES, ...SERVER_IMPORT_ZONES] }],
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['src/adapters/**'],
    rules: restrictImports({
      paths: [
        {
          name: 'react-native',
          importNames: ['AppState', 'Linking', 'Share', 'Vibration'],
          message: 'Use the injected service.',
        },
      ],
      patterns: [{ group: DEVICE_LIBRARIES, message: 'Only src/adapters/ imports this library.' }],
    }),
  },
  { files: ['index.js', 'App.js', 'src/**'], rules: HERMES_RULES },
  // In an import cycle, a module-level atom or table entry can be undefined when it is read.
  { files: ['src/state/**'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  { files: ['web/src/**'], ignores: ['web/src/console/**'], rules: SAFARI_RULES },
  { files: ['common/**'], rules: HERMES_AND_SAFARI_RULES },
  {
    files: ['server/src/**'],
    rules: restrictImports({ patterns: [CROSS_DOMAIN_WRITES, SQL_HELPERS] }),
  },
  {
    files: ['server/src/**/routes.js'],
    rules: restrictImports({ patterns: [CROSS_DOMAIN_WRITES, SQL_HELPERS, TRANSACTIONS] }),
  },
  {
    // The record editor takes its table as a parameter, so it calls the row helpers itself.
    files: ['server/src/**/queries.js', 'server/src/records/editor.js'],
    rules: restrictImports({ patterns: [CROSS_DOMAIN_WRITES] }),
  },
  {
    files: ['*.config.{js,cjs}', 'server/**', 'dev/**', 'test/**', 'bench/**', 'appConfig/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['web/**', 'dev/**', 'test/**'], languageOptions: { globals: globals.browser } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
