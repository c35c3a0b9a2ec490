// The collections in an export of a user's data, in the order of the file.

import { LIBRARY_COLLECTIONS } from './library/collections.js';

export const EXPORTED_COLLECTIONS = [
  'users',
  'companies',
  'opportunities',
  'proposals',
  ...LIBRARY_COLLECTIONS,
  'assignments',
  'messages',
];
