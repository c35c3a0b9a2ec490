// Blocks navigation away from a form with unsaved text until the user confirms it.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useUnloadWarning } from './useUnloadWarning';

/** Pass the result to Screen's `leaveGuard`, and call `allowLeave()` before navigating on save. */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeaveAllowedRef = useRef(false);

  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isBlocking: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
  };
}
