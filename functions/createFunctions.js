// Wires each handler to its trigger.

import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';

import { EMAIL_FORM_SCHEMA } from '../lib/schemas/account.js';
import {
  ASSIGNMENT_ACTION_SCHEMA,
  OFFER_ACTION_SCHEMA,
  SHARE_PRODUCTS_SCHEMA,
  TEAM_ACTION_SCHEMA,
} from '../lib/schemas/team.js';
import { createAccount, NEW_ACCOUNT_SCHEMA } from './account.js';
import { deleteAccount } from './accountDeletion/deleteAccount.js';
import { EXPORT_SCHEMA, exportAccountData } from './accountExport.js';
import { serveHomeownerPage } from './closing/homeownerPage.js';
import { deliverSignedCopy, getSignedCopyPath } from './closing/signedCopy.js';
import { updateVersion, VERSION_ACTION_SCHEMA } from './closing/updateVersion.js';
import { handleMessageCreate } from './messages.js';
import { RECEIPT_SCHEMA, redeemReceipt } from './plan.js';
import { PRINT_SCHEMA, printProposal } from './printing/printProposal.js';
import { checkMediaUse, MEDIA_USE_SCHEMA } from './sending/checkMediaUse.js';
import { SEND_SCHEMA, sendProposal } from './sending/sendProposal.js';
import { SEND_TIMEOUT_SECONDS } from './sending/sendRecords.js';
import { createCallableFactory } from './shared/callable.js';
import { updateAssignment, updateOffer, updateTeam } from './team/actions.js';
import { handleProposalUpdate } from './team/assignmentStore.js';
import { CLAIM_INVITES_SCHEMA, claimInvites } from './team/claimInvites.js';
import { handleUserUpdate } from './team/members.js';
import { shareProducts } from './team/shareProducts.js';

// These functions run Chromium or hold whole PDFs in memory.
const PDF_OPTIONS = { memory: '2GiB', concurrency: 4, timeoutSeconds: SEND_TIMEOUT_SECONDS };

/** `services` is { push, media, receiptVerifier }. A build may lack any of them. */
export function createFunctions(services) {
  const createCallable = createCallableFactory(services);

  return {
    createAccount: createCallable(NEW_ACCOUNT_SCHEMA, createAccount),
    exportAccountData: createCallable(EXPORT_SCHEMA, exportAccountData, { memory: '1GiB' }),
    deleteAccount: createCallable(EMAIL_FORM_SCHEMA, deleteAccount, {
      memory: '1GiB',
      timeoutSeconds: 540,
    }),
    redeemReceipt: createCallable(RECEIPT_SCHEMA, redeemReceipt),
    printProposal: createCallable(PRINT_SCHEMA, printProposal, PDF_OPTIONS),
    sendProposal: createCallable(SEND_SCHEMA, sendProposal, PDF_OPTIONS),
    checkMediaUse: createCallable(MEDIA_USE_SCHEMA, checkMediaUse),

    updateVersion: createCallable(VERSION_ACTION_SCHEMA, updateVersion),
    homeownerPage: onRequest({ memory: '1GiB' }, (request, response) =>
      serveHomeownerPage(request, response, services),
    ),
    deliverSignedCopy: onDocumentCreated(
      {
        ...PDF_OPTIONS,
        document: getSignedCopyPath('{proposalId}', '{versionNumber}'),
        retry: true,
      },
      ({ params }) => deliverSignedCopy(params, services),
    ),

    updateOffer: createCallable(OFFER_ACTION_SCHEMA, updateOffer),
    updateAssignment: createCallable(ASSIGNMENT_ACTION_SCHEMA, updateAssignment),
    updateTeam: createCallable(TEAM_ACTION_SCHEMA, updateTeam, { timeoutSeconds: 300 }),
    claimInvites: createCallable(CLAIM_INVITES_SCHEMA, claimInvites),
    shareProducts: createCallable(SHARE_PRODUCTS_SCHEMA, shareProducts, {
      memory: '1GiB',
      timeoutSeconds: 300,
    }),
    handleProposalUpdate: onDocumentUpdated('proposals/{proposalId}', handleProposalUpdate),
    handleUserUpdate: onDocumentUpdated('users/{userId}', handleUserUpdate),
    handleMessageCreate: onDocumentCreated('proposals/{proposalId}/messages/{messageId}', (event) =>
      handleMessageCreate(event, services),
    ),
  };
}
