// Derives whether the working copy is a draft, by comparing its hash with the latest version's.

import MurmurHash3 from 'imurmurhash';

import { NO_ACCEPTED_TERMS } from './acceptedTerms.js';
import { buildContent } from './buildContent.js';

export const PRINTED_PROPOSAL_FIELDS = [
  'title',
  'pageOrder',
  'hiddenPages',
  'photoIds',
  'coverPhotoId',
  'validUntil',
  'startDate',
  'duration',
];

// Replaces the company's tax rate in the hash, because a change to Settings makes no draft.
const COMPANY_TAX_RATE_PLACEHOLDER = 'company';

/** Hashes what `workingCopy` prints. Costs, stamps and other methods' prices have no effect. */
export function hashWorkingCopy(workingCopy) {
  // An acceptance must not turn the accepted version into a draft.
  const proposal = { ...workingCopy.proposal, ...NO_ACCEPTED_TERMS };
  const json = JSON.stringify([
    PRINTED_PROPOSAL_FIELDS.map((field) => proposal[field]),
    buildContent({ ...workingCopy, proposal }, COMPANY_TAX_RATE_PLACEHOLDER),
  ]);
  return `${new MurmurHash3(json).result().toString(16)}-${json.length}`;
}

/** Returns { isDraft, version, contentHash }. `latestVersion` is null before the first send. */
export function getDraftState({ workingCopy, latestVersion }) {
  const contentHash = hashWorkingCopy(workingCopy);
  if (!latestVersion) return { isDraft: true, version: 1, contentHash };

  const isDraft =
    workingCopy.proposal.editedVersion === latestVersion.version ||
    contentHash !== latestVersion.contentHash;
  return { isDraft, version: latestVersion.version + (isDraft ? 1 : 0), contentHash };
}
