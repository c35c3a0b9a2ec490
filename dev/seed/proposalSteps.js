// What a contractor does with a proposal, done with the same lib/ and functions code as in the app.

import { randomUUID } from 'node:crypto';

import { printHtml } from '../../functions/printing/printHtml.js';
import { SEND_SCHEMA, sendProposal } from '../../functions/sending/sendProposal.js';
import { readDocument } from '../../functions/shared/documents.js';
import { readStoredFile } from '../../functions/shared/media.js';
import { parseInput } from '../../functions/shared/refusals.js';
import { BUILT_IN_MODULES, BUILT_IN_PRESETS, BUILT_IN_RULES } from '../../lib/catalog/index.js';
import { findById } from '../../lib/collections.js';
import { getToday } from '../../lib/dates.js';
import { listDocumentFiles } from '../../lib/document/traversal.js';
import {
  getCompanyPath,
  getOpportunityPath,
  getProposalPath,
  getVersionPath,
} from '../../lib/documentPaths.js';
import { createProposalPdf } from '../../lib/pdf/createProposalPdf.js';
import { applyEdit } from '../../lib/scope/derivedChanges.js';
import {
  buildInitialScope,
  buildProposalNumber,
  listContentDocuments,
} from '../../lib/scope/newProposal.js';
import { buildProposalTitle } from '../../lib/scope/proposalTitle.js';
import { buildStageChange } from '../../lib/stages.js';
import { writeDocuments } from './arrangers.js';
import { buildProposal } from './proposalBuilder.js';
import { captureDraft, loadLibraryItems, loadWorkingCopy } from './sendingArrangers.js';

export const EDIT_CONTEXT = { createId: randomUUID, tradeModules: BUILT_IN_MODULES };

const MAIL_MESSAGE = 'Thank you for having us out. Here is our proposal for your project.';

async function loadKeywordRules(ownerId) {
  return [...(await loadLibraryItems('keywordRules', ownerId)), ...BUILT_IN_RULES];
}

export function buildPresetScope(presetId, rules) {
  const presets = [findById(BUILT_IN_PRESETS, presetId)];
  return buildInitialScope({ presets }, { ...EDIT_CONTEXT, rules });
}

export async function setStage(opportunityId, stage) {
  const path = getOpportunityPath(opportunityId);
  await writeDocuments({ [path]: buildStageChange(await readDocument(path), stage, Date.now()) });
}

/** Starts a proposal from a built-in preset. Its other options are those of buildProposal. */
export async function startProposal(owner, opportunity, { presetId, prices, ...fields }) {
  const id = randomUUID();
  const scope = buildPresetScope(presetId, await loadKeywordRules(owner.userId));
  const company = await readDocument(getCompanyPath(owner.companyId));
  const { proposal, documents } = buildProposal(owner, {
    id,
    opportunity,
    groups: [],
    prices: { companyTaxRatePct: company.taxRatePct, ...prices },
    title: buildProposalTitle(scope.groups),
    number: buildProposalNumber(id, getToday()),
    ...fields,
  });
  for (const document of listContentDocuments(getProposalPath(id), scope)) {
    documents[document.path] = document.fields;
  }
  await Promise.all([writeDocuments(documents), setStage(opportunity.id, 'in_progress')]);
  return proposal;
}

/** Stores `buildChanges(workingCopy)` and its derived changes. Resolves to the new working copy. */
export async function editProposalContents(proposal, buildChanges) {
  const proposalPath = getProposalPath(proposal.id);
  const current = await loadWorkingCopy(proposalPath);
  const rules = await loadKeywordRules(proposal.ownerId);
  const { workingCopy, changes } = applyEdit(current, buildChanges(current), rules);

  const documents = {};
  for (const { collection, id, fields } of changes) {
    const path = `${proposalPath}/${collection}/${id}`;
    documents[path] = { ...documents[path], ...fields };
  }
  await writeDocuments(documents);
  return workingCopy;
}

async function printDocument(document, services) {
  const images = {};
  for (const { id, mimeType, storageKey } of listDocumentFiles(document)) {
    const bytes = await readStoredFile(services, storageKey);
    images[id] = `data:${mimeType};base64,${bytes.toString('base64')}`;
  }
  return createProposalPdf({ document, images, uploads: {}, printHtml });
}

/** Prints the draft and e-mails it to the client. Resolves to the sent version. */
export async function emailProposal(proposal, services) {
  const draft = await captureDraft(proposal);
  const { bytes } = await printDocument(draft.document, services);
  const input = parseInput(SEND_SCHEMA, {
    kind: 'email',
    sendId: randomUUID(),
    proposalId: proposal.id,
    mail: { recipient: draft.document.client.email, message: MAIL_MESSAGE },
    pdf: Buffer.from(bytes).toString('base64'),
    ...draft,
  });
  await sendProposal(input, { caller: { userId: proposal.ownerId }, services });
  return readDocument(getVersionPath(proposal.id, draft.document.version));
}
