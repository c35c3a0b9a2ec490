// Android and browsers can present a modal at any time, so no modal waits there.

export function useModalQueue() {
  return { canPresent: true };
}

export function runAfterDismissal(callback) {
  callback();
}
