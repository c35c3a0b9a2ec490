// The edits of the scope builder, as pure functions from a working copy to changes.
//
// `context` is { createId, getProduct, tradeModules }. New sections follow the modules' order.

import { collectIds, findById } from '../collections.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { buildCreation, buildDeletion } from './changes.js';
import { buildLineFields, buildOptionFields } from './lineText.js';
import { computeSort, listChildren } from './ordering.js';
import { AMOUNT_COLLECTIONS, getContentFields } from './workingCopy.js';

/** Returns `name`, numbered ("Bathroom 2") if one of `groups` already has it. */
function createUniqueName(name, groups) {
  const usedNames = new Set(groups.map((group) => group.name));
  const stem = name.replace(/ \d{1,2}$/, '');
  let uniqueName = name;
  for (let number = 2; usedNames.has(uniqueName); number += 1) {
    const suffix = ` ${number}`;
    uniqueName = stem.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}

export function addGroup({ groups }, { name, projectType }, { createId }) {
  const uniqueName = createUniqueName(name, groups);
  const fields = { name: uniqueName, projectType, sort: computeSort(groups), room: null };
  return [buildCreation('groups', createId(), fields)];
}

function buildSectionCreation(siblings, { groupId, module }, { createId, tradeModules }) {
  const getRank = (moduleId) => {
    const index = tradeModules.findIndex(({ id }) => id === moduleId);
    return index === -1 ? tradeModules.length : index;
  };
  const rank = getRank(module.id);
  const index = siblings.findLastIndex(({ tradeModuleId }) => getRank(tradeModuleId) <= rank) + 1;
  return buildCreation('sections', createId(), {
    groupId,
    tradeModuleId: module.id,
    name: module.name,
    sort: computeSort(siblings, index),
  });
}

/** Returns the change that creates a line. A quantity in `source` counts as typed. */
export function buildLineCreation(source, { id, sectionId, sort }) {
  const fields = buildLineFields({ ...source, isQuantityTyped: Boolean(source.quantity) });
  return buildCreation('lines', id, { ...fields, sectionId, sort });
}

/** Appends a line with `fields` to the group's section for `module`, creating that if needed. */
export function addLine(workingCopy, { groupId, module, fields, lineId }, context) {
  const sections = listChildren(workingCopy, 'sections', groupId);
  const section = sections.find(({ tradeModuleId }) => tradeModuleId === module.id);
  const changes = section ? [] : [buildSectionCreation(sections, { groupId, module }, context)];
  const sectionId = section ? section.id : changes[0].id;
  const sort = computeSort(listChildren(workingCopy, 'lines', sectionId));
  const id = lineId ?? context.createId();
  return [...changes, buildLineCreation(fields, { id, sectionId, sort })];
}

/** Sets a typed `quantity`. Null returns the line to its room measurement, if it has one. */
export function setLineQuantity(lineId, quantity) {
  const fields = { quantity, isQuantityTyped: quantity !== null };
  return [{ collection: 'lines', id: lineId, fields }];
}

/** Makes a line follow a room `measure`. Null detaches it and blanks its quantity. */
export function setLineMeasure(lineId, measure) {
  const fields = { measure, quantity: null, isQuantityTyped: false };
  return [{ collection: 'lines', id: lineId, fields }];
}

export function buildLineCostCreation(lineId, unitPrice) {
  return { collection: 'costs', id: lineId, fields: { kind: 'line', unitPrice, amount: null } };
}

/** Sets or, with null, clears a line's product. Its price goes to `costs`, never to the line. */
export function setLineProduct({ lines, costs }, lineId, product) {
  const fields = { productId: product?.id ?? null, productName: product?.name ?? '' };
  if (product?.unit && !findById(lines, lineId)?.unit) fields.unit = product.unit;
  const changes = [{ collection: 'lines', id: lineId, fields }];

  const unitPrice = product?.unitPrice ?? null;
  if (findById(costs, lineId)) {
    changes.push({ collection: 'costs', id: lineId, fields: { unitPrice } });
  } else if (unitPrice !== null) {
    changes.push(buildLineCostCreation(lineId, unitPrice));
  }
  return changes;
}

/**
 * Changes a line's catalog item or option. A typed quantity does not carry over to another unit,
 * nor a product to another item.
 */
export function setLineOption(workingCopy, line, { item, option }) {
  const fields = buildOptionFields(item, option);
  return [
    { collection: 'lines', id: line.id, fields },
    ...(fields.unit === line.unit ? [] : setLineQuantity(line.id, null)),
    ...(item.id === line.itemId ? [] : setLineProduct(workingCopy, line.id, null)),
  ];
}

/** Lists { collection, document } for a group, section or line and all that belongs to it. */
function listSubtree(workingCopy, rootId) {
  const groups = workingCopy.groups.filter(({ id }) => id === rootId);
  const sections = workingCopy.sections.filter(
    ({ id, groupId }) => id === rootId || groupId === rootId,
  );
  const sectionIds = collectIds(sections);
  const lines = workingCopy.lines.filter(
    ({ id, sectionId }) => id === rootId || sectionIds.has(sectionId),
  );
  const subtree = { groups, sections, lines };
  const scopeIds = collectIds([...groups, ...sections, ...lines]);
  for (const collection of AMOUNT_COLLECTIONS) {
    subtree[collection] = workingCopy[collection].filter(({ id }) => scopeIds.has(id));
  }
  return Object.entries(subtree).flatMap(([collection, documents]) =>
    documents.map((document) => ({ collection, document })),
  );
}

/** Deletes the group, section or line `rootId`, with its contents, prices and costs. */
export function deleteSubtree(workingCopy, rootId) {
  return listSubtree(workingCopy, rootId).map(({ collection, document }) =>
    buildDeletion(collection, document.id),
  );
}

/** Deletes a line, and its section too if that leaves it with no line, price or bid. */
export function deleteLine(workingCopy, lineId) {
  const line = findById(workingCopy.lines, lineId);
  if (!line) return [];
  const { sectionId } = line;
  const price = findById(workingCopy.prices, sectionId);
  const isSectionInUse =
    listChildren(workingCopy, 'lines', sectionId).length > 1 ||
    Boolean(price?.amount) ||
    workingCopy.costs.some(({ sectionIds }) => sectionIds?.includes(sectionId));
  return deleteSubtree(workingCopy, isSectionInUse ? lineId : sectionId);
}

/** Inserts a copy of a group after it, with its measurements, lines, prices and line costs. */
export function duplicateGroup(workingCopy, groupId, { createId }) {
  const { groups } = workingCopy;
  const subtree = listSubtree(workingCopy, groupId);
  const originalIds = collectIds(subtree.map(({ document }) => document));
  const copyIds = new Map([...originalIds].map((id) => [id, createId()]));

  return subtree.map(({ collection, document }) => {
    const fields = getContentFields(document);
    if (collection === 'groups') {
      fields.name = createUniqueName(document.name, groups);
      fields.sort = computeSort(groups, groups.indexOf(document) + 1);
    }
    if (collection === 'sections') fields.groupId = copyIds.get(document.groupId);
    if (collection === 'lines') fields.sectionId = copyIds.get(document.sectionId);
    return buildCreation(collection, copyIds.get(document.id), fields);
  });
}
