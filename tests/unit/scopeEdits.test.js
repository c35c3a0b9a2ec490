// Adding, duplicating, reordering, deleting and undoing in a working copy.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { findById } from '../../lib/collections.js';
import { applyEdit, describeLimitError } from '../../lib/scope/derivedChanges.js';
import {
  deleteLine,
  deleteSubtree,
  duplicateGroup,
  setLineOption,
  setLineProduct,
  setLineQuantity,
} from '../../lib/scope/edits.js';
import { moveToIndex } from '../../lib/scope/ordering.js';
import { assembleScope, dropOrphanedAmounts } from '../../lib/scope/workingCopy.js';
import {
  CONTEXT,
  createScope,
  editScope,
  listLineTexts,
  PROPERTY_OPTIONS,
  updateDocument,
} from './support/scopeFixtures.js';

const LINES = ['a', 'b', 'c', 'd'].map((id) => ({ id, freeText: id }));
const PRODUCT = { id: 'faucet', name: 'Brass faucet', unit: 'EA', unitPrice: '120.00' };

const moveLine = (scope, id, index) => moveToIndex(scope, { collection: 'lines', id, index });
const listChangedPaths = (changes) => [
  ...new Set(changes.map(({ collection, id }) => `${collection}/${id}`)),
];

function createPricedScope(lines = LINES) {
  const scope = createScope(lines);
  const price = { kind: 'section', amount: '500.00', isTyped: true };
  return updateDocument(scope, 'prices', scope.sections[0].id, price);
}

test('a group gets one section for each trade, in construction order', () => {
  const moduleIds = ['painting', 'demolition', 'plumbing', 'painting'];
  const { sections } = createScope(moduleIds.map((moduleId) => ({ moduleId, freeText: 'Work' })));
  assert.deepEqual(
    sections.map(({ name }) => name),
    ['Demolition', 'Plumbing', 'Painting'],
  );
});

test('editing a line stores its new text and changes no other document', () => {
  const { changes } = applyEdit(createScope(LINES), setLineQuantity('b', '2'), []);
  assert.deepEqual(listChangedPaths(changes), ['lines/b']);
  assert.deepEqual(changes.at(-1).fields, { text: 'b, 2' });
});

test('typing a price changes one document', () => {
  const change = { collection: 'prices', id: 'proposal', fields: { lumpSum: '1.00' } };
  const { changes } = applyEdit(createScope(LINES), [change], []);
  assert.deepEqual(listChangedPaths(changes), ['prices/proposal']);
});

test('a price written to a reused id clears its tombstone', () => {
  const change = { collection: 'prices', id: 'a', fields: { kind: 'allowance', amount: '1.00' } };
  assert.equal(applyEdit(createScope(LINES), [change], []).changes[0].fields.deleted, false);
});

test('an update to a deleted line is dropped', () => {
  assert.deepEqual(applyEdit(createScope(LINES), setLineQuantity('missing', '2'), []).changes, []);
});

test("the group's price follows the quantity and price of a picked product", () => {
  const scope = createScope([{ id: 'a', freeText: 'Faucet', quantity: '2' }]);
  const { prices, groups } = editScope(scope, setLineProduct(scope, 'a', PRODUCT));
  assert.equal(findById(prices, groups[0].id).amount, '240.00');
});

test("a product's price is not written to its line", () => {
  const scope = createScope(LINES);
  const { lines } = editScope(scope, setLineProduct(scope, 'a', PRODUCT));
  assert.doesNotMatch(JSON.stringify(lines), /120\.00/);
});

test('clearing a product clears its price', () => {
  let scope = createScope(LINES);
  scope = editScope(scope, setLineProduct(scope, 'a', PRODUCT));
  assert.equal(editScope(scope, setLineProduct(scope, 'a', null)).costs[0].unitPrice, null);
});

test('deleting the last line of a section deletes the section', () => {
  const scope = createScope([LINES[0]]);
  assert.deepEqual(editScope(scope, deleteLine(scope, 'a')).sections, []);
});

test('deleting the last line of a priced section keeps the section', () => {
  const scope = createPricedScope([LINES[0]]);
  assert.equal(editScope(scope, deleteLine(scope, 'a')).sections.length, 1);
});

test('deleting a group deletes its sections, lines and prices', () => {
  const scope = createPricedScope();
  const { sections, lines, prices } = editScope(scope, deleteSubtree(scope, scope.groups[0].id));
  assert.deepEqual([...sections, ...lines, ...prices], []);
});

test('undo restores a deleted group with its lines and prices', () => {
  const scope = createPricedScope();
  const edit = applyEdit(scope, deleteSubtree(scope, scope.groups[0].id), []);
  const restored = editScope(edit.workingCopy, edit.undoChanges);
  assert.deepEqual(listLineTexts(restored), ['a', 'b', 'c', 'd']);
  assert.deepEqual(restored.prices, scope.prices);
});

test('undo keeps an edit made after the deletion', () => {
  const scope = createScope(LINES);
  const { workingCopy, undoChanges } = applyEdit(scope, deleteLine(scope, 'a'), []);
  const restored = editScope(editScope(workingCopy, setLineQuantity('b', '2')), undoChanges);
  assert.deepEqual(listLineTexts(restored), ['a', 'b, 2', 'c', 'd']);
});

test('a duplicate of a group has its own lines and prices', () => {
  const scope = createPricedScope(LINES.slice(0, 2));
  const doubled = editScope(scope, duplicateGroup(scope, scope.groups[0].id, CONTEXT));
  const copy = editScope(doubled, deleteSubtree(doubled, scope.groups[0].id));
  assert.deepEqual(listLineTexts(copy), ['a', 'b']);
  assert.equal(findById(copy.prices, copy.sections[0].id).amount, '500.00');
});

test('duplicates of a group are numbered', () => {
  let scope = createScope();
  scope = editScope(scope, duplicateGroup(scope, scope.groups[0].id, CONTEXT));
  scope = editScope(scope, duplicateGroup(scope, scope.groups[1].id, CONTEXT));
  assert.deepEqual(
    scope.groups.map(({ name }) => name),
    ['Kitchen', 'Kitchen 2', 'Kitchen 3'],
  );
});

test('moving a line changes only that line', () => {
  assert.deepEqual(listChangedPaths(moveLine(createScope(LINES), 'd', 1)), ['lines/d']);
});

test('a line can be moved between two lines with the same sort', () => {
  const scope = updateDocument(createScope(LINES), 'lines', 'b', { sort: 0 });
  assert.deepEqual(listLineTexts(editScope(scope, moveLine(scope, 'd', 1))), ['a', 'd', 'b', 'c']);
});

test('any sequence of moves gives the order that it gives an array', () => {
  const movesArbitrary = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { maxLength: 80, size: 'max' });
  const property = fc.property(movesArbitrary, (moves) => {
    const expected = LINES.map(({ id }) => id);
    let scope = createScope(LINES);
    for (const [sourceIndex, targetIndex] of moves) {
      const [id] = expected.splice(sourceIndex, 1);
      expected.splice(targetIndex, 0, id);
      scope = editScope(scope, moveLine(scope, id, targetIndex));
    }
    assert.deepEqual(listLineTexts(scope), expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('documents under a group that another device deleted are left out', () => {
  const scope = createPricedScope();
  const assembled = assembleScope({ ...scope, groups: [] });
  assert.deepEqual([...assembled.lines, ...dropOrphanedAmounts(scope.prices, assembled)], []);
});

test('the text of a line merged from two devices has the fields of both', () => {
  const scope = createScope([{ itemLabel: 'Outlet', unit: 'EA', freeText: 'white' }]);
  const mergedLine = { ...scope.lines[0], quantity: '6' };
  assert.equal(
    assembleScope({ ...scope, lines: [mergedLine] }).lines[0].text,
    'Outlet, 6 EA; white',
  );
});

for (const [previousCount, nextCount, expected] of [
  [999, 1000, null],
  [1000, 1001, 'A proposal can have at most 1,000 lines.'],
  [1005, 1004, null],
]) {
  test(`going from ${previousCount} to ${nextCount} lines is ${expected ? 'refused' : 'allowed'}`, () => {
    const [previous, next] = [previousCount, nextCount].map((count) => ({ lines: Array(count) }));
    assert.equal(describeLimitError(previous, next), expected);
  });
}

test('a typed quantity does not carry over to an option with another unit', () => {
  const scope = createScope([{ itemId: 'trim', itemLabel: 'Trim', quantity: '40', unit: 'LF' }]);
  const choice = {
    item: { id: 'trim', label: 'Trim' },
    option: { id: 'kit', label: 'kit', unit: 'EA' },
  };
  const changes = setLineOption(scope, scope.lines[0], choice);
  assert.deepEqual(listLineTexts(editScope(scope, changes)), ['Trim – kit']);
});

function createTitledScope(title) {
  return { ...createScope(), proposal: { id: 'proposal', title } };
}

test('a default title follows the names of the groups', () => {
  const scope = createTitledScope('Kitchen project');
  const { proposal } = updateDocument(scope, 'groups', scope.groups[0].id, { name: 'Pantry' });
  assert.equal(proposal.title, 'Pantry project');
});

test('a typed title stays when the groups change', () => {
  const scope = createTitledScope('Oak Street');
  const { proposal } = editScope(scope, deleteSubtree(scope, scope.groups[0].id));
  assert.equal(proposal.title, 'Oak Street');
});

test('undoing the deletion of a group restores the default title', () => {
  const scope = createTitledScope('Kitchen project');
  const { workingCopy, undoChanges } = applyEdit(
    scope,
    deleteSubtree(scope, scope.groups[0].id),
    [],
  );
  assert.equal(workingCopy.proposal.title, 'Remodeling project');
  assert.equal(editScope(workingCopy, undoChanges).proposal.title, 'Kitchen project');
});
