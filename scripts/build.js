// `npm run build [-- app | functions]`: builds the production app and functions into dist/.

import { spawnSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from './bundleFunctions.js';
import { buildExportArgs, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli.js';

function exportApp(outputDirectory) {
  const args = buildExportArgs('all', outputDirectory);
  // The Hermes compiler is not published for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  const { status } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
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
