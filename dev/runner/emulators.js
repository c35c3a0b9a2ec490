// Starts the Firebase emulators on a stack's ports.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { FIREBASE_CONFIG } from '../stackConfig.js';
import { ROOT_DIRECTORY } from './paths.js';

const PROJECT_ARG = `--project=${FIREBASE_CONFIG.projectId}`;
const READY_MESSAGE = 'All emulators ready';
const LOG_TAIL_LENGTH = 2000;

// The CLI takes ports only from a config file, which cannot name paths above its own directory.
async function writeFirebaseConfig(supervisor, { bindHost: host, ports }) {
  const configPath = path.join(ROOT_DIRECTORY, `.firebase-${ports.app}.json`);
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      eventarc: { port: ports.eventarc },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(configPath, JSON.stringify(config));
  supervisor.addCleanup(() => rm(configPath, { force: true }));
  return configPath;
}

/** Returns environment variables that keep the CLI off the network and apart from other runs. */
async function isolateCli(workingDirectory, { ports }) {
  const configDirectory = path.join(workingDirectory, 'configstore');
  const cliState = { motd: { fetched: Date.now() } };
  await mkdir(configDirectory);
  await writeFile(path.join(configDirectory, 'firebase-tools.json'), JSON.stringify(cliState));
  return {
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // An export finds its emulators through a file in TMPDIR named after the project.
    TMPDIR: workingDirectory,
    VSCODE_WEBHOOK_PORT: String(ports.services),
    XDG_CONFIG_HOME: workingDirectory,
  };
}

async function exportData(exportDirectory, cliOptions) {
  const args = ['emulators:export', exportDirectory, '--force', PROJECT_ARG];
  const [exitCode] = await once(
    spawn('firebase', args, { ...cliOptions, stdio: 'ignore' }),
    'exit',
  );
  if (exitCode !== 0)
    console.error(`The export to ${exportDirectory} exited with code ${exitCode}.`);
}

/**
 * Starts the emulators in `names` and resolves, once they are ready, to a readline interface over
 * their output. With `exportDirectory`, data is imported from it and exported to it on exit.
 */
export async function startEmulators(supervisor, { stack, names, logPath, exportDirectory, env }) {
  const workingDirectory = await supervisor.createTemporaryDirectory();
  const args = [
    'emulators:start',
    `--config=${await writeFirebaseConfig(supervisor, stack)}`,
    `--only=${names.join(',')}`,
    PROJECT_ARG,
    ...(exportDirectory && existsSync(exportDirectory) ? [`--import=${exportDirectory}`] : []),
  ];
  await mkdir(path.dirname(logPath), { recursive: true });
  const cliOptions = {
    cwd: workingDirectory,
    env: { ...process.env, ...(await isolateCli(workingDirectory, stack)), ...env },
    // A second signal makes the CLI leave Java running, so the terminal's Ctrl-C must not reach it.
    detached: true,
  };
  const { child, exitCode } = supervisor.startProcess('firebase', args, {
    ...cliOptions,
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  const log = createWriteStream(logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  exitCode.then(async (code) => {
    const logTail = (await readFile(logPath, 'utf8')).slice(-LOG_TAIL_LENGTH);
    supervisor.abortRun(new Error(`The emulators exited with code ${code}:\n${logTail}`));
  });

  const output = createInterface({ input: child.stdout });
  output.on('line', (line) => line.includes(READY_MESSAGE) && output.emit('ready'));
  await once(output, 'ready', { signal: supervisor.signal });
  // --export-on-exit would also run after an interrupted start, and save only part of the data.
  if (exportDirectory) supervisor.addCleanup(() => exportData(exportDirectory, cliOptions));
  return output;
}
