// The fullest sample job: a measured and priced kitchen draft, with pictures and a plan.

import { randomUUID } from 'node:crypto';

import { BUILT_IN_MODULES } from '../../lib/catalog/index.js';
import { findById } from '../../lib/collections.js';
import { addCalendarDays, getToday } from '../../lib/dates.js';
import { BUILT_IN_PAYMENT_TEMPLATES } from '../../lib/pricing/payments.js';
import { addLine, setLineProduct, setLineQuantity } from '../../lib/scope/edits.js';
import { resolvePresetLine } from '../../lib/scope/presets.js';
import { arrangeOpportunity } from './arrangers.js';
import { attachFile, storeFile } from './fileArrangers.js';
import { drawKitchenPictures, drawKitchenPlan } from './pictures.js';
import { EDIT_CONTEXT, editProposalContents, startProposal } from './proposalSteps.js';
import { CLIENTS } from './sampleClients.js';
import { PRODUCTS } from './sampleCompany.js';

const ROOM = {
  lengthFt: 16,
  widthFt: 12,
  heightFt: 8,
  wastePct: 10,
  openings: [
    { kind: 'door', widthFt: 3, heightFt: 7, count: 1 },
    { kind: 'window', widthFt: 4, heightFt: 3, count: 1 },
  ],
};

// Its quantity follows the room's measurements.
const FLOORING_LINE = { itemId: 'luxury-vinyl-plank', optionId: 'click-lock-rigid-core' };

const QUANTITIES_BY_ITEM_ID = {
  'kitchen-cabinets': '26',
  'quartz-countertop': '58',
  'recessed-lights': '6',
};

const PRODUCT_IDS_BY_ITEM_ID = {
  'kitchen-sink': 'SMP-102',
  'kitchen-cabinets': 'SMP-201',
  'recessed-lights': 'SMP-501',
};

const ALLOWANCES_BY_ITEM_ID = {
  'kitchen-faucet': { basis: 'flat', amount: '450.00' },
  'quartz-countertop': { basis: 'unit', amount: '80.00' },
};

const PRICES_BY_MODULE_ID = {
  permits: '950.00',
  'general-conditions': '1800.00',
  demolition: '2900.00',
  plumbing: '4850.00',
  electrical: '4200.00',
  drywall: '1150.00',
  cabinets: '16400.00',
  countertop: '6900.00',
  flooring: '3100.00',
  painting: '1750.00',
  appliances: '650.00',
};

const UPGRADES = [
  { title: 'Pull-out pantry', description: 'Five soft-close shelves.', amount: '1250.00' },
  { title: 'Pot filler', description: 'Wall-mounted, over the range.', amount: '875.00' },
];

const buildPriceChange = (id, fields) => ({ collection: 'prices', id, fields });

function buildLineChanges(workingCopy, { id, itemId }) {
  const quantity = QUANTITIES_BY_ITEM_ID[itemId];
  const product = findById(PRODUCTS, PRODUCT_IDS_BY_ITEM_ID[itemId]);
  const allowance = ALLOWANCES_BY_ITEM_ID[itemId];
  return [
    ...(quantity ? setLineQuantity(id, quantity) : []),
    ...(product ? setLineProduct(workingCopy, id, product) : []),
    ...(allowance ? [buildPriceChange(id, { kind: 'allowance', ...allowance })] : []),
  ];
}

function buildFlooringChanges(workingCopy, groupId) {
  const module = findById(BUILT_IN_MODULES, 'flooring');
  const fields = resolvePresetLine(FLOORING_LINE, module);
  return addLine(workingCopy, { groupId, module, fields }, EDIT_CONTEXT);
}

function buildScopeChanges(workingCopy) {
  const [group] = workingCopy.groups;
  return [
    { collection: 'groups', id: group.id, fields: { room: ROOM } },
    ...buildFlooringChanges(workingCopy, group.id),
    ...workingCopy.lines.flatMap((line) => buildLineChanges(workingCopy, line)),
  ];
}

function buildPricingChanges({ sections }) {
  const sectionPrices = sections.map(({ id, tradeModuleId }) => {
    const amount = PRICES_BY_MODULE_ID[tradeModuleId];
    return buildPriceChange(id, { kind: 'section', amount, isTyped: true });
  });
  const upgrades = UPGRADES.map((upgrade, sort) =>
    buildPriceChange(randomUUID(), { kind: 'upgrade', ...upgrade, sort }),
  );
  return [...sectionPrices, ...upgrades];
}

async function attachPicture(opportunity, picture, kind, services) {
  const file = await storeFile(services, picture, kind);
  await attachFile(opportunity, file, kind);
  return file.id;
}

/** Resolves to the draft's working copy. */
export async function seedKitchen({ proContractor: owner }, services) {
  const opportunity = await arrangeOpportunity(owner, CLIENTS.jordan);
  await attachPicture(opportunity, drawKitchenPlan(), 'plan', services);
  const photoIds = await Promise.all(
    drawKitchenPictures().map((picture) => attachPicture(opportunity, picture, 'photo', services)),
  );
  const proposal = await startProposal(owner, opportunity, {
    presetId: 'kitchen',
    title: 'Kitchen remodel',
    pricingMethod: 'per_section',
    prices: { payments: findById(BUILT_IN_PAYMENT_TEMPLATES, 'milestones').payments },
    photoIds,
    coverPhotoId: photoIds[0],
    startDate: addCalendarDays(getToday(), 49),
    duration: '6 weeks',
  });
  await editProposalContents(proposal, buildScopeChanges);
  return editProposalContents(proposal, buildPricingChanges);
}
