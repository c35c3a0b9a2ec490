// Runs tests/native once under Jest's iOS preset and once under its Android preset.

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

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/native'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/setup.js'],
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
