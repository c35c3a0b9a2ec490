// Arranges unsynced edits and jobs as the rows of the Sync screen, refused ones first.
//
// A row is { key } with a `heading`, a `job` or `edits`. `edits` is
// { path, rootPaths, failedRootPaths, failure, proposals }: the changes under the top-level
// document at `path` and, for an opportunity, under its `proposals`.

import { DELIVERY_STATES } from '@constants/deliveryStates';
import { groupByField } from '@lib/collections';
import { getOpportunityPath, getProposalPath } from '@lib/documentPaths';

function listEditRows(editGroups, storedProposals) {
  const groups = editGroups.map((group) => {
    // A proposal that is no longer cached has only the fields of its unsynced edits.
    const proposal = storedProposals.find(
      ({ id, opportunityId }) => opportunityId && getProposalPath(id) === group.rootPath,
    );
    const path = proposal ? getOpportunityPath(proposal.opportunityId) : group.rootPath;
    return { ...group, path, proposal };
  });

  return [...groupByField(groups, 'path')].map(([path, members]) => {
    const failedMembers = members.filter(({ failure }) => failure);
    const edits = {
      path,
      rootPaths: members.map(({ rootPath }) => rootPath),
      failedRootPaths: failedMembers.map(({ rootPath }) => rootPath),
      failure: failedMembers[0]?.failure ?? null,
      proposals: members.flatMap(({ proposal }) => proposal ?? []),
    };
    return { key: path, edits };
  });
}

function listJobRows(jobs, editGroups) {
  const isRefused = (path) => editGroups.some((group) => group.rootPath === path && group.failure);
  return jobs.map((job) => ({ key: job.id, job, isBlocked: job.dependsOn.some(isRefused) }));
}

function addHeading(heading, rows) {
  return rows.length > 0 ? [{ key: heading, heading }, ...rows] : [];
}

export function listQueueRows({ editGroups, jobs, storedProposals, isStalled }) {
  const rows = [...listEditRows(editGroups, storedProposals), ...listJobRows(jobs, editGroups)];
  const failedRows = rows.filter(({ job, edits }) => (job ?? edits).failure);
  const waitingRows = rows.filter((row) => !failedRows.includes(row));
  return [
    ...addHeading('Needs attention', failedRows),
    ...addHeading(isStalled ? DELIVERY_STATES.stalled.label : 'Syncing', waitingRows),
  ];
}
