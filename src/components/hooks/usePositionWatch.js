import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible.js';
import { watchPosition } from '../../state/position/actions.js';
import { isLocationGrantedAtom } from '../../state/position/selectors.js';

/** Keeps the position atoms current while the screen is visible. A fix does not re-render it. */
export function usePositionWatch(isEnabled = true) {
  const store = useStore();
  const isGranted = useAtomValue(isLocationGrantedAtom);
  const isActive = useIsScreenVisible() && isGranted && isEnabled;

  useEffect(() => (isActive ? watchPosition(store) : undefined), [isActive, store]);
}
