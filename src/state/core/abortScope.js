// Requests and timers run in an abort scope, so that none of them outlives a reset of the app.
import { atom } from 'jotai';

const restartCountAtom = atom(0);

/** The AbortController of the current scope. */
export const abortScopeAtom = atom((get) => {
  get(restartCountAtom);
  return new AbortController();
});

/** Cancels every request in flight and every scheduled action, and starts a new scope. */
export function restartAbortScope(store) {
  store.get(abortScopeAtom).abort();
  store.set(restartCountAtom, (restartCount) => restartCount + 1);
}

/** Returns an atom of a mutable value, such as timer ids. Each scope gets a new `createValue()`. */
export function createScopedAtom(createValue) {
  return atom((get) => {
    get(abortScopeAtom);
    return createValue();
  });
}

/** Calls `action(store)` after `delayMs`, unless the scope was aborted. Returns the timer's id. */
export function scheduleAction(store, action, delayMs) {
  const { signal } = store.get(abortScopeAtom);
  return setTimeout(() => {
    if (!signal.aborted) {
      action(store);
    }
  }, delayMs);
}
