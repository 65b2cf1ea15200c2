import { beforeEach, test } from 'node:test';

import { expectFields } from '../../support/assertions.js';
import { createBuildingImport, createFix } from '../../support/buildings.js';
import { startFileServer } from '../../support/hooks.js';
import { createPoint, postHelpRequest } from '../../support/records.js';

const SOUTH_POSITION = { lat: 38.46, lng: -121.42 };

const server = await startFileServer();

let device;
beforeEach(async () => {
  device = await server.registerDevice();
});

const getDetail = async ({ id }) =>
  (await server.dispatcher.get(`/staff/help-requests/${id}`)).body;

test('a request from the end of a long hall names the hall, not the shed next door', async () => {
  const form = createBuildingImport({ Hall: [0, 0, 200, 40], Shed: [215, 15, 225, 25] });
  await server.admin.post('/staff/campuses/north/map-imports', form);
  const [hall] = (await server.visitor.get('/mappoints')).body;

  const { body: request } = await postHelpRequest(device, createFix(188, 20));

  expectFields((await getDetail(request)).proximity, {
    buildingId: hall.id,
    buildingName: 'Hall',
    isInsideBuilding: true,
  });
});

test('a request belongs to the campus that it is made on', async () => {
  expectFields((await postHelpRequest(device, SOUTH_POSITION)).body, { campusId: 'south' });
});

test('a request moves to the campus of a position that arrives later', async () => {
  const { body: request } = await postHelpRequest(device);

  const points = [createPoint(SOUTH_POSITION)];
  await device.post(`/device/help-requests/${request.id}/points`, { points });

  expectFields(await getDetail(request), { campusId: 'south' });
});
