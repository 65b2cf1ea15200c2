import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { fetchPixel, locatePixel } from './tileImages.js';
import { startTestServer } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { createBoxGeometry, createCampusMap, createPosition } from '../mapImports/mapFiles.js';

const server = await startTestServer();
after(() => server.stop());

const CENTER = createPosition(0, 0);
const TILE_PATH = locatePixel(CENTER).path;

async function importLibrary(testContext) {
  const map = await createCampusMap(server);
  testContext.after(map.deleteCampus);
  await map.importFeatures([{ name: 'Library', geometry: createBoxGeometry(-50, -50, 50, 50) }]);
  return map;
}

function revalidateTile({ headers }) {
  return server.visitor.get(TILE_PATH, { 'if-none-match': headers.get('etag') });
}

test('an unchanged tile answers its ETag with 304', async (testContext) => {
  await importLibrary(testContext);
  const response = await server.visitor.get(TILE_PATH);

  assert.equal((await revalidateTile(response)).status, 304);
});

test('renaming a building changes its tile', async (testContext) => {
  const [{ id }] = await (await importLibrary(testContext)).listPoints();
  const response = await server.visitor.get(TILE_PATH);

  await server.admin.patch(`/staff/mappoints/${id}`, { name: 'Archive' });

  assert.equal((await revalidateTile(response)).status, 200);
});

test('another server process stops serving a deleted building at once', async (testContext) => {
  const map = await importLibrary(testContext);
  const { databaseUrl, smtpUrl } = server.context.config;
  const otherProcess = await startServerProcess({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl });
  testContext.after(() => otherProcess.stop());
  const otherClient = server.visitor.switchServer(otherProcess.url);
  assert.equal((await fetchPixel(otherClient, CENTER)).alpha, 255);

  await map.deleteLayer('building');

  assert.equal((await fetchPixel(otherClient, CENTER)).alpha, 0);
});
