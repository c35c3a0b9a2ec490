// Starts the servers that tests need, with no data and on ports apart from those of `npm run dev`.

import path from 'node:path';

import { serveWebExport } from '../../dev/runner/appServers.js';
import { startBackend } from '../../dev/runner/backend.js';
import { startEmulators } from '../../dev/runner/emulators.js';
import { ROOT_DIRECTORY } from '../../dev/runner/paths.js';
import { checkPrerequisites } from '../../dev/runner/prerequisites.js';
import { IS_STACK_RUNNING, STACK } from './stack.js';

const LOG_PATH = path.join(ROOT_DIRECTORY, 'test-results', 'emulators.log');
const BUSY_PORT_HINT = 'To use other ports, set TEST_PORT to the first of them.';

/** Starts the Auth and Firestore emulators. */
export async function startTestEmulators(supervisor) {
  if (IS_STACK_RUNNING) return;
  await checkPrerequisites(STACK, BUSY_PORT_HINT);
  await startEmulators(supervisor, {
    stack: STACK,
    names: ['auth', 'firestore'],
    logPath: LOG_PATH,
    // These runs are too short for Java's optimizing compiler to repay its CPU time.
    env: { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1' },
  });
}

/** Starts the whole backend, and serves a production export of the development entry point. */
export async function startTestStack(supervisor) {
  if (IS_STACK_RUNNING) return;
  await checkPrerequisites(STACK, BUSY_PORT_HINT);
  await serveWebExport(supervisor, STACK);
  const dataDirectory = await supervisor.createTemporaryDirectory();
  await startBackend(supervisor, { stack: STACK, dataDirectory, logPath: LOG_PATH });
}
