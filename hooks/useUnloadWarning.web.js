// Makes the browser ask before it reloads or closes a page that has unsaved text.

import { useEffect } from 'react';

export function useUnloadWarning(isDirty) {
  useEffect(() => {
    if (!isDirty) return undefined;
    const requestConfirmation = (event) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isDirty]);
}
