// The Pro contractor's branding, terms, library and teammate.

import { shareProducts } from '../../functions/team/shareProducts.js';
import { getCompanyPath } from '../../lib/documentPaths.js';
import { createStarterCopyId, STARTER_INFO } from '../../lib/library/starterInfo.js';
import { buildPresetFromGroup } from '../../lib/scope/presets.js';
import { writeDocuments } from './arrangers.js';
import { storeFile } from './fileArrangers.js';
import { buildLibraryDocuments } from './libraryBuilder.js';
import { drawLogo } from './pictures.js';
import { buildPresetScope } from './proposalSteps.js';
import { arrangeMember } from './teamArrangers.js';

const BRAND_COLOR = '#0F766E';

const TERMS_TEXT = [
  'These are sample terms, written only to show how terms print.',
  'Each payment is due within five days of its milestone. Selections that cost more or less than their allowance adjust the final payment.',
  'The start date depends on permits and on the delivery of materials. We will tell you promptly if it moves.',
].join('\n\n');

const KEYWORD_RULE = {
  keyword: 'quartz, granite',
  kind: 'note',
  text: 'You approve the slab layout at Sample Stoneworks before it is cut.',
};

export const PRODUCTS = [
  ['SMP-101', 'Sample Brook pull-down faucet', 'EA', '289.00'],
  ['SMP-102', 'Sample Brook 32" sink', 'EA', '415.00'],
  ['SMP-103', 'Sample Brook shower trim kit', 'EA', '342.50'],
  ['SMP-104', 'Sample Brook elongated toilet', 'EA', '379.00'],
  ['SMP-201', 'Sample Shaker cabinets, white', 'LF', '385.00'],
  ['SMP-202', 'Sample Shaker 36" vanity', 'EA', '890.00'],
  ['SMP-301', 'Sample Stoneworks quartz, Frost', 'SF', '78.00'],
  ['SMP-302', 'Sample subway tile, 3 x 6', 'SF', '6.25'],
  ['SMP-401', 'Sample white oak plank, 5"', 'SF', '8.90'],
  ['SMP-501', 'Sample 4" LED downlight', 'EA', '24.75'],
].map(([sku, name, unit, unitPrice]) => ({ id: sku, sku, name, unit, unitPrice }));

function buildCompanyPreset() {
  const scope = buildPresetScope('laundry-room', []);
  return buildPresetFromGroup(scope, scope.groups[0].id, {
    name: 'Sample Ridge laundry',
    description: 'Our usual laundry room package.',
  });
}

function buildStandardInfo({ userId }) {
  return STARTER_INFO.map((starter, sort) => ({
    ...starter,
    id: createStarterCopyId(starter.id, userId),
    enabled: true,
    sort,
  }));
}

export async function seedCompany({ proContractor: owner, teammate }, services) {
  await writeDocuments({
    [getCompanyPath(owner.companyId)]: {
      logo: await storeFile(services, drawLogo(BRAND_COLOR), 'logo'),
      brandColor: BRAND_COLOR,
      termsText: TERMS_TEXT,
    },
    ...buildLibraryDocuments(owner, 'products', PRODUCTS),
    ...buildLibraryDocuments(owner, 'presets', [buildCompanyPreset()]),
    ...buildLibraryDocuments(owner, 'keywordRules', [KEYWORD_RULE]),
    ...buildLibraryDocuments(owner, 'standardInfo', buildStandardInfo(owner)),
  });
  const productIds = PRODUCTS.map(({ id }) => id);
  await shareProducts({ productIds, shared: true }, { caller: owner });
  await arrangeMember(owner, teammate);
}
