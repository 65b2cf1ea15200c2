import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createBatchWriter } from '../../../server/src/infrastructure/database/batchWriter.js';
import { createUnavailableError } from '../../../server/src/infrastructure/errors.js';

async function listOutcomes(writeItems, items) {
  const results = await Promise.allSettled(items.map(createBatchWriter(writeItems)));
  return results.map(({ status }) => status);
}

test('an item that makes its batch fail is the only one to be rejected', async () => {
  async function writeItems(items) {
    if (items.includes('invalid')) {
      throw new Error('The statement was refused');
    }
    return items;
  }

  assert.deepEqual(await listOutcomes(writeItems, ['valid', 'invalid']), ['fulfilled', 'rejected']);
});

test('a batch is not split while the database is unavailable', async () => {
  const writeItems = mock.fn(() => Promise.reject(createUnavailableError()));

  assert.deepEqual(await listOutcomes(writeItems, ['first', 'second']), ['rejected', 'rejected']);
  assert.equal(writeItems.mock.callCount(), 1);
});
