// Expands a preset into a group of a scope, and turns a group back into a preset.

import { findById } from '../collections.js';
import { buildCreation } from './changes.js';
import { addGroup, buildLineCostCreation, buildLineCreation } from './edits.js';
import { buildLineFields, buildOptionFields } from './lineText.js';
import { buildOutline } from './workingCopy.js';

// Quantities in these units are sizes of one particular job.
const SIZE_UNITS = ['SF', 'LF', 'SY', 'SQ', 'CY'];

/**
 * Returns the fields of a preset line, or null if it cannot be described. The line's own fields
 * come first, so a company preset survives the loss of its `module`.
 */
export function resolvePresetLine(presetLine, module) {
  const item = findById(module?.items ?? [], presetLine.itemId);
  const option = findById(item?.options ?? [], presetLine.optionId);
  const fields = buildLineFields({ ...(option && buildOptionFields(item, option)), ...presetLine });
  return fields.itemLabel || fields.freeText ? fields : null;
}

// A preset holds no price, so a line with a product takes that product's current one.
function expandLine(line, position, { createId, getProduct }) {
  const id = createId();
  const unitPrice = line.productId && getProduct(line.productId)?.unitPrice;
  const costChanges = unitPrice ? [buildLineCostCreation(id, unitPrice)] : [];
  return [buildLineCreation(line, { id, ...position }), ...costChanges];
}

function expandSection(presetSection, { groupId, sort }, context) {
  const { tradeModuleId } = presetSection;
  const module = findById(context.tradeModules, tradeModuleId);
  const lines = presetSection.lines.map((line) => resolvePresetLine(line, module)).filter(Boolean);
  if (lines.length === 0) return [];

  const sectionId = context.createId();
  const name = presetSection.name ?? module.name;
  return [
    buildCreation('sections', sectionId, { groupId, tradeModuleId, name, sort }),
    ...lines.flatMap((line, index) => expandLine(line, { sectionId, sort: index }, context)),
  ];
}

/** Appends `preset` as a new group, which the first change creates. */
export function addPreset(workingCopy, preset, context) {
  const group = { name: preset.groupName || preset.name, projectType: preset.projectType };
  const [groupCreation] = addGroup(workingCopy, group, context);
  const contents = preset.sections.flatMap((section, index) =>
    expandSection(section, { groupId: groupCreation.id, sort: index }, context),
  );
  return [groupCreation, ...contents];
}

function buildPresetLine(line) {
  const isCount = line.isQuantityTyped && !SIZE_UNITS.includes(line.unit);
  return buildLineFields(isCount ? line : { ...line, quantity: null, isQuantityTyped: false });
}

/** Returns the fields of a preset with a group's lines. It keeps counts, but no sizes or prices. */
export function buildPresetFromGroup(workingCopy, groupId, { name, description }) {
  const { group, sections } = buildOutline(workingCopy).find((node) => node.group.id === groupId);
  return {
    name,
    description,
    groupName: group.name,
    projectType: group.projectType,
    sections: sections
      .filter(({ lines }) => lines.length > 0)
      .map(({ section, lines }) => ({
        tradeModuleId: section.tradeModuleId,
        name: section.name,
        lines: lines.map(buildPresetLine),
      })),
  };
}
