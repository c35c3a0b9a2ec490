// Send checks, the draft state, and the changes between two versions.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { compareDocuments } from '../../lib/document/changes.js';
import { getDraftState, hashWorkingCopy } from '../../lib/document/draftState.js';
import { getChangesTitle } from '../../lib/document/labels.js';
import { findSendProblems } from '../../lib/document/sendChecks.js';
import { PRICING_METHODS } from '../../lib/pricing/methods.js';
import {
  createDocument,
  createPricedWorkingCopy,
  createVersion,
  createWorkingCopy,
} from './support/sampleDocuments.js';

function createEditedWorkingCopy(method, priceId, fields) {
  const workingCopy = createPricedWorkingCopy(method);
  Object.assign(
    workingCopy.prices.find(({ id }) => id === priceId),
    fields,
  );
  return workingCopy;
}

describe('findSendProblems', () => {
  const listFields = (workingCopy) =>
    findSendProblems(createDocument({ workingCopy })).map(({ field }) => field);
  const findScopeMessage = (lineCount, text) => {
    const lines = Array.from({ length: lineCount }, (_, index) => ({
      id: `line-${index}`,
      sectionId: 'tile',
      text,
    }));
    const workingCopy = { ...createPricedWorkingCopy('none'), lines };
    return findSendProblems(createDocument({ workingCopy }))[0].message;
  };

  test('finds none in a priced proposal under any method', () => {
    assert.deepEqual(PRICING_METHODS.map(createPricedWorkingCopy).flatMap(listFields), []);
  });

  const blankFieldsByMethod = {
    lump_sum: ['lumpSum'],
    per_product: ['price:kitchen'],
    per_section: ['price:demolition', 'price:tile'],
    ballpark: ['ballparkLow', 'ballparkHigh'],
    none: [],
  };
  for (const [pricingMethod, expected] of Object.entries(blankFieldsByMethod)) {
    test(`names each blank price of ${pricingMethod}`, () => {
      assert.deepEqual(listFields(createWorkingCopy({ proposal: { pricingMethod } })), expected);
    });
  }

  test('accepts a price of zero', () => {
    assert.deepEqual(
      listFields(createEditedWorkingCopy('per_section', 'tile', { amount: '0.00' })),
      [],
    );
  });

  test('rejects a ballpark whose low end exceeds its high end', () => {
    const range = { ballparkLow: '20000.00', ballparkHigh: '9000.00' };
    assert.deepEqual(listFields(createEditedWorkingCopy('ballpark', 'proposal', range)), [
      'ballparkRange',
    ]);
  });

  test('rejects an upgrade without a price', () => {
    assert.deepEqual(
      listFields(createEditedWorkingCopy('lump_sum', 'lighting', { amount: null })),
      ['upgradePrice:lighting'],
    );
  });

  test('rejects allowances that exceed the price', () => {
    assert.deepEqual(
      listFields(createEditedWorkingCopy('lump_sum', 'backsplash', { amount: '800.00' })),
      ['allowances'],
    );
  });

  test('rejects payments that exceed the total', () => {
    const payments = Array(2).fill({ label: '', basis: 'amount', value: '5000.00' });
    assert.deepEqual(listFields(createEditedWorkingCopy('lump_sum', 'proposal', { payments })), [
      'payments',
    ]);
  });

  test('rejects an empty scope', () => assert.match(findScopeMessage(0, ''), /at least one line/));
  test('names the line limit', () => assert.match(findScopeMessage(1001, 'Tile'), /1,000 lines/));
  test('measures the text limit in bytes', () =>
    assert.match(findScopeMessage(60, '王'.repeat(5000)), /800 KB/));
});

describe('getDraftState', () => {
  const latestVersion = {
    version: 1,
    contentHash: hashWorkingCopy(createPricedWorkingCopy('lump_sum')),
  };
  const describeState = (workingCopy) => {
    const { isDraft, version } = getDraftState({ workingCopy, latestVersion });
    return `${isDraft ? 'draft' : 'sent'} ${version}`;
  };

  test('a changed price makes the next draft', () => {
    assert.equal(
      describeState(createEditedWorkingCopy('lump_sum', 'proposal', { lumpSum: '4000.01' })),
      'draft 2',
    );
  });

  test('pressing Edit makes the next draft', () => {
    const workingCopy = createPricedWorkingCopy('lump_sum');
    workingCopy.proposal.editedVersion = 1;
    assert.equal(describeState(workingCopy), 'draft 2');
  });

  test("a change to the company's tax rate makes no draft", () => {
    assert.equal(
      describeState(createEditedWorkingCopy('lump_sum', 'proposal', { companyTaxRatePct: '9' })),
      'sent 1',
    );
  });

  test('a change to the costs makes no draft', () => {
    assert.equal(describeState({ ...createPricedWorkingCopy('lump_sum'), costs: [] }), 'sent 1');
  });
});

describe('changes', () => {
  const original = createDocument();
  const repriced = createEditedWorkingCopy('lump_sum', 'proposal', { lumpSum: '3500.00' });
  const findChangesPage = (options) =>
    createDocument(options).pages.find(({ kind }) => kind === 'changes');

  test('lists added, altered and removed lines', () => {
    const workingCopy = createPricedWorkingCopy('lump_sum');
    workingCopy.lines = [
      { ...workingCopy.lines[0], supply: 'others' },
      { id: 'floor', sectionId: 'tile', text: 'Floor' },
    ];
    const { entries } = compareDocuments(original, createDocument({ workingCopy }));
    assert.deepEqual(
      entries.map(({ kind, before, after }) => `${kind}: ${after ?? before}`),
      [
        'altered: Haul-off – all debris (By others)',
        'added: Floor',
        'removed: Backsplash – ceramic, 30 SF (Allowance $8.00 per SF)',
      ],
    );
  });

  test('gives the difference between the grand totals', () => {
    const { price } = compareDocuments(original, createDocument({ workingCopy: repriced }));
    assert.deepEqual(price, { before: '4320.00', after: '3780.00', difference: '-540.00' });
  });

  test('an unchanged revision has no changes page', () => {
    assert.equal(findChangesPage({ previousVersion: createVersion(original) }), undefined);
  });

  test('the page is titled "What changed" before an acceptance', () => {
    const page = findChangesPage({
      workingCopy: repriced,
      previousVersion: createVersion(original),
    });
    assert.equal(getChangesTitle(page), 'What changed');
  });

  test('a change order compares with the accepted version, not the latest', () => {
    const acceptedVersion = createVersion(original, 'accepted');
    const previousVersion = createVersion(
      createDocument({ workingCopy: repriced, previousVersion: acceptedVersion }),
    );
    const page = findChangesPage({ workingCopy: repriced, previousVersion, acceptedVersion });
    assert.deepEqual([getChangesTitle(page), page.baseVersion], ['Change order', 1]);
  });
});

test('a document is valid for 30 days by default', () => {
  const { date, validUntil } = createDocument();
  assert.deepEqual([date, validUntil], ['2027-01-08', '2027-02-07']);
});
