// The item that is open beside the list, with a guard for its unsaved changes.

import { useCallback, useState } from 'react';

import { useUnloadWarning } from '@hooks/useUnloadWarning';

/** `confirmAndRun(action)` runs `action` at once, or after the user discards their changes. */
export function useSelection() {
  const [itemId, setItemId] = useState(null);
  const [isDirty, setIsDirty] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  useUnloadWarning(isDirty);

  const confirmAndRun = useCallback(
    (action) => (isDirty ? setBlockedAction(() => action) : action()),
    [isDirty],
  );
  const leaveGuard = {
    isBlocking: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null);
      blockedAction();
    },
  };
  return { itemId, setItemId, setIsDirty, confirmAndRun, leaveGuard };
}
