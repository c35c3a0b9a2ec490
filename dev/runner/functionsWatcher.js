// Reloads the emulated functions when their source changes.

import { utimesSync, watch } from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths.js';

// The emulator watches only the directory of its entry point.
function touchEntryPoint() {
  const now = new Date();
  utimesSync(path.join(DEV_DIRECTORY, 'functions', 'index.js'), now, now);
}

export function watchFunctionsSource({ signal }) {
  for (const directory of ['functions', 'lib']) {
    watch(path.join(ROOT_DIRECTORY, directory), { recursive: true, signal }, touchEntryPoint);
  }
}
