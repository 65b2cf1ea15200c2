import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';

const server = await startFileServer();
const { admin, visitor } = server;

async function createCampus() {
  const campus = {
    id: randomUUID(),
    name: 'West',
    lat: 38,
    lng: -121,
    zoom: 16,
    policePhone: '555-0150 ext. 2',
  };
  await admin.post('/staff/campuses', campus);
  return campus;
}

async function listContacts(campusId) {
  return (await visitor.get(`/contacts?campus=${campusId}`)).body;
}

function postContact(campusId, fields) {
  return admin.post('/staff/contacts', {
    campusId,
    name: 'Desk',
    phone: '555-0151',
    kind: 'police',
    ...fields,
  });
}

test('a new campus has its police contact', async () => {
  const { id, policePhone } = await createCampus();

  expectFields((await listContacts(id))[0], { kind: 'police', phone: policePhone });
});

test('another campus cannot take an existing id', async () => {
  const campus = await createCampus();

  expectError(
    await admin.post('/staff/campuses', { ...campus, name: 'East' }),
    409,
    'already_exists'
  );
});

test('the public list omits mailing lists', async () => {
  const { body } = await visitor.get('/campuses');

  assert.deepEqual(Object.keys(body[0]), ['id', 'name', 'lat', 'lng', 'zoom', 'escortHours']);
});

test('an unchanged list answers 304', async () => {
  const { headers } = await visitor.get('/contacts');

  const response = await visitor.get('/contacts', { 'if-none-match': `W/${headers.get('etag')}` });

  assert.equal(response.status, 304);
});

test('an open app is told of a change', async () => {
  const socket = await (await server.registerDevice()).openSocket();

  await postContact('north');

  assert.deepEqual(await socket.waitForFrame('directory:changed'), { resource: 'contacts' });
});

test('an undialable number is refused', async () => {
  expectError(await postContact('north', { phone: 'ask the desk' }), 400, 'invalid_phone');
});

for (const [label, savePhone] of Object.entries({
  "a contact's number": (phone) => postContact('north', { phone }),
  "a new campus's police number": async (policePhone) =>
    admin.post('/staff/campuses', { ...(await createCampus()), id: randomUUID(), policePhone }),
  'the public emergency number': (publicEmergencyNumber) =>
    admin.patch('/staff/district', { publicEmergencyNumber }),
})) {
  test(`${label} cannot have an outside line prefix`, async () => {
    expectError(await savePhone('9-911'), 400, 'invalid_phone');
  });
}

test('the last police contact cannot change its kind', async () => {
  const [contact] = await listContacts((await createCampus()).id);

  const response = await admin.patch(`/staff/contacts/${contact.id}`, { kind: 'emergency' });

  expectError(response, 409, 'last_police_contact');
});

test('simultaneous deletions leave one police contact', async () => {
  const { id } = await createCampus();
  await postContact(id);

  await Promise.all(
    (await listContacts(id)).map((contact) => admin.delete(`/staff/contacts/${contact.id}`))
  );

  assert.equal((await listContacts(id)).length, 1);
});

test('contacts follow the saved order', async () => {
  const { id } = await createCampus();
  const { body: contact } = await postContact(id);

  await admin.put(`/staff/campuses/${id}/contact-order`, { contactIds: [contact.id] });

  assert.deepEqual(
    (await listContacts(id)).map(({ name }) => name),
    ['Desk', 'College Police']
  );
});

test('a center cannot move far from the map points', async () => {
  const { id, lat, lng } = await createCampus();
  await admin.post('/staff/mappoints', { campusId: id, type: 'aed', name: 'AED', lat, lng });

  expectError(await admin.patch(`/staff/campuses/${id}`, { lng: -lng }), 400, 'far_from_map');
});

test('a map of paths alone allows a nearby center and no distant one', async () => {
  const { id, lat, lng } = await createCampus();
  const line = [
    [lng, lat],
    [lng, lat + 0.001],
  ];
  await server.pool.query('INSERT INTO map_paths (campus_id, geometry) VALUES ($1, $2)', [
    id,
    { type: 'MultiLineString', coordinates: [line] },
  ]);

  const nearby = await admin.patch(`/staff/campuses/${id}`, { lat: lat + 0.01 });
  const distant = await admin.patch(`/staff/campuses/${id}`, { lat: -lat });

  assert.deepEqual([nearby.status, distant.status], [200, 400]);
});

test('the center of a campus without a map can move anywhere', async () => {
  const { id, lng } = await createCampus();

  expectFields((await admin.patch(`/staff/campuses/${id}`, { lng: -lng })).body, { lng: -lng });
});

test('only a published guide is public', async () => {
  await admin.post('/staff/guides', { title: 'Draft', bodyMarkdown: 'Text' });
  const { body: guide } = await admin.post('/staff/guides', {
    title: 'Flood',
    bodyMarkdown: 'Text',
  });

  await admin.patch(`/staff/guides/${guide.id}`, { isPublished: true });

  assert.deepEqual(
    (await visitor.get('/guides')).body.map(({ title }) => title),
    ['Flood']
  );
});

test('an accepted test mail completes its set-up step', async () => {
  await admin.post('/staff/district/test-mail');

  expectFields((await admin.get('/staff/setup')).body, { hasTestMail: true });
});
