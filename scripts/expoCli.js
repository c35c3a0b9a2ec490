// How scripts run the Expo CLI.

import { createRequire } from 'node:module';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Bundling needs neither an Expo account nor a network connection.
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
