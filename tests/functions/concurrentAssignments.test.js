// Assignments that change at the same time.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDocument } from '../../functions/shared/documents.js';
import { arrangeProposal, arrangeUser } from '../support/arrange.js';
import { arrangeJob } from '../support/teamScenarios.js';
import { setUpBackend } from './support/backend.js';
import { createTeamRequests } from './support/teamRequests.js';

const { assignProposal } = createTeamRequests(setUpBackend().call);

async function readAssigneeIds({ opportunityId }) {
  const { assigneeIds } = await readDocument(`opportunities/${opportunityId}`);
  return new Set(assigneeIds);
}

test('twelve unrelated owners can assign at once', async () => {
  const jobs = await Promise.all(Array.from({ length: 12 }, () => arrangeJob()));

  await Promise.all(jobs.map((job) => assignProposal(job.owner, job.proposal, [job.assignee])));

  for (const { proposal, assignee } of jobs) {
    assert.deepEqual(await readAssigneeIds(proposal), new Set([assignee.userId]));
  }
});

test('two proposals of one opportunity assigned at once both give access to it', async () => {
  const { owner, assignee, proposal } = await arrangeJob();
  const otherProposal = await arrangeProposal(owner, { opportunity: proposal.opportunity });
  const otherAssignee = await arrangeUser();

  await Promise.all([
    assignProposal(owner, proposal, [assignee]),
    assignProposal(owner, otherProposal, [otherAssignee]),
  ]);

  const expectedIds = new Set([assignee.userId, otherAssignee.userId]);
  assert.deepEqual(await readAssigneeIds(proposal), expectedIds);
});
