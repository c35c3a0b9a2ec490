// Discards refused edits, or saves them as the user's own copy of work that has a new owner.

import { showUndo } from '@components/common';
import { getAttachmentsPath } from '@lib/documentPaths';
import { getContentFields } from '@lib/scope/workingCopy';
import { addAttachment } from '@modules/files';
import { createItem } from '@modules/library';
import { createOpportunity } from '@modules/pipeline';
import { copyStoredProposal } from '@modules/proposal';
import { discardEdits, loadStoredDocuments, saveDocuments } from '@services/sync';

// The device keeps a reassigned opportunity only if the opportunity itself has unsynced edits.
const UNKNOWN_CLIENT_VALUES = {
  clientName: 'Unnamed client',
  address: '',
  projectTypes: [],
  clientEmail: '',
  clientPhone: '',
  notes: '',
};

export function discardEditsWithUndo({ failedRootPaths }) {
  const writes = failedRootPaths.flatMap(discardEdits);
  showUndo('Changes discarded.', () => saveDocuments(writes));
}

/** Takes the `edits` of an opportunity. Resolves to the id of the new opportunity. */
export async function saveOpportunityCopy({ path, rootPaths, proposals }, opportunityId) {
  const [[card], [details], attachments] = await Promise.all([
    loadStoredDocuments({ path: 'opportunities', id: opportunityId }),
    loadStoredDocuments({ path: `${path}/private`, id: 'details' }),
    loadStoredDocuments({ path: getAttachmentsPath(opportunityId) }),
  ]);
  const opportunity = createOpportunity({ ...UNKNOWN_CLIENT_VALUES, ...card, ...details });
  // Uploaded files belong to the new owner, who can remove them.
  const stagedAttachments = attachments.filter(({ file }) => file?.storageKey === null);
  stagedAttachments.forEach(({ file }) => addAttachment(opportunity.id, file));

  const proposalIds = await Promise.all(
    proposals
      .filter(({ deleted }) => !deleted)
      .map((proposal) => copyStoredProposal({ proposal, opportunity })),
  );
  // A proposal that exceeds a limit is not copied, and then its edits are the only record of it.
  if (proposalIds.every(Boolean)) rootPaths.forEach(discardEdits);
  return opportunity.id;
}

/** Takes the `edits` of the library `item`. Returns the id of the new item. */
export function saveItemCopy({ path }, collection, item) {
  const { isDetached, shared, originCompanyId, ...fields } = getContentFields(item);
  const itemId = createItem(collection, fields);
  discardEdits(path);
  return itemId;
}
