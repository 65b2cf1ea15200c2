import { atom } from 'jotai';

import { showToast } from '../actions/feedback.js';
import { getServices } from '../atoms/services.js';

const definitionsByAtom = new Map();
const loadPromiseAtom = atom({ promise: null });
const lastWritesAtom = atom(() => new Map());
const unsavedAtomsAtom = atom(() => new Set());

/**
 * Returns an atom that is kept on the phone as JSON. Change it only with `saveStoredValue`.
 *
 * - `isLarge` keeps it in a file, because Android's key-value storage holds 6 MB in total.
 * - `isKeptOnReset` exempts it from `clearStoredState`.
 * - `migrations` gets one more function for each change of the format, which converts a value of
 *   the previous format. The version follows from their number, so that none can be missing.
 *
 * `key` and `isLarge` locate what earlier releases stored, and so must never change.
 */
export function createStoredAtom(key, defaultValue, options = {}) {
  const { isLarge, isKeptOnReset, migrations = [] } = options;
  const storedAtom = atom(defaultValue);
  definitionsByAtom.set(storedAtom, {
    key,
    defaultValue,
    isKeptOnReset,
    migrations,
    serviceName: isLarge ? 'fileStorage' : 'storage',
    version: migrations.length + 1,
  });
  return storedAtom;
}

/** Returns null for malformed `json`, whose parse error could quote it in a crash report. */
function parseItem(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

async function loadAtom(store, storedAtom) {
  const { key, serviceName, migrations } = definitionsByAtom.get(storedAtom);
  const services = getServices(store);
  const json = await services[serviceName].getItem(key);
  if (json === null) {
    return;
  }
  const item = parseItem(json);
  if (item?.value === undefined) {
    services.crashReporter.reportError(new Error(`Stored item "${key}" is malformed`));
    return;
  }
  const pendingMigrations = migrations.slice(item.version - 1);
  const currentValue = pendingMigrations.reduce((value, migration) => migration(value), item.value);
  store.set(storedAtom, currentValue);
}

/**
 * Loads every stored atom, once. It rejects on a read or migration error, so that no default can
 * overwrite what is stored, and the next call reads again.
 */
export function loadStoredState(store) {
  if (!store.get(loadPromiseAtom).promise) {
    const loads = [...definitionsByAtom.keys()].map((storedAtom) => loadAtom(store, storedAtom));
    const promise = Promise.all(loads);
    store.set(loadPromiseAtom, { promise });
    promise.catch(() => store.set(loadPromiseAtom, { promise: null }));
  }
  return store.get(loadPromiseAtom).promise;
}

async function writeAtom(store, storedAtom) {
  const { key, defaultValue, serviceName, version } = definitionsByAtom.get(storedAtom);
  const storage = getServices(store)[serviceName];
  const value = store.get(storedAtom);
  try {
    await (value === defaultValue
      ? storage.removeItem(key)
      : storage.setItem(key, JSON.stringify({ version, value })));
    store.get(unsavedAtomsAtom).delete(storedAtom);
    return true;
  } catch {
    store.get(unsavedAtomsAtom).add(storedAtom);
    showToast(store, 'errors.storage');
    return false;
  }
}

// The writes of one atom run in sequence, so that an older value cannot land last.
function queueWrite(store, storedAtom) {
  const lastWrites = store.get(lastWritesAtom);
  const previousWrite = lastWrites.get(storedAtom) ?? Promise.resolve();
  const nextWrite = previousWrite.then(() => writeAtom(store, storedAtom));
  lastWrites.set(storedAtom, nextWrite);
  return nextWrite;
}

/**
 * Sets `storedAtom` at once to `update` (a value or an updater function) and resolves with whether
 * it was written. A failure is shown to the user, and the value stays in memory.
 */
export function saveStoredValue(store, storedAtom, update) {
  store.set(storedAtom, update);
  return queueWrite(store, storedAtom);
}

export async function retryFailedWrites(store) {
  const unsavedAtoms = [...store.get(unsavedAtomsAtom)];
  await Promise.all(unsavedAtoms.map((storedAtom) => queueWrite(store, storedAtom)));
}

export async function clearStoredState(store) {
  await Promise.all(
    [...definitionsByAtom]
      .filter(([, { isKeptOnReset }]) => !isKeptOnReset)
      .map(([storedAtom, { defaultValue }]) => saveStoredValue(store, storedAtom, defaultValue))
  );
}
