// Subscribes to a proposal's working copy.

import { useMemo } from 'react';

import { getProposalPath } from '@lib/documentPaths';
import { assembleScope, dropOrphanedAmounts } from '@lib/scope/workingCopy';
import { mergeStatuses, useCollection, useDocument } from '@services/sync';

import { createAssigneeQuery, createCollectionQuery } from './proposalQueries';

function useSubcollection(proposalId, collection, perms) {
  const query = perms
    ? createAssigneeQuery(proposalId, collection, perms)
    : createCollectionQuery(proposalId, collection);
  return useCollection(proposalId ? query : null);
}

function useScope(proposalId, perms) {
  const groups = useSubcollection(proposalId, 'groups', perms);
  const sections = useSubcollection(proposalId, 'sections', perms);
  const lines = useSubcollection(proposalId, 'lines', perms);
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
function useAmounts(proposalId, collection, perms, scope) {
  const { documents, status } = useSubcollection(proposalId, collection, perms);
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
  const canReadScope = !perms || perms.includes('scope');

  const proposal = useDocument(proposalId ? getProposalPath(proposalId) : null);
  const { scope, status: scopeStatus } = useScope(proposalId, perms);
  const clauses = useSubcollection(proposalId, 'clauses', perms);
  const prices = useAmounts(proposalId, 'prices', perms, canReadScope ? scope : null);
  const costs = useAmounts(proposalId, 'costs', perms, scope);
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
