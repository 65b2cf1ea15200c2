import { getDistanceM } from '@quadlight/common/geometry.js';
import { HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { atom } from 'jotai';

import { parkingSpotAtom, safetyTimerAtom, timerPlanAtom } from './atoms.js';
import { suggestDurationMs } from './rules.js';
import { selectOutboxEntries } from '../outbox/selectors.js';
import { usablePositionAtom } from '../position/selectors.js';

const DEFAULT_WALK_DURATION_MS = 10 * MINUTE_MS;
const DEFAULT_WORK_DURATION_MS = HOUR_MS;

export const timerEndEntriesAtom = selectOutboxEntries('safetyTimerEnd');

/** The timer once the server has it, and otherwise null. */
export const confirmedTimerAtom = atom((get) => {
  const timer = get(safetyTimerAtom);
  return timer?.record ? timer : null;
});

/** The chosen `{lat, lng, label}` of each activity, or null. */
export const placesByActivityAtom = atom((get) => {
  const { destination, building } = get(timerPlanAtom);
  return { car: get(parkingSpotAtom), walk: destination, work: building };
});

export const suggestedDurationMsAtom = atom((get) => {
  const { activity } = get(timerPlanAtom);
  if (activity === 'work') {
    return DEFAULT_WORK_DURATION_MS;
  }
  const selectedPlace = get(placesByActivityAtom)[activity];
  const position = get(usablePositionAtom);
  return selectedPlace && position
    ? suggestDurationMs(getDistanceM(position, selectedPlace))
    : DEFAULT_WALK_DURATION_MS;
});

export const plannedDurationMsAtom = atom(
  (get) => get(timerPlanAtom).durationMs ?? get(suggestedDurationMsAtom)
);
