import { DAY_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createRecord,
  listAuditEntries,
  listRecords,
  putHold,
  RECORD_FACTORIES,
} from './support.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { listTablesContaining } from '../../support/database.js';
import { startFileServer } from '../../support/hooks.js';
import { postTip } from '../../support/records.js';

const server = await startFileServer();
const { admin, dispatcher, pool } = server;

const THREE_YEARS_MS = 3 * 365 * DAY_MS;

function getRecord(id) {
  return dispatcher.get(`/staff/records/${id}`);
}

/** Resolves to the tip's former id and code, and to the record that remains of it. */
async function deleteAnnotatedTip(description) {
  const { device, id } = await createRecord(server, 'tip', description);
  await dispatcher.post(`/staff/tips/${id}/notes`, { note: 'Spoke to the witness.' });
  await dispatcher.patch(`/staff/records/${id}`, { caseNumber: 'CP-7' });
  const { reference } = (await putHold(server, id)).body;
  await device.delete('/device');
  const [summary] = await listRecords(server, { search: reference });
  return { device, id, reference, record: (await getRecord(summary.id)).body };
}

for (const type of Object.keys(RECORD_FACTORIES)) {
  test(`retention skips a ${type} on hold`, async () => {
    const { id } = await createRecord(server, type);
    const { body: heldRecord } = await putHold(server, id);

    await server.advanceClock(THREE_YEARS_MS);

    assert.deepEqual((await getRecord(id)).body, heldRecord);
  });
}

test('retention deletes a record once it is released', async () => {
  const { id } = await createRecord(server, 'tip');
  await putHold(server, id);
  await server.advanceClock(THREE_YEARS_MS);

  await admin.delete(`/staff/records/${id}/hold`);
  await server.advanceClock(0);

  expectError(await getRecord(id), 404, 'not_found');
});

test('the points of a walk on hold still go after 24 hours', async () => {
  const { id } = await createRecord(server, 'walk');
  await pool.query('INSERT INTO walk_points VALUES ($1, now(), 1, 1)', [id]);
  await putHold(server, id);

  await server.advanceClock(DAY_MS);

  assert.equal((await pool.query('SELECT FROM walk_points')).rowCount, 0);
});

for (const type of ['tip', 'chat', 'walk']) {
  test(`"Delete my data" removes a ${type} on hold`, async () => {
    const { device, id } = await createRecord(server, type);
    await putHold(server, id);

    await device.delete('/device');

    const tables = await listTablesContaining(pool, id);
    assert.deepEqual(
      tables.filter((table) => table.startsWith('public.')),
      ['public.audit_entries']
    );
  });
}

test("a deleted tip keeps its code, case number and staff's notes", async () => {
  const { reference, record } = await deleteAnnotatedTip();

  expectFields(
    { ...record, notes: record.entries.map((entry) => entry.text) },
    { type: 'deletedTip', reference, caseNumber: 'CP-7', notes: ['Spoke to the witness.'] }
  );
});

test("a deleted tip keeps neither its sender's text nor the device", async () => {
  const { device } = await deleteAnnotatedTip('Unmistakable description');

  for (const trace of ['nmistakable', device.id]) {
    assert.deepEqual(await listTablesContaining(pool, trace), []);
  }
});

test('a deleted tip has the date of its deletion, but not the time', async () => {
  const { record } = await deleteAnnotatedTip();

  assert.match(record.occurredAt, /T0[78]:00:00\.000Z$/);
});

test("a tip's hold passes to what remains of it", async () => {
  const { record } = await deleteAnnotatedTip();

  await server.advanceClock(THREE_YEARS_MS);

  assert.equal((await getRecord(record.id)).body.hold.reason, 'Litigation');
});

test('a deleted tip without a hold expires like a closed tip', async () => {
  const { record } = await deleteAnnotatedTip();
  await admin.delete(`/staff/records/${record.id}/hold`);

  await server.advanceClock(THREE_YEARS_MS);

  expectError(await getRecord(record.id), 404, 'not_found');
});

test("deleting a tip that has a help request's id leaves that request's hold", async () => {
  const { device, id } = await createRecord(server, 'helpRequest');
  await putHold(server, id);
  await postTip(device, { id });

  await device.delete('/device');

  assert.equal((await getRecord(id)).body.hold.reason, 'Litigation');
});

test('a hold needs a reason', async () => {
  const { id } = await createRecord(server, 'tip');

  expectError(await putHold(server, id, ' '), 400, 'invalid_request');
});

test("a second hold does not replace a colleague's reason", async () => {
  const { id } = await createRecord(server, 'tip');
  await putHold(server, id, 'Subpoena');

  expectError(await putHold(server, id, 'Audit'), 409, 'already_on_hold');
});

test('a repeated hold is audited once, with its reason', async () => {
  const { id } = await createRecord(server, 'tip');

  await Promise.all([putHold(server, id, 'Grievance'), putHold(server, id, 'Grievance')]);

  const entries = await listAuditEntries(server, { search: 'grievance' });
  assert.deepEqual(
    entries.map((entry) => entry.changes),
    [[{ field: 'holdReason', from: null, to: 'Grievance' }]]
  );
});
