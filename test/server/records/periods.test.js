import { DAY_MS, getElapsedMs } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRecord, listRecordIds, putHold } from './support.js';
import { DEMO_DISTRICT } from '../../../dev/demo/campuses.js';
import { DELETION_BATCH_SIZE } from '../../../server/src/records/retention/queries.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';

const server = startForEachTest();

function setClock(time) {
  return server.advanceClock(getElapsedMs(server.clock.getCurrentTime(), time));
}

for (const type of ['tip', 'chat', 'helpRequest']) {
  test(`a ${type} is kept for the district's period, leap days included`, async () => {
    await server.admin.patch('/staff/district', { [`${type}RetentionMonths`]: 84 });
    await setClock('2040-01-15T12:00:00Z');
    const { id } = await createRecord(server, type);

    await setClock('2047-01-15T11:00:00Z');
    const idsBefore = await listRecordIds(server, { search: 'lights' });
    await setClock('2047-01-15T13:00:00Z');

    assert.deepEqual([idsBefore, await listRecordIds(server, { search: 'lights' })], [[id], []]);
  });
}

test('a PUT without the periods leaves those that phones read', async () => {
  await server.admin.patch('/staff/district', { tipRetentionMonths: 84 });

  await server.admin.put('/staff/district', DEMO_DISTRICT);

  expectFields((await server.visitor.get('/district')).body, {
    tipRetentionMonths: 84,
    chatRetentionMonths: 12,
    helpRequestRetentionMonths: 24,
  });
});

test('a shortened period deletes more than one batch in one run', async () => {
  await server.pool.query(
    `INSERT INTO tips
       (id, campus_id, ref_code, category, description, anonymous, written_at, created_at, closed_at)
     SELECT gen_random_uuid(), 'north', number, 'other', 'Old', true, now(), now(), now()
     FROM generate_series(0, $1) AS number`,
    [DELETION_BATCH_SIZE]
  );
  await server.admin.patch('/staff/district', { tipRetentionMonths: 1 });

  await server.advanceClock(40 * DAY_MS);

  assert.deepEqual(await listRecordIds(server), []);
});

test('a period of zero is refused', async () => {
  const response = await server.admin.patch('/staff/district', { tipRetentionMonths: 0 });

  expectError(response, 400, 'invalid_request');
});

test('the preview counts what shorter periods would delete', async () => {
  for (const type of ['tip', 'chat', 'helpRequest']) {
    await createRecord(server, type);
    await putHold(server, (await createRecord(server, type)).id);
  }
  await server.advanceClock(40 * DAY_MS);

  const { body: counts } = await server.admin.post('/staff/district/retention-preview', {
    tipRetentionMonths: 1,
    chatRetentionMonths: 1,
    helpRequestRetentionMonths: 3,
  });

  assert.deepEqual(counts, { tipCount: 1, chatMessageCount: 2, helpRequestCount: 0 });
});
