// A JSON file that holds a local service's state between runs.

import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** Returns the mutable `state` stored at `filePath`, and the function that writes it back. */
export function openJsonFile(filePath, initialState) {
  const state = existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : initialState;
  return { state, saveState: () => writeFileSync(filePath, JSON.stringify(state, null, 2)) };
}
