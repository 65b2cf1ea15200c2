import { DAY_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { expectError, expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { postAlert, postAlertPhoto, postFollowUp, postTip } from '../../support/records.js';
import { postMapPoint } from '../../support/web/mapData.js';
import { createPhoto } from '../../support/web/queueRecords.js';

const server = await startFileServer();
const { admin, dispatcher, visitor } = server;

const PHOTO_ALT_TEXT = 'A grey van';

async function createBuildingId(fields) {
  return (await postMapPoint(admin, { type: 'building', name: 'Library', ...fields })).body.id;
}

async function createGuideId(isPublished) {
  const guide = { title: 'Lockdown', bodyMarkdown: 'Hide.', isPublished };
  return (await admin.post('/staff/guides', guide)).body.id;
}

async function createPhotoId() {
  return (await postAlertPhoto(dispatcher, await createPhoto())).body.id;
}

async function sendPhotoAlert() {
  const fields = { photoId: await createPhotoId(), photoAltText: PHOTO_ALT_TEXT };
  return (await postAlert(dispatcher, fields)).body;
}

async function findPublicAlert(id) {
  return (await visitor.get('/alerts')).body.find((alert) => alert.id === id);
}

describe('a building', () => {
  test('keeps its name in the alert after it is deleted', async () => {
    const buildingId = await createBuildingId();
    const { body: alert } = await postAlert(dispatcher, { buildingId });

    await admin.delete(`/staff/mappoints/${buildingId}`);

    expectFields(await findPublicAlert(alert.id), { buildingId, buildingName: 'Library' });
  });

  test('is inherited by a follow-up, also after it is deleted', async () => {
    const buildingId = await createBuildingId();
    const { body: alert } = await postAlert(dispatcher, { buildingId });
    await admin.delete(`/staff/mappoints/${buildingId}`);

    const { body } = await postFollowUp(dispatcher, alert.id);

    expectFields(body, { buildingId, buildingName: 'Library' });
  });

  test('is replaced by that of an update', async () => {
    const { body: alert } = await postAlert(dispatcher, { buildingId: await createBuildingId() });
    const buildingId = await createBuildingId({ name: 'Gym' });

    const { body } = await postFollowUp(dispatcher, alert.id, { buildingId });

    expectFields(body, { buildingId, buildingName: 'Gym' });
  });

  test('is removed by an update whose buildingId is null', async () => {
    const { body: alert } = await postAlert(dispatcher, { buildingId: await createBuildingId() });

    const { body } = await postFollowUp(dispatcher, alert.id, { buildingId: null });

    expectFields(body, { buildingId: null, buildingName: null });
  });

  for (const [description, fields] of [
    ['on a campus that is not alerted', { campusId: 'south' }],
    ['that is another type of map point', { type: 'aed' }],
  ]) {
    test(`${description} is refused`, async () => {
      const buildingId = await createBuildingId(fields);

      expectError(await postAlert(dispatcher, { buildingId }), 400, 'unknown_building');
    });
  }
});

describe('a guide', () => {
  test('is named in the public alert', async () => {
    const guideId = await createGuideId(true);

    const { body: alert } = await postAlert(dispatcher, { guideId });

    expectFields(await findPublicAlert(alert.id), { guideId });
  });

  test('that is not published is refused', async () => {
    const guideId = await createGuideId(false);

    expectError(await postAlert(dispatcher, { guideId }), 400, 'unknown_guide');
  });
});

describe('a photo', () => {
  test('is public once its alert is sent', async () => {
    const { photoUrl } = await findPublicAlert((await sendPhotoAlert()).id);

    assert.equal((await visitor.get(photoUrl)).headers.get('content-type'), 'image/jpeg');
  });

  test('is not public before its alert is sent', async () => {
    expectError(await visitor.get(`/alert-photos/${await createPhotoId()}`), 404, 'not_found');
  });

  test('needs a description', async () => {
    const response = await postAlert(dispatcher, { photoId: await createPhotoId() });

    expectError(response, 400, 'missing_alt_text');
  });

  test('that is not an image is refused', async () => {
    const response = await postAlertPhoto(dispatcher, Buffer.from('text'));

    expectError(response, 415, 'unsupported_media_type');
  });

  test('is inherited by an update', async () => {
    const { id, photoUrl } = await sendPhotoAlert();

    const { body } = await postFollowUp(dispatcher, id);

    expectFields(body, { photoUrl, photoAltText: PHOTO_ALT_TEXT });
  });

  test('is withdrawn when its alert was sent in error', async () => {
    const { id, photoUrl } = await sendPhotoAlert();

    await postFollowUp(dispatcher, id, { kind: 'cancel' });

    expectError(await visitor.get(photoUrl), 404, 'not_found');
  });

  test('is deleted after a week only if it was never sent', async () => {
    const photoIds = [await createPhotoId(), (await sendPhotoAlert()).photoId];

    await server.advanceClock(7 * DAY_MS);

    const getStatus = async (id) => (await dispatcher.get(`/staff/alert-photos/${id}`)).status;
    assert.deepEqual(await Promise.all(photoIds.map(getStatus)), [404, 200]);
  });
});

describe('a withdrawn photo', () => {
  test('is no longer served from the cache', async () => {
    const { id, photoUrl } = await sendPhotoAlert();
    await visitor.get(photoUrl);

    await dispatcher.delete(`/staff/alerts/${id}/photo`);

    expectError(await visitor.get(photoUrl), 404, 'not_found');
  });

  test("leaves the alert's updates, with its description", async () => {
    const { id } = await sendPhotoAlert();
    const { body: update } = await postFollowUp(dispatcher, id);

    await dispatcher.delete(`/staff/alerts/${id}/photo`);

    expectFields(await findPublicAlert(update.id), { photoUrl: null, photoAltText: null });
  });

  test('is reported to open apps', async () => {
    const socket = await (await server.registerDevice()).openSocket();
    const { id, photoUrl } = await sendPhotoAlert();

    await dispatcher.delete(`/staff/alerts/${id}/photo`);

    assert.deepEqual(await socket.waitForFrame('alert:photoWithdrawn'), { photoUrl });
  });
});

describe('a tip', () => {
  test('that answers an update is listed with the original alert', async () => {
    const { body: alert } = await postAlert(dispatcher);
    const { body: update } = await postFollowUp(dispatcher, alert.id);
    await postTip(visitor, { anonymous: true });

    const { body: tip } = await postTip(visitor, { anonymous: true, alertId: update.id });

    const { body: tips } = await dispatcher.get(`/staff/tips?alertId=${alert.id}`);
    assert.deepEqual(
      tips.map(({ id }) => id),
      [tip.id]
    );
  });

  test('that names an unknown alert is stored without it', async () => {
    const { body: tip } = await postTip(visitor, { anonymous: true, alertId: randomUUID() });

    expectFields((await dispatcher.get(`/staff/tips/${tip.id}`)).body, { alertId: null });
  });
});
