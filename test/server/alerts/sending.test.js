import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { runWithLockedTable } from '../../support/database.js';
import { startFileServer } from '../../support/hooks.js';
import { postAlert } from '../../support/records.js';

const server = await startFileServer();
const { dispatcher, visitor } = server;

async function isListed(query, alertId) {
  const { body } = await visitor.get(`/alerts?${query}`);
  return body.some((alert) => alert.id === alertId);
}

test('an open app on the campus gets alert:new', async () => {
  const socket = await (await server.registerDevice()).openSocket();

  const { body: alert } = await postAlert(dispatcher);

  expectFields(await socket.waitForFrame('alert:new'), { id: alert.id, title: alert.title });
});

test('an alert does not wait for the delivery counts in its response', async () => {
  const socket = await (await server.registerDevice()).openSocket();
  let response;

  const frame = await runWithLockedTable(server.pool, 'alert_delivery_counts', () => {
    response = postAlert(dispatcher);
    return socket.waitForFrame('alert:new');
  });

  assert.equal(frame.id, (await response).body.id);
});

test('an open app on another campus gets only district-wide alerts', async () => {
  const socket = await (await server.registerDevice({ campusId: 'south' })).openSocket();

  await postAlert(dispatcher);
  const { body: districtAlert } = await postAlert(dispatcher, { allCampuses: true });

  expectFields(await socket.waitForFrame('alert:new'), { id: districtAlert.id, campusIds: [] });
});

test('an open socket follows a change of campus', async () => {
  const device = await server.registerDevice({ campusId: 'south' });
  const socket = await device.openSocket();

  await device.patch('/device', { campusId: 'north' });
  const { body: alert } = await postAlert(dispatcher);

  expectFields(await socket.waitForFrame('alert:new'), { id: alert.id });
});

test('a device with two targeted campuses gets one frame', async () => {
  const socket = await (await server.registerDevice({ extraCampusIds: ['south'] })).openSocket();

  await postAlert(dispatcher, { campusIds: ['north', 'south'] });
  const { body: lastAlert } = await postAlert(dispatcher, { campusIds: ['south'] });
  await socket.waitForFrame('alert:new', ({ id }) => id === lastAlert.id);

  assert.equal(socket.listFrameData('alert:new').length, 2);
});

test('a cached list includes an alert as soon as it is sent', async () => {
  await visitor.get('/alerts?campus=north');

  const { body: alert } = await postAlert(dispatcher);

  assert.equal(await isListed('campus=north', alert.id), true);
});

test("a campus's list omits the alerts of other campuses", async () => {
  const { body: alert } = await postAlert(dispatcher);

  assert.equal(await isListed('campus=south&campus=central', alert.id), false);
});

test('the public list does not name the author', async () => {
  await postAlert(dispatcher);

  const { body } = await visitor.get('/alerts');

  assert.equal(JSON.stringify(body).includes(dispatcher.name), false);
});

test('paging returns each alert once', async () => {
  await Promise.all([1, 2, 3, 4].map(() => postAlert(dispatcher)));
  const { body: expected } = await visitor.get('/alerts?limit=4');

  const { body } = await visitor.get(
    `/alerts?limit=2&before=${expected[1].sentAt}&beforeId=${expected[1].id}`
  );

  assert.deepEqual(body, expected.slice(2));
});

test('simultaneous requests with one id create one alert', async () => {
  const id = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => postAlert(dispatcher, { id })));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 201]);
});

test('sending is audited', async () => {
  const { body: alert } = await postAlert(dispatcher);

  const { body: entries } = await server.admin.get('/staff/audit-entries');

  expectFields(entries[0], {
    action: 'alert.send',
    subjectId: alert.id,
    staffName: dispatcher.name,
  });
});

test('the database refuses to change a sent alert', async () => {
  await postAlert(dispatcher);

  await assert.rejects(server.pool.query("UPDATE alerts SET title = 'Changed'"), /immutable/);
});

const REFUSALS = [
  ['no target', { campusIds: undefined }, 'invalid_target'],
  ['an empty target', { campusIds: [] }, 'invalid_target'],
  ['both kinds of target', { campusIds: ['north'], allCampuses: true }, 'invalid_target'],
  ['an unknown campus', { campusIds: ['north', 'west'] }, 'unknown_campus'],
  ['a title of 101 characters', { title: 'a'.repeat(101) }, 'invalid_request'],
  ['a body of 2,001 characters', { body: 'a'.repeat(2001) }, 'invalid_request'],
  ['a past expiry', { expiresAt: '2020-01-01T00:00:00Z' }, 'invalid_expiry'],
  ['an unfilled placeholder', { body: 'Leave {{building}}.' }, 'unfilled_placeholder'],
  [
    'a Spanish placeholder',
    { translations: { es: { title: 'Fuga', body: 'Sal de {{building}}' } } },
    'unfilled_placeholder',
  ],
];

for (const [description, fields, expectedCode] of REFUSALS) {
  test(`an alert with ${description} is refused`, async () => {
    expectError(await postAlert(dispatcher, fields), 400, expectedCode);
  });
}
