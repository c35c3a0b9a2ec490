// Activates the invites that were sent to an address before it had a verified account.

import * as v from 'valibot';

import { loadAccount } from '../shared/access.js';
import { readCollection, runTransaction, writeDocument } from '../shared/documents.js';
import { createRefusal } from '../shared/refusals.js';
import { claimAssignment } from './assignments.js';
import { claimOffer } from './offers.js';
import { claimInvitation } from './teamInvitations.js';

// Each does nothing if its invite has since been withdrawn, revoked or cancelled.
const CLAIM_HANDLERS = { assignment: claimAssignment, offer: claimOffer, team: claimInvitation };

export const CLAIM_INVITES_SCHEMA = v.object({});

export async function claimInvites(input, { caller }) {
  if (!caller.isVerified) {
    throw createRefusal('failed-precondition', 'Verify your e-mail address first.', 'unverified');
  }
  const { user } = await loadAccount(caller.userId);
  const where = [
    ['email', '==', caller.email],
    ['recipientId', '==', null],
  ];
  for (const invite of await readCollection({ path: 'invites', where })) {
    await runTransaction(async (transaction) => {
      await CLAIM_HANDLERS[invite.kind](transaction, invite, user.id);
      writeDocument(transaction, invite.path, { recipientId: user.id });
    });
  }
  return {};
}
