// A phone has no page to reload or close, so there is nothing to warn about.

export function useUnloadWarning() {}
