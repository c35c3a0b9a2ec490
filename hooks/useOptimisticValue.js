// Paints a control's new value first, and then runs the slower edit that saves it.

import { startTransition, useOptimistic } from 'react';

function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Returns [shownValue, changeValue]. If `onChange` leaves `value` as it was, the control reverts. */
export function useOptimisticValue(value, onChange) {
  const [shownValue, setShownValue] = useOptimistic(value);

  function changeValue(nextValue) {
    startTransition(async () => {
      setShownValue(nextValue);
      await waitForPaint();
      onChange(nextValue);
    });
  }

  return [shownValue, changeValue];
}
