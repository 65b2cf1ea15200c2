import { useAtomValue } from 'jotai';

import { usePositionWatch } from './usePositionWatch.js';
import { positionAtom } from '../../state/position/atoms.js';
import { positionStatusAtom } from '../../state/position/selectors.js';

/**
 * Returns `{status, position}` and re-renders on each fix, so call it in the smallest component that
 * shows the position. `status` is 'denied', 'locating', 'fresh' or 'stale'. Unless it is 'fresh',
 * `position` is an old fix or null.
 */
export function useCurrentPosition() {
  usePositionWatch();
  const status = useAtomValue(positionStatusAtom);
  const position = useAtomValue(positionAtom);
  return { status, position: status === 'denied' ? null : position };
}
