import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { NORTH_CAMPUS } from '../../support/records.js';

const { admin, dispatcher } = await startFileServer();

async function findFirstId(listPath) {
  return (await admin.get(listPath)).body[0].id;
}

const { lat, lng } = NORTH_CAMPUS;
await admin.post('/staff/mappoints', { campusId: 'north', type: 'aed', name: 'AED', lat, lng });

const EDITED_RECORDS = [
  ['the district', '/staff/district', 'name'],
  ['a campus', '/staff/campuses/north', 'name'],
  ['a contact', `/staff/contacts/${await findFirstId('/contacts')}`, 'name'],
  ['a map point', `/staff/mappoints/${await findFirstId('/mappoints')}`, 'name'],
  ['a guide', `/staff/guides/${await findFirstId('/staff/guides')}`, 'title'],
  ['a template', `/staff/alert-templates/${await findFirstId('/staff/alert-templates')}`, 'name'],
  ['a staff user', `/staff/users/${dispatcher.id}`, 'name'],
];

for (const [label, path, field] of EDITED_RECORDS) {
  test(`an edit of ${label} conflicts with a colleague's change of the same field`, async () => {
    await admin.patch(path, { [field]: 'First' });

    const { body } = await admin.patch(path, { [field]: 'Second', expected: { [field]: 'Old' } });

    expectFields(body, { code: 'edit_conflict', field, storedValue: 'First' });
  });
}

test('an edit keeps a field that a colleague changed', async () => {
  const { officeHours } = (await admin.get('/staff/district')).body;
  await admin.patch('/staff/district', { dutyMailbox: 'watch@example.edu' });

  const { body } = await admin.patch('/staff/district', {
    officeHours: [],
    expected: { officeHours },
  });

  expectFields(body, { dutyMailbox: 'watch@example.edu', officeHours: [] });
});

test('a repeated edit is no conflict', async () => {
  const body = { name: 'Midtown', expected: { name: 'Central Campus' } };
  await admin.patch('/staff/campuses/central', body);

  assert.equal((await admin.patch('/staff/campuses/central', body)).status, 200);
});

test('only one of two simultaneous edits is stored', async () => {
  const expected = { mailingLists: ['south@example.edu'] };

  const responses = await Promise.all(
    ['a@example.edu', 'b@example.edu'].map((address) =>
      admin.patch('/staff/campuses/south', { mailingLists: [address], expected })
    )
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});
