// Locates the Chromium or Chrome executable.

import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALL_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/**
 * Returns CHROMIUM_PATH, else the first match on PATH or among INSTALL_PATHS, else null.
 * `preferredNames` are executable names to try before the usual ones.
 */
export function findChromium(preferredNames = []) {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const searchPaths = PATH.split(path.delimiter).flatMap((directory) =>
    [...preferredNames, ...EXECUTABLE_NAMES].map((name) => path.join(directory, name)),
  );
  return CHROMIUM_PATH || ([...searchPaths, ...INSTALL_PATHS].find(existsSync) ?? null);
}
