// The durable log of unsynced work.
//
// Each entry is immutable and has a storage key of its own, so two browser tabs never overwrite
// each other, and a process killed during a write loses at most the entry being written.

import { FORMAT_VERSION } from '../../lib/formatVersion.js';
import { createSerialQueue } from './serialQueue.js';

/**
 * `onAdd`, `onSave` and `onRemove` are called with an entry, and `onSaveFailure` with the storage
 * error; `onSaveRecovery` follows once saving works again. `beforeExternalRemove` is awaited with
 * the entries that another tab has removed. `freeSpace` evicts other data and resolves to false
 * when there is none left.
 */
export function createOutbox({
  storage,
  keyPrefix,
  freeSpace,
  beforeExternalRemove,
  onAdd,
  onSave,
  onSaveFailure,
  onSaveRecovery,
  onRemove,
}) {
  const entries = new Map();
  const unsavedIds = new Set();
  const removedIds = new Set();
  const runInOrder = createSerialQueue();
  let hasSaveFailed = false;

  function trackEntry(entry) {
    entries.set(entry.id, entry);
    onAdd(entry);
  }

  function untrackEntry(id) {
    const entry = entries.get(id);
    entries.delete(id);
    unsavedIds.delete(id);
    if (entry) onRemove(entry);
  }

  async function writeEntry(entry) {
    try {
      await storage.setItem(keyPrefix + entry.id, JSON.stringify(entry));
    } catch (error) {
      if (!(await freeSpace())) throw error;
      await writeEntry(entry);
    }
  }

  async function writeChanges() {
    try {
      for (const id of removedIds) {
        await storage.removeItem(keyPrefix + id);
        removedIds.delete(id);
      }
      for (const id of unsavedIds) {
        const entry = entries.get(id);
        await writeEntry(entry);
        if (unsavedIds.delete(id)) onSave(entry);
      }
      if (hasSaveFailed) onSaveRecovery();
      hasSaveFailed = false;
    } catch (error) {
      // The changes stay in `removedIds` and `unsavedIds`, so the next save retries them.
      hasSaveFailed = true;
      onSaveFailure(error);
    }
  }

  async function readChanges() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const storedIds = new Set(keys.map((key) => key.slice(keyPrefix.length)).sort());
    const newIds = [...storedIds].filter((id) => !entries.has(id) && !removedIds.has(id));
    for (const id of newIds) {
      const json = await storage.getItem(keyPrefix + id);
      if (json !== null) trackEntry(JSON.parse(json));
    }
    const isRemoved = ({ id }) => !storedIds.has(id) && !unsavedIds.has(id);
    const removedEntries = [...entries.values()].filter(isRemoved);
    await beforeExternalRemove(removedEntries);
    removedEntries.forEach(({ id }) => untrackEntry(id));
  }

  function saveChanges() {
    return runInOrder(writeChanges);
  }

  return {
    saveChanges,

    /** Adopts the entries that an earlier run or another tab stored, and drops those it removed. */
    reloadEntries: () => runInOrder(readChanges),

    addEntry(entry) {
      unsavedIds.add(entry.id);
      trackEntry({ ...entry, formatVersion: FORMAT_VERSION });
      saveChanges();
    },

    removeEntry(id) {
      untrackEntry(id);
      removedIds.add(id);
      saveChanges();
    },

    isStorageFull: () => hasSaveFailed && unsavedIds.size > 0,
  };
}
