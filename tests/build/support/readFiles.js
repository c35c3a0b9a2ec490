// Reads the output of `npm run build`, which must have run first.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns a Buffer for each file under `directory` whose name matches `namePattern`. */
export function readFilesUnder(directory, namePattern) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(path.join(directory, name)));
}
