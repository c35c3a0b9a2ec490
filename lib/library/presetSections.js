// Edits the sections of a preset. A preset has one section for each trade, and no empty ones.

import { findById } from '../collections.js';
import { resolvePresetLine } from '../scope/presets.js';

const hasLines = ({ lines }) => lines.length > 0;

/** Returns `sections` with their names and line labels filled in, so that they need no module. */
export function resolveSections(sections, tradeModules) {
  return sections
    .map(({ tradeModuleId, name, lines }) => {
      const module = findById(tradeModules, tradeModuleId);
      return {
        tradeModuleId,
        name: name ?? module.name,
        lines: lines.flatMap((line) => resolvePresetLine(line, module) ?? []),
      };
    })
    .filter(hasLines);
}

export function countLines(sections) {
  return sections.reduce((lineCount, { lines }) => lineCount + lines.length, 0);
}

function updateLines(sections, tradeModuleId, update) {
  return sections
    .map((section) =>
      section.tradeModuleId === tradeModuleId
        ? { ...section, lines: update(section.lines) }
        : section,
    )
    .filter(hasLines);
}

/** Appends `line` to the section of the trade `module`, creating that section if needed. */
export function appendLine(sections, module, line) {
  return sections.some(({ tradeModuleId }) => tradeModuleId === module.id)
    ? updateLines(sections, module.id, (lines) => [...lines, line])
    : [...sections, { tradeModuleId: module.id, name: module.name, lines: [line] }];
}

export function replaceLine(sections, { tradeModuleId, lineIndex }, line) {
  return updateLines(sections, tradeModuleId, (lines) =>
    lines.map((existing, index) => (index === lineIndex ? line : existing)),
  );
}

export function removeLine(sections, { tradeModuleId, lineIndex }) {
  return updateLines(sections, tradeModuleId, (lines) =>
    lines.filter((_, index) => index !== lineIndex),
  );
}
