// The queries behind the Pipeline's lists, counts, offers and follow-ups.

import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays } from '@lib/dates';
import { EXPIRING_DAY_COUNT, UNANSWERED_DAY_COUNT } from '@lib/pipeline/followUps';
import { CLOSED_STAGES, OFFER_STAGES, OPEN_STAGES } from '@lib/stages';

export const FIRST_PAGE_SIZE = 20;

const MAX_INCOMING_OFFER_COUNT = 10;
const MAX_FOLLOW_UP_COUNT_PER_KIND = 6;
const NOT_DELETED = ['deleted', '==', false];
const WORK_STAGES = [...OPEN_STAGES, ...CLOSED_STAGES];

export function listTabStages(tab) {
  return tab === 'offered' ? [...OFFER_STAGES, ...WORK_STAGES] : WORK_STAGES;
}

function createTabFilter(tab, { userId, company }) {
  const filtersByTab = {
    mine: ['ownerId', '==', userId],
    assigned: ['assigneeIds', 'array-contains', userId],
    offered: ['referrerId', '==', userId],
    company: ['ownerCompanyId', '==', company.id],
  };
  return filtersByTab[tab];
}

export function createListQuery(account, { tab, stage, searchToken, limit }) {
  const stages = stage ? [stage] : listTabStages(tab);
  const where = [createTabFilter(tab, account), NOT_DELETED, ['stage', 'in', stages]];
  // Firestore allows one array-contains filter in a query, and the Assigned tab already has one.
  if (searchToken && tab !== 'assigned')
    where.push(['searchTokens', 'array-contains', searchToken]);
  return { path: 'opportunities', where, orderBy: ['updatedAt', 'desc'], limit };
}

export function createIncomingOffersQuery(userId) {
  return {
    path: 'opportunities',
    where: [['offeredTo', '==', userId]],
    orderBy: ['updatedAt', 'desc'],
    limit: MAX_INCOMING_OFFER_COUNT,
  };
}

export function createAssignedProposalsQuery(userId, opportunityId) {
  return {
    path: 'proposals',
    where: [
      ['assigneeIds', 'array-contains', userId],
      ['opportunityId', '==', opportunityId],
    ],
  };
}

export function createFollowUpQueries(userId, today) {
  const createQuery = (filters, orderBy) => ({
    path: 'proposals',
    where: [['ownerId', '==', userId], NOT_DELETED, ...filters],
    orderBy,
    limit: MAX_FOLLOW_UP_COUNT_PER_KIND,
  });
  const isSent = ['status', '==', 'sent'];
  const sentBefore = parseISO(addCalendarDays(today, 1 - UNANSWERED_DAY_COUNT)).getTime();
  const expiresBefore = addCalendarDays(today, EXPIRING_DAY_COUNT + 1);

  return [
    createQuery([['nextBidDueAt', '<', today]], ['nextBidDueAt', 'desc']),
    createQuery(
      [isSent, ['sentValidUntil', '>=', today], ['sentValidUntil', '<', expiresBefore]],
      ['sentValidUntil', 'asc'],
    ),
    createQuery([isSent, ['sentAt', '<', sentBefore]], ['sentAt', 'desc']),
  ];
}
