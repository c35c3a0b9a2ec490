// The current instant, refreshed every minute.

import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

export function useNow() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}
