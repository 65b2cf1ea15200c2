import {
  clearStoredAtoms,
  createStoredAtom,
  loadStoredAtoms,
  retryFailedWrites,
  saveStoredValue,
} from '../../../src/state/core/storage.js';
import { createAppStore } from '../../../src/state/createAppStore.js';
import { toastAtom } from '../../../src/state/ui/atoms.js';
import { createPhone } from '../../support/app/phone.js';

const noteAtom = createStoredAtom('note', 'default');
const largeAtom = createStoredAtom('large', [], { isLarge: true });
const migratedAtom = createStoredAtom('migrated', [], {
  migrations: [(text) => text.trim(), (text) => [text]],
});
const TEST_ATOMS = [noteAtom, largeAtom, migratedAtom];

let services;

beforeEach(() => {
  services = createPhone();
});

async function loadStore() {
  const store = createAppStore(services);
  await loadStoredAtoms(store, TEST_ATOMS);
  return store;
}

async function readAfterRestart(storedAtom) {
  return (await loadStore()).get(storedAtom);
}

test('a saved value is there after a restart', async () => {
  await saveStoredValue(await loadStore(), noteAtom, 'saved');

  expect(await readAfterRestart(noteAtom)).toBe('saved');
});

test('a large value stays out of key-value storage', async () => {
  await saveStoredValue(await loadStore(), largeAtom, [1, 2]);

  expect(services.storage.items.size).toBe(0);
  expect(await readAfterRestart(largeAtom)).toEqual([1, 2]);
});

test('a slow write does not overwrite a later one', async () => {
  const store = await loadStore();
  const { setItem } = services.storage;
  let laterWrite;
  jest.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, json) => {
    laterWrite = saveStoredValue(store, noteAtom, 'second');
    await new Promise(setImmediate);
    await setItem(key, json);
  });

  await saveStoredValue(store, noteAtom, 'first');
  await laterWrite;

  expect(await readAfterRestart(noteAtom)).toBe('second');
});

test('a failed write is reported to the caller and the user', async () => {
  const store = await loadStore();
  services.storage.writeError = new Error('Disk full');

  expect(await saveStoredValue(store, noteAtom, 'unsaved')).toBe(false);
  expect(store.get(toastAtom).textKey).toBe('errors.storage');
});

test('a failed write is repeated once storage works again', async () => {
  const store = await loadStore();
  services.storage.writeError = new Error('Disk full');
  await saveStoredValue(store, noteAtom, 'delayed');

  services.storage.writeError = null;
  await retryFailedWrites(store);

  expect(await readAfterRestart(noteAtom)).toBe('delayed');
});

test('loading again does not undo a change', async () => {
  const store = await loadStore();
  await saveStoredValue(store, noteAtom, 'stored');
  store.set(noteAtom, 'newer');

  await loadStoredAtoms(store, TEST_ATOMS);

  expect(store.get(noteAtom)).toBe('newer');
});

test('a read error rejects the load, and the next load reads again', async () => {
  await saveStoredValue(await loadStore(), noteAtom, 'saved');
  const store = createAppStore(services);
  services.storage.readError = new Error('Storage is locked');
  await expect(loadStoredAtoms(store, TEST_ATOMS)).rejects.toThrow('Storage is locked');

  services.storage.readError = null;
  await loadStoredAtoms(store, TEST_ATOMS);

  expect(store.get(noteAtom)).toBe('saved');
});

test('a malformed item is reported without its text', async () => {
  services.storage.items.set('note', '{private text');

  expect(await readAfterRestart(noteAtom)).toBe('default');
  expect(services.crashReporter.reportedErrors).toEqual([
    new Error('Stored item "note" is malformed'),
  ]);
});

test.each([
  [1, ' single '],
  [2, 'single'],
  [3, ['single']],
])('a value of version %i gets only the later migrations', async (version, value) => {
  services.storage.items.set('migrated', JSON.stringify({ version, value }));

  expect(await readAfterRestart(migratedAtom)).toEqual(['single']);
});

test('a failed migration rejects the load instead of using the default', async () => {
  services.storage.items.set('migrated', JSON.stringify({ version: 1, value: 7 }));

  await expect(loadStore()).rejects.toThrow(TypeError);
});

test('clearing removes every value from memory and storage', async () => {
  const store = await loadStore();
  await saveStoredValue(store, noteAtom, 'saved');
  await saveStoredValue(store, largeAtom, [1]);

  await clearStoredAtoms(store, TEST_ATOMS);

  expect([store.get(noteAtom), store.get(largeAtom)]).toEqual(['default', []]);
  expect([...services.storage.items, ...services.fileStorage.items]).toEqual([]);
});
