// The part of a scope that an assignment names. An empty `sectionIds` means the whole scope.

import MurmurHash3 from 'imurmurhash';

import { collectIds, findById } from '../collections.js';
import { assembleScope } from '../scope/workingCopy.js';

/** Returns `workingCopy` with only the sections in `sectionIds`, their groups, lines and clauses. */
export function selectSections(workingCopy, sectionIds) {
  if (sectionIds.length === 0) return workingCopy;
  const sections = workingCopy.sections.filter(({ id }) => sectionIds.includes(id));
  const groups = workingCopy.groups.filter(({ id }) =>
    sections.some(({ groupId }) => groupId === id),
  );
  const clauses = workingCopy.clauses.filter(({ sectionId }) => sectionIds.includes(sectionId));
  return { ...workingCopy, ...assembleScope({ ...workingCopy, groups, sections }), clauses };
}

/** Returns [{ value, label }] in reading order. With several groups, a label names its group. */
export function listSectionOptions({ groups, sections }) {
  const getLabel = ({ groupId, name }) =>
    groups.length > 1 ? `${findById(groups, groupId).name}: ${name}` : name;
  return groups
    .flatMap(({ id }) => sections.filter(({ groupId }) => groupId === id))
    .map((section) => ({ value: section.id, label: getLabel(section) }));
}

export function filterExistingSectionIds({ sections }, sectionIds) {
  const existingIds = collectIds(sections);
  return sectionIds.filter((id) => existingIds.has(id));
}

export function describeSections(workingCopy, sectionIds) {
  if (sectionIds.length === 0) return 'Whole scope';
  const options = listSectionOptions(workingCopy).filter(({ value }) => sectionIds.includes(value));
  return options.map(({ label }) => label).join(', ') || 'Deleted sections';
}

/** Hashes the work in the named sections. Reordering lines does not change the hash. */
export function hashAssignedScope(workingCopy, sectionIds) {
  const { lines } = selectSections(workingCopy, sectionIds);
  const entries = lines.map(({ text, supply }) => JSON.stringify([text, supply])).sort();
  return new MurmurHash3(entries.join()).result().toString(16);
}
