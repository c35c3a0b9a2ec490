// The contents, title and number of a new proposal.

import { PROJECT_TYPE_LABELS } from '../projectTypes.js';
import { applyEdit } from './derivedChanges.js';
import { addGroup } from './edits.js';
import { addPreset } from './presets.js';
import { GENERAL_GROUP } from './proposalTitle.js';
import { CONTENT_COLLECTIONS, EMPTY_WORKING_COPY, getContentFields } from './workingCopy.js';

const NUMBER_SUFFIX_LENGTH = 4;

function listBlankGroups(projectTypes, presets) {
  if (projectTypes.length === 0 && presets.length === 0) return [GENERAL_GROUP];
  return projectTypes
    .filter((projectType) => !presets.some((preset) => preset.projectType === projectType))
    .map((projectType) =>
      projectType === 'other'
        ? GENERAL_GROUP
        : { name: PROJECT_TYPE_LABELS[projectType], projectType },
    );
}

/**
 * Returns a working copy, without its proposal, that has a group for each of `presets` and an
 * empty one for each other project type. `context` is that of edits.js, with the keyword `rules`.
 */
export function buildInitialScope({ presets, projectTypes = [] }, context) {
  let workingCopy = EMPTY_WORKING_COPY;
  const applyToScope = (changes) => {
    workingCopy = applyEdit(workingCopy, changes, context.rules).workingCopy;
  };
  for (const preset of presets) applyToScope(addPreset(workingCopy, preset, context));
  for (const group of listBlankGroups(projectTypes, presets)) {
    applyToScope(addGroup(workingCopy, group, context));
  }
  return workingCopy;
}

/** Lists { path, fields } for each document under the proposal at `proposalPath`. */
export function listContentDocuments(proposalPath, workingCopy) {
  return CONTENT_COLLECTIONS.flatMap((collection) =>
    workingCopy[collection].map((document) => ({
      path: `${proposalPath}/${collection}/${document.id}`,
      fields: getContentFields(document),
    })),
  );
}

/** Returns a number such as "270108-3F9A". It needs no counter, so it can be made offline. */
export function buildProposalNumber(proposalId, today) {
  const suffix = proposalId.slice(0, NUMBER_SUFFIX_LENGTH).toUpperCase();
  return `${today.replaceAll('-', '').slice(2)}-${suffix}`;
}
