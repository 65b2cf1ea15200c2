import { formatReference } from '@quadlight/common/records.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRecord, listAuditEntries, listCsvRows } from './support.js';
import { DEMO_DISTRICT } from '../../../dev/demo/campuses.js';
import { expectFields } from '../../support/assertions.js';
import { listTablesContaining } from '../../support/database.js';
import { startFileServer } from '../../support/hooks.js';
import { postAlert } from '../../support/records.js';

const server = await startFileServer();
const { admin, dispatcher, pool } = server;

async function getNewestEntry(filters) {
  return (await listAuditEntries(server, filters))[0];
}

test('an entry has the old and the new value of only the changed fields', async () => {
  await admin.put('/staff/district', { ...DEMO_DISTRICT, dutyMailbox: 'night@example.edu' });

  assert.deepEqual((await getNewestEntry()).changes, [
    { field: 'dutyMailbox', from: DEMO_DISTRICT.dutyMailbox, to: 'night@example.edu' },
  ]);
});

test("a contact's entry names its campus", async () => {
  const [contact] = (await admin.get('/contacts?campus=south')).body;

  await admin.patch(`/staff/contacts/${contact.id}`, { name: 'Front desk' });

  expectFields(await getNewestEntry(), {
    campusNames: ['South Campus'],
    changes: [{ field: 'name', from: contact.name, to: 'Front desk' }],
  });
});

test("a deletion's entry keeps the deleted values", async () => {
  const { body: guide } = await admin.post('/staff/guides', { title: 'Ice', bodyMarkdown: 'Walk' });

  await admin.delete(`/staff/guides/${guide.id}`);

  const { changes } = await getNewestEntry();
  assert.deepEqual(changes.at(-1), { field: 'bodyMarkdown', from: 'Walk', to: null });
});

test("an integration's entry has no key", async () => {
  await admin.post('/staff/integrations', { name: 'Fire panel' });

  assert.deepEqual((await getNewestEntry()).changes, [
    { field: 'name', from: null, to: 'Fire panel' },
    { field: 'includesDrills', from: null, to: false },
  ]);
});

for (const type of ['tip', 'chat']) {
  test(`no entry holds the text of a member's ${type}`, async () => {
    await createRecord(server, type, 'confidential words');

    assert.ok(!(await listTablesContaining(pool, 'confidential')).includes('public.audit_entries'));
  });
}

test("a walk's reference finds its entries", async () => {
  const { id } = await createRecord(server, 'walk');
  await createRecord(server, 'walk');

  expectFields(await getNewestEntry({ search: formatReference('walk', id) }), {
    action: 'walk.close',
    subjectId: id,
    campusNames: ['North Campus'],
  });
});

test("a search can combine a person, an action's words and a value", async () => {
  const { id } = await createRecord(server, 'tip');
  await dispatcher.patch(`/staff/tips/${id}`, { status: 'reviewing' });
  await admin.patch(`/staff/tips/${id}`, { status: 'closed' });

  const entries = await listAuditEntries(server, { search: 'dana changed reviewing' });

  assert.deepEqual(
    entries.map((entry) => entry.changes),
    [[{ field: 'status', from: 'closed', to: 'reviewing' }]]
  );
});

test('the campus filter omits other campuses', async () => {
  const entries = await listAuditEntries(server, { campus: 'central' });

  assert.deepEqual([...new Set(entries.flatMap((entry) => entry.campusNames))], ['Central Campus']);
});

test("an alert to all campuses is in each campus's log", async () => {
  const { body: alert } = await postAlert(dispatcher, { allCampuses: true });

  expectFields(await getNewestEntry({ campus: 'south' }), { subjectId: alert.id });
});

test('the date filter omits other days', async () => {
  assert.deepEqual(await listAuditEntries(server, { to: '2020-01-01' }), []);
});

test('the export has each change in words, and a formula as text', async () => {
  await admin.patch('/staff/campuses/north', { name: '=Hilltop' });

  const [row] = await listCsvRows(admin, '/staff/audit-entries', { search: 'hilltop' });

  expectFields(row, {
    'Staff member': admin.name,
    Action: 'changed a campus',
    Field: 'Name',
    From: 'North Campus',
    To: "'=Hilltop",
  });
});

test('the export has every entry, not one page', async () => {
  await pool.query(
    `INSERT INTO audit_entries (action, created_at)
     SELECT 'session.create', '2999-01-02' FROM generate_series(1, 1200)`
  );

  const rows = await listCsvRows(admin, '/staff/audit-entries', { from: '2999-01-01' });

  assert.equal(new Set(rows.map((row) => row['Entry ID'])).size, 1200);
});

test('the export is audited', async () => {
  await admin.get('/staff/audit-entries/export.csv?to=2020-01-01');

  expectFields(await getNewestEntry({ search: 'exported' }), {
    action: 'audit.export',
    summary: 'to 2020-01-01',
  });
});
