import { DAY_MS, MINUTE_MS } from '@quadlight/common/time.js';
import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startCampusServer, startIncident } from './support.js';
import { playLockdown } from '../../../dev/incident/lockdown.js';
import { expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postResponder } from '../../support/records.js';
import { createChat, createHelpRequest, createTip } from '../../support/web/queueRecords.js';

const PAST_RETENTION_MS = 3 * 365 * DAY_MS;

const server = startForEachTest(startCampusServer);

const exportRows = async (incident) =>
  parse(await incident.get('/export.csv'), { columns: true, bom: true });

/** Resolves to a held incident with one closed record of each kind. */
async function createHeldIncident() {
  const { dispatcher, admin } = server;
  const incident = await startIncident(server);
  const [helpRequest, tip, chat] = await Promise.all([
    createHelpRequest(server),
    createTip(server),
    createChat(server),
  ]);
  await dispatcher.post(`/staff/help-requests/${helpRequest.id}/resolve`);
  await dispatcher.patch(`/staff/tips/${tip.id}`, { status: 'closed' });
  await dispatcher.patch(`/staff/conversations/${chat.id}`, { status: 'closed' });
  await incident.post('/log-entries', { body: 'Command post at Lot B' });
  await admin.put(`${incident.path}/hold`, { reason: 'Lawsuit' });
  return { ...incident, helpRequest, tip };
}

test('the export is in time order, with the times to alert, acknowledgement and arrival', async () => {
  const { id } = await createHelpRequest(server);
  server.clock.offsetMs += 2 * MINUTE_MS;
  const incident = await startIncident(server);
  server.clock.offsetMs += MINUTE_MS;
  await server.dispatcher.post(`/staff/help-requests/${id}/acknowledge`);
  const { body: responder } = await postResponder(server.dispatcher, id);
  server.clock.offsetMs += 4 * MINUTE_MS;
  await server.visitor.put(`/responders/${responder.token}/status`, { status: 'onScene' });

  const delays = (await exportRows(incident))
    .flatMap(Object.entries)
    .filter(([header, value]) => header.startsWith('Seconds') && value)
    .map(([header, value]) => [header, Math.round(value / 60)]);

  assert.deepEqual(delays, [
    ['Seconds to first alert', 2],
    ['Seconds to acknowledgement', 3],
    ['Seconds to arrival', 7],
  ]);
});

test('a formula in a log entry stays text in the export', async () => {
  const incident = await startIncident(server);

  await incident.post('/log-entries', { body: '=1+1' });

  assert.equal((await exportRows(incident)).at(-1).Text, "'=1+1");
});

test('an export is audited', async () => {
  await exportRows(await startIncident(server));

  expectFields((await server.admin.get('/staff/audit-entries')).body[0], {
    action: 'incident.export',
  });
});

test('a hold keeps the whole incident past retention', async () => {
  const incident = await createHeldIncident();
  const expectedRows = await exportRows(incident);

  await server.advanceClock(PAST_RETENTION_MS);

  assert.deepEqual(await exportRows(incident), expectedRows);
});

test('retention leaves only the alert of a released incident', async () => {
  const incident = await createHeldIncident();
  await server.admin.delete(`${incident.path}/hold`);

  await server.advanceClock(PAST_RETENTION_MS);

  assert.deepEqual(
    (await exportRows(incident)).map((row) => row.Event),
    ['Alert sent']
  );
});

test('a record names the held incident that keeps it', async () => {
  const incident = await createHeldIncident();

  const { body: record } = await server.dispatcher.get(`/staff/records/${incident.helpRequest.id}`);

  assert.equal(record.heldIncidentId, incident.id);
});

test('deleting a tip that has the id of a held incident leaves the hold', async () => {
  const incident = await createHeldIncident();
  const { device } = await createTip(server, { id: incident.id });

  await device.delete('/device');

  expectFields((await incident.get()).hold, { reason: 'Lawsuit' });
});

test('the simulated lockdown fills an incident', async () => {
  const options = {
    serverUrl: server.url,
    phoneCount: 20,
    durationMs: 0,
    reportProgress: () => {},
  };

  const { body } = await server.dispatcher.get(`/staff/incidents/${await playLockdown(options)}`);

  expectFields(
    { ...body, ...body.rollCall },
    { helpRequestCount: 5, hurtCount: 1, safeCount: 3, offCampusCount: 4 }
  );
});
