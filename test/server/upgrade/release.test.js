import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { ADMIN_LOGIN } from '../../../dev/logins.js';
import { expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';

const server = await startFileServer({ releaseVersion: '1.0.0' });

async function getBody(path) {
  return (await server.admin.get(path)).body;
}

async function listValues(path, field) {
  return (await getBody(path)).map((record) => record[field]).sort();
}

const EXPECTED_LISTS = [
  ['/campuses', 'id', ['central', 'north', 'south']],
  ['/mappoints', 'name', ['Library AED']],
  ['/staff/alerts', 'status', ['active', 'allClear']],
  ['/alerts', 'title', ['Power is back', 'Power outage', 'Water main break']],
  ['/staff/tips', 'category', ['hazard', 'suspicious', 'theft']],
  ['/staff/conversations', 'lastMessageBody', ['Is the gym still open?', 'Sent message']],
  ['/staff/walks', 'isFlagged', [false, true]],
  ['/staff/help-requests', 'state', ['open']],
  ['/staff/records?search=officer+look', 'title', ['Theft']],
  ['/staff/audit-entries?search=water+main', 'action', ['alert.send']],
  ['/staff/cap-drafts', 'title', ['Wind advisory through tomorrow']],
  ['/staff/integrations', 'name', ['County weather office']],
  ['/staff/users', 'name', ['Avery Chen', 'Dana Ortiz']],
];

describe('a database of release 1.0.0', () => {
  for (const [path, field, expectedValues] of EXPECTED_LISTS) {
    test(`${path} lists its records`, async () => {
      assert.deepEqual(await listValues(path, field), expectedValues);
    });
  }

  test('a staff password still signs in', async () => {
    const response = await server.visitor.post('/staff/session', ADMIN_LOGIN);

    expectFields(response.body, { name: 'Avery Chen', role: 'admin' });
  });

  test('a tip keeps its note', async () => {
    const [{ id }] = await getBody('/staff/tips?category=theft');
    const { notes } = await getBody(`/staff/tips/${id}`);

    expectFields(notes[0], { note: 'Officer sent to look.', staffName: 'Avery Chen' });
  });

  test("an anonymous tip's times are rounded to the 10 minutes", async () => {
    const { writtenAt, createdAt } = (await getBody('/staff/tips')).find((tip) => tip.anonymous);

    [writtenAt, createdAt].forEach((time) => assert.match(time, /0:00\.000Z$/));
  });

  test('a tip keeps its photo', async () => {
    const [{ id }] = await getBody('/staff/tips?category=theft');
    const response = await server.admin.get(`/staff/tips/${id}/photo`);

    assert.equal(response.headers.get('content-type'), 'image/jpeg');
  });

  test('an edited template keeps its text', async () => {
    const bodies = await listValues('/staff/alert-templates', 'body');

    assert.ok(bodies.includes('Our own words about {{building}}.'));
  });

  test('an unedited starter template gets numbered steps', async () => {
    const templates = await getBody('/staff/alert-templates');

    assert.match(templates.find(({ name }) => name === 'Earthquake').body, /^1\. Drop/m);
  });

  test('the audit log keeps its entries', async () => {
    const summaries = await listValues('/staff/audit-entries', 'summary');

    assert.ok(summaries.includes('Water main break'));
  });

  test('a queued alert mail is sent', async () => {
    await server.drainJobs();

    assert.equal(server.mails.filter((mail) => mail.subject === 'Water main break').length, 1);
  });
});
