// Serves the development entry point, either live through Metro or as a static export.

import { setTimeout } from 'node:timers/promises';

import express from 'express';

import { buildExportArgs, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/expoCli.js';
import { LOOPBACK_HOST } from '../stackConfig.js';
import { DEV_DIRECTORY } from './paths.js';

const POLL_INTERVAL_MS = 250;

function startExpoCli(supervisor, args, env) {
  return supervisor.startProcess(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: DEV_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...env },
    stdio: 'inherit',
  });
}

function isResponding(url) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Metro, with `expoArgs` added to `expo start`, and resolves once it responds. */
export async function startMetro(supervisor, { stack, expoArgs }) {
  const hostType = stack.host === LOOPBACK_HOST ? 'localhost' : 'lan';
  const args = ['start', '--host', hostType, '--port', String(stack.ports.app), ...expoArgs];
  const { exitCode } = startExpoCli(supervisor, args, {
    // Metro cannot address a lazy bundle whose source is above the project root.
    EXPO_NO_METRO_LAZY: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: stack.host,
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  });
  // In a terminal Expo reads Ctrl-C as a key press, and exits with code 0.
  exitCode.then((code) =>
    supervisor.abortRun(code ? new Error(`Expo exited with code ${code}.`) : undefined),
  );
  while (!(await isResponding(`${stack.appUrl}/status`))) {
    await setTimeout(POLL_INTERVAL_MS, null, { signal: supervisor.signal });
  }
}

/** Exports the web build once and serves it as a single-page app. */
export async function serveWebExport(supervisor, stack) {
  const outputDirectory = await supervisor.createTemporaryDirectory();
  const args = buildExportArgs('web', outputDirectory);
  const exitCode = await startExpoCli(supervisor, args).exitCode;
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);

  const app = express()
    .use(express.static(outputDirectory))
    .use((request, response) => response.sendFile('index.html', { root: outputDirectory }));
  await supervisor.startHttpServer(app, { host: stack.bindHost, port: stack.ports.app });
}
