// The stages of an opportunity and its dated stage history.

export const STAGE_LABELS = {
  offered: 'Offered',
  declined: 'Declined',
  new: 'New',
  in_progress: 'In progress',
  sent: 'Sent',
  won: 'Won',
  lost: 'Lost',
};

export const OFFER_STAGES = ['offered', 'declined'];
export const OPEN_STAGES = ['new', 'in_progress', 'sent'];
export const CLOSED_STAGES = ['won', 'lost'];

/** Returns whether `userId` owns the opportunity and has not offered it to someone else. */
export function isOwnWork({ ownerId, stage }, userId) {
  return ownerId === userId && !OFFER_STAGES.includes(stage);
}

/** Returns the stage to which a won or lost opportunity returns: the furthest open one reached. */
export function getReopenedStage({ firstSentAt, stageHistory }) {
  if (firstSentAt) return 'sent';
  return stageHistory.some(({ stage }) => stage === 'in_progress') ? 'in_progress' : 'new';
}

/** Returns the fields that move `opportunity` to `stage` at the instant `now`. */
export function buildStageChange(opportunity, stage, now) {
  const history = opportunity.stageHistory ?? [];
  // A clock that is behind must not sort this entry before the ones it follows.
  const changedAt = Math.max(now, (history.at(-1)?.changedAt ?? 0) + 1);
  return { stage, stageHistory: [...history, { stage, changedAt }], updatedAt: now };
}

/**
 * Returns `stageHistory`, newest entry first. An offered job's history starts at its first offer,
 * since the 'new' of its creation would read as an acceptance.
 */
export function listVisibleStageChanges(stageHistory) {
  const firstOfferIndex = stageHistory.findIndex(({ stage }) => stage === 'offered');
  return stageHistory.slice(Math.max(firstOfferIndex, 0)).reverse();
}

/** Returns the union of two stage histories, oldest entry first. */
export function mergeStageHistories(firstHistory, secondHistory) {
  const entriesByKey = new Map(
    [...firstHistory, ...secondHistory].map((entry) => [
      `${entry.changedAt} ${entry.stage}`,
      entry,
    ]),
  );
  return [...entriesByKey.values()].sort(
    (left, right) => left.changedAt - right.changedAt || left.stage.localeCompare(right.stage),
  );
}
