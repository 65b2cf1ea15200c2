import { DAY_MS, HOUR_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDeviceWithRecords } from './support.js';
import { expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';

const server = startForEachTest();

const RETENTION_DAYS_BY_TABLE = {
  walk_points: 1,
  help_request_points: 1,
  walks: 30,
  share_events: 30,
  alert_receipts: 30,
  audit_entries: 2555,
};

async function createFinishedRecords() {
  const records = await createDeviceWithRecords(server);
  await records.device.post(`/device/walks/${records.walk.id}/arrive`);
  await server.dispatcher.patch(`/staff/tips/${records.tip.id}`, { status: 'closed' });
  await server.dispatcher.post(`/staff/help-requests/${records.helpRequest.id}/resolve`);
  return records;
}

async function hasRowsAfter(table, durationMs) {
  await server.advanceClock(durationMs);
  return (await server.pool.query(`SELECT FROM ${table}`)).rowCount > 0;
}

for (const [table, dayCount] of Object.entries(RETENTION_DAYS_BY_TABLE)) {
  test(`${table} are kept for ${dayCount} days`, async () => {
    await createFinishedRecords();

    const presence = [
      await hasRowsAfter(table, dayCount * DAY_MS - HOUR_MS),
      await hasRowsAfter(table, 2 * HOUR_MS),
    ];

    assert.deepEqual(presence, [true, false]);
  });
}

for (const table of ['tips', 'help_requests', 'walks']) {
  test(`${table} that wait for a dispatcher are never deleted`, async () => {
    await createDeviceWithRecords(server);
    await server.advanceClock(DAY_MS);

    assert.equal(await hasRowsAfter(table, 3000 * DAY_MS), true);
  });
}

test("an alert's received count outlives its receipts", async () => {
  const { alert } = await createFinishedRecords();

  await server.advanceClock(31 * DAY_MS);

  expectFields((await server.dispatcher.get(`/staff/alerts/${alert.id}`)).body.delivery, {
    receivedCount: 1,
  });
});
