import { SECOND_MS } from '@quadlight/common/time.js';
import { useEffect, useState } from 'react';

/** Returns the browser's clock in epoch milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs = SECOND_MS) {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return currentTimeMs;
}
