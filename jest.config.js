// Runs tests/native under Jest's iOS and Android presets.

import { availableParallelism } from 'node:os';

const MAX_WORKER_COUNT = 8;

// Packages that publish only untranspiled ES modules, matched by the start of their names.
const TRANSPILED_PACKAGES = [
  '@exodus',
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@react-navigation',
];

// These flows have no platform branch. routes.test.js renders their screens on both platforms.
const IOS_ONLY_TEST_PATTERN = '/(offline|pipeline|plan|pricing|proposal|scope|team)\\.test\\.js$';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/native'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/setup.js'],
    testPathIgnorePatterns: platform === 'ios' ? [] : [IOS_ONLY_TEST_PATTERN],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // On a cold cache, the first render also transpiles the components that React Native loads lazily.
  testTimeout: 120_000,
};
