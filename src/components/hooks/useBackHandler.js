import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useIsScreenFocused } from './useIsScreenFocused.js';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackHandler(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);
  const isActive = useIsScreenFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
