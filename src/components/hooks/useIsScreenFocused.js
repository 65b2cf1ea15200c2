import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';

const ScreenFocusContext = createContext(true);

export function ScreenFocusProvider({ children }) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** Unlike `useIsFocused`, it also works outside the navigator, where it returns true. */
export function useIsScreenFocused() {
  return useContext(ScreenFocusContext);
}
