import { DAY_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { CAMPUS_REFERENCES } from '../../../server/src/directory/campuses/deletion/queries.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import {
  postAlert,
  postFollowUp,
  postHelpRequest,
  postTip,
  postWalk,
} from '../../support/records.js';
import { postCapMessage } from '../../support/web/capMessages.js';

const server = await startFileServer();
const { admin, dispatcher, visitor } = server;

/** Resolves to the new campus's id. */
async function createCampus(fields) {
  const defaults = { name: 'West', lat: 38, lng: -121, zoom: 16, policePhone: '555-0150' };
  return (await admin.post('/staff/campuses', { id: randomUUID(), ...defaults, ...fields })).body
    .id;
}

function deleteCampus(id, successorId = 'north') {
  return admin.delete(`/staff/campuses/${id}?moveTo=${successorId}`);
}

async function createDeletedCampus(successorId) {
  const id = await createCampus();
  await deleteCampus(id, successorId);
  return id;
}

async function createApiKey(defaultCampusIds) {
  const { body } = await admin.post('/staff/integrations', { name: 'Panel', defaultCampusIds });
  return body.apiKey;
}

async function findDraft(title) {
  return (await admin.get('/staff/cap-drafts')).body.find((draft) => draft.title === title);
}

async function getRegisteredCampusId(campusId) {
  const device = await server.registerDevice({ campusId });
  return (await device.get('/device')).body.campusId;
}

test('CAMPUS_REFERENCES lists every column that can name a campus', async () => {
  const { rows } = await server.pool.query(`
    SELECT relname || '.' || attname AS reference
    FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE relkind = 'r' AND (attname ~ 'campus_ids?$' OR EXISTS (
      SELECT FROM pg_constraint
      WHERE confrelid = 'campuses'::regclass AND conrelid = attrelid AND attnum = ANY(conkey)
    ))`);

  assert.deepEqual(
    Object.values(CAMPUS_REFERENCES).flat().sort(),
    rows.map(({ reference }) => reference).sort()
  );
});

test('an active alert refuses the deletion', async () => {
  const id = await createCampus();
  await postAlert(admin, { campusIds: [id] });

  expectFields((await deleteCampus(id)).body, { code: 'campus_active', alertCount: 1 });
});

for (const [label, postRecord, countName] of [
  ['an open help request', postHelpRequest, 'helpRequestCount'],
  ['an open walk', postWalk, 'walkCount'],
]) {
  test(`${label} refuses the deletion`, async () => {
    const id = await createCampus();
    await postRecord(await server.registerDevice({ campusId: id }));

    expectFields((await deleteCampus(id)).body, { code: 'campus_active', [countName]: 1 });
  });
}

test('of an alert and a simultaneous deletion, only one succeeds', async () => {
  const id = await createCampus();

  const responses = await Promise.all([postAlert(admin, { campusIds: [id] }), deleteCampus(id)]);

  assert.equal(responses.filter(({ status }) => status < 300).length, 1);
});

test('a campus with devices needs a successor', async () => {
  const id = await createCampus();
  await server.registerDevice({ campusId: id });

  expectError(await admin.delete(`/staff/campuses/${id}`), 409, 'campus_in_use');
});

test("an integration's default campus needs a successor", async () => {
  const id = await createCampus();
  await createApiKey([id]);

  expectError(await admin.delete(`/staff/campuses/${id}`), 409, 'campus_in_use');
});

test('without a successor, devices stop following the campus', async () => {
  const id = await createCampus();
  const device = await server.registerDevice({ extraCampusIds: [id, 'south'] });

  await admin.delete(`/staff/campuses/${id}`);

  expectFields((await device.get('/device')).body, { extraCampusIds: ['south'] });
});

test('a campus cannot be its own successor', async () => {
  const id = await createCampus();

  expectError(await deleteCampus(id, id), 400, 'unknown_campus');
});

test('the successor gets the mailing lists and geocodes that it lacks', async () => {
  const geocodes = ['006901', '006903'].map((value) => ({ valueName: 'SAME', value }));
  const mailingLists = ['all@example.edu', 'west@example.edu'];
  const successorId = await createCampus({
    mailingLists: [mailingLists[0]],
    geocodes: [geocodes[0]],
  });

  await deleteCampus(await createCampus({ mailingLists, geocodes }), successorId);

  const successor = (await admin.get('/staff/campuses')).body.find(({ id }) => id === successorId);
  expectFields(successor, { mailingLists, geocodes });
});

test("an integration's later messages go to the successor of its default campus", async () => {
  const id = await createCampus();
  const apiKey = await createApiKey([id]);
  await deleteCampus(id);

  await postCapMessage(server, apiKey, { headline: 'Later' });

  expectFields(await findDraft('Later'), { campusIds: ['north'] });
});

test('a draft for both campuses names the successor once', async () => {
  const id = await createCampus();
  await postCapMessage(server, await createApiKey([id, 'north']), { headline: 'Earlier' });

  await deleteCampus(id);

  expectFields(await findDraft('Earlier'), { campusIds: ['north'] });
});

test('a deleted campus keeps its name', async () => {
  const id = await createDeletedCampus();

  const { body: campuses } = await dispatcher.get('/staff/campuses/names');

  expectFields(
    campuses.find((campus) => campus.id === id),
    { name: 'West', isDeleted: true }
  );
});

test("a deleted campus's alerts are exported under its name", async () => {
  const id = await createCampus({ name: 'Lakeside' });
  const { body: alert } = await postAlert(admin, { campusIds: [id] });
  await postFollowUp(admin, alert.id, { kind: 'allClear' });
  assert.equal((await deleteCampus(id)).status, 204);

  const { body: csv } = await admin.get(`/staff/alerts/export.csv?campus=${id}`);

  assert.match(csv, /"Lakeside".*"Gas leak in Science"/);
});

test('a tip that names a deleted campus goes to its successor', async () => {
  const campusId = await createDeletedCampus('south');

  const { body: tip } = await postTip(visitor, { campusId, anonymous: true });

  expectFields((await admin.get(`/staff/tips/${tip.id}`)).body, { campusId: 'south' });
});

test('a phone that registers with a deleted campus follows each later deletion', async () => {
  const successorId = await createCampus();
  const campusId = await createDeletedCampus(successorId);

  await deleteCampus(successorId, 'south');

  assert.equal(await getRegisteredCampusId(campusId), 'south');
});

test('a phone that chooses a deleted campus is told its successor', async () => {
  const campusId = await createDeletedCampus('south');

  const { body } = await (await server.registerDevice()).patch('/device', { campusId });

  expectFields(body, { code: 'unknown_campus', successorIds: { [campusId]: 'south' } });
});

test("/contacts lists the successor's contacts for a deleted campus", async () => {
  const { body } = await visitor.get(`/contacts?campus=${await createDeletedCampus('south')}`);

  expectFields(body[0], { campusId: 'south', kind: 'police' });
});

test('a new campus can take the id of a deleted one', async () => {
  const id = await createCampus({ id: await createDeletedCampus() });

  assert.equal(await getRegisteredCampusId(id), id);
});

test("an open app gets the successor's alerts", async () => {
  const id = await createCampus();
  const socket = await (await server.registerDevice({ campusId: id })).openSocket();

  await deleteCampus(id);
  await socket.waitForFrame('resync');
  const { body: alert } = await postAlert(admin);

  expectFields(await socket.waitForFrame('alert:new'), { id: alert.id });
});

for (const path of ['/alerts', '/feeds/cap.atom', '/feeds/active.rss', '/feeds/cap/latest.xml']) {
  test(`${path} lists the successor's alerts for a deleted campus`, async () => {
    const id = await createDeletedCampus();
    const { body: alert } = await postAlert(admin);

    const { body } = await visitor.get(`${path}?campus=${id}`);

    assert.match(JSON.stringify(body), new RegExp(alert.id));
  });
}

test('an expired alert of a deleted campus takes no follow-up, which would reach nobody', async () => {
  const id = await createCampus();
  const { body: alert } = await postAlert(admin, { campusIds: [id] });
  await server.advanceClock(2 * DAY_MS);
  await deleteCampus(id);

  expectError(await postFollowUp(admin, alert.id, { kind: 'allClear' }), 409, 'alert_ended');
});
