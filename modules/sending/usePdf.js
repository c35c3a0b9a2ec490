// Loads the PDF of a draft or a version, and tries again after a failure when the device reconnects.

import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@contexts/ServicesContext';
import { useIsOnline } from '@services/sync';

import { loadPdf } from './pdfService';

/** Returns { pdf, error, retry }. Both `pdf` and `error` are null while it loads. */
export function usePdf(document, storageKey) {
  const services = useServices();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  // The document is rebuilt whenever its sources sync, usually with the same content.
  const requestKey = `${attemptCount} ${storageKey ?? JSON.stringify(document)}`;
  const { pdf = null, error = null } = result?.requestKey === requestKey ? result : {};

  const retry = () => setAttemptCount((count) => count + 1);
  const requestPdf = useEffectEvent(() => loadPdf({ document, storageKey }, services));

  useEffect(() => {
    let isCurrent = true;
    const saveResult = (outcome) => isCurrent && setResult({ ...outcome, requestKey });
    requestPdf().then(
      (loadedPdf) => saveResult({ pdf: loadedPdf }),
      (loadError) => saveResult({ error: loadError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKey]);

  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && error) retry();
  }

  return { pdf, error, retry };
}
