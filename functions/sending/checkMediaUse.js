// Reports whether a sent version uses a stored file, in which case the file must not be removed.

import * as v from 'valibot';

import { STORAGE_KEY_SCHEMA } from '../../lib/schemas/fields.js';
import { readCollection } from '../shared/documents.js';

export const MEDIA_USE_SCHEMA = v.object({
  storageKey: STORAGE_KEY_SCHEMA,
});

// Every owner's versions are searched, because teammates share the logo and the custom pages.
export async function checkMediaUse({ storageKey }) {
  const versions = await readCollection({
    collectionGroup: 'versions',
    where: [['mediaKeys', 'array-contains', storageKey]],
    limit: 1,
  });
  return { isInUse: versions.length > 0 };
}
