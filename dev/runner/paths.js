// The directories that the runner works in.

import path from 'node:path';

export const DEV_DIRECTORY = path.dirname(import.meta.dirname);
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
