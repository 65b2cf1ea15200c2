import { useEffect, useState } from 'react';

import { useServices } from '../hooks/useServices.js';

/** Returns `[isListMode, setIsListMode]`. A screen reader user starts with the list. */
export function useListMode() {
  const { screenReader } = useServices();
  const [isListMode, setIsListMode] = useState(false);

  useEffect(() => {
    screenReader.isEnabled().then(setIsListMode);
  }, [screenReader]);

  return [isListMode, setIsListMode];
}
