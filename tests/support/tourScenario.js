// One company with data on every screen: a draft with bids and messages, a sent job and an offer.

import { randomUUID } from 'node:crypto';

import { buildLibraryDocuments } from '../../dev/seed/libraryBuilder.js';
import { buildMessages } from '../../dev/seed/messageBuilder.js';
import { MAX_AMOUNT, MAX_NAME_LENGTH } from '../../lib/limits.js';
import { TEAM_THREAD } from '../../lib/team/assignments.js';
import {
  arrangeAssignment,
  arrangeLogin,
  arrangeOpportunity,
  arrangeProposal,
  arrangeSentVersion,
  arrangeUser,
  writeDocuments,
} from './arrange.js';
import { arrangeAttachment } from './arrangeFiles.js';
import { createRedPng } from './printSamples.js';

const USUAL_CONTENT = { formatText: (text) => text, amount: '4850.00' };

/** The largest amount, and names of the maximum length that end in one unbroken word. */
export const LONGEST_CONTENT = {
  formatText: (text) => `${text} `.padEnd(MAX_NAME_LENGTH, 'Wainscot'),
  amount: MAX_AMOUNT,
};

function arrangeClient(owner, name, { formatText }, fields) {
  return arrangeOpportunity(owner, {
    clientName: formatText(name),
    address: formatText('12 Sample Lane, Portland, OR'),
    notes: formatText('Keeps the appliances.'),
    stage: 'in_progress',
    ...fields,
  });
}

async function arrangePricedProposal(owner, clientName, content) {
  const { formatText, amount } = content;
  const buildSection = (name, price) => ({
    name: formatText(name),
    price,
    lines: [{ freeText: formatText(`${name} as drawn`), quantity: '30', unit: 'LF' }],
  });
  const buildPayment = (label) => ({ label: formatText(label), basis: 'percent', value: '50' });
  const sections = [buildSection('Cabinets', amount), buildSection('Plumbing', '0.00')];
  const proposal = await arrangeProposal(owner, {
    opportunity: await arrangeClient(owner, clientName, content),
    title: formatText('Kitchen remodel'),
    pricingMethod: 'per_section',
    groups: [{ name: formatText('Kitchen'), sections }],
    prices: { payments: [buildPayment('Deposit'), buildPayment('On completion')] },
  });
  const upgrade = { title: formatText('Pot filler'), description: '', amount, sort: 0 };
  const pricesPath = `proposals/${proposal.id}/prices`;
  await writeDocuments({
    [`${pricesPath}/${randomUUID()}`]: { kind: 'upgrade', ...upgrade },
    [`${pricesPath}/${proposal.lineIds[0]}`]: { kind: 'allowance', basis: 'flat', amount },
  });
  return proposal;
}

async function arrangeCollaboration({ owner, bidder, estimator, draft }, { formatText, amount }) {
  await arrangeAssignment(owner, draft, bidder, {
    perms: ['scope', 'photos', 'files', 'pricing'],
    sectionIds: [draft.sectionIds[1]],
    isAccepted: true,
    bid: { amount, exclusions: formatText('Drywall repair.') },
  });
  await arrangeAssignment(owner, draft, estimator, { purpose: 'takeoff', isAccepted: true });
  const photo = { name: 'kitchen.png', mimeType: 'image/png', buffer: createRedPng(40, 30) };
  await arrangeAttachment(draft.opportunity, photo);
  await writeDocuments({
    ...buildMessages(draft, owner, TEAM_THREAD, [formatText('Does the sink stay?')]),
    ...buildLibraryDocuments(owner, 'products', [
      { name: formatText('Bar faucet'), sku: 'BF-1', unit: 'EA', unitPrice: amount },
    ]),
  });
}

export async function arrangeTourScenario(content = USUAL_CONTENT) {
  const { formatText } = content;
  const company = { name: formatText('Sample Remodeling'), taxRatePct: '8' };
  const owner = await arrangeUser({ name: formatText('Dana Sample'), plan: 'pro', company });
  const { companyId } = owner;
  const [bidder, estimator, referrer, newUser] = await Promise.all([
    arrangeUser({ name: formatText('Tom Sample') }),
    arrangeUser({ name: formatText('Priya Sample'), roleTag: 'estimator', companyId }),
    arrangeUser({ name: formatText('Lena Sample'), roleTag: 'lead_provider' }),
    arrangeLogin(),
  ]);
  const [draft, sentProposal, offer] = await Promise.all([
    arrangePricedProposal(owner, 'Jordan Sample', content),
    arrangePricedProposal(owner, 'Riley Sample', content),
    arrangeClient(referrer, 'Robin Sample', content, {
      stage: 'offered',
      referrerId: referrer.userId,
      referrerName: referrer.name,
      offeredTo: owner.userId,
      offeredToEmail: owner.email,
    }),
  ]);
  const scenario = { owner, bidder, estimator, referrer, newUser, draft, sentProposal, offer };
  await arrangeCollaboration(scenario, content);
  return { ...scenario, version: await arrangeSentVersion(sentProposal) };
}
