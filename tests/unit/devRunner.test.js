// The dev runner's checks before it starts, and its cleanup when it stops.

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import test from 'node:test';

import { checkPrerequisites } from '../../dev/runner/prerequisites.js';
import { createSupervisor } from '../../dev/runner/supervisor.js';

const bindHost = '127.0.0.1';

test('a busy port is named with its purpose', async (context) => {
  const server = createServer().listen(0, bindHost);
  await once(server, 'listening');
  context.after(() => server.close());
  const { port } = server.address();

  await assert.rejects(
    checkPrerequisites({ bindHost, ports: { inbox: port } }, 'Use other ports.'),
    new RegExp(`Port ${port} \\(inbox\\) is in use`),
  );
});

test('every missing program is named at once', async (context) => {
  const { PATH } = process.env;
  context.after(() => Object.assign(process.env, { PATH }));
  process.env.PATH = import.meta.dirname;

  await assert.rejects(checkPrerequisites({ bindHost, ports: {} }), /Java .*\n.*Firebase CLI/);
});

test('stopping ends a running child process', async () => {
  const supervisor = createSupervisor();
  const { child } = supervisor.startProcess(process.execPath, ['-e', 'process.stdin.resume()'], {});

  await supervisor.releaseResources();

  assert.equal(child.signalCode, 'SIGTERM');
});

test('stopping runs the cleanups in reverse order', async () => {
  const supervisor = createSupervisor();
  const stoppedNames = [];
  supervisor.addCleanup(() => stoppedNames.push('inbox'));
  supervisor.addCleanup(() => stoppedNames.push('emulators'));

  await supervisor.releaseResources();

  assert.deepEqual(stoppedNames, ['emulators', 'inbox']);
});
