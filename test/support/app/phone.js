import './environment.js';
import { Dimensions } from 'react-native';

import { nodeRequire } from './nodeRequire.js';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { restartAbortScope } from '../../../src/state/core/abortScope.js';
import { createAppStore } from '../../../src/state/createAppStore.js';
import { loadStoredState } from '../../../src/state/storedAtoms.js';

const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Every request in flight listens to the abort scope's signal, and Node warns past ten.
nodeRequire('node:events').setMaxListeners(100);

const loadedStores = [];

beforeEach(() => setWindow({}));

// A store's retries would otherwise outlive the test and keep Jest's worker running.
afterEach(() => loadedStores.splice(0).forEach(restartAbortScope));

/** Overrides any of the screen's `width`, `height` and `fontScale` for the current test. */
export function setWindow(overrides) {
  const window = { ...DEFAULT_WINDOW, ...overrides };
  Dimensions.set({ window, screen: window });
}

/** Returns the fake services of a new phone. Without `serverUrl` it is offline. */
export function createPhone(serverUrl) {
  const services = createFakeServices({
    serverUrl,
    httpClient: nodeRequire('axios').create({ baseURL: serverUrl, proxy: false }),
    WebSocket: nodeRequire('ws'),
  });
  services.network.setOnline(serverUrl !== undefined);
  return services;
}

/** Returns a store with its stored state loaded and no UI, as in a background task. */
export async function loadStore(services = createPhone()) {
  const store = createAppStore(services);
  loadedStores.push(store);
  await loadStoredState(store);
  return store;
}
