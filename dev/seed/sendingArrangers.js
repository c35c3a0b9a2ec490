// Sends sample proposals through the functions' own code, for the seed and for tests.

import { randomUUID } from 'node:crypto';

import { reserveSend } from '../../functions/sending/reserveSend.js';
import { completeSend } from '../../functions/sending/sendRecords.js';
import { loadAccount } from '../../functions/shared/access.js';
import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { getToday } from '../../lib/dates.js';
import { buildProposalDocument } from '../../lib/document/buildDocument.js';
import { hashWorkingCopy } from '../../lib/document/draftState.js';
import {
  getAttachmentsPath,
  getDetailsPath,
  getOpportunityPath,
  getProposalPath,
  getVersionPath,
} from '../../lib/documentPaths.js';
import { assembleScope, CONTENT_COLLECTIONS } from '../../lib/scope/workingCopy.js';

export function loadLibraryItems(collection, ownerId) {
  return readCollection({ path: collection, where: [['ownerId', '==', ownerId]] });
}

export async function loadWorkingCopy(proposalPath) {
  const workingCopy = { proposal: await readDocument(proposalPath) };
  for (const name of CONTENT_COLLECTIONS) {
    const documents = await readCollection({ path: `${proposalPath}/${name}` });
    workingCopy[name] = documents.filter((document) => !document.deleted);
  }
  return { ...workingCopy, ...assembleScope(workingCopy) };
}

/** Resolves to the { document, contentHash } that the app would capture at the tap on Send. */
export async function captureDraft({ id, ownerId, opportunityId }) {
  const workingCopy = await loadWorkingCopy(getProposalPath(id));
  const versions = await readCollection({
    path: `${getProposalPath(id)}/versions`,
    orderBy: ['version', 'desc'],
  });
  const { user, company } = await loadAccount(ownerId);
  const document = buildProposalDocument({
    workingCopy,
    opportunity: await readDocument(getOpportunityPath(opportunityId)),
    details: await readDocument(getDetailsPath(opportunityId)),
    attachments: await readCollection({ path: getAttachmentsPath(opportunityId) }),
    company,
    sender: user,
    standardInfo: await loadLibraryItems('standardInfo', ownerId),
    previousVersion: versions[0],
    acceptedVersion: versions.find((version) => version.status === 'accepted'),
    today: getToday(),
  });
  return { document, contentHash: hashWorkingCopy(workingCopy) };
}

/** Freezes and counts the next version as e-mailed, with no mail or stored PDF. Resolves to it. */
export async function arrangeSentVersion(proposal) {
  const draft = await captureDraft(proposal);
  const mail = { recipient: draft.document.client.email };
  const input = { kind: 'email', sendId: randomUUID(), proposalId: proposal.id, mail, ...draft };
  const { record } = await reserveSend(input, await loadAccount(proposal.ownerId));
  await completeSend(record, 'sent');
  return readDocument(getVersionPath(proposal.id, record.versionNumber));
}
