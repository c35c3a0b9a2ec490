// Deletes a user's proposals, opportunities and library, and returns referred jobs to referrers.

import { splitIntoChunks } from '../../lib/collections.js';
import { getUserPath } from '../../lib/documentPaths.js';
import { LIBRARY_COLLECTIONS } from '../../lib/library/collections.js';
import { getDatabase } from '../shared/admin.js';
import { deleteInBatches } from '../shared/batches.js';
import { readCollection, readDocument } from '../shared/documents.js';
import { queueMediaRemoval } from '../shared/mediaRemoval.js';
import { returnAcceptedOffer } from '../team/offers.js';
import { readByField, readChildren, readInvites } from './queries.js';

const MAX_CONCURRENT_DELETION_COUNT = 10;

async function deleteWithMedia(documents, userId) {
  const batch = getDatabase().batch();
  queueMediaRemoval(batch, documents, userId);
  await batch.commit();
  await deleteInBatches(documents);
}

// The parent is deleted last, so that a repeat finds what an interrupted run left under it.
async function deleteWithChildren(document, dependents) {
  const children = await readChildren(document.path);
  await deleteWithMedia([...dependents, ...children, document], document.ownerId);
}

async function deleteProposal(proposal) {
  const links = await readByField('links', 'proposalId', proposal.id);
  const invites = await readInvites('assignment', proposal.id);
  await deleteWithChildren(proposal, [...links, ...invites]);
}

async function returnToReferrer({ id, path, ownerId, createdBy }, referrer) {
  const attachments = await readCollection({ path: `${path}/attachments` });
  const grants = await readCollection({ path: `${path}/grants` });
  const isAddedAfterOffer = ({ uploadedBy }) => ![createdBy, referrer.id].includes(uploadedBy);
  await deleteWithMedia([...attachments.filter(isAddedAfterOffer), ...grants], ownerId);
  await returnAcceptedOffer(id, referrer);
}

async function deleteOpportunity(opportunity) {
  const { id, ownerId, referrerId, deleted } = opportunity;
  const isReferred = Boolean(referrerId) && referrerId !== ownerId && !deleted;
  const referrer = isReferred ? await readDocument(getUserPath(referrerId)) : null;
  if (referrer) await returnToReferrer(opportunity, referrer);
  else await deleteWithChildren(opportunity, await readInvites('offer', id));
}

async function deleteOwnedDocuments(path, userId, deleteOne) {
  const documents = await readByField(path, 'ownerId', userId);
  for (const chunk of splitIntoChunks(documents, MAX_CONCURRENT_DELETION_COUNT)) {
    await Promise.all(chunk.map(deleteOne));
  }
}

export async function deleteOwnedWork(userId) {
  await deleteOwnedDocuments('proposals', userId, deleteProposal);
  await deleteOwnedDocuments('opportunities', userId, deleteOpportunity);
  for (const path of LIBRARY_COLLECTIONS) {
    await deleteWithMedia(await readByField(path, 'ownerId', userId), userId);
  }
}
