// Comparing and awarding bids, and applying take-offs.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hashAssignedScope } from '../../lib/team/assignedScope.js';
import { awardBid, compareBids, hasScopeChanged } from '../../lib/team/bids.js';
import { applyTakeoff, compareTakeoff } from '../../lib/team/takeoffs.js';
import { createWorkingCopy } from './support/sampleDocuments.js';

const WORKING_COPY = createWorkingCopy();
const [HAUL_LINE, BACKSPLASH_LINE] = WORKING_COPY.lines;

function createAssignment(id, amount, overrides) {
  const terms = { purpose: 'bid', sectionIds: ['tile'], status: 'submitted', ...overrides };
  const scopeHash = hashAssignedScope(WORKING_COPY, terms.sectionIds);
  const bid = amount && { amount, scopeHash, sectionIds: terms.sectionIds };
  return { id, assigneeName: id, bid, ...terms };
}

function createAward(assignmentId, sectionIds) {
  return { id: `bid-${assignmentId}`, kind: 'bid', amount: '9.00', sectionIds };
}

test('bids run from the lowest amount to those outstanding, each with its difference', () => {
  const assignments = [
    createAssignment('outstanding', null),
    createAssignment('high', '10000.10'),
    createAssignment('low', '9000.20'),
  ];

  const [{ entries }] = compareBids(assignments, WORKING_COPY);

  assert.deepEqual(
    entries.map(({ assignment, difference }) => `${assignment.id} ${difference}`),
    ['low 0.00', 'high 999.90', 'outstanding null'],
  );
});

test('a single bid is not marked as the lowest', () => {
  const [{ entries }] = compareBids([createAssignment('only', '5.00')], WORKING_COPY);
  assert.equal(entries[0].difference, null);
});

test('only bids of one purpose for the same sections are compared', () => {
  const assignments = [
    createAssignment('a', '1.00', { sectionIds: ['tile', 'demolition'] }),
    createAssignment('b', '2.00', { sectionIds: ['demolition', 'tile'] }),
    createAssignment('c', '3.00', { sectionIds: [] }),
    createAssignment('d', '4.00', { sectionIds: [], purpose: 'estimate' }),
    createAssignment('e', null, { sectionIds: [], purpose: 'consult' }),
  ];

  const comparisons = compareBids(assignments, WORKING_COPY);

  assert.deepEqual(
    comparisons.map(({ title, purpose, entries }) => `${title}: ${entries.length} ${purpose}`),
    ['Demolition, Tile and Stone: 2 bid', 'Whole scope: 1 bid', 'Whole scope: 1 estimate'],
  );
});

test('a revoked bid is listed only while it is awarded', () => {
  const assignments = ['awarded', 'other'].map((id) =>
    createAssignment(id, '5.00', { status: 'revoked' }),
  );
  const workingCopy = createWorkingCopy({ costs: [{ id: 'bid-awarded', amount: '5.00' }] });

  const [{ entries }] = compareBids(assignments, workingCopy);

  assert.deepEqual(
    entries.map(({ assignment }) => assignment.id),
    ['awarded'],
  );
});

test('an award changes only costs, and replaces the rival’s award', () => {
  const assignments = [createAssignment('low', '5.00'), createAssignment('high', '9.00')];
  const workingCopy = createWorkingCopy({ costs: [createAward('high', ['tile'])] });
  const [comparison] = compareBids(assignments, workingCopy);

  assert.deepEqual(awardBid(workingCopy, comparison.entries[0]), [
    { collection: 'costs', id: 'bid-high', fields: { deleted: true } },
    {
      collection: 'costs',
      id: 'bid-low',
      fields: { kind: 'bid', amount: '5.00', label: 'low', sectionIds: ['tile'] },
    },
  ]);
});

for (const [description, sectionIds, expectedIds] of [
  ['replaces one that names every section', ['tile', 'demolition'], ['bid-earlier', 'bid-later']],
  ['keeps one for a single section', ['tile'], ['bid-later']],
]) {
  test(`an award for the whole scope ${description}`, () => {
    const workingCopy = createWorkingCopy({ costs: [createAward('earlier', sectionIds)] });
    const estimate = createAssignment('later', '5.00', { purpose: 'estimate', sectionIds: [] });
    const [{ entries }] = compareBids([estimate], workingCopy);

    assert.deepEqual(
      awardBid(workingCopy, entries[0]).map(({ id }) => id),
      expectedIds,
    );
  });
}

test('a bid is still compared after its author is assigned to consult', () => {
  const { bid } = createAssignment('bidder', '5.00');
  const assignment = createAssignment('bidder', null, {
    purpose: 'consult',
    retainedBids: { bid },
  });

  const [{ entries }] = compareBids([assignment], WORKING_COPY);

  assert.equal(entries[0].amount, '5.00');
});

for (const [description, lines, expected] of [
  ['an edited line', [HAUL_LINE, { ...BACKSPLASH_LINE, quantity: '45' }], true],
  [
    'a line that the owner now supplies',
    [HAUL_LINE, { ...BACKSPLASH_LINE, supply: 'owner' }],
    true,
  ],
  ['a deleted line', [HAUL_LINE], true],
  ['an edit to another section', [{ ...HAUL_LINE, text: 'Dumpster' }, BACKSPLASH_LINE], false],
]) {
  test(`${description} ${expected ? 'flags' : 'does not flag'} an earlier bid`, () => {
    const assignment = createAssignment('bidder', '5.00');
    assert.equal(hasScopeChanged(assignment, createWorkingCopy({ lines })), expected);
  });
}

test('naming more sections flags an earlier bid, which stays with its own sections', () => {
  const assignment = { ...createAssignment('bidder', '5.00'), sectionIds: [] };

  const [{ title, entries }] = compareBids([assignment], WORKING_COPY);

  assert.deepEqual([title, entries[0].isScopeChanged], ['Tile and Stone', true]);
});

test('a take-off sets a differing quantity as typed', () => {
  const quantities = [{ lineId: 'backsplash', quantity: '42.5', unit: 'SF' }];
  assert.deepEqual(applyTakeoff(compareTakeoff(quantities, WORKING_COPY.lines)), [
    { collection: 'lines', id: 'backsplash', fields: { quantity: '42.5', isQuantityTyped: true } },
  ]);
});

for (const [description, measurement] of [
  ['is unchanged', { lineId: 'backsplash', quantity: '30', unit: 'SF' }],
  ['was measured in another unit', { lineId: 'backsplash', quantity: '12', unit: 'LF' }],
  ['was deleted', { lineId: 'deleted', quantity: '12', unit: 'SF' }],
]) {
  test(`a take-off skips a line that ${description}`, () => {
    assert.deepEqual(applyTakeoff(compareTakeoff([measurement], WORKING_COPY.lines)), []);
  });
}
