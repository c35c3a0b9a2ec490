// Reads a proposal's working copy from the device, and saves edits to it.

import { showError } from '@components/common';
import { findById } from '@lib/collections';
import { getOpportunityPath, getProposalPath } from '@lib/documentPaths';
import { applyEdit, describeLimitError } from '@lib/scope/derivedChanges';
import { assembleScope, CONTENT_COLLECTIONS, dropOrphanedAmounts } from '@lib/scope/workingCopy';
import { getAccount } from '@modules/account';
import { getKeywordRules, getProduct, getTradeModules } from '@modules/library';
import { createId, readCollection, readDocument, saveDocuments } from '@services/sync';

import { createCollectionQuery } from './proposalQueries';

export const TOUCH_INTERVAL_MS = 60_000;

// Kept by the device's clock, since the stored `updatedAt` is by the server's.
const touchTimesByProposalId = new Map();

/** Returns the context that the functions of lib/scope take. */
export function getEditContext() {
  return {
    createId,
    getProduct,
    tradeModules: getTradeModules().allModules,
    rules: getKeywordRules(),
  };
}

export function readWorkingCopy(proposalId) {
  const proposal = readDocument(getProposalPath(proposalId));
  if (!proposal) return null;
  const { clauses, prices, costs, ...scopeDocuments } = Object.fromEntries(
    CONTENT_COLLECTIONS.map((name) => [
      name,
      readCollection(createCollectionQuery(proposalId, name)),
    ]),
  );
  const scope = assembleScope(scopeDocuments);
  return {
    proposal,
    ...scope,
    clauses,
    prices: dropOrphanedAmounts(prices, scope),
    costs: dropOrphanedAmounts(costs, scope),
  };
}

/** Returns the writes that set `updatedAt`, or none if that was done within the last minute. */
export function takeTouchWrites({ id, opportunityId }) {
  const updatedAt = Date.now();
  if (Math.abs(updatedAt - (touchTimesByProposalId.get(id) ?? 0)) < TOUCH_INTERVAL_MS) return [];
  touchTimesByProposalId.set(id, updatedAt);
  const paths = [getProposalPath(id), getOpportunityPath(opportunityId)];
  return paths.map((path) => ({ path, fields: { updatedAt } }));
}

// Assignees cannot read the company, so they see its tax rate through this copy.
function deriveTaxRateCopy({ prices }) {
  const companyTaxRatePct = getAccount().company.taxRatePct ?? null;
  const storedPrices = findById(prices, 'proposal');
  if (!storedPrices || storedPrices.companyTaxRatePct === companyTaxRatePct) return [];
  return [{ collection: 'prices', id: 'proposal', fields: { companyTaxRatePct } }];
}

function convertToWrite(proposalId, { collection, id, fields, isNew = false }) {
  const proposalPath = getProposalPath(proposalId);
  const path = collection === 'proposal' ? proposalPath : `${proposalPath}/${collection}/${id}`;
  return { path, fields, isNew };
}

/**
 * Saves `edit`, an array of changes or `(workingCopy, context) => changes`, together with what
 * follows from it. The working copy must be loaded. Returns a function that undoes the edit, or
 * null if it was refused, in which case the user has been told why.
 */
export function editProposal(proposalId, edit) {
  const previous = readWorkingCopy(proposalId);
  if (!previous) {
    showError('This proposal was deleted, so it can’t be changed.');
    return null;
  }

  const context = getEditContext();
  const requestedChanges = typeof edit === 'function' ? edit(previous, context) : edit;
  const { workingCopy, changes, undoChanges } = applyEdit(
    previous,
    requestedChanges,
    context.rules,
  );
  const limitError = describeLimitError(previous, workingCopy);
  if (limitError) {
    showError(limitError);
    return null;
  }

  if (changes.length > 0) {
    const writes = [...changes, ...deriveTaxRateCopy(workingCopy)].map((change) =>
      convertToWrite(proposalId, change),
    );
    saveDocuments([...writes, ...takeTouchWrites(previous.proposal)]);
  }
  return () => editProposal(proposalId, undoChanges);
}
