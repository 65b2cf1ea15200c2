import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { listMessages, startCampusServer, startIncident } from './support.js';
import { expectError, expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { createPoint, postHelpRequest } from '../../support/records.js';
import {
  ARTS,
  createHelpRequest,
  LIBRARY,
  postMemberMessage,
} from '../../support/web/queueRecords.js';

const server = startForEachTest(startCampusServer);

let incident;
beforeEach(async () => {
  incident = await startIncident(server);
});

const createLibraryRequest = (fields) => createHelpRequest(server, { ...LIBRARY, ...fields });
const getLibrary = () => incident.get(`/area?areaId=${server.libraryId}`);
const getRequest = async ({ id }) =>
  (await server.dispatcher.get(`/staff/help-requests/${id}`)).body;
const listShownRequests = async () =>
  (await getLibrary()).rooms.flatMap((room) => room.helpRequests);
const countMessages = (recipients) =>
  Promise.all(recipients.map(async (recipient) => (await listMessages(recipient)).length));

test('a building counts its open requests, the hurt, and the people who shelter', async () => {
  await createLibraryRequest({ isHurt: true, room: 'rm 214' });
  await createLibraryRequest();
  const cancelledRequest = await createLibraryRequest();
  await cancelledRequest.device.post(`/device/help-requests/${cancelledRequest.id}/cancel`);
  await incident.addShelter({ room: '214', personCount: 14 });
  await incident.addShelter({ room: 'Room 214', personCount: 14 });

  const [library] = (await incident.get()).buildings;

  expectFields(library, {
    buildingId: server.libraryId,
    hurtCount: 1,
    helpRequestCount: 2,
    shelteringCount: 14,
    roomCount: 1,
  });
});

test('requests with no position or far off campus have their own rows', async () => {
  await createHelpRequest(server);
  await createHelpRequest(server, createPoint({ northM: 90_000 }));

  const { buildings } = await incident.get();

  assert.deepEqual(
    buildings.map(({ id, helpRequestCount }) => [id, helpRequestCount]),
    [
      ['noPosition', 1],
      ['offCampus', 1],
    ]
  );
});

test('a room’s message reaches its requests and its sheltering phones, and no other', async () => {
  const recipients = [
    await createLibraryRequest({ room: 'Room 214' }),
    await incident.addShelter({ room: '214' }),
    await incident.addShelter({ room: '215' }),
    await createHelpRequest(server, { ...ARTS, room: '214' }),
  ];

  await incident.post('/messages', { roomKey: '214', body: 'Police are at your door.' });

  assert.deepEqual(await countMessages(recipients), [1, 1, 0, 0]);
});

/** Creates a request that gives room 214 at Arts, and then moves to the Library. */
async function createMovedRequest() {
  const helpRequest = await createHelpRequest(server, { ...ARTS, room: '214' });
  await helpRequest.device.post(`/device/help-requests/${helpRequest.id}/points`, {
    sentAt: new Date(),
    points: [createPoint(LIBRARY)],
  });
  return helpRequest;
}

test('a room given in another building is listed with that building', async () => {
  await createMovedRequest();

  const { rooms } = await getLibrary();

  expectFields(rooms[0], { name: '214 (given while at Arts)', helpRequestCount: 1 });
});

test('a room’s message skips a request that gave its number in another building', async () => {
  const recipients = [await createLibraryRequest({ room: '214' }), await createMovedRequest()];

  await incident.post('/messages', { roomKey: '214', body: 'Police are at your door.' });

  assert.deepEqual(await countMessages(recipients), [1, 0]);
});

test('a phone that shelters and asked for help gets a message once, also on a retry', async () => {
  const shelter = await incident.addShelter({ room: '214' });
  const { body: helpRequest } = await postHelpRequest(shelter.device, LIBRARY);
  const message = { id: randomUUID(), body: 'Stay hidden.' };

  await Promise.all([1, 2].map(() => incident.post('/messages', message)));

  assert.deepEqual(await countMessages([{ ...shelter, ...helpRequest }, shelter]), [1, 0]);
});

test('a sheltering phone gets its room’s message in a request that names no room', async () => {
  const shelter = await incident.addShelter({ room: '214' });
  const { body: helpRequest } = await postHelpRequest(shelter.device, ARTS);

  await incident.post('/messages', { roomKey: '214', body: 'Stay hidden.' });

  assert.deepEqual(await countMessages([{ ...shelter, ...helpRequest }, shelter]), [1, 0]);
});

test('colleagues see a building’s message in the feed', async () => {
  await Promise.all([createLibraryRequest(), incident.addShelter()]);

  await incident.post('/messages', { body: 'Stay hidden.' });

  const [entry] = (await server.admin.get(`${incident.path}/feed`)).body;
  expectFields(entry, {
    title: 'Message to 2 phones',
    place: 'Library',
    staffName: server.dispatcher.name,
  });
});

test('a message to a room that everyone has left is refused', async () => {
  expectError(
    await incident.post('/messages', { roomKey: '214', body: 'Hello' }),
    409,
    'empty_area'
  );
});

test('a reached room leaves the list for the all-clear', async () => {
  await Promise.all(['214', '215'].map((room) => incident.addShelter({ room })));

  await incident.post('/room-marks', { room: 'Room 214', isReached: true });

  assert.deepEqual(
    (await incident.get('/unreached-rooms')).map(({ name }) => name),
    ['215']
  );
});

test('a mark can be taken back', async () => {
  await incident.addShelter({ room: '214' });
  await incident.post('/room-marks', { room: '214', isReached: true });

  await incident.post('/room-marks', { room: '214', isReached: false });

  expectFields(await getLibrary(), { roomCount: 1, reachedRoomCount: 0 });
});

test('a room is no longer reached once someone reports from it again', async () => {
  await incident.post('/room-marks', { room: '214', isReached: true });

  await createLibraryRequest({ room: '214' });

  expectFields((await getLibrary()).rooms[0], {
    isReached: false,
    reachedBy: server.dispatcher.name,
  });
});

for (const action of ['acknowledge', 'resolve']) {
  test(`a bulk ${action} leaves out the hurt, the unread, the changed and the moved`, async () => {
    const hurt = await createLibraryRequest({ isHurt: true });
    const [unread, changed, moved] = await Promise.all(
      [1, 2, 3, 4].map(() => createLibraryRequest())
    );
    await postMemberMessage(unread.device, unread.conversationId, 'Help');
    const helpRequests = await listShownRequests();
    await changed.device.patch(`/device/help-requests/${changed.id}`, { isHiding: true });
    await moved.device.post(`/device/help-requests/${moved.id}/points`, {
      sentAt: new Date(),
      points: [createPoint(ARTS)],
    });

    const { body } = await incident.post('/bulk-actions', { action, helpRequests });

    assert.equal(body.changedCount, 1);
    assert.deepEqual(Object.fromEntries(body.exclusions.map(({ id, reason }) => [id, reason])), {
      [hurt.id]: 'hurt',
      [unread.id]: 'unread',
      [changed.id]: 'changed',
      [moved.id]: 'changed',
    });
  });

  test(`a bulk ${action} changes a request as a single one does`, async () => {
    const fields = { outcome: 'helped', note: 'Walked out.' };
    const [singleRequest, bulkRequest] = await Promise.all(
      [1, 2].map(() => createLibraryRequest())
    );
    await server.dispatcher.post(`/staff/help-requests/${singleRequest.id}/${action}`, fields);

    await incident.post('/bulk-actions', {
      ...fields,
      action,
      helpRequests: await listShownRequests(),
    });

    const summarizeRequest = ({
      state,
      outcome,
      isAlarming,
      acknowledgedBy,
      trackingEndsAt,
      closedAt,
      timeline,
    }) => [
      [state, outcome, isAlarming, acknowledgedBy, !trackingEndsAt, !closedAt],
      timeline.slice(2).map(({ type, staffName, details }) => ({ type, staffName, details })),
    ];
    assert.deepEqual(
      summarizeRequest(await getRequest(bulkRequest)),
      summarizeRequest(await getRequest(singleRequest))
    );
  });
}

test('two dispatchers who resolve a building at once resolve each request once', async () => {
  await Promise.all([1, 2, 3].map(() => createLibraryRequest()));
  const helpRequests = await listShownRequests();

  const responses = await Promise.all(
    [helpRequests, helpRequests.toReversed()].map((list) =>
      incident.post('/bulk-actions', { action: 'resolve', helpRequests: list })
    )
  );

  assert.deepEqual(responses.map(({ body }) => body.changedCount).sort(), [0, 3]);
});
