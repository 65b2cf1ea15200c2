import { atom } from 'jotai';

/** Holds FEATURES. Reading them from the store keeps actions from importing their own callers. */
export const featuresAtom = atom([]);

/** Calls each feature's `handlerName`, such as 'onResync', and returns the results. */
export function emitEvent(store, handlerName) {
  return store.get(featuresAtom).flatMap((feature) => feature[handlerName]?.(store) ?? []);
}

/** Calls each feature's handler at `key` of its table `tableName`, such as 'frames'. */
export function emitKeyedEvent(store, tableName, key, value) {
  store.get(featuresAtom).forEach((feature) => feature[tableName]?.[key]?.(store, value));
}
