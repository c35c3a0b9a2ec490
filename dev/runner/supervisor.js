// Owns the processes, servers and temporary directories of one run, and releases them together.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createSupervisor() {
  const abortController = new AbortController();
  const { signal } = abortController;
  const cleanups = [];

  function addCleanup(cleanup) {
    cleanups.push(cleanup);
  }

  /** Returns the `child` process and a promise of its `exitCode`. */
  function startProcess(command, args, options) {
    signal.throwIfAborted();
    const child = spawn(command, args, { ...options, env: { ...process.env, ...options.env } });
    const exitCode = once(child, 'exit').then(([code]) => code);
    const terminateChild = () => child.kill('SIGTERM');
    // An uncaught exception skips the cleanups.
    process.once('exit', terminateChild);
    addCleanup(() => {
      terminateChild();
      return exitCode;
    });
    return { child, exitCode };
  }

  async function startHttpServer(requestListener, { host, port }) {
    const server = createServer(requestListener).listen(port, host);
    await once(server, 'listening');
    addCleanup(() => server.close().closeAllConnections());
  }

  async function createTemporaryDirectory() {
    const directory = await mkdtemp(path.join(tmpdir(), 'miterline-'));
    addCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
    return directory;
  }

  /** Aborts `signal` on Ctrl-C, `kill` or a closed terminal, in place of exiting at once. */
  function abortOnExitSignals() {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signalName, () => abortController.abort());
    }
  }

  /** Runs the cleanups, latest first. */
  async function releaseResources() {
    abortController.abort();
    while (cleanups.length > 0) await cleanups.pop()();
  }

  return {
    signal,
    abortOnExitSignals,
    addCleanup,
    createTemporaryDirectory,
    startHttpServer,
    startProcess,
    releaseResources,
    abortRun: (error) => abortController.abort(error),
  };
}

/** Runs `operation(supervisor)` as a command's main function, and cleans up however it ends. */
export async function runSupervisedCommand(operation) {
  const supervisor = createSupervisor();
  supervisor.abortOnExitSignals();
  try {
    await operation(supervisor);
  } catch (error) {
    const cause = supervisor.signal.reason ?? error;
    if (cause.name !== 'AbortError') console.error(`\n${cause.message}\n`);
    process.exitCode = 1;
  } finally {
    await supervisor.releaseResources();
  }
}
