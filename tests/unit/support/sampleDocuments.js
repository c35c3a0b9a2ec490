// Working copies and proposal documents for unit tests.

import { BUILT_IN_MODULES, BUILT_IN_PRESETS } from '../../../lib/catalog/index.js';
import { buildProposalDocument } from '../../../lib/document/buildDocument.js';
import { createProposalDefaults } from '../../../lib/document/defaults.js';
import { DEFAULT_PAGE_ORDER } from '../../../lib/document/pages.js';
import { composeLineText } from '../../../lib/scope/lineText.js';
import { resolvePresetLine } from '../../../lib/scope/presets.js';

const TODAY = '2027-01-08';

export const EXTRA_PAGE_IDS = DEFAULT_PAGE_ORDER.filter((pageId) => pageId !== 'scope');

const SAMPLE_COMPANY = {
  name: 'Sample & Sons Remodeling',
  taxRatePct: '8',
  phone: '(555) 010-0142',
  email: 'office@example.com',
  website: 'www.example.com',
  address: '410 Example Avenue, Portland, OR 97214',
  licenseNumber: 'CCB 000000',
};

/** Returns a kitchen with two sections of one line each. `overrides.proposal` is merged. */
export function createWorkingCopy({ proposal, ...overrides } = {}) {
  return {
    proposal: {
      id: 'proposal',
      title: 'Kitchen remodel',
      number: '270108-K7Q',
      ...createProposalDefaults({ today: TODAY }),
      ...proposal,
    },
    groups: [{ id: 'kitchen', name: 'Kitchen' }],
    sections: [
      { id: 'demolition', groupId: 'kitchen', name: 'Demolition' },
      { id: 'tile', groupId: 'kitchen', name: 'Tile and Stone' },
    ],
    lines: [
      {
        id: 'haul',
        sectionId: 'demolition',
        itemLabel: 'Haul-off',
        text: 'Haul-off – all debris',
        quantity: null,
        unit: 'LS',
      },
      {
        id: 'backsplash',
        sectionId: 'tile',
        itemLabel: 'Backsplash',
        text: 'Backsplash – ceramic, 30 SF',
        quantity: '30',
        unit: 'SF',
      },
    ],
    clauses: [],
    prices: [],
    costs: [],
    ...overrides,
  };
}

/** Returns a working copy in which every method, an allowance, an upgrade and costs are filled. */
export function createPricedWorkingCopy(pricingMethod) {
  const payments = [
    { label: 'Deposit', basis: 'percent', value: '50' },
    { label: 'On completion', basis: 'percent', value: '50' },
  ];
  return createWorkingCopy({
    proposal: { pricingMethod },
    prices: [
      {
        id: 'proposal',
        lumpSum: '4000.00',
        ballparkLow: '15000.00',
        ballparkHigh: '20000.00',
        payments,
      },
      { id: 'kitchen', kind: 'group', amount: '5000.00', isTyped: true },
      { id: 'demolition', kind: 'section', amount: '1000.00' },
      { id: 'tile', kind: 'section', amount: '2500.50' },
      { id: 'backsplash', kind: 'allowance', basis: 'unit', amount: '8.00' },
      {
        id: 'lighting',
        kind: 'upgrade',
        title: 'Under-cabinet lighting',
        amount: '900.00',
        sort: 0,
      },
    ],
    costs: [
      { id: 'proposal', markupPct: '37.5' },
      { id: 'haul', kind: 'line', amount: '612.34' },
    ],
  });
}

/** Returns the { groups, sections, lines } of the built-in presets in `presetIds`. */
export function createPresetScope(presetIds) {
  const presets = presetIds.map((id) => BUILT_IN_PRESETS.find((preset) => preset.id === id));
  const sections = presets.flatMap((preset) =>
    preset.sections.map(({ tradeModuleId, lines }) => {
      const module = BUILT_IN_MODULES.find(({ id }) => id === tradeModuleId);
      const lineFields = lines.map((line) => resolvePresetLine(line, module));
      return { id: `${preset.id}-${module.id}`, groupId: preset.id, name: module.name, lineFields };
    }),
  );
  return {
    groups: presets.map(({ id, groupName }) => ({ id, name: groupName })),
    sections,
    lines: sections.flatMap(({ id, lineFields }) =>
      lineFields.map((fields, index) => ({
        ...fields,
        id: `${id}-${index}`,
        sectionId: id,
        text: composeLineText(fields),
      })),
    ),
  };
}

/** Takes the options of buildProposalDocument; `company` and `opportunity` are merged. */
export function createDocument({ company, opportunity, ...overrides } = {}) {
  return buildProposalDocument({
    workingCopy: createPricedWorkingCopy('lump_sum'),
    opportunity: {
      clientName: 'Dana Sample',
      address: '18 Example Lane, Portland, OR 97202',
      ...opportunity,
    },
    details: { clientEmail: 'dana@example.com', clientPhone: '(555) 010-0177' },
    company: { ...SAMPLE_COMPANY, ...company },
    sender: { name: 'Sam Sample', email: 'sam@example.com' },
    today: TODAY,
    ...overrides,
  });
}

export function createVersion(document, status = 'sent') {
  return { version: document.version, status, documentJson: JSON.stringify(document) };
}

export function createFileRef(id, mimeType = 'image/jpeg') {
  return { id, storageKey: null, name: id, mimeType, sizeBytes: 1 };
}
