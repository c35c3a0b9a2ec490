// Checks for the programs and free ports that a local stack needs, before anything is started.

import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { findChromium } from '../../functions/printing/findChromium.js';

function isOnPath(command) {
  const directories = process.env.PATH.split(path.delimiter);
  return directories.some((directory) => existsSync(path.join(directory, command)));
}

function listMissingPrograms() {
  const problems = [];
  // macOS has a `java` on PATH even when no runtime is installed, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    problems.push('Java was not found on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!isOnPath('firebase')) {
    problems.push('The Firebase CLI was not found on PATH: npm install --global firebase-tools@14');
  }
  if (!findChromium()) {
    problems.push('Chrome or Chromium was not found. Install one, or set CHROMIUM_PATH.');
  }
  return problems;
}

async function isPortFree(host, port) {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

async function listBusyPorts({ bindHost, ports }) {
  const problems = [];
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(bindHost, port))) problems.push(`Port ${port} (${name}) is in use.`);
  }
  return problems;
}

/** Throws an error that names every problem. `busyPortHint` says how to choose other ports. */
export async function checkPrerequisites(stack, busyPortHint) {
  const busyPorts = await listBusyPorts(stack);
  const problems = [...listMissingPrograms(), ...busyPorts].map((problem) => `  - ${problem}`);
  if (busyPorts.length > 0) problems.push(busyPortHint);
  if (problems.length > 0) throw new Error(['Cannot start:', ...problems].join('\n'));
}
