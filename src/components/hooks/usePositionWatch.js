import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { watchPosition } from '../../state/actions/position.js';
import { isForegroundAtom } from '../../state/atoms/lifecycle.js';
import { isLocationGrantedAtom } from '../../state/selectors/position.js';

/** Keeps the position atoms current while the screen is visible. A fix does not re-render it. */
export function usePositionWatch() {
  const store = useStore();
  const isFocused = useIsFocused();
  const isForeground = useAtomValue(isForegroundAtom);
  const isGranted = useAtomValue(isLocationGrantedAtom);
  const isActive = isFocused && isForeground && isGranted;

  useEffect(() => (isActive ? watchPosition(store) : undefined), [isActive, store]);
}
