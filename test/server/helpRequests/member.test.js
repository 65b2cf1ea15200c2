import { HOUR_MS, MINUTE_MS, getElapsedMs } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { createPoint, postHelpRequest } from '../../support/records.js';

const server = await startFileServer();
const { dispatcher } = server;

let device;
beforeEach(async () => {
  device = await server.registerDevice();
});

const getDetail = async ({ id }) => (await dispatcher.get(`/staff/help-requests/${id}`)).body;
const postPoints = ({ id }, points) =>
  device.post(`/device/help-requests/${id}/points`, { sentAt: new Date(), points });

test('a request without a position is accepted as unseen', async () => {
  expectFields((await postHelpRequest(device)).body, { state: 'open', acknowledgedAt: null });
});

test('a retry after resolution does not reopen the request', async () => {
  const { body: request } = await postHelpRequest(device);
  await dispatcher.post(`/staff/help-requests/${request.id}/resolve`);

  await postHelpRequest(device, { id: request.id });

  expectFields(await getDetail(request), { state: 'resolved', requestCount: 1 });
});

test('simultaneous requests of a device are one row with a count', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => postHelpRequest(device)));

  expectFields(await getDetail(responses[0].body), { requestCount: 3 });
});

test('a silent request upgrades an acknowledged call and alarms again', async () => {
  const { body: request } = await postHelpRequest(device, { kind: 'call' });
  await dispatcher.post(`/staff/help-requests/${request.id}/acknowledge`);

  await postHelpRequest(device);

  expectFields(await getDetail(request), { kind: 'silent', state: 'open', isAlarming: true });
});

test('a call keeps the kind and the answers of a silent request', async () => {
  const { body: request } = await postHelpRequest(device, {
    isHurt: true,
    room: '204',
    lat: 1,
    lng: 2,
  });

  await postHelpRequest(device, { kind: 'call', isHurt: false, room: '' });

  expectFields(await getDetail(request), { kind: 'silent', isHurt: true, room: '204', lat: 1 });
});

test('the id of a merged repeat addresses the request', async () => {
  const { body: request } = await postHelpRequest(device);
  const id = randomUUID();
  await postHelpRequest(device, { id });

  await device.patch(`/device/help-requests/${id}`, { isHiding: true });

  expectFields(await getDetail(request), { isHiding: true });
});

test('a late request shows its age', async () => {
  const { body } = await postHelpRequest(device, {
    requestedAt: '2001-01-01T10:00:00Z',
    sentAt: '2001-01-01T10:07:00Z',
  });

  assert.equal(getElapsedMs(body.requestedAt, body.createdAt), 7 * MINUTE_MS);
});

test('an old point does not replace the position', async () => {
  const { body: request } = await postHelpRequest(device);
  const point = createPoint({ northM: 40 });
  await postPoints(request, [point]);

  await postPoints(request, [createPoint({ ageMs: MINUTE_MS })]);

  expectFields(await getDetail(request), { lat: point.lat });
});

test('tracking ends after 60 minutes', async () => {
  const { body: request } = await postHelpRequest(device);

  await server.advanceClock(HOUR_MS);

  expectError(await postPoints(request, [createPoint()]), 410, 'tracking_ended');
});

test('extending resumes tracking', async () => {
  const { body: request } = await postHelpRequest(device);
  await server.advanceClock(HOUR_MS);

  await device.post(`/device/help-requests/${request.id}/extend`);

  assert.equal((await postPoints(request, [createPoint()])).status, 200);
});

test("a repeat moves the request to the device's current campus", async () => {
  await postHelpRequest(device, { kind: 'call' });
  await device.patch('/device', { campusId: 'south' });

  expectFields((await postHelpRequest(device)).body, { campusId: 'south' });
});

test('a request with impossible phone times is still accepted', async () => {
  const times = { requestedAt: '1970-01-01T00:00:00Z', sentAt: '8999-12-31T00:00:00Z' };

  assert.equal((await postHelpRequest(device, times)).status, 201);
});

async function cancelAnsweredRequest() {
  const { body: request } = await postHelpRequest(device, { isHurt: true, room: '204' });
  await device.post(`/device/help-requests/${request.id}/cancel`);
  return request;
}

test('a new request has none of the answers of a cancelled one', async () => {
  await cancelAnsweredRequest();

  const { body } = await postHelpRequest(device, { isHiding: true });

  expectFields(body, { state: 'open', isHiding: true, isHurt: false, room: null });
});

test('the timeline keeps the answers of a cancelled request', async () => {
  const request = await cancelAnsweredRequest();

  await postHelpRequest(device);

  expectFields((await getDetail(request)).timeline[0].details, { isHurt: true, room: '204' });
});

test('a late submission does not clear the answers of a newer one', async () => {
  await postHelpRequest(device, { isHurt: true });

  const { body } = await postHelpRequest(device, {
    isAfterCancellation: true,
    requestedAt: '2001-01-01T10:00:00Z',
    sentAt: '2001-01-01T10:01:00Z',
  });

  expectFields(body, { isHurt: true });
});
