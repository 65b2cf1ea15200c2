import { createStore } from 'jotai';

import { recordFixes } from './actions/trackPoints.js';
import { deviceLanguageTagsAtom } from './atoms/language.js';
import { servicesAtom } from './atoms/services.js';
import { featuresAtom } from './core/events.js';
import { FEATURES } from './features/index.js';

/** A background task awaits `loadStoredState(store)` before it reads the store; App does so itself. */
export function createAppStore(services) {
  const store = createStore();
  store.set(servicesAtom, services);
  store.set(featuresAtom, FEATURES);
  store.set(deviceLanguageTagsAtom, services.locale.getLanguageTags());
  services.locationTracker.setFixHandler((fixes) => recordFixes(store, fixes));
  return store;
}
