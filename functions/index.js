// The deployed entry point. Pass Push, Media and a receipt verifier here to enable them.

import { createFunctions } from './createFunctions.js';

// Firebase deploys an exported object as a group: each function is named "api-<key>".
export const api = createFunctions({});
