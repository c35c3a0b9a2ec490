// Builds sample library documents.

import { randomUUID } from 'node:crypto';

/** Returns { [path]: fields } with one document of `user` for each entry of `items`. */
export function buildLibraryDocuments({ userId, companyId }, collection, items) {
  return Object.fromEntries(
    items.map(({ id = randomUUID(), ...fields }) => [
      `${collection}/${id}`,
      { ownerId: userId, companyId, updatedAt: Date.now(), ...fields },
    ]),
  );
}
