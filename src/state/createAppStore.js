import { createStore } from 'jotai';

import { servicesAtom } from './core/services.js';
import { OUTBOX_TYPES, TRACK_TYPES } from './handlers.js';
import { outboxTypesAtom } from './outbox/atoms.js';
import { deviceLanguageTagsAtom } from './profile/atoms.js';
import { recordFixes } from './tracking/actions.js';
import { trackTypesAtom } from './tracking/atoms.js';

/** Stored atoms hold their defaults until `loadStoredState(store)` has resolved. */
export function createAppStore(services) {
  const store = createStore();
  store.set(servicesAtom, services);
  store.set(outboxTypesAtom, OUTBOX_TYPES);
  store.set(trackTypesAtom, TRACK_TYPES);
  store.set(deviceLanguageTagsAtom, services.locale.getLanguageTags());
  services.locationTracker.setFixHandler((fixes) => recordFixes(store, fixes));
  return store;
}
