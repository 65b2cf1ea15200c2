import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { prepareApp, startApp } from '../../state/lifecycle.js';
import { useServices } from '../hooks/useServices.js';

/** Keeps the splash screen up until the stored state has loaded, then starts the app. */
export function LaunchGate({ children }) {
  const store = useStore();
  const { splash } = useServices();
  const [isPrepared, setIsPrepared] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    prepareApp(store).then(() => setIsPrepared(true), setError);
  }, [store]);

  useEffect(() => {
    if (!isPrepared) {
      return undefined;
    }
    splash.hideSplash();
    return startApp(store);
  }, [isPrepared, splash, store]);

  if (error) {
    throw error;
  }
  return isPrepared ? children : null;
}
