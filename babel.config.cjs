// Babel for Metro and Jest: Expo's preset, and the import aliases that jsconfig.json declares.

const path = require('node:path');

const { compilerOptions } = require('./jsconfig.json');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.posix.dirname(pattern),
    path.posix.dirname(target),
  ]),
);

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      exclude: (filePath) => filePath?.includes('node_modules'),
      // Relative targets keep this checkout's path out of Metro's cache, which checkouts share.
      // With `cwd`, they also resolve when dev/ is the working directory.
      plugins: [['module-resolver', { alias, cwd: __dirname }]],
    },
  ],
  // Jest runs modules as CommonJS, where it does not support import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
