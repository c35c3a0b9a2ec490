// Offers of an opportunity to a contractor: making, accepting, declining and withdrawing one.

import { getDetailsPath, getOfferPath, getOpportunityPath } from '../../lib/documentPaths.js';
import { buildStageChange } from '../../lib/stages.js';
import { loadAccount, loadOwnedDocument } from '../shared/access.js';
import {
  deleteDocument,
  readCollection,
  readDocument,
  runTransaction,
  writeDocument,
  writeStampedDocument,
} from '../shared/documents.js';
import { sendPush } from '../shared/push.js';
import { createRefusal } from '../shared/refusals.js';
import { isInviteSent, requireOtherAddress, sendInvite } from './invites.js';
import { buildOfferAnswerNotice, buildOfferNotice } from './notices.js';

const WITHDRAWABLE_STAGES = ['offered', 'declined'];

function pickContact(source) {
  const { clientEmail = '', clientPhone = '', notes = '' } = source ?? {};
  return { clientEmail, clientPhone, notes };
}

function writeStage(transaction, opportunity, stage, fields) {
  writeStampedDocument(transaction, getOpportunityPath(opportunity.id), opportunity, {
    ...buildStageChange(opportunity, stage, Date.now()),
    ...fields,
  });
}

async function loadOfferableOpportunity(opportunityId, userId, transaction) {
  const path = getOpportunityPath(opportunityId);
  const opportunity = await loadOwnedDocument(path, userId, transaction);
  if (opportunity.stage === 'offered') {
    const message = `This is already offered to ${opportunity.offeredToEmail}. Withdraw that offer first.`;
    throw createRefusal('failed-precondition', message, 'already-offered');
  }
  if (opportunity.referrerId && opportunity.referrerId !== userId) {
    const message = `${opportunity.referrerName} referred this job to you, so it can’t be passed on.`;
    throw createRefusal('failed-precondition', message, 'already-referred');
  }
  const query = { path: 'proposals', where: [['opportunityId', '==', opportunityId]] };
  if ((await readCollection(query, transaction)).some((proposal) => !proposal.deleted)) {
    const message = 'Only an opportunity without proposals can be offered.';
    throw createRefusal('failed-precondition', message, 'has-proposals');
  }
  return opportunity;
}

export async function makeOffer({ opportunityId, email, requestId }, { caller, services }) {
  const invite = { kind: 'offer', targetId: opportunityId, email, requestId };
  // By the time of a repeat, the opportunity is offered or has a new owner.
  if (await isInviteSent(invite)) return;
  requireOtherAddress(email, caller);
  const account = await loadAccount(caller.userId);
  const opportunity = await loadOfferableOpportunity(opportunityId, caller.userId);

  async function applyInvite(transaction, recipientId) {
    const current = await loadOfferableOpportunity(opportunityId, caller.userId, transaction);
    const details = await readDocument(getDetailsPath(opportunityId), transaction);
    writeDocument(transaction, getOfferPath(opportunityId), pickContact(details));
    writeStage(transaction, current, 'offered', {
      referrerId: caller.userId,
      referrerName: account.user.name,
      offeredTo: recipientId,
      offeredToEmail: email,
    });
  }
  const notice = buildOfferNotice(account, opportunity);
  await sendInvite(invite, { account, services, notice, applyInvite });
}

export async function claimOffer(transaction, { targetId, email }, userId) {
  const path = getOpportunityPath(targetId);
  const opportunity = await readDocument(path, transaction);
  if (opportunity?.stage !== 'offered' || opportunity.offeredToEmail !== email) return;
  writeStampedDocument(transaction, path, opportunity, { offeredTo: userId });
}

/** Returns how `caller` has already answered the offer: 'accepted', 'declined' or null. */
function getRecordedOutcome(opportunity, caller) {
  if (!caller.isVerified || opportunity?.offeredToEmail !== caller.email) return null;
  if (opportunity.stage === 'declined') return 'declined';
  return opportunity.ownerId === caller.userId ? 'accepted' : null;
}

async function answerOffer({ opportunityId, outcome, applyAnswer }, { caller, services }) {
  const answered = await runTransaction(async (transaction) => {
    const opportunity = await readDocument(getOpportunityPath(opportunityId), transaction);
    if (opportunity?.stage !== 'offered' || opportunity.offeredTo !== caller.userId) {
      if (getRecordedOutcome(opportunity, caller) === outcome) return null;
      throw createRefusal('failed-precondition', 'This offer is no longer open.', 'offer-closed');
    }
    const account = await loadAccount(caller.userId, transaction);
    await applyAnswer(transaction, opportunity, account);
    return { account, opportunity };
  });
  if (!answered) return;

  const notice = buildOfferAnswerNotice(answered.account, answered.opportunity, outcome);
  await sendPush(services, answered.opportunity.referrerId, notice);
}

async function copyOfferToDetails(transaction, opportunityId) {
  const offer = await readDocument(getOfferPath(opportunityId), transaction);
  const details = await readDocument(getDetailsPath(opportunityId), transaction);
  writeStampedDocument(transaction, getDetailsPath(opportunityId), details, pickContact(offer));
}

function buildOwnership(user) {
  return { ownerId: user.id, ownerName: user.name, ownerCompanyId: user.companyId };
}

async function applyAcceptance(transaction, opportunity, { user }) {
  await copyOfferToDetails(transaction, opportunity.id);
  writeStage(transaction, opportunity, 'new', { ...buildOwnership(user), offeredTo: null });
}

function applyDecline(transaction, opportunity) {
  writeStage(transaction, opportunity, 'declined', { offeredTo: null });
}

export function acceptOffer({ opportunityId }, context) {
  return answerOffer({ opportunityId, outcome: 'accepted', applyAnswer: applyAcceptance }, context);
}

export function declineOffer({ opportunityId }, context) {
  return answerOffer({ opportunityId, outcome: 'declined', applyAnswer: applyDecline }, context);
}

/** Makes an offered or declined opportunity an ordinary new one of its owner. */
export function withdrawOffer({ opportunityId }, { caller }) {
  const path = getOpportunityPath(opportunityId);
  return runTransaction(async (transaction) => {
    const opportunity = await loadOwnedDocument(path, caller.userId, transaction);
    if (!WITHDRAWABLE_STAGES.includes(opportunity.stage)) return;
    deleteDocument(transaction, getOfferPath(opportunityId));
    writeStage(transaction, opportunity, 'new', {
      referrerId: null,
      referrerName: null,
      offeredTo: null,
      offeredToEmail: null,
    });
  });
}

/** Gives an accepted opportunity back to the user `referrer`, declined and as they offered it. */
export function returnAcceptedOffer(opportunityId, referrer) {
  return runTransaction(async (transaction) => {
    const opportunity = await readDocument(getOpportunityPath(opportunityId), transaction);
    await copyOfferToDetails(transaction, opportunityId);
    writeStage(transaction, opportunity, 'declined', {
      ...buildOwnership(referrer),
      assigneeIds: [],
    });
  });
}
