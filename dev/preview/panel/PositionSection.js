import {
  formatCoordinates,
  getDistanceM,
  isAccurateFix,
  offsetPosition,
} from '@quadlight/common/geometry.js';
import { useEffect, useState } from 'react';

import { Checkbox } from './Checkbox.js';
import { DEMO_CAMPUSES } from '../../demo/campuses.js';

// 6 m/s is faster than walking, but below the speed at which the app detects driving.
const WALK_STEP_DISTANCE_M = 6;
const WALK_STEP_INTERVAL_MS = 1000;

const LOW_ACCURACY_M = 500;
const STEP_DISTANCE_M = 20;
const STEPS = [
  { symbol: '←', direction: 'west', eastM: -STEP_DISTANCE_M },
  { symbol: '↑', direction: 'north', northM: STEP_DISTANCE_M },
  { symbol: '↓', direction: 'south', northM: -STEP_DISTANCE_M },
  { symbol: '→', direction: 'east', eastM: STEP_DISTANCE_M },
];
const PRESET_POSITIONS = [
  ...DEMO_CAMPUSES,
  { name: 'Off campus', ...offsetPosition(DEMO_CAMPUSES[0], { northM: 5000 }) },
];

/** Returns `[destination, setDestination]`. The phone moves toward a non-null `destination`. */
function useSimulatedWalk(services) {
  const [destination, setDestination] = useState(null);

  useEffect(() => {
    function moveOneStep() {
      const { lat, lng, accuracyM } = services.location.getPosition();
      const fraction = Math.min(1, WALK_STEP_DISTANCE_M / getDistanceM({ lat, lng }, destination));
      services.movePhone({
        lat: lat + (destination.lat - lat) * fraction,
        lng: lng + (destination.lng - lng) * fraction,
        accuracyM,
      });
      if (fraction === 1) {
        setDestination(null);
      }
    }
    const timer = destination && setInterval(moveOneStep, WALK_STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, destination]);

  return [destination, setDestination];
}

function findShownDestination(map) {
  const { markers = [], selectedMarkerId } = map.getShownProps() ?? {};
  return markers.find(({ id, kind }) => kind === 'destination' || id === selectedMarkerId);
}

export function PositionSection({ services }) {
  const { location, map, movePhone } = services;
  const [walkDestination, setWalkDestination] = useSimulatedWalk(services);
  const position = location.getPosition();
  const shownDestination = findShownDestination(map);
  if (!position) {
    return null;
  }

  function setPosition({ lat, lng }) {
    setWalkDestination(null);
    movePhone({ lat, lng, accuracyM: position.accuracyM });
  }

  function handleAccuracyChange(isLowAccuracy) {
    const { lat, lng } = position;
    movePhone({ lat, lng, accuracyM: isLowAccuracy ? LOW_ACCURACY_M : undefined });
  }

  return (
    <section>
      <h2>Position: {formatCoordinates(position)}</h2>
      <div className="controls">
        {PRESET_POSITIONS.map((target) => (
          <button key={target.name} onClick={() => setPosition(target)}>
            {target.name.replace(' Campus', '')}
          </button>
        ))}
      </div>
      <div className="controls">
        {STEPS.map(({ symbol, direction, ...offset }) => (
          <button
            key={direction}
            aria-label={`Move ${STEP_DISTANCE_M} m ${direction}`}
            onClick={() => setPosition(offsetPosition(location.getPosition(), offset))}>
            {symbol}
          </button>
        ))}
        <button
          title="Walks to the destination or the selected pin on the map"
          disabled={!walkDestination && !shownDestination}
          onClick={() => setWalkDestination(walkDestination ? null : shownDestination)}>
          {walkDestination ? 'Stop walking' : 'Walk to destination'}
        </button>
      </div>
      <div className="controls">
        <Checkbox
          label="Location on"
          isChecked={location.isSwitchOn()}
          onChange={location.setSwitchOn}
        />
        <Checkbox label="GPS signal" isChecked={location.hasSignal} onChange={location.setSignal} />
        <Checkbox
          label="Low accuracy"
          isChecked={!isAccurateFix(position)}
          onChange={handleAccuracyChange}
        />
      </div>
    </section>
  );
}
