import { SECOND_MS } from '@quadlight/common/time.js';
import { useEffect, useState } from 'react';

/** Returns the browser's clock in epoch milliseconds, and renders again every second. */
export function useCurrentTime() {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return currentTimeMs;
}
