// Runs tests/native once under Jest's iOS preset and once under its Android preset.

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
  // On a cold cache, the first render also transpiles the components that React Native loads lazily.
  testTimeout: 120_000,
};
