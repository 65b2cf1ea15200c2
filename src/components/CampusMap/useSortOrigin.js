import { getDistanceM } from '@quadlight/common/geometry.js';
import { useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { usablePositionAtom } from '../../state/position/selectors.js';

const RESORT_DISTANCE_M = 10;

function isNearby(first, second) {
  return first && second ? getDistanceM(first, second) < RESORT_DISTANCE_M : first === second;
}

const sortOriginAtom = selectAtom(usablePositionAtom, (position) => position, isNearby);

/** Returns the position to sort by, or null. It ignores GPS jitter, which would shuffle the rows. */
export function useSortOrigin() {
  return useAtomValue(sortOriginAtom);
}
