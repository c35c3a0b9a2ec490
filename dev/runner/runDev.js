// `npm run dev`: runs the app and its whole backend on this machine until Ctrl-C.

import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins.js';
import { createStackConfig, LOOPBACK_HOST } from '../stackConfig.js';
import { startMetro } from './appServers.js';
import { startBackend } from './backend.js';
import { getAdminEnvironment, getFunctionsEnvironment } from './environment.js';
import { watchFunctionsSource } from './functionsWatcher.js';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths.js';
import { checkPrerequisites } from './prerequisites.js';
import { runSupervisedCommand } from './supervisor.js';

const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
const LOG_PATH = path.join(DATA_DIRECTORY, 'emulators.log');
const SEED_PATH = path.join(DEV_DIRECTORY, 'seed', 'runSeed.js');
const MIN_PORT = 1024;
const MAX_PORT = 65000;

const OPTIONS = {
  clear: { type: 'boolean' },
  host: { type: 'string' },
  lan: { type: 'boolean' },
  port: { type: 'string', default: '5100' },
  reset: { type: 'boolean' },
};

function parsePort(text) {
  const port = Number(text);
  if (Number.isInteger(port) && port >= MIN_PORT && port <= MAX_PORT) return port;
  throw new Error(`--port must be an integer from ${MIN_PORT} to ${MAX_PORT}, not "${text}".`);
}

function findLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

async function runSeed(supervisor, stack) {
  const { exitCode } = supervisor.startProcess(process.execPath, [SEED_PATH], {
    env: { ...getAdminEnvironment(stack), ...getFunctionsEnvironment(stack) },
    stdio: 'inherit',
  });
  const code = await exitCode;
  if (code !== 0) throw new Error(`The seed exited with code ${code}.`);
}

function printSummary(stack) {
  const formatRow = (label, value) => `  ${label.padEnd(26)}${value}`;
  const phoneUrl = stack.appUrl.replace('http:', 'exp:');
  const lines = [
    '\nMiterline is running. Press Ctrl-C to stop.\n',
    formatRow('App', stack.appUrl),
    formatRow('Expo Go', stack.host === LOOPBACK_HOST ? 'npm run dev -- --lan' : phoneUrl),
    formatRow('Inbox', stack.inboxUrl),
    formatRow('Auth emulator', stack.authUrl),
    formatRow('Firestore emulator', `http://${stack.host}:${stack.ports.firestore}`),
    formatRow('Functions emulator', stack.functionsUrl),
    formatRow('Emulator log', path.relative(ROOT_DIRECTORY, LOG_PATH)),
    `\nTest logins, all with the password ${TEST_PASSWORD}\n`,
    ...Object.values(TEST_LOGINS).map(({ email, description }) => formatRow(email, description)),
  ];
  console.log(`${lines.join('\n')}\n`);
}

await runSupervisedCommand(async (supervisor) => {
  const { values: options } = parseArgs({ options: OPTIONS });
  const host = options.lan ? (options.host ?? findLanHost()) : LOOPBACK_HOST;
  const stack = createStackConfig(`http://${host}:${parsePort(options.port)}`);
  await checkPrerequisites(stack, 'To use other ports: npm run dev -- --port 5300');
  if (options.reset) await rm(DATA_DIRECTORY, { recursive: true, force: true });

  console.log('Starting the emulators…');
  await startBackend(supervisor, {
    stack,
    dataDirectory: DATA_DIRECTORY,
    logPath: LOG_PATH,
    exportDirectory: path.join(DATA_DIRECTORY, 'emulators'),
  });
  await runSeed(supervisor, stack);
  watchFunctionsSource(supervisor);
  await startMetro(supervisor, { stack, expoArgs: options.clear ? ['--clear'] : [] });
  printSummary(stack);

  const { signal } = supervisor;
  if (!signal.aborted) await once(signal, 'abort');
  if (signal.reason.name !== 'AbortError') throw signal.reason;
  console.log('\nSaving data and stopping…');
});
