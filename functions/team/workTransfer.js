// Divides a departing member's documents. Those made for the team carry its company id, and pass
// to the company's owner. Those from before stay theirs. A proposal follows its opportunity.

import { getAssignmentPath, getProposalPath } from '../../lib/documentPaths.js';
import { LIBRARY_COLLECTIONS } from '../../lib/library/collections.js';
import { loadAccount } from '../shared/access.js';
import { updateInBatches } from '../shared/batches.js';
import { readCollection, readDocument, runTransaction } from '../shared/documents.js';
import { readAssignments, saveAssignment } from './assignmentStore.js';
import { buildOwnerFields } from './ownerFields.js';
import { unshareProducts } from './shareProducts.js';

function readOwnedDocuments(path, userId, filter) {
  return readCollection({ path, where: [['ownerId', '==', userId], filter] });
}

async function transferLibrary({ userId, company }) {
  const byCompany = ['companyId', '==', company.id];
  const products = await readOwnedDocuments('products', userId, byCompany);
  await unshareProducts(
    products.filter((product) => product.originCompanyId),
    company,
  );

  for (const path of LIBRARY_COLLECTIONS) {
    const items = await readOwnedDocuments(path, userId, byCompany);
    await updateInBatches(items, () => ({ ownerId: company.ownerId, updatedAt: Date.now() }));
  }
}

export function revokeUserAssignment(proposalId, userId) {
  return runTransaction(async (transaction) => {
    const assignment = await readDocument(getAssignmentPath(proposalId, userId), transaction);
    if (!assignment) return;
    const proposal = await readDocument(getProposalPath(proposalId), transaction);
    await saveAssignment(transaction, proposal, { ...assignment, status: 'revoked' });
  });
}

async function transferProposal(proposal, ownerAccount) {
  const ownerId = ownerAccount.user.id;
  const versions = await readCollection({ path: `${proposal.path}/versions` });
  await updateInBatches(await readAssignments(proposal.id), () => buildOwnerFields(ownerAccount));
  await updateInBatches([...versions, proposal], () => ({ ownerId }));
}

async function transferOpportunity(opportunity, ownerAccount) {
  const { id: ownerId, name: ownerName } = ownerAccount.user;
  const byOpportunity = ['opportunityId', '==', opportunity.id];
  const proposals = await readOwnedDocuments('proposals', opportunity.ownerId, byOpportunity);
  // Nobody is assigned to their own proposal. Revoking recomputes the grants, which needs the
  // proposals and the opportunity under one owner.
  for (const proposal of proposals) await revokeUserAssignment(proposal.id, ownerId);
  for (const proposal of proposals) await transferProposal(proposal, ownerAccount);

  // An offer that nobody has accepted is still its referrer's, so that role passes on too.
  const isOwnOffer = opportunity.referrerId === opportunity.ownerId;
  const referrerFields = isOwnOffer ? { referrerId: ownerId, referrerName: ownerName } : {};
  await updateInBatches([opportunity], () => ({ ownerId, ownerName, ...referrerFields }));
}

export async function transferTeamWork({ userId, company, ownCompanyId }) {
  await transferLibrary({ userId, company });

  const ownerAccount = await loadAccount(company.ownerId);
  const byOwnerCompany = ['ownerCompanyId', '==', company.id];
  for (const opportunity of await readOwnedDocuments('opportunities', userId, byOwnerCompany)) {
    await transferOpportunity(opportunity, ownerAccount);
  }

  const byCompany = ['companyId', '==', company.id];
  const retainedProposals = await readOwnedDocuments('proposals', userId, byCompany);
  await updateInBatches(retainedProposals, () => ({ companyId: ownCompanyId }));
}

/** For a `company` that is closing: all of the member's documents move to their own company. */
export async function retainTeamWork({ userId, company, ownCompanyId }) {
  const byCompany = ['companyId', '==', company.id];
  const products = await readOwnedDocuments('products', userId, byCompany);
  const sharedProducts = products.filter((product) => product.shared);
  await unshareProducts(sharedProducts, company);

  for (const path of [...LIBRARY_COLLECTIONS, 'proposals']) {
    const documents = await readOwnedDocuments(path, userId, byCompany);
    await updateInBatches(documents, () => ({ companyId: ownCompanyId }));
  }
  const byOwnerCompany = ['ownerCompanyId', '==', company.id];
  const opportunities = await readOwnedDocuments('opportunities', userId, byOwnerCompany);
  await updateInBatches(opportunities, () => ({ ownerCompanyId: ownCompanyId }));
}
