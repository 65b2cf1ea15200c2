import { useAtomValue } from 'jotai';

import { useIsScreenFocused } from './useIsScreenFocused.js';
import { isForegroundAtom } from '../../state/device/atoms.js';

/** Returns whether the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsScreenFocused();
  return useAtomValue(isForegroundAtom) && isFocused;
}
