// Creates, copies and deletes proposals.

import { showError } from '@components/common';
import { getToday } from '@lib/dates';
import { createProposalDefaults } from '@lib/document/defaults';
import { PRINTED_PROPOSAL_FIELDS } from '@lib/document/draftState';
import { getOpportunityPath, getProposalPath } from '@lib/documentPaths';
import { applyChanges } from '@lib/scope/changes';
import { describeLimitError } from '@lib/scope/derivedChanges';
import {
  buildInitialScope,
  buildProposalNumber,
  listContentDocuments,
} from '@lib/scope/newProposal';
import { buildProposalTitle } from '@lib/scope/proposalTitle';
import { assembleScope, CONTENT_COLLECTIONS, EMPTY_WORKING_COPY } from '@lib/scope/workingCopy';
import { buildStageChange } from '@lib/stages';
import { getAccount, getUserState } from '@modules/account';
import { getPresets } from '@modules/library';
import {
  createId,
  deleteDocument,
  loadStoredDocuments,
  readDocument,
  restoreDocument,
  saveDocuments,
} from '@services/sync';

import { getEditContext, readWorkingCopy, takeTouchWrites } from './editService';
import { createCollectionQuery } from './proposalQueries';

export const PAGE_DEFAULTS_KEY = 'pageDefaults';

function buildProposalFields({ id, opportunityId }, groups) {
  const { userId, company } = getAccount();
  const today = getToday();
  return {
    ...createProposalDefaults({ pageDefaults: getUserState(PAGE_DEFAULTS_KEY, null), today }),
    ownerId: userId,
    companyId: company.id,
    opportunityId,
    title: buildProposalTitle(groups),
    number: buildProposalNumber(id, today),
    editedVersion: null,
    createdAt: Date.now(),
  };
}

function buildStageWrites(opportunityId) {
  const path = getOpportunityPath(opportunityId);
  const opportunity = readDocument(path);
  if (opportunity?.stage !== 'new') return [];
  return [{ path, fields: buildStageChange(opportunity, 'in_progress', Date.now()) }];
}

function saveNewProposal({ opportunityId, contents, fields }) {
  const limitError = describeLimitError(EMPTY_WORKING_COPY, contents);
  if (limitError) {
    showError(limitError);
    return null;
  }

  const proposal = { id: createId(), opportunityId };
  const path = getProposalPath(proposal.id);
  const companyTaxRatePct = getAccount().company.taxRatePct ?? null;
  const workingCopy = applyChanges(contents, [
    { collection: 'prices', id: 'proposal', fields: { companyTaxRatePct } },
  ]);
  saveDocuments([
    {
      path,
      fields: { ...buildProposalFields(proposal, contents.groups), ...fields },
      isNew: true,
      dependsOn: getOpportunityPath(opportunityId),
    },
    ...listContentDocuments(path, workingCopy).map((write) => ({ ...write, isNew: true })),
    ...buildStageWrites(opportunityId),
    ...takeTouchWrites(proposal),
  ]);
  return proposal.id;
}

/** Returns the first preset of each project type. "Other" is too broad to have a default. */
export function getDefaultPresets(projectTypes) {
  const presets = getPresets();
  return projectTypes
    .filter((projectType) => projectType !== 'other')
    .flatMap((projectType) => presets.find((preset) => preset.projectType === projectType) ?? []);
}

/**
 * Creates a proposal with a group for each of `presets`, and an empty one for each of
 * `projectTypes` that they do not cover. Returns its id, or null after showing a limit's message.
 */
export function createProposal({ opportunity, presets, projectTypes = opportunity.projectTypes }) {
  const contents = buildInitialScope({ presets, projectTypes }, getEditContext());
  return saveNewProposal({ opportunityId: opportunity.id, contents });
}

/**
 * Copies a loaded proposal's scope, prices, costs and layout to `opportunity`, without the photos,
 * dates and bids that belong to its own job. Returns the id of the copy, as createProposal does.
 */
export function copyProposal({ proposalId, opportunity }) {
  const source = readWorkingCopy(proposalId);
  const { pricingMethod, pageOrder, hiddenPages } = source.proposal;
  return saveNewProposal({
    opportunityId: opportunity.id,
    contents: { ...source, costs: source.costs.filter(({ kind }) => kind !== 'bid') },
    fields: { pricingMethod, pageOrder, hiddenPages },
  });
}

/**
 * Copies `proposal` whole to `opportunity` from what the device holds, unsynced edits included,
 * even if the user can no longer read it. Resolves to the id of the copy, as createProposal does.
 */
export async function copyStoredProposal({ proposal, opportunity }) {
  const loadEntry = async (name) => [
    name,
    await loadStoredDocuments(createCollectionQuery(proposal.id, name)),
  ];
  const contents = Object.fromEntries(await Promise.all(CONTENT_COLLECTIONS.map(loadEntry)));
  const fieldNames = ['pricingMethod', ...PRINTED_PROPOSAL_FIELDS];
  return saveNewProposal({
    opportunityId: opportunity.id,
    contents: { proposal, ...contents, ...assembleScope(contents) },
    fields: Object.fromEntries(fieldNames.map((name) => [name, proposal[name]])),
  });
}

/** Returns a function that undoes the deletion. */
export function deleteProposal(proposalId) {
  const path = getProposalPath(proposalId);
  deleteDocument(path);
  return () => restoreDocument(path);
}
