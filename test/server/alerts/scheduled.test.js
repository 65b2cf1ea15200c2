import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { sendDueAlerts } from '../../../server/src/alerts/scheduled/service.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { postAlert, postAlertPhoto, postScheduledAlert } from '../../support/records.js';
import { waitUntil } from '../../support/waitUntil.js';
import { postMapPoint } from '../../support/web/mapData.js';
import { createPhoto } from '../../support/web/queueRecords.js';

const server = await startFileServer();
const { admin, dispatcher, visitor } = server;

const DELAY_MS = 8 * HOUR_MS;

function getTimeAfter(durationMs) {
  return addDuration(server.clock.getCurrentTime(), durationMs);
}

function getPath({ id }) {
  return `/staff/scheduled-alerts/${id}`;
}

async function scheduleAlert(fields) {
  return (await postScheduledAlert(dispatcher, { sendAt: getTimeAfter(DELAY_MS), ...fields })).body;
}

async function findSentAlert({ id }) {
  return (await visitor.get('/alerts')).body.find((alert) => alert.id === id);
}

async function countSends({ id }) {
  const { body: entries } = await admin.get('/staff/audit-entries');
  return entries.filter(({ action, subjectId }) => action === 'alert.send' && subjectId === id)
    .length;
}

async function createMissedAlert() {
  const scheduledAlert = await scheduleAlert();
  await server.advanceClock(DELAY_MS + 16 * MINUTE_MS);
  return scheduledAlert;
}

test('a colleague sees a scheduled alert', async () => {
  const { id } = await scheduleAlert();

  const { body } = await admin.get('/staff/scheduled-alerts');

  expectFields(
    body.find((record) => record.id === id),
    { status: 'pending', authorName: dispatcher.name }
  );
});

test('an alert is not sent before its time', async () => {
  const scheduledAlert = await scheduleAlert();

  await server.advanceClock(DELAY_MS - MINUTE_MS);

  assert.equal(await findSentAlert(scheduledAlert), undefined);
});

test('an alert that is 14 minutes late is sent with the same id', async () => {
  const scheduledAlert = await scheduleAlert();

  await server.advanceClock(DELAY_MS + 14 * MINUTE_MS);

  expectFields(await findSentAlert(scheduledAlert), { title: scheduledAlert.title });
});

test('concurrent runs of the task send an alert once', async () => {
  const scheduledAlert = await scheduleAlert();

  server.clock.offsetMs += DELAY_MS;
  await Promise.all([1, 2, 3].map(() => sendDueAlerts(server.context)));

  assert.equal(await countSends(scheduledAlert), 1);
});

test('a clock that is set back does not send an alert again', async () => {
  const scheduledAlert = await scheduleAlert();
  await server.advanceClock(DELAY_MS);

  await server.advanceClock(-HOUR_MS);
  await server.advanceClock(HOUR_MS);

  assert.equal(await countSends(scheduledAlert), 1);
});

test('a repeated request after the send returns the same record', async () => {
  const { id, sendAt } = await scheduleAlert();
  await server.advanceClock(DELAY_MS);

  expectFields(await scheduleAlert({ id, sendAt }), { id, status: 'sent' });
});

test("a colleague's change is what gets sent", async () => {
  const scheduledAlert = await scheduleAlert();

  await admin.put(getPath(scheduledAlert), { ...scheduledAlert, title: 'Opening late' });
  await server.advanceClock(DELAY_MS);

  expectFields(await findSentAlert(scheduledAlert), { title: 'Opening late' });
});

test('a change of an outdated revision is refused', async () => {
  const scheduledAlert = await scheduleAlert();
  await admin.put(getPath(scheduledAlert), scheduledAlert);

  expectError(await dispatcher.put(getPath(scheduledAlert), scheduledAlert), 409, 'invalid_state');
});

test('a cancelled alert is not sent', async () => {
  const scheduledAlert = await scheduleAlert();

  await admin.delete(getPath(scheduledAlert));
  await server.advanceClock(DELAY_MS);

  assert.equal(await findSentAlert(scheduledAlert), undefined);
});

test('a sent alert cannot be cancelled', async () => {
  const scheduledAlert = await scheduleAlert();
  await server.advanceClock(DELAY_MS);

  expectError(await admin.delete(getPath(scheduledAlert)), 409, 'alert_sent');
});

test('an alert is sent although its building was deleted', async () => {
  const { body: building } = await postMapPoint(admin, { type: 'building' });
  const scheduledAlert = await scheduleAlert({ buildingId: building.id });

  await admin.delete(`/staff/mappoints/${building.id}`);
  await server.advanceClock(DELAY_MS);

  expectFields(await findSentAlert(scheduledAlert), { buildingId: null });
});

test('an alert whose only campus was deleted alarms and goes to nobody', async () => {
  const campus = { id: 'annex', name: 'Annex', lat: 1, lng: 1, zoom: 16, policePhone: '911' };
  await admin.post('/staff/campuses', campus);
  const scheduledAlert = await scheduleAlert({ campusIds: [campus.id] });

  await admin.delete(`/staff/campuses/${campus.id}`);
  await server.advanceClock(DELAY_MS);

  expectFields((await admin.get(getPath(scheduledAlert))).body, {
    status: 'missed',
    isAlarming: true,
  });
});

test('an alert keeps its photo for longer than a draft does', async () => {
  const { body: photo } = await postAlertPhoto(dispatcher, await createPhoto());
  await scheduleAlert({
    photoId: photo.id,
    photoAltText: 'A map',
    sendAt: getTimeAfter(9 * DAY_MS),
  });

  await server.advanceClock(8 * DAY_MS);

  assert.equal((await admin.get(`/staff/alert-photos/${photo.id}`)).status, 200);
});

test('an emergency drill can be scheduled', async () => {
  expectFields(await scheduleAlert({ severity: 'emergency', mode: 'drill' }), {
    status: 'pending',
  });
});

for (const [description, fields, expectedCode] of [
  ['a live emergency', { severity: 'emergency' }, 'emergency_not_schedulable'],
  ['a time in the past', { sendAt: '2020-01-01T00:00:00Z' }, 'invalid_send_time'],
  ['an expiry before the time', { expiresAt: '2020-01-01T00:00:00Z' }, 'invalid_expiry'],
  ['an unknown campus', { campusIds: ['west'] }, 'unknown_campus'],
]) {
  test(`${description} is refused`, async () => {
    expectFields(await scheduleAlert(fields), { code: expectedCode });
  });
}

describe('an alert that is 16 minutes late', () => {
  test('is not sent', async () => {
    assert.equal(await findSentAlert(await createMissedAlert()), undefined);
  });

  test('alarms', async () => {
    const { body } = await admin.get(getPath(await createMissedAlert()));

    expectFields(body, { status: 'missed', failureCode: 'overdue', isAlarming: true });
  });

  test('is reported to the duty mailbox', async () => {
    server.mails.length = 0;

    await createMissedAlert();
    await server.advanceClock(MINUTE_MS);

    assert.ok(
      await waitUntil(() =>
        server.mails.find(({ subject }) => subject.includes('unsent scheduled alert'))
      )
    );
  });

  test('stops alarming once it is sent directly', async () => {
    const missedAlert = await createMissedAlert();

    await postAlert(dispatcher, { id: missedAlert.id });

    expectFields((await admin.get(getPath(missedAlert))).body, {
      status: 'sent',
      isAlarming: false,
    });
  });
});
