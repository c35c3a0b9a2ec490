// Changes a form control's list, and offers Undo after a removal.

import { hideToast, showUndo } from '@components/common';

export function useUndoableChange(value, onChange) {
  return {
    applyChange(nextValue) {
      // An earlier Undo would also revert this change.
      hideToast();
      onChange(nextValue);
    },
    applyRemoval(nextValue, message) {
      onChange(nextValue);
      showUndo(message, () => onChange(value));
    },
  };
}
