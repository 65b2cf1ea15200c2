import { useEffect } from 'react';

import { useServices } from './useServices.js';

export function useScreenKeptOn(isEnabled) {
  const { keepAwake } = useServices();
  useEffect(() => (isEnabled ? keepAwake.keepScreenOn() : undefined), [isEnabled, keepAwake]);
}
