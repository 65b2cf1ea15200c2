import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { isForegroundAtom } from '../../state/device/atoms.js';

/** Returns whether the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  return useAtomValue(isForegroundAtom) && isFocused;
}
