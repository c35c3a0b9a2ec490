// Reports whether a sent version uses a stored file, in which case the file must not be removed.

import * as v from 'valibot';

import { readCollection } from '../shared/documents.js';

const MAX_STORAGE_KEY_LENGTH = 1024;

export const MEDIA_USE_SCHEMA = v.object({
  storageKey: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_STORAGE_KEY_LENGTH)),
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
