// Wires each handler to its trigger.

import { createAccount, NEW_ACCOUNT_SCHEMA } from './account.js';
import { RECEIPT_SCHEMA, redeemReceipt } from './plan.js';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import {
  ASSIGNMENT_ACTION_SCHEMA,
  OFFER_ACTION_SCHEMA,
  SHARE_PRODUCTS_SCHEMA,
  TEAM_ACTION_SCHEMA,
} from '../lib/schemas/team.js';
import { checkMediaUse, MEDIA_USE_SCHEMA } from './sending/checkMediaUse.js';
import { createCallableFactory } from './shared/callable.js';
import { updateAssignment, updateOffer, updateTeam } from './team/actions.js';
import { handleProposalUpdate } from './team/assignmentStore.js';
import { CLAIM_INVITES_SCHEMA, claimInvites } from './team/claimInvites.js';
import { shareProducts } from './team/shareProducts.js';

/** `services` is { push, media, receiptVerifier }. A build may lack any of them. */
export function createFunctions(services) {
  const createCallable = createCallableFactory(services);

  return {
    createAccount: createCallable(NEW_ACCOUNT_SCHEMA, createAccount),
    redeemReceipt: createCallable(RECEIPT_SCHEMA, redeemReceipt),
    checkMediaUse: createCallable(MEDIA_USE_SCHEMA, checkMediaUse),

    updateOffer: createCallable(OFFER_ACTION_SCHEMA, updateOffer),
    updateAssignment: createCallable(ASSIGNMENT_ACTION_SCHEMA, updateAssignment),
    updateTeam: createCallable(TEAM_ACTION_SCHEMA, updateTeam, { timeoutSeconds: 300 }),
    claimInvites: createCallable(CLAIM_INVITES_SCHEMA, claimInvites),
    shareProducts: createCallable(SHARE_PRODUCTS_SCHEMA, shareProducts),
    handleProposalUpdate: onDocumentUpdated('proposals/{proposalId}', handleProposalUpdate),
  };
}
