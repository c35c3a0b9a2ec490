// Deletes the caller's account. Every step is idempotent, so a repeat completes an interrupted run.

import { getUserPath } from '../../lib/documentPaths.js';
import { createDeletionSchema } from '../../lib/schemas/account.js';
import { isInProgress } from '../sending/sendRecords.js';
import { getAdminAuth } from '../shared/admin.js';
import { deleteInBatches } from '../shared/batches.js';
import { readDocument, runTransaction, writeDocument } from '../shared/documents.js';
import { queueMediaRemoval, removeQueuedMedia } from '../shared/mediaRemoval.js';
import { parseInput } from '../shared/refusals.js';
import { deleteOwnedWork } from './ownedWork.js';
import { readByField, readChildren } from './queries.js';
import { closeOpenRequests, closeOwnTeam, leaveOtherTeams } from './teamRelations.js';

// A send in progress may be of a proposal that has passed to the team, and needs its record to end.
async function deleteSendRecords(userId) {
  const records = await readByField('sends', 'userId', userId);
  await deleteInBatches(records.filter((record) => !isInProgress(record)));
}

// The company is deleted after the files, so its reference to the logo is cleared first.
function queueLogoRemoval(company) {
  return runTransaction(async (transaction) => {
    queueMediaRemoval(transaction, [company], company.ownerId);
    writeDocument(transaction, company.path, { logo: null });
  });
}

// The user can sign in and try again until the last batch, after which their devices sign out.
async function deleteProfile(userId, company) {
  const userPath = getUserPath(userId);
  await deleteInBatches(await readChildren(userPath));
  const receipts = await readByField('receipts', 'companyId', company.id);
  const companyChildren = await readChildren(company.path);
  await deleteInBatches([...receipts, ...companyChildren, company, { path: userPath }]);
}

async function deleteUserData(user, context) {
  const [company] = await readByField('companies', 'ownerId', user.id);
  await leaveOtherTeams(user, company.id, context);
  await closeOwnTeam(company);
  await closeOpenRequests(context);
  await deleteOwnedWork(user.id);
  await deleteSendRecords(user.id);
  await queueLogoRemoval(company);
  await removeQueuedMedia(context.services, user.id);
  await deleteProfile(user.id, company);
}

async function deleteAuthUser(userId) {
  try {
    await getAdminAuth().deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** `input.email` is the confirmation. The account that is deleted is always the caller's. */
export async function deleteAccount(input, context) {
  const { userId, email } = context.caller;
  parseInput(createDeletionSchema(email), input);
  const user = await readDocument(getUserPath(userId));
  if (user) await deleteUserData(user, context);
  await deleteAuthUser(userId);
}
