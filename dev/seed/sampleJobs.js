// The contractors' pipelines: sample jobs from new to won and lost.

import { declineThroughLink, recordView } from '../../functions/closing/linkActions.js';
import { updateVersion } from '../../functions/closing/updateVersion.js';
import { loadAccount } from '../../functions/shared/access.js';
import { getToday } from '../../lib/dates.js';
import { getUsageMonth } from '../../lib/plan.js';
import { setLineQuantity } from '../../lib/scope/edits.js';
import { arrangeOpportunity } from './arrangers.js';
import { getInstantDaysAgo, runDaysAgo } from './clock.js';
import { editProposalContents, emailProposal, setStage, startProposal } from './proposalSteps.js';
import { CLIENTS } from './sampleClients.js';

// A job is { client, daysAgo }, with the options of startProposal.
function buildJob(client, presetId, lumpSum, daysAgo) {
  return { client, presetId, prices: { lumpSum }, daysAgo };
}

const PRO_JOBS = {
  unpriced: buildJob(CLIENTS.taylor, 'painting', null, 2),
  ballpark: {
    ...buildJob(CLIENTS.morgan, 'addition', null, 5),
    pricingMethod: 'ballpark',
    prices: { ballparkLow: '145000.00', ballparkHigh: '180000.00' },
  },
  viewed: buildJob(CLIENTS.riley, 'bathroom', '27400.00', 2),
  unanswered: buildJob(CLIENTS.quinn, 'deck', '21800.00', 6),
  expiring: buildJob(CLIENTS.drew, 'windows', '14250.00', 28),
  won: buildJob(CLIENTS.harper, 'tub-to-shower', '13900.00', 18),
  lost: buildJob(CLIENTS.parker, 'hardwood-flooring', '16750.00', 40),
};

const FREE_SENT_JOBS = [
  buildJob(CLIENTS.cameron, 'entry-door', '3400.00', 6),
  buildJob(CLIENTS.ellis, 'fence', '7850.00', 2),
  buildJob(CLIENTS.finley, 'carpet', '5200.00', 1),
];
const FREE_DRAFT_JOB = buildJob(CLIENTS.jamie, 'gutters', '2650.00', 0);

function seedDraft(owner, { client, daysAgo, ...options }) {
  return runDaysAgo(daysAgo, async () =>
    startProposal(owner, await arrangeOpportunity(owner, client), options),
  );
}

async function seedSentJob(owner, job, services) {
  const proposal = await seedDraft(owner, job);
  const version = await runDaysAgo(job.daysAgo, () => emailProposal(proposal, services));
  return { proposal, linkRequest: { token: version.linkToken, services } };
}

async function seedViewedJob(owner, services) {
  const { linkRequest } = await seedSentJob(owner, PRO_JOBS.viewed, services);
  await runDaysAgo(1, () => recordView(linkRequest));
}

function buildChangeOrder({ lines }) {
  const niche = lines.find(({ itemId }) => itemId === 'shower-niche');
  return [
    ...setLineQuantity(niche.id, '2'),
    { collection: 'prices', id: 'proposal', fields: { lumpSum: '14380.00' } },
  ];
}

async function seedWonJob(owner, services) {
  const { proposal, linkRequest } = await seedSentJob(owner, PRO_JOBS.won, services);
  await runDaysAgo(17, () => recordView(linkRequest));
  const acceptance = {
    action: 'recordAcceptance',
    proposalId: proposal.id,
    versionNumber: 1,
    signerName: proposal.opportunity.clientName,
    upgradeIds: [],
  };
  await runDaysAgo(15, () =>
    updateVersion({ ...acceptance, signedOn: getToday() }, { caller: owner }),
  );
  await editProposalContents(proposal, buildChangeOrder);
}

async function seedLostJob(owner, services) {
  const { proposal, linkRequest } = await seedSentJob(owner, PRO_JOBS.lost, services);
  await runDaysAgo(35, async () => {
    await recordView(linkRequest);
    await declineThroughLink(linkRequest, { reason: 'We have decided to wait until next year.' });
    await setStage(proposal.opportunityId, 'lost');
  });
}

export async function seedProJobs({ proContractor: owner, teammate }, services) {
  const member = { ...teammate, companyId: owner.companyId };
  await runDaysAgo(0.3, () => arrangeOpportunity(owner, CLIENTS.avery));
  await runDaysAgo(8, () => arrangeOpportunity(owner, CLIENTS.blake));
  await runDaysAgo(3, () => arrangeOpportunity(member, CLIENTS.kendall));
  await seedDraft(owner, PRO_JOBS.unpriced);
  await seedDraft(owner, PRO_JOBS.ballpark);
  await seedSentJob(owner, PRO_JOBS.unanswered, services);
  await seedSentJob(owner, PRO_JOBS.expiring, services);
  await seedViewedJob(owner, services);
  await seedWonJob(owner, services);
  await seedLostJob(owner, services);
}

export async function seedFreeJobs({ freeContractor: owner }, services) {
  const { company } = await loadAccount(owner.userId);
  const getMonth = (daysAgo) => getUsageMonth(getInstantDaysAgo(daysAgo), company.timeZone);
  for (const job of FREE_SENT_JOBS) {
    // Early in a month, a backdated send would count toward the previous one.
    const daysAgo = getMonth(job.daysAgo) === getMonth(0) ? job.daysAgo : 0;
    await seedSentJob(owner, { ...job, daysAgo }, services);
  }
  await seedDraft(owner, FREE_DRAFT_JOB);
}
