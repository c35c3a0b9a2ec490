// Returns the caller's documents for an export, one page of one collection for each call.

import * as v from 'valibot';

import { EXPORTED_COLLECTIONS } from '../lib/accountExport.js';
import { BYTES_PER_MEGABYTE } from '../lib/limits.js';
import { CONTENT_COLLECTIONS } from '../lib/scope/workingCopy.js';
import { readCollection } from './shared/documents.js';

const MAX_PAGE_BYTES = 4 * BYTES_PER_MEGABYTE;
const ID_PATTERN = '[A-Za-z\\d][^/]{0,255}';

// `userField` holds the user's id. With `isNested`, the collection is under any owner's proposals.
const DEFAULT_SOURCE = { userField: 'ownerId', pageSize: 100, subcollections: [], isNested: false };
const SOURCES_BY_COLLECTION = {
  users: { userField: '__name__', subcollections: ['state'] },
  companies: { subcollections: ['members', 'usage'] },
  opportunities: { subcollections: ['private', 'attachments'] },
  proposals: {
    pageSize: 25,
    subcollections: [...CONTENT_COLLECTIONS, 'versions', 'assignments', 'messages'],
  },
  products: { pageSize: 2000 },
  assignments: { userField: 'assigneeId', isNested: true },
  messages: { userField: 'authorId', pageSize: 1000, isNested: true },
};

const getSource = (collection) => ({ ...DEFAULT_SOURCE, ...SOURCES_BY_COLLECTION[collection] });

function isCursorInCollection({ collection, cursor }) {
  const parentPattern = getSource(collection).isNested ? `proposals/${ID_PATTERN}/` : '';
  return !cursor || new RegExp(`^${parentPattern}${collection}/${ID_PATTERN}$`).test(cursor);
}

export const EXPORT_SCHEMA = v.pipe(
  v.object({ collection: v.picklist(EXPORTED_COLLECTIONS), cursor: v.nullish(v.string()) }),
  v.check(isCursorInCollection),
);

const isUndeleted = (document) => !document.deleted;

function removeMetadata({ stamps, deleted, formatVersion, searchTokens, documentJson, ...fields }) {
  return documentJson ? { ...fields, document: JSON.parse(documentJson) } : fields;
}

async function embedSubcollections(document, subcollections) {
  async function readEntry(name) {
    const children = await readCollection({ path: `${document.path}/${name}` });
    return [name, children.filter(isUndeleted).map(removeMetadata)];
  }
  const entries = await Promise.all(subcollections.map(readEntry));
  return { ...removeMetadata(document), ...Object.fromEntries(entries) };
}

/** Returns the leading `documents`, up to and including the one that exceeds MAX_PAGE_BYTES. */
function truncatePage(documents) {
  let byteCount = 0;
  return documents.filter((document) => {
    const hasCapacity = byteCount < MAX_PAGE_BYTES;
    byteCount += Buffer.byteLength(JSON.stringify(document));
    return hasCapacity;
  });
}

/** Resolves to { documents, nextCursor }. `nextCursor` is null on the last page. */
export async function exportAccountData({ collection, cursor }, { caller }) {
  const { userField, pageSize, subcollections, isNested } = getSource(collection);
  const results = await readCollection({
    [isNested ? 'collectionGroup' : 'path']: collection,
    where: [[userField, '==', caller.userId]],
    startAfterPath: cursor,
    limit: pageSize,
  });
  const allDocuments = await Promise.all(
    results.filter(isUndeleted).map((document) => embedSubcollections(document, subcollections)),
  );

  const documents = truncatePage(allDocuments);
  if (documents.length < allDocuments.length) {
    return { documents, nextCursor: documents.at(-1).path };
  }
  return { documents, nextCursor: results.length === pageSize ? results.at(-1).path : null };
}
