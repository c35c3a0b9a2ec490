// Builds the documents of a sample proposal, with its scope and prices.

import { randomUUID } from 'node:crypto';

import { getToday } from '../../lib/dates.js';
import { createProposalDefaults } from '../../lib/document/defaults.js';
import { getProposalPath } from '../../lib/documentPaths.js';
import { buildLineFields, composeLineText } from '../../lib/scope/lineText.js';
import { buildOpportunity } from './opportunityBuilder.js';

const DEFAULT_SECTIONS = [
  {
    name: 'Demolition',
    tradeModuleId: 'demolition',
    lines: [
      {
        itemId: 'kitchen-demolition',
        itemLabel: 'Kitchen demolition',
        optionId: 'gut-to-studs-and-subfloor',
        optionLabel: 'gut to the studs and subfloor',
        quantity: '200',
        unit: 'SF',
      },
    ],
  },
  {
    name: 'Cabinets',
    tradeModuleId: 'cabinets',
    lines: [
      {
        itemId: 'kitchen-cabinets',
        itemLabel: 'Kitchen cabinets',
        optionId: 'semi-custom-painted-finish',
        optionLabel: 'semi-custom, painted finish',
        quantity: '30',
        unit: 'LF',
      },
    ],
  },
];

const BLANK_PRICES = {
  lumpSum: null,
  ballparkLow: null,
  ballparkHigh: null,
  taxRatePct: null,
  companyTaxRatePct: null,
  payments: [],
};

// The functions below return rows of { collection, id, fields } under the proposal.

function buildPriceRows(id, kind, amount) {
  return amount ? [{ collection: 'prices', id, fields: { kind, amount, isTyped: true } }] : [];
}

function buildLineRow({ id = randomUUID(), ...line }, position) {
  const fields = buildLineFields({ isQuantityTyped: Boolean(line.quantity), ...line });
  const text = line.text ?? composeLineText(fields);
  return { collection: 'lines', id, fields: { ...fields, ...position, text } };
}

function buildSectionRows({ id = randomUUID(), price, lines = [], ...fields }, position) {
  return [
    { collection: 'sections', id, fields: { tradeModuleId: null, ...position, ...fields } },
    ...buildPriceRows(id, 'section', price),
    ...lines.map((line, sort) => buildLineRow(line, { sectionId: id, sort })),
  ];
}

function buildGroupRows({ id = randomUUID(), price, sections = [], ...fields }, sort) {
  const defaults = { name: 'Kitchen', projectType: 'kitchen', room: null, sort };
  return [
    { collection: 'groups', id, fields: { ...defaults, ...fields } },
    ...buildPriceRows(id, 'group', price),
    ...sections.flatMap((section, index) =>
      buildSectionRows(section, { groupId: id, sort: index }),
    ),
  ];
}

/**
 * Returns { proposal, documents }. By default it is a kitchen that is ready to send, on a new
 * opportunity. `options` may set any field of the proposal, and:
 * - `opportunity`: an existing opportunity
 * - `groups`: [{ name, projectType, room, price, sections }], or just `sections` for one group
 * - `sections`: [{ name, tradeModuleId, price, lines }], where a line has any line fields
 * - `prices`: the fields of prices/proposal; {} leaves them all blank
 */
export function buildProposal(user, options = {}) {
  const parent = options.opportunity ? null : buildOpportunity(user, { stage: 'in_progress' });
  const {
    id = randomUUID(),
    opportunity = parent.opportunity,
    sections = DEFAULT_SECTIONS,
    groups = [{ sections }],
    prices = { lumpSum: '25000.00' },
    ...overrides
  } = options;
  const fields = {
    ownerId: user.userId,
    companyId: user.companyId,
    opportunityId: opportunity.id,
    title: 'Kitchen remodel',
    number: '270108-K7Q',
    ...createProposalDefaults({ today: getToday() }),
    editedVersion: null,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
  const rows = groups.flatMap(buildGroupRows);
  const listIds = (name) => rows.filter((row) => row.collection === name).map((row) => row.id);
  const path = getProposalPath(id);

  return {
    proposal: {
      ...fields,
      id,
      opportunity,
      groupIds: listIds('groups'),
      sectionIds: listIds('sections'),
      lineIds: listIds('lines'),
    },
    documents: {
      ...parent?.documents,
      [path]: fields,
      [`${path}/prices/proposal`]: { ...BLANK_PRICES, ...prices },
      ...Object.fromEntries(rows.map((row) => [`${path}/${row.collection}/${row.id}`, row.fields])),
    },
  };
}
