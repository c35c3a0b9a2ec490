// The wording of team mails and pushes. None names another assignee or holds an amount.

import { formatLongDate } from '../../lib/dates.js';
import { formatProjectTypes } from '../../lib/projectTypes.js';
import { formatPerms, PURPOSE_PHRASES } from '../../lib/team/assignments.js';

function listFacts(valuesByLabel) {
  const facts = Object.entries(valuesByLabel).map(([label, value]) => ({ label, value }));
  return facts.filter(({ value }) => value);
}

export function buildOfferNotice({ user, company }, opportunity) {
  return {
    title: `${user.name} offered you a job`,
    body: 'See the client and the job, then accept or decline.',
    facts: listFacts({
      From: company.name,
      Project: formatProjectTypes(opportunity.projectTypes ?? []),
    }),
    path: '/pipeline',
  };
}

/** `outcome` is 'accepted' or 'declined'. */
export function buildOfferAnswerNotice({ user }, opportunity, outcome) {
  return {
    title: `${user.name} ${outcome} your offer`,
    body: opportunity.clientName,
    path: `/opportunities/${opportunity.id}/status`,
  };
}

export function buildAssignmentNotice({ user, company }, proposal, { purpose, perms, dueAt }) {
  return {
    title: `${user.name} asked you for ${PURPOSE_PHRASES[purpose]}`,
    body: `${company.name} has assigned you to “${proposal.title}”.`,
    facts: listFacts({
      Due: dueAt && formatLongDate(dueAt),
      'Shared with you': formatPerms(perms),
    }),
    path: `/proposals/${proposal.id}/assigned`,
  };
}

export function buildSubmissionNotice(proposal, { assigneeName, purpose }) {
  return {
    title: `${assigneeName} submitted ${PURPOSE_PHRASES[purpose]}`,
    body: proposal.title,
    path: `/proposals/${proposal.id}/bids`,
  };
}

export function buildTeamNotice({ user, company }) {
  return {
    title: `${user.name} invited you to join ${company.name}`,
    body: 'Open Team to accept or decline. What you already have in Miterline stays yours.',
    path: '/team',
  };
}
