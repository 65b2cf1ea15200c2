import { SECOND_MS } from '@quadlight/common/time.js';
import { useEffect, useEffectEvent, useState } from 'react';

/** Returns the seconds left and calls `onComplete` once at zero. Unmounting cancels it. */
export function useCountdown(durationSeconds, onComplete) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    let elapsedSeconds = 0;
    const interval = setInterval(() => {
      elapsedSeconds += 1;
      setRemainingSeconds(durationSeconds - elapsedSeconds);
      if (elapsedSeconds >= durationSeconds) {
        clearInterval(interval);
        handleComplete();
      }
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, [durationSeconds]);

  return remainingSeconds;
}
