// Invites by e-mail address, on which offers, assignments and team invitations are built.
//
// An invite is { kind, targetId, email, requestId }. Its record in `invites` makes a repeated
// request harmless. While `recipientId` is null, the record waits for a verified sign-in.

import { createHash } from 'node:crypto';

import { getUserPath } from '../../lib/documentPaths.js';
import { getAdminAuth } from '../shared/admin.js';
import { readDocument, runTransaction, writeDocument } from '../shared/documents.js';
import { sendMail } from '../shared/mail.js';
import { sendPush } from '../shared/push.js';
import { consumeMailQuota } from '../shared/rateLimits.js';
import { createRefusal } from '../shared/refusals.js';
import { buildAppUrl } from '../shared/settings.js';

export function getInviteId({ kind, targetId, email }) {
  return createHash('sha256').update(`${kind}/${targetId}/${email}`).digest('hex');
}

export function getInvitePath(invite) {
  return `invites/${getInviteId(invite)}`;
}

export function requireOtherAddress(email, caller) {
  if (email !== caller.email) return;
  throw createRefusal('invalid-argument', `${email} is your own address.`, 'own-address');
}

export async function isInviteSent(invite, transaction) {
  const record = await readDocument(getInvitePath(invite), transaction);
  return record?.requestId === invite.requestId;
}

/** Resolves to the id of the user who has verified `email` and has an account, or to null. */
async function findVerifiedUserId(email) {
  const { users } = await getAdminAuth().getUsers([{ email }]);
  if (!users[0]?.emailVerified) return null;
  const user = await readDocument(getUserPath(users[0].uid));
  return user?.id ?? null;
}

async function buildMailAction({ email, recipientId, path }) {
  if (recipientId) return { label: 'Open in Miterline', url: buildAppUrl(path) };
  const continueUrl = buildAppUrl(`/sign-in-link?next=${encodeURIComponent(path)}`);
  const settings = { url: continueUrl, handleCodeInApp: true };
  const url = await getAdminAuth().generateSignInWithEmailLink(email, settings);
  return { label: 'Sign in to Miterline', url };
}

async function sendInviteMail({ email }, { account, notice, recipientId }) {
  const { user } = account;
  await consumeMailQuota(account);
  await sendMail({
    to: email,
    subject: notice.title,
    fromName: `${user.name} via Miterline`,
    replyTo: { name: user.name, address: user.email },
    content: {
      heading: notice.title,
      paragraphs: [notice.body],
      facts: notice.facts,
      action: await buildMailAction({ email, recipientId, path: notice.path }),
      footnote: `Sign in as ${email}. Answering is free.`,
    },
  });
}

/** Records `mailRequestId` on the invite. Resolves to the value that it replaces. */
function swapMailRequestId(invite, mailRequestId) {
  return runTransaction(async (transaction) => {
    const record = await readDocument(getInvitePath(invite), transaction);
    writeDocument(transaction, getInvitePath(invite), { mailRequestId });
    return record?.mailRequestId;
  });
}

async function sendInviteMailOnce(invite, options) {
  if ((await swapMailRequestId(invite, invite.requestId)) === invite.requestId) return;
  try {
    await sendInviteMail(invite, options);
  } catch (error) {
    // The mail may have arrived, so the invite that it announces must exist.
    if (error.details?.reason === 'mail-unconfirmed') return;
    await swapMailRequestId(invite, null);
    throw error;
  }
}

/**
 * Mails `notice` ({ title, body, facts, path }) from `account`, runs
 * `applyInvite(transaction, recipientId)`, then pushes the notice. `recipientId` is null for an
 * unknown or unverified address. The mail goes first, so a refused mail changes nothing.
 */
export async function sendInvite(invite, { account, services, notice, applyInvite }) {
  const recipientId = await findVerifiedUserId(invite.email);
  await sendInviteMailOnce(invite, { account, notice, recipientId });

  const isApplied = await runTransaction(async (transaction) => {
    if (await isInviteSent(invite, transaction)) return false;
    await applyInvite(transaction, recipientId);
    writeDocument(transaction, getInvitePath(invite), {
      ...invite,
      recipientId,
      inviterId: account.user.id,
      inviterName: account.user.name,
    });
    return true;
  });

  const { title, body, path } = notice;
  if (isApplied && recipientId) await sendPush(services, recipientId, { title, body, path });
}
