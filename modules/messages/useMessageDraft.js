// The unsent text and files of each thread, kept while the user looks at other threads and screens.

import { create } from 'zustand';

import { useAccount } from '@modules/account';

export const EMPTY_DRAFT = { text: '', files: [] };

const useDraftStore = create(() => ({}));

/** Returns [draft, updateDraft]. `updateDraft` merges the fields that it is given. */
export function useMessageDraft(proposalId, threadId) {
  const { userId } = useAccount();
  const key = `${userId}/${proposalId}/${threadId}`;
  const draft = useDraftStore((drafts) => drafts[key] ?? EMPTY_DRAFT);

  function updateDraft(fields) {
    useDraftStore.setState((drafts) => ({ [key]: { ...EMPTY_DRAFT, ...drafts[key], ...fields } }));
  }
  return [draft, updateDraft];
}
