import { getDistanceM } from '@quadlight/common/geometry.js';
import { useEffect, useState } from 'react';

// Quicker than a real walk, but below the speed at which the app assumes a car.
const STEP_DISTANCE_M = 6;
const STEP_INTERVAL_MS = 1000;

/** Returns `[destination, setDestination]`. The phone walks until it gets there, or it is null. */
export function useWalk(services) {
  const [destination, setDestination] = useState(null);

  useEffect(() => {
    function moveOneStep() {
      const { lat, lng, accuracyM } = services.location.getPosition();
      const fraction = Math.min(1, STEP_DISTANCE_M / getDistanceM({ lat, lng }, destination));
      services.movePhone({
        lat: lat + (destination.lat - lat) * fraction,
        lng: lng + (destination.lng - lng) * fraction,
        accuracyM,
      });
      if (fraction === 1) {
        setDestination(null);
      }
    }
    const timer = destination && setInterval(moveOneStep, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, destination]);

  return [destination, setDestination];
}
