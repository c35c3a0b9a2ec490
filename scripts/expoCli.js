// How scripts run the Expo CLI.

import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Bundling needs neither an Expo account nor a network connection.
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

// By default Metro leaves one core idle, which on two cores doubles the time.
export function buildExportArgs(platform, outputDirectory) {
  const workerArgs = ['--max-workers', String(availableParallelism())];
  return ['export', '--platform', platform, '--output-dir', outputDirectory, ...workerArgs];
}
