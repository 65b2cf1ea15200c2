import { formatReference } from '@quadlight/common/records.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRecord, listAuditEntries, listCsvRows, putHold } from './support.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { postHelpRequest } from '../../support/records.js';

const server = await startFileServer();
const { dispatcher, pool } = server;

const BULK_TIP_COUNT = 501;

await pool.query(
  `INSERT INTO tips (id, campus_id, ref_code, category, description, anonymous, written_at, created_at)
   SELECT gen_random_uuid(), 'south', number, 'other', 'Bulk', true, '2026-01-01', '2026-01-01'
   FROM generate_series(1, $1) AS number`,
  [BULK_TIP_COUNT]
);

function exportRecords(filters) {
  return listCsvRows(dispatcher, '/staff/records', filters);
}

test("the export has a record's text, case number and hold", async () => {
  const { id } = await createRecord(server, 'tip', 'A "broken" gate, by the pool');
  await dispatcher.patch(`/staff/records/${id}`, { caseNumber: 'CP-1' });
  await putHold(server, id, 'Claim');

  const [row] = await exportRecords({ search: 'gate' });

  expectFields(row, {
    Type: 'Tip',
    Campus: 'North Campus',
    Text: 'A "broken" gate, by the pool',
    'Case number': 'CP-1',
    'Hold reason': 'Claim',
  });
});

test('the export has both sides of a chat', async () => {
  await createRecord(server, 'chat', 'Is the garage open?');

  const [row] = await exportRecords({ search: 'garage' });

  assert.match(row.Timeline, /the member: Is the garage open\?\n.*Dana Ortiz: Thank you\.$/);
});

for (const [index, operator] of ['=', '+', '-', '@'].entries()) {
  test(`text that starts with ${operator} is no formula`, async () => {
    await createRecord(server, 'tip', `${operator}SUM(formula${index})`);

    const [row] = await exportRecords({ search: `formula${index}` });

    assert.equal(row.Text, `'${operator}SUM(formula${index})`);
  });
}

async function exportCaseNumber(caseNumber) {
  const { id } = await createRecord(server, 'tip');
  await dispatcher.patch(`/staff/records/${id}`, { caseNumber });
  const [row] = await exportRecords({ caseNumber });
  return row['Case number'];
}

for (const caseNumber of ['2026-01', '1/2/26', 'MAR-26', '0042', '2026010800012345', '26E104']) {
  test(`the case number ${caseNumber} is no date or number`, async () => {
    assert.equal(await exportCaseNumber(caseNumber), `'${caseNumber}`);
  });
}

for (const caseNumber of ['260015', '2026-000123']) {
  test(`the case number ${caseNumber} is exported unchanged`, async () => {
    assert.equal(await exportCaseNumber(caseNumber), caseNumber);
  });
}

test("a timeline that overflows a spreadsheet's cell continues in the next rows", async () => {
  const { id } = await createRecord(server, 'chat', 'Lengthy');
  await pool.query(
    `INSERT INTO messages (id, conversation_id, sender, body, sent_at)
     SELECT gen_random_uuid(), $1, 'user', repeat('x', 1000), now() - number * interval '1 min'
     FROM generate_series(1, 40) AS number`,
    [id]
  );

  const rows = await exportRecords({ search: 'lengthy' });

  assert.deepEqual(
    rows.map((row) => row.Type),
    ['Chat', 'Continued', 'Continued']
  );
});

test('the export has every match, not one page', async () => {
  assert.equal((await exportRecords({ search: 'bulk' })).length, BULK_TIP_COUNT);
});

for (const [route, action] of [
  ['export.csv', 'record.export'],
  ['printout', 'record.print'],
]) {
  test(`${route} is audited, without the search text`, async () => {
    await dispatcher.get(`/staff/records/${route}?search=Maya&campus=south&from=2020-01-01`);

    const [entry] = await listAuditEntries(server);

    expectFields(entry, {
      action,
      staffName: dispatcher.name,
      summary: '0 records, matching a search, from 2020-01-01',
      campusNames: ['South Campus'],
    });
  });
}

test('printing an open help request is audited with its reference and campus', async () => {
  const { body: helpRequest } = await postHelpRequest(await server.registerDevice());

  await dispatcher.post(`/staff/records/${helpRequest.id}/prints`);

  const [entry] = await listAuditEntries(server);
  expectFields(entry, {
    action: 'record.print',
    summary: `Help request ${formatReference('helpRequest', helpRequest.id)}`,
    campusNames: ['North Campus'],
  });
});

test('a printout of too many records is refused, not cut', async () => {
  expectError(await dispatcher.get('/staff/records/printout'), 400, 'too_many_records');
});
