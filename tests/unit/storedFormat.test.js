// The accepted version in the capture of format 1 keeps its meaning.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findById } from '../../lib/collections.js';
import { buildContent } from '../../lib/document/buildContent.js';
import { getDraftState } from '../../lib/document/draftState.js';
import { calculateTotals } from '../../lib/pricing/totals.js';
import { assembleScope, CONTENT_COLLECTIONS } from '../../lib/scope/workingCopy.js';
import CAPTURE from '../e2e/fixtures/stored-format-1.json' with { type: 'json' };

function listDocuments(collectionPath) {
  return Object.entries(structuredClone(CAPTURE.documents))
    .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
    .map(([path, fields]) => ({ ...fields, id: path.split('/').at(-1) }));
}

function loadAcceptedProposal() {
  const proposal = listDocuments('proposals').find(({ status }) => status === 'accepted');
  const listChildren = (name) => listDocuments(`proposals/${proposal.id}/${name}`);
  const contents = Object.fromEntries(
    CONTENT_COLLECTIONS.map((name) => [name, listChildren(name)]),
  );
  return {
    workingCopy: { proposal, ...contents, ...assembleScope(contents) },
    latestVersion: listChildren('versions')[0],
  };
}

test('the accepted document still has the total that was signed', () => {
  const { documentJson, decision } = loadAcceptedProposal().latestVersion;
  const { grandTotal } = calculateTotals(JSON.parse(documentJson), decision.upgradeIds);
  assert.equal(grandTotal, decision.grandTotal);
});

test('the working copy of the accepted version is not a draft', () => {
  assert.equal(getDraftState(loadAcceptedProposal()).isDraft, false);
});

test('a change order keeps the accepted upgrade and payments', () => {
  const { workingCopy } = loadAcceptedProposal();
  findById(workingCopy.prices, 'proposal').lumpSum = '7000.00';

  const { payments } = calculateTotals(buildContent(workingCopy));

  assert.deepEqual(
    payments.map(({ amount }) => amount),
    ['680.00', '3060.00', '4060.00'],
  );
});
