import { atom } from 'jotai';

const sessionNumberAtom = atom(0);

/** Requests and timers belong to a session, so that none of them outlives a reset of the app. */
export const sessionAtom = atom((get) => {
  get(sessionNumberAtom);
  return new AbortController();
});

/** Cancels every request in flight and every scheduled action, and begins a new session. */
export function restartSession(store) {
  store.get(sessionAtom).abort();
  store.set(sessionNumberAtom, (sessionNumber) => sessionNumber + 1);
}

/** Returns an atom of mutable bookkeeping, which `createValue()` makes anew for each session. */
export function createSessionAtom(createValue) {
  return atom((get) => {
    get(sessionAtom);
    return createValue();
  });
}

/** Calls `action(store)` after `delayMs`, unless the session has ended. Returns the timer's id. */
export function scheduleAction(store, action, delayMs) {
  const { signal } = store.get(sessionAtom);
  return setTimeout(() => {
    if (!signal.aborted) {
      action(store);
    }
  }, delayMs);
}
