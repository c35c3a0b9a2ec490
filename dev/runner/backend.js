// Starts the servers that the app uses: the inbox, the local services and the emulators.

import path from 'node:path';

import { createServicesApp } from '../server/servicesApp.js';
import { relayAuthMail } from './authMailRelay.js';
import { startEmulators } from './emulators.js';
import { getFunctionsEnvironment } from './environment.js';
import { startInbox } from './inbox.js';

const FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS = 60;

/** Mail, media, pushes and purchases go in `dataDirectory`. See startEmulators for the rest. */
export async function startBackend(supervisor, { stack, dataDirectory, logPath, exportDirectory }) {
  await startInbox(supervisor, { stack, mailDirectory: path.join(dataDirectory, 'mail') });
  await supervisor.startHttpServer(createServicesApp({ stack, dataDirectory }), {
    host: stack.bindHost,
    port: stack.ports.services,
  });
  const emulatorOutput = await startEmulators(supervisor, {
    stack,
    names: ['auth', 'firestore', 'functions'],
    logPath,
    exportDirectory,
    env: {
      ...getFunctionsEnvironment(stack),
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS),
      // By default the CLI lists the functions over a random port, which another process may take.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
  });
  relayAuthMail(stack, emulatorOutput);
}
