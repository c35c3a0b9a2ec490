// Runs one directory of tests/ with `node --test`, starting the emulators if it needs them.
// Usage: runNodeTests.js <suite> [--node-option=value ...] [file ...]

import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { getAdminEnvironment } from '../../dev/runner/environment.js';
import { ROOT_DIRECTORY } from '../../dev/runner/paths.js';
import { runSupervisedCommand } from '../../dev/runner/supervisor.js';
import { STACK } from './stack.js';
import { startTestEmulators } from './startTestStack.js';

const EMULATOR_SUITES = ['rules', 'functions'];
const MAX_CONCURRENCY = 4;

function listTestFiles(suite) {
  const directory = path.join(ROOT_DIRECTORY, 'tests', suite);
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(directory, name));
}

await runSupervisedCommand(async (supervisor) => {
  const [suite, ...args] = process.argv.slice(2);
  const nodeOptions = args.filter((arg) => arg.startsWith('-'));
  const files = args.filter((arg) => !arg.startsWith('-'));

  // Emulators that the environment already names, as `firebase emulators:exec` does, are reused.
  const env = { ...getAdminEnvironment(STACK), ...process.env };
  if (EMULATOR_SUITES.includes(suite) && !process.env.FIRESTORE_EMULATOR_HOST) {
    await startTestEmulators(supervisor);
  }

  const testArgs = [
    '--test',
    '--test-reporter=spec',
    // Node 20 warns about its mock timers once for each file.
    '--disable-warning=ExperimentalWarning',
    `--test-concurrency=${Math.min(availableParallelism(), MAX_CONCURRENCY)}`,
    ...nodeOptions,
    ...(files.length > 0 ? files : listTestFiles(suite)),
  ];
  const { exitCode } = supervisor.startProcess(process.execPath, testArgs, {
    env,
    stdio: 'inherit',
  });
  process.exitCode = (await exitCode) ?? 1;
});
