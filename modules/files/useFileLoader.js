// Loads a value from FileRefs, and loads it again when they change or the connection returns.

import { useEffect, useState } from 'react';

import { useServices } from '@contexts/ServicesContext';
import { useIsOnline } from '@services/sync';

/**
 * Returns { value, error, isCurrent, retry } for `load(source, services)`, where `source` is a
 * FileRef, JSON that names files, or null. The previous value stays until the next one has loaded.
 */
export function useFileLoader(source, load) {
  const services = useServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState({});
  // Each snapshot of a document has new FileRef objects, so they are compared by value.
  const sourceJson = source ? JSON.stringify(source) : null;
  const isCurrent = result.sourceJson === sourceJson;
  const needsLoad = sourceJson && (!isCurrent || (result.error && isOnline && !result.wasOnline));

  useEffect(() => {
    if (!needsLoad) return undefined;
    let isActive = true;
    const storeOutcome = (outcome) =>
      isActive && setResult({ ...outcome, sourceJson, wasOnline: isOnline });
    load(JSON.parse(sourceJson), services).then(
      (value) => storeOutcome({ value }),
      (error) => storeOutcome({ error }),
    );
    return () => {
      isActive = false;
    };
  }, [needsLoad, sourceJson, load, services, isOnline]);

  const { value = null, error = null } = sourceJson ? result : {};
  return { value, error, isCurrent, retry: () => setResult({}) };
}
