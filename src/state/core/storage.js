import { atom } from 'jotai';

import { getServices } from './services.js';
import { showToast } from '../ui/actions.js';

const loadPromiseAtom = atom({ promise: null });
const lastWritesAtom = atom(() => new Map());
const unsavedAtomsAtom = atom(() => new Set());

/**
 * Returns an atom that is kept on the phone as JSON. List it in STORED_ATOMS (storedAtoms.js), and
 * change it only with `saveStoredValue`.
 *
 * - `isLarge` keeps it in a file, because Android's key-value storage holds 6 MB in total.
 * - `isKeptOnReset` exempts it from `clearStoredAtoms`.
 * - `migrations` gets one more function for each change of the format, which converts a value of
 *   the previous format. The stored `version` is `migrations.length + 1`.
 *
 * `key` and `isLarge` locate what earlier releases stored, and so must never change.
 */
export function createStoredAtom(key, defaultValue, options = {}) {
  const { isLarge, isKeptOnReset, migrations = [] } = options;
  const definition = {
    key,
    defaultValue,
    isKeptOnReset,
    migrations,
    serviceName: isLarge ? 'fileStorage' : 'storage',
    version: migrations.length + 1,
  };
  return Object.assign(atom(defaultValue), { definition });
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
  const { key, serviceName, migrations } = storedAtom.definition;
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
 * Loads `storedAtoms`, once for each store. It rejects on a read or migration error, so that no
 * default can overwrite what is stored, and the next call reads again.
 */
export function loadStoredAtoms(store, storedAtoms) {
  if (!store.get(loadPromiseAtom).promise) {
    const promise = Promise.all(storedAtoms.map((storedAtom) => loadAtom(store, storedAtom)));
    store.set(loadPromiseAtom, { promise });
    promise.catch(() => store.set(loadPromiseAtom, { promise: null }));
  }
  return store.get(loadPromiseAtom).promise;
}

async function writeAtom(store, storedAtom) {
  const { key, defaultValue, serviceName, version } = storedAtom.definition;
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

// The writes of one atom run in sequence, so that a slow write cannot overwrite a later one.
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

/** Resolves, after the pending writes of `storedAtoms`, with whether all of them are written. */
export async function waitForWrites(store, storedAtoms) {
  await Promise.all(storedAtoms.map((storedAtom) => store.get(lastWritesAtom).get(storedAtom)));
  return storedAtoms.every((storedAtom) => !store.get(unsavedAtomsAtom).has(storedAtom));
}

export async function retryFailedWrites(store) {
  const unsavedAtoms = [...store.get(unsavedAtomsAtom)];
  await Promise.all(unsavedAtoms.map((storedAtom) => queueWrite(store, storedAtom)));
}

export async function clearStoredAtoms(store, storedAtoms) {
  await Promise.all(
    storedAtoms
      .filter((storedAtom) => !storedAtom.definition.isKeptOnReset)
      .map((storedAtom) => saveStoredValue(store, storedAtom, storedAtom.definition.defaultValue))
  );
}
