// A proposal's default title, which names its groups.

import { MAX_NAME_LENGTH } from '../limits.js';
import { joinNames } from '../names.js';

export const GENERAL_GROUP = { name: 'Scope of work', projectType: 'other' };
const MAX_TITLE_GROUP_COUNT = 3;

/** Returns a title such as "Kitchen and Bathroom project". */
export function buildProposalTitle(groups) {
  const names = groups.map(({ name }) => name).filter((name) => name !== GENERAL_GROUP.name);
  if (names.length === 0 || names.length > MAX_TITLE_GROUP_COUNT) return 'Remodeling project';
  return `${joinNames(names)} project`.slice(0, MAX_NAME_LENGTH);
}

/** Returns the change that updates a default title to the `next` groups. A typed title stays. */
export function deriveTitle(previous, next) {
  const previousTitle = buildProposalTitle(previous.groups);
  const title = buildProposalTitle(next.groups);
  if (title === previousTitle || next.proposal?.title !== previousTitle) return [];
  return [{ collection: 'proposal', id: next.proposal.id, fields: { title } }];
}
