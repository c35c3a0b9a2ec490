// A sent proposal with an upgrade and a payment schedule, and readers of its state.

import { readCollection, readDocument } from '../../functions/shared/documents.js';
import { arrangeProposal, arrangeSentVersion, arrangeUser, writeDocuments } from './arrange.js';

const PRICES = {
  lumpSum: '10000.00',
  ballparkLow: '15000.00',
  ballparkHigh: '20000.00',
  taxRatePct: '8',
  payments: [
    { label: 'Deposit', basis: 'percent', value: '25' },
    { label: 'On completion', basis: 'percent', value: '75' },
  ],
};
const UPGRADE = {
  kind: 'upgrade',
  title: 'Under-cabinet lighting',
  description: '',
  amount: '1000.00',
  sort: 0,
};

/** The total is 10,800.00, or 11,880.00 with the upgrade "lighting". Takes arrangeProposal's options. */
export async function arrangePricedJob({ owner, ...options } = {}) {
  const user = owner ?? (await arrangeUser());
  const proposal = await arrangeProposal(user, { prices: PRICES, ...options });
  await writeDocuments({ [`proposals/${proposal.id}/prices/lighting`]: UPGRADE });
  return { user, proposal };
}

export async function arrangeSentJob(options) {
  const job = await arrangePricedJob(options);
  return { ...job, version: await arrangeSentVersion(job.proposal) };
}

export function readVersion(proposal, versionNumber = 1) {
  return readDocument(`proposals/${proposal.id}/versions/${versionNumber}`);
}

export async function readStage({ opportunityId }) {
  return (await readDocument(`opportunities/${opportunityId}`)).stage;
}

export async function readSendCount({ companyId }) {
  const [usage] = await readCollection({ path: `companies/${companyId}/usage` });
  return usage?.sendCount ?? 0;
}
