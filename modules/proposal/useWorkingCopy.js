// Subscribes to a proposal's working copy.

import { useMemo } from 'react';

import { getProposalPath } from '@lib/documentPaths';
import { assembleScope, dropOrphanedAmounts } from '@lib/scope/workingCopy';
import { mergeStatuses, useCollection, useDocument } from '@services/sync';

import { createCollectionQuery } from './proposalQueries';

function useSubcollection(proposalId, collection, isReadable) {
  return useCollection(
    proposalId && isReadable ? createCollectionQuery(proposalId, collection) : null,
  );
}

function useScope(proposalId, isReadable) {
  const groups = useSubcollection(proposalId, 'groups', isReadable);
  const sections = useSubcollection(proposalId, 'sections', isReadable);
  const lines = useSubcollection(proposalId, 'lines', isReadable);
  const scope = useMemo(
    () =>
      assembleScope({
        groups: groups.documents,
        sections: sections.documents,
        lines: lines.documents,
      }),
    [groups.documents, sections.documents, lines.documents],
  );
  return { scope, status: mergeStatuses([groups.status, sections.status, lines.status]) };
}

/** `scope` is null for an assignee who cannot read it, and so cannot tell which are orphans. */
function useAmounts(proposalId, collection, isReadable, scope) {
  const { documents, status } = useSubcollection(proposalId, collection, isReadable);
  const amounts = useMemo(
    () => (scope ? dropOrphanedAmounts(documents, scope) : documents),
    [documents, scope],
  );
  return { amounts, status };
}

/**
 * Returns { workingCopy, status }. `workingCopy` is null unless the proposal is ready and exists,
 * and each of its arrays keeps its identity across unrelated edits. An assignee passes their
 * `perms`, and gets empty arrays for what they cannot read.
 */
export function useWorkingCopy(proposalId, { perms } = {}) {
  const isOwner = !perms;
  const canReadScope = isOwner || perms.includes('scope');
  const canReadPrices = isOwner || perms.includes('pricing');

  const proposal = useDocument(proposalId ? getProposalPath(proposalId) : null);
  const { scope, status: scopeStatus } = useScope(proposalId, canReadScope);
  const clauses = useSubcollection(proposalId, 'clauses', canReadScope);
  const prices = useAmounts(proposalId, 'prices', canReadPrices, canReadScope ? scope : null);
  const costs = useAmounts(proposalId, 'costs', isOwner, scope);
  const status = mergeStatuses([
    proposal.status,
    scopeStatus,
    clauses.status,
    prices.status,
    costs.status,
  ]);

  const workingCopy = useMemo(() => {
    if (status !== 'ready' || !proposal.document) return null;
    return {
      proposal: proposal.document,
      ...scope,
      clauses: clauses.documents,
      prices: prices.amounts,
      costs: costs.amounts,
    };
  }, [status, proposal.document, scope, clauses.documents, prices.amounts, costs.amounts]);

  return { workingCopy, status };
}
