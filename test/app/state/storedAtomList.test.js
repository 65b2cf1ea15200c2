import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { createStoredAtom } from '../../../src/state/core/storage.js';
import { STORED_ATOMS } from '../../../src/state/storedAtoms.js';

jest.mock('../../../src/state/core/storage.js', () => {
  const storage = jest.requireActual('../../../src/state/core/storage.js');
  return { ...storage, createStoredAtom: jest.fn(storage.createStoredAtom) };
});

const STATE_DIRECTORY = resolve('src/state');
const LISTED_KEYS = STORED_ATOMS.map((storedAtom) => storedAtom.definition.key).sort();

function importStateModules() {
  readdirSync(STATE_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .forEach((path) => require(resolve(STATE_DIRECTORY, path)));
}

test('STORED_ATOMS lists every stored atom', () => {
  importStateModules();

  const createdKeys = createStoredAtom.mock.calls.map(([key]) => key).sort();

  expect(LISTED_KEYS).toEqual(createdKeys);
});

test('no two stored atoms share a key', () => {
  expect(LISTED_KEYS).toEqual([...new Set(LISTED_KEYS)]);
});
