import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listAuditEntries, listCsvRows } from './support.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { postAlert } from '../../support/records.js';

const server = await startFileServer();
const { dispatcher } = server;

const REPORTED_AT = '2026-03-01T17:02:00.000Z';
const CONFIRMED_AT = '2026-03-01T17:06:00.000Z';

async function createAlert(fields) {
  const { body: alert } = await postAlert(dispatcher, fields);
  return {
    patchDetails: (body) => dispatcher.patch(`/staff/alerts/${alert.id}/clery-details`, body),
    async findCsvRow(filters) {
      const rows = await listCsvRows(dispatcher, '/staff/alerts', filters);
      return rows.find((row) => row['Alert ID'] === alert.id);
    },
  };
}

test("a campus's export says that a test reached only test phones", async () => {
  const alert = await createAlert({ mode: 'test', allCampuses: true });

  expectFields(await alert.findCsvRow({ campus: 'south' }), { Campuses: 'Test phones only' });
});

test("the export has a drill's details and its later evaluation", async () => {
  const drill = await createAlert({ mode: 'drill' });

  await drill.patchDetails({ description: 'Evacuation of Science', isAnnounced: false });
  await drill.patchDetails({ evaluation: 'Empty in 4 minutes' });

  expectFields(await drill.findCsvRow(), {
    'Exercise description': 'Evacuation of Science',
    Announced: 'No',
    Evaluation: 'Empty in 4 minutes',
  });
});

test("the export has a threat's times in the district's time zone", async () => {
  const alert = await createAlert();

  await alert.patchDetails({ reportedAt: REPORTED_AT, confirmedAt: CONFIRMED_AT });

  expectFields(await alert.findCsvRow(), {
    'Threat reported': '2026-03-01T09:02:00-08:00',
    'Threat confirmed': '2026-03-01T09:06:00-08:00',
    Announced: '',
  });
});

for (const [code, details] of Object.entries({
  reported_after_alert: { reportedAt: '2999-01-01T00:00:00Z' },
  future_time: { confirmedAt: '2999-01-01T00:00:00Z' },
  confirmed_before_report: { reportedAt: CONFIRMED_AT, confirmedAt: REPORTED_AT },
  invalid_request: { isAnnounced: true },
})) {
  test(`${JSON.stringify(details)} is refused for a real alert`, async () => {
    const alert = await createAlert();

    expectError(await alert.patchDetails(details), 400, code);
  });
}

test("a colleague's evaluation is not replaced unseen", async () => {
  const drill = await createAlert({ mode: 'drill' });
  await drill.patchDetails({ evaluation: 'Went well' });

  const response = await drill.patchDetails({ evaluation: 'Slow', expected: { evaluation: '' } });

  expectError(response, 409, 'edit_conflict');
});

test('a corrected time is audited with its former value', async () => {
  const alert = await createAlert();
  await alert.patchDetails({ reportedAt: CONFIRMED_AT });

  await alert.patchDetails({ reportedAt: REPORTED_AT, expected: { reportedAt: CONFIRMED_AT } });

  const [entry] = await listAuditEntries(server);
  assert.deepEqual(entry.changes, [{ field: 'reportedAt', from: CONFIRMED_AT, to: REPORTED_AT }]);
});
