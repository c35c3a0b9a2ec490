// Babel for Metro and Jest: Expo's preset, and the import aliases that jsconfig.json declares.

const path = require('node:path');

const { compilerOptions } = require('./jsconfig.json');

// The targets are absolute so that they also resolve when dev/ is the project root.
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.posix.dirname(pattern),
    path.resolve(__dirname, path.dirname(target)),
  ]),
);

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', { alias }]],
  // Jest runs modules as CommonJS, where it does not support import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
