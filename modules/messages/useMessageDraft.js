// The unsent text and files of each thread. The text also survives a restart.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useAccount } from '@modules/account';

export const EMPTY_DRAFT = { text: '', files: [] };

const useDraftStore = create(() => ({}));

// The draft in memory stays usable, so a storage failure must not interrupt typing.
function reportStorageError(error) {
  console.warn('A message draft could not be read or stored:', error);
}

async function restoreText(key) {
  const text = await AsyncStorage.getItem(key);
  const hasNewerDraft = key in useDraftStore.getState();
  if (text && !hasNewerDraft) useDraftStore.setState({ [key]: { ...EMPTY_DRAFT, text } });
}

function storeText(key, text) {
  return text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key);
}

/** Returns [draft, updateDraft]. `updateDraft` merges the fields that it is given. */
export function useMessageDraft(proposalId, threadId) {
  const { userId } = useAccount();
  // Deleting the account removes every key that has the user's prefix.
  const key = `miterline:${userId}:draft:${proposalId}/${threadId}`;
  const draft = useDraftStore((drafts) => drafts[key] ?? EMPTY_DRAFT);

  useEffect(() => {
    restoreText(key).catch(reportStorageError);
  }, [key]);

  function updateDraft(fields) {
    const nextDraft = { ...EMPTY_DRAFT, ...useDraftStore.getState()[key], ...fields };
    useDraftStore.setState({ [key]: nextDraft });
    storeText(key, nextDraft.text).catch(reportStorageError);
  }
  return [draft, updateDraft];
}
