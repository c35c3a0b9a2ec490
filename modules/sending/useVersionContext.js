// Subscribes to one sent version, with its frozen document and its proposal.

import { useMemo } from 'react';

import { useNow } from '@hooks/useNow';
import { getProposalPath } from '@lib/documentPaths';
import { findAcceptanceBlocker } from '@lib/sending/acceptance';
import { useVersions } from '@modules/proposal';
import { mergeStatuses, useDocument } from '@services/sync';

/**
 * Returns { context, status }. `context` is null unless the version exists, and otherwise
 * { target, proposal, version, document, isLatest, findBlocker(method) }.
 */
export function useVersionContext(proposalId, versionNumber) {
  const now = useNow();
  const { document: proposal, status: proposalStatus } = useDocument(getProposalPath(proposalId));
  const { versions, latestVersion, status: versionsStatus } = useVersions(proposalId);
  const version = versions.find((candidate) => candidate.version === versionNumber);
  const documentJson = version?.documentJson;
  const document = useMemo(() => documentJson && JSON.parse(documentJson), [documentJson]);

  const status = mergeStatuses([proposalStatus, versionsStatus]);
  if (!proposal || !version) return { context: null, status };
  const context = {
    target: { proposalId, versionNumber },
    proposal,
    version,
    document,
    isLatest: version === latestVersion,
    findBlocker: (method) => findAcceptanceBlocker({ version, proposal, document, method, now }),
  };
  return { context, status };
}
