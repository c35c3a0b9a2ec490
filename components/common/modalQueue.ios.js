// Presents modals one at a time. UIKit refuses a second presentation while the first is open or
// being dismissed, and React Native does not retry it, so that modal would never appear.

import { useEffect, useId } from 'react';
import { create } from 'zustand';

// An unmounted Modal gets no onDismiss event. Without animation, its dismissal takes one frame.
const DISMISSAL_DELAY_MS = 50;

const useQueueStore = create(() => ({ modalIds: [] }));

function enqueueModal(modalId) {
  useQueueStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
}

function dequeueModal(modalId) {
  useQueueStore.setState(({ modalIds }) => ({
    // Fast Refresh runs the effect again, which queues the same id a second time.
    modalIds: modalIds.filter((id, index) => index !== modalIds.indexOf(modalId)),
  }));
}

export function useModalQueue() {
  const modalId = useId();

  useEffect(() => {
    enqueueModal(modalId);
    return () => {
      setTimeout(() => dequeueModal(modalId), DISMISSAL_DELAY_MS);
    };
  }, [modalId]);

  return { canPresent: useQueueStore(({ modalIds }) => modalIds[0] === modalId) };
}

/**
 * Call it once a modal has unmounted. A share sheet that opened before the native dismissal would be
 * dismissed in the modal's place, and the empty modal would then block the app.
 */
export function runAfterDismissal(callback) {
  setTimeout(callback, DISMISSAL_DELAY_MS);
}
