// `npm run build [-- app | functions]`: builds the production app and functions into dist/.

import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from './bundleFunctions.js';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli.js';

function exportApp(outputDirectory) {
  // Metro's cache holds the settings that an earlier build inlined, so it is cleared.
  const args = ['export', '--platform', 'all', '--clear', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
}

const BUILDERS = new Map([
  ['functions', bundleFunctions],
  ['app', exportApp],
]);

const requestedTargets = process.argv.slice(2);

for (const target of requestedTargets.length > 0 ? requestedTargets : BUILDERS.keys()) {
  if (!BUILDERS.has(target)) throw new Error(`Unknown target "${target}". Use app or functions.`);
  const outputDirectory = path.join('dist', target);
  await rm(outputDirectory, { recursive: true, force: true });
  await BUILDERS.get(target)(outputDirectory);
}
