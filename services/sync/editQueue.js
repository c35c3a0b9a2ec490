// An index, by document path, of the edits in the outbox that the server has not acknowledged.

import { applyStampedWrite, stampFields } from '../../lib/stamps.js';
import { getRootPath, isWithinPath } from './paths.js';

/** The writes of an entry share one stamp, so several writes to one path must become one. */
export function mergeWritesByPath(writes) {
  const writesByPath = new Map();
  for (const { path, fields, isNew, dependsOn } of writes) {
    const earlier = writesByPath.get(path);
    writesByPath.set(path, {
      path,
      fields: { ...earlier?.fields, ...fields },
      isNew: earlier?.isNew || isNew,
      dependsOn: earlier?.dependsOn ?? dependsOn,
    });
  }
  return [...writesByPath.values()];
}

export function createEditQueue() {
  const writesByPath = new Map();
  const writeCountByEntryId = new Map();
  const refusalsByPath = new Map();

  const getWrites = (path) => writesByPath.get(path) ?? [];
  const isUncreated = (path) => getWrites(path).some((write) => write.isNew);
  const listPathsWithin = (ancestorPath) =>
    [...writesByPath.keys()].filter((path) => isWithinPath(path, ancestorPath));

  function addEntry(entry) {
    writeCountByEntryId.set(entry.id, entry.writes.length);
    for (const { path, fields, isNew, dependsOn } of entry.writes) {
      const write = { ...stampFields(fields, entry.id), entryId: entry.id, path, isNew, dependsOn };
      writesByPath.set(path, [...getWrites(path), write]);
      // The new edit may correct the value that was refused.
      refusalsByPath.delete(path);
    }
  }

  /** Removes the writes to `path` that match `predicate`. Returns the ids of emptied entries. */
  function removeWrites(path, predicate) {
    const emptiedEntryIds = [];
    for (const { entryId } of getWrites(path).filter(predicate)) {
      const writeCount = writeCountByEntryId.get(entryId) - 1;
      writeCountByEntryId.set(entryId, writeCount);
      if (writeCount === 0) {
        writeCountByEntryId.delete(entryId);
        emptiedEntryIds.push(entryId);
      }
    }
    const remainingWrites = getWrites(path).filter((write) => !predicate(write));
    if (remainingWrites.length > 0) {
      writesByPath.set(path, remainingWrites);
    } else {
      writesByPath.delete(path);
      refusalsByPath.delete(path);
    }
    return emptiedEntryIds;
  }

  /** Removes earlier writes whose every field `entry` sets again, as each keystroke does. */
  function removeSupersededWrites(entry) {
    return entry.writes.flatMap(({ path, fields }) =>
      removeWrites(
        path,
        (write) =>
          write.entryId < entry.id &&
          !write.isNew &&
          Object.keys(write.fields).every((name) => name in fields),
      ),
    );
  }

  function isReady(path) {
    const prerequisitePaths = [
      getRootPath(path),
      ...getWrites(path).map((write) => write.dependsOn),
    ];
    const isBlocked = prerequisitePaths.some((other) => other !== path && isUncreated(other));
    return !isBlocked && !refusalsByPath.has(path);
  }

  /** Returns a summary of the unsynced edits under each top-level document. */
  function listGroups() {
    const groups = new Map();
    for (const path of writesByPath.keys()) {
      const rootPath = getRootPath(path);
      const group = groups.get(rootPath) ?? { rootPath, documentCount: 0, failure: null };
      group.documentCount += 1;
      group.failure ??= refusalsByPath.get(path) ?? null;
      groups.set(rootPath, group);
    }
    return [...groups.values()];
  }

  return {
    addEntry,
    getWrites,
    isUncreated,
    listGroups,
    listPathsWithin,
    removeSupersededWrites,
    removeWrites,
    applyWrites: (path, document) => getWrites(path).reduce(applyStampedWrite, document),
    clearRefusal: (path) => refusalsByPath.delete(path),
    listReadyPaths: () => [...writesByPath.keys()].filter(isReady),
    setRefusal: (path, failure) => refusalsByPath.set(path, failure),
  };
}
