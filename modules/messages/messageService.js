// Queries a thread's messages, and sends messages through the outbox.
//
// A message is a job and not an edit, because it can never be updated, must follow its attachment's
// upload, and when refused must fail alone without blocking the proposal's edits.

import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { getMessagesPath, getProposalPath } from '@lib/documentPaths';
import { FORMAT_VERSION } from '@lib/formatVersion';
import { getAccount } from '@modules/account';
import { UPLOAD_TIMEOUT_MS, uploadStagedFile } from '@modules/files';
import { getDatabase } from '@services/firebase';
import {
  attemptOperation,
  createId,
  defineJob,
  loadDocument,
  readDocument,
  RefusalError,
} from '@services/sync';

export const MESSAGE_JOB_TYPE = 'sendMessage';
export const MESSAGE_PAGE_SIZE = 25;

const WRITE_TIMEOUT_MS = 20_000;

export function createThreadQuery(proposalId, threadId, limit = MESSAGE_PAGE_SIZE) {
  return {
    path: getMessagesPath(proposalId),
    where: [
      ['thread', '==', threadId],
      ['deleted', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit,
  };
}

// The rules give no reason, but they refuse a proposal's owner only for their plan.
async function createRefusalError(proposalId, authorId) {
  const { document: proposal } = await loadDocument(getProposalPath(proposalId));
  return proposal?.ownerId === authorId
    ? new RefusalError('Your Pro plan has ended.', 'messages-locked')
    : new RefusalError('The owner’s Pro plan has ended, or you are no longer in this thread.');
}

async function createMessageOnce(proposalId, { id, ...fields }) {
  const path = `${getMessagesPath(proposalId)}/${id}`;
  const reference = doc(getDatabase(), path);
  const metadata = {
    createdAt: serverTimestamp(),
    deleted: false,
    stamps: {},
    formatVersion: FORMAT_VERSION,
  };
  const createMessageIfMissing = async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists()) transaction.set(reference, { ...fields, ...metadata });
  };

  try {
    // The outbox has its own backoff, so the SDK's is turned off.
    await runTransaction(getDatabase(), createMessageIfMissing, { maxAttempts: 1 });
  } catch (error) {
    // A create is also denied if another tab won the race, which the read below shows.
    if (error.code !== 'permission-denied') throw error;
    const { document: storedMessage } = await loadDocument(path);
    if (!storedMessage) throw await createRefusalError(proposalId, fields.authorId);
  }
  // The store must hold the message before its job ends, or it would leave the screen briefly.
  if (!readDocument(path)) await loadDocument(path);
}

async function deliverMessage({ proposalId, message }, { services, reportProgress }) {
  const attachment =
    message.attachment &&
    (await uploadStagedFile(message.attachment, 'message', services, reportProgress));

  // The job's own timeout allows for an upload, and is too long for a transaction that hangs.
  const writeMessage = () => createMessageOnce(proposalId, { ...message, attachment });
  const { status, failure } = await attemptOperation(writeMessage, WRITE_TIMEOUT_MS);
  if (status === 'failed') throw new RefusalError(failure.message, failure.reason);
  if (status === 'interrupted') throw new Error(`Write of message ${message.id} was interrupted.`);
}

const enqueueMessage = defineJob({
  type: MESSAGE_JOB_TYPE,
  run: deliverMessage,
  timeoutMs: UPLOAD_TIMEOUT_MS,
});

// Until its first assignment has reached the server, the proposal itself may not have either.
function listDependencies(proposalId) {
  const proposalPath = getProposalPath(proposalId);
  const isOnServer = Boolean(readDocument(proposalPath)?.assigneeIds);
  return [getMessagesPath(proposalId), ...(isOnServer ? [] : [proposalPath])];
}

/** Queues a message. `attachment` is a staged FileRef or null. */
export function sendMessage({ proposalId, thread, body, attachment }) {
  const { userId, user } = getAccount();
  const message = {
    id: createId(),
    authorId: userId,
    authorName: user.name,
    thread: thread.id,
    body,
    attachment,
    createdAt: Date.now(),
  };
  enqueueMessage({
    payload: { proposalId, message },
    label: `Message to ${thread.isPrivate ? thread.label : 'the team'}`,
    dependsOn: listDependencies(proposalId),
  });
}
