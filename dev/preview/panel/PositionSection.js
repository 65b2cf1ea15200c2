import { formatCoordinates, isAccurateFix, offsetPosition } from '@quadlight/common/geometry.js';

import { Checkbox } from './Checkbox.js';
import { useWalk } from './useWalk.js';
import { DEMO_CAMPUSES } from '../../demo/campuses.js';

const LOW_ACCURACY_M = 500;
const STEP_DISTANCE_M = 20;
const STEPS = [
  { symbol: '←', direction: 'west', eastM: -STEP_DISTANCE_M },
  { symbol: '↑', direction: 'north', northM: STEP_DISTANCE_M },
  { symbol: '↓', direction: 'south', northM: -STEP_DISTANCE_M },
  { symbol: '→', direction: 'east', eastM: STEP_DISTANCE_M },
];
const JUMP_TARGETS = [
  ...DEMO_CAMPUSES,
  { name: 'Off campus', ...offsetPosition(DEMO_CAMPUSES[0], { northM: 5000 }) },
];

function findShownDestination(map) {
  const { markers = [], selectedMarkerId } = map.getShownProps() ?? {};
  return markers.find(({ id, kind }) => kind === 'destination' || id === selectedMarkerId);
}

export function PositionSection({ services }) {
  const { location, map, movePhone } = services;
  const [walkDestination, setWalkDestination] = useWalk(services);
  const position = location.getPosition();
  const shownDestination = findShownDestination(map);
  if (!position) {
    return null;
  }

  function jumpTo({ lat, lng }) {
    setWalkDestination(null);
    movePhone({ lat, lng, accuracyM: position.accuracyM });
  }

  function handleAccuracyChange(isLow) {
    const { lat, lng } = position;
    movePhone({ lat, lng, accuracyM: isLow ? LOW_ACCURACY_M : undefined });
  }

  return (
    <section>
      <h2>Position: {formatCoordinates(position)}</h2>
      <div className="controls">
        {JUMP_TARGETS.map((target) => (
          <button key={target.name} onClick={() => jumpTo(target)}>
            {target.name.replace(' Campus', '')}
          </button>
        ))}
      </div>
      <div className="controls">
        {STEPS.map(({ symbol, direction, ...offset }) => (
          <button
            key={direction}
            aria-label={`Move ${STEP_DISTANCE_M} m ${direction}`}
            onClick={() => jumpTo(offsetPosition(location.getPosition(), offset))}>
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
