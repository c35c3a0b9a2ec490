// Creates, edits and deletes opportunities, and changes their stage by hand.

import { pickChangedFields } from '@lib/changedFields';
import { getDetailsPath, getOpportunityPath, getProposalPath } from '@lib/documentPaths';
import { buildSearchTokens } from '@lib/pipeline/clientSearch';
import { buildStageChange } from '@lib/stages';
import { getAccount } from '@modules/account';
import { createId, saveDocuments, updateDocument } from '@services/sync';

/** Others can read the card, so the client's contact details and the notes are kept apart. */
function splitValues({ clientName, address, projectTypes, clientEmail, clientPhone, notes }) {
  const searchTokens = buildSearchTokens({ clientName, address });
  return {
    card: { clientName, address, projectTypes, searchTokens },
    details: { clientEmail, clientPhone, notes },
  };
}

/** Takes the output of OPPORTUNITY_SCHEMA, and returns the new opportunity's card. */
export function createOpportunity(values) {
  const { userId, company } = getAccount();
  const { card, details } = splitValues(values);
  const id = createId();
  const now = Date.now();
  const fields = {
    ...card,
    ...buildStageChange({}, 'new', now),
    ownerId: userId,
    ownerCompanyId: company.id,
    createdBy: userId,
    createdAt: now,
  };
  saveDocuments([
    { path: getOpportunityPath(id), fields, isNew: true },
    { path: getDetailsPath(id), fields: details, isNew: true },
  ]);
  return { ...fields, id };
}

/** Writes only what differs from `initialValues`, so another device's edits to the rest stand. */
export function updateOpportunity(opportunityId, values, initialValues) {
  const { card, details } = splitValues(values);
  const initial = splitValues(initialValues);
  const writes = [
    {
      path: getOpportunityPath(opportunityId),
      fields: { ...pickChangedFields(card, initial.card), updatedAt: Date.now() },
    },
    { path: getDetailsPath(opportunityId), fields: pickChangedFields(details, initial.details) },
  ];
  saveDocuments(writes.filter(({ fields }) => Object.keys(fields).length > 0));
}

export function setOpportunityStage(opportunity, stage) {
  const fields = buildStageChange(opportunity, stage, Date.now());
  updateDocument(getOpportunityPath(opportunity.id), fields);
}

/** Deletes an opportunity with its `proposals`. Returns a function that undoes the deletion. */
export function deleteOpportunity(opportunityId, proposals) {
  const paths = [
    getOpportunityPath(opportunityId),
    ...proposals.map(({ id }) => getProposalPath(id)),
  ];
  const setDeletedFlags = (deleted) =>
    saveDocuments(paths.map((path) => ({ path, fields: { deleted } })));
  setDeletedFlags(true);
  return () => setDeletedFlags(false);
}
