// Compares the bids for the same work, and awards one into the owner's costs.

import { dequal } from 'dequal';

import { collectIds, findById, groupByField } from '../collections.js';
import { compareAmounts, subtractAmounts } from '../money.js';
import { AWARD_ID_PREFIX } from '../pricing/worksheet.js';
import { buildDeletion } from '../scope/changes.js';
import { describeSections, hashAssignedScope, selectSections } from './assignedScope.js';
import { isLive } from './assignments.js';

const PRICED_PURPOSES = ['bid', 'estimate'];

const getAwardId = (assignment) => `${AWARD_ID_PREFIX}${assignment.id}`;

// A bid, and so its award, stays in the comparison after its author is assigned for other work.
function restorePricedPurpose(assignment) {
  const purpose = PRICED_PURPOSES.find((candidate) => assignment.retainedBids?.[candidate]);
  if (!purpose || PRICED_PURPOSES.includes(assignment.purpose)) return assignment;
  const status = isLive(assignment) ? 'submitted' : assignment.status;
  return { ...assignment, purpose, status, bid: assignment.retainedBids[purpose] };
}

function buildEntry(assignment, workingCopy) {
  const { bid, purpose } = assignment;
  // A bid stays tied to the sections that it priced, even if the assignment later names others.
  const { sectionIds } = bid ?? assignment;
  return {
    assignment,
    sectionIds,
    comparisonId: [purpose, ...[...sectionIds].sort()].join(),
    amount: bid?.amount ?? null,
    awardedAmount: findById(workingCopy.costs, getAwardId(assignment))?.amount ?? null,
    isScopeChanged: hasScopeChanged(assignment, workingCopy),
  };
}

function buildComparison(id, entries, workingCopy) {
  const pricedEntries = entries
    .filter(({ amount }) => amount !== null)
    .sort((left, right) => compareAmounts(left.amount, right.amount));
  const addDifference = (entry) => {
    const isComparable = entry.amount !== null && pricedEntries.length > 1;
    const difference = isComparable ? subtractAmounts(entry.amount, pricedEntries[0].amount) : null;
    return { ...entry, difference };
  };
  const outstandingEntries = entries.filter(({ amount }) => amount === null);
  return {
    id,
    purpose: entries[0].assignment.purpose,
    title: describeSections(workingCopy, entries[0].sectionIds),
    submittedCount: pricedEntries.length,
    entries: [...pricedEntries, ...outstandingEntries].map(addDifference),
  };
}

/** A bid made without access to the scope has no hash, and is never flagged. */
export function hasScopeChanged({ bid, sectionIds }, workingCopy) {
  return Boolean(bid?.scopeHash) && bid.scopeHash !== hashAssignedScope(workingCopy, sectionIds);
}

/**
 * Returns one comparison for each purpose and set of sections. Its `entries` run from the lowest
 * amount to those still outstanding, and have their `difference` from the lowest.
 */
export function compareBids(assignments, workingCopy) {
  const entries = assignments
    .map(restorePricedPurpose)
    .filter(({ purpose }) => PRICED_PURPOSES.includes(purpose))
    .map((assignment) => buildEntry(assignment, workingCopy))
    .filter(({ assignment, awardedAmount }) => isLive(assignment) || awardedAmount !== null);
  return [...groupByField(entries, 'comparisonId')].map(([id, comparedEntries]) =>
    buildComparison(id, comparedEntries, workingCopy),
  );
}

export function removeAward({ assignment }) {
  return [buildDeletion('costs', getAwardId(assignment))];
}

/** Returns the changes that award `entry`, in place of any other award for the same sections. */
export function awardBid(workingCopy, { assignment, amount, sectionIds }) {
  const id = getAwardId(assignment);
  const fields = { kind: 'bid', amount, label: assignment.assigneeName, sectionIds };
  const collectSectionIds = (award) =>
    collectIds(selectSections(workingCopy, award.sectionIds).sections);
  const replacedAwards = workingCopy.costs
    .filter((cost) => cost.kind === 'bid' && cost.id !== id)
    .filter((award) => dequal(collectSectionIds(award), collectSectionIds(fields)));
  return [
    ...replacedAwards.map((award) => buildDeletion('costs', award.id)),
    { collection: 'costs', id, fields },
  ];
}
