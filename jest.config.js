import { MAX_WORKER_COUNT } from './test/support/workers.js';

// Packages that publish JSX, Flow or ES modules only, which Babel must transform.
const SOURCE_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@bugsnag',
  '@formatjs',
  'cheap-ruler',
  'quickselect',
  'rbush',
  'robust-predicates',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.js', '<rootDir>/test/acceptance/*.test.js'],
    // A global is slow to read in Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'Symbol'],
    transformIgnorePatterns: [
      `/node_modules/(?!${SOURCE_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-paper/lib/commonjs/.*\\.js$',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  testSequencer: './test/support/app/presetSequencer.js',
  maxWorkers: MAX_WORKER_COUNT,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 180_000,
};
