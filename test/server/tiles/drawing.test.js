import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';

import { countTextPixels, fetchPixel, locatePixel } from './tileImages.js';
import { TILE_COLORS } from '../../../server/src/maps/tiles/rendering/style.js';
import { startTestServer } from '../../support/server.js';
import {
  createBoxGeometry,
  createCampusMap,
  createLineGeometry,
  createPointGeometry,
  createPosition,
} from '../mapImports/mapFiles.js';

const server = await startTestServer();
after(() => server.stop());

const HALL_RINGS = [createBoxGeometry(-50, -50, 50, 50), createBoxGeometry(10, 10, 40, 40)].flatMap(
  (box) => box.coordinates
);

const map = await createCampusMap(server);
await map.importFeatures([
  { geometry: { type: 'Polygon', coordinates: HALL_RINGS } },
  { name: '<Annex> & "Shop"', geometry: createPointGeometry(1000, 0) },
]);
await map.importFeatures([{ geometry: createLineGeometry([0, -60], [400, -60]) }], {
  layer: 'path',
});
await map.importFeatures([{ geometry: createBoxGeometry(-50, 70, 50, 90) }], { layer: 'lawn' });

const EXPECTED_COLORS = [
  ['a footprint', [-40, -40], 'building'],
  ['a courtyard', [25, 25], 'ground'],
  ['the land beside a footprint', [70, 0], 'ground'],
  ['a path', [300, -60], 'pavement'],
  ['a lawn', [0, 80], 'lawn'],
];

for (const [description, offset, colorName] of EXPECTED_COLORS) {
  test(`${description} has the ${colorName} color`, async () => {
    const pixel = await fetchPixel(server.visitor, createPosition(...offset));

    assert.deepEqual(pixel, { color: TILE_COLORS[colorName], alpha: 255 });
  });
}

test('no ground hides the land beside a building that has no footprint', async () => {
  assert.equal((await fetchPixel(server.visitor, createPosition(1000, 10))).alpha, 0);
});

test('no ground hides the land beside a path, away from footprints', async () => {
  assert.equal((await fetchPixel(server.visitor, createPosition(300, -70))).alpha, 0);
});

test('the ground of a campus without paths is translucent', async () => {
  const pathlessMap = await createCampusMap(server);
  await pathlessMap.importFeatures([{ geometry: createBoxGeometry(0, 2000, 50, 2050) }]);

  const { alpha } = await fetchPixel(server.visitor, createPosition(60, 2025));

  assert.ok(alpha > 0 && alpha < 128, `alpha ${alpha}`);
});

test('a name with markup characters is drawn', async () => {
  const { body } = await server.visitor.get(locatePixel(createPosition(1000, -6)).path);

  assert.ok((await countTextPixels(body)) > 100);
});

test('a tile away from every campus is a transparent 512 px image', async () => {
  const { body } = await server.visitor.get('/tiles/16/0/0.png');

  assert.ok((await sharp(body).raw().toBuffer()).equals(Buffer.alloc(512 * 512 * 4)));
});

for (const zoom of [0, 13]) {
  test(`a campus tile at zoom ${zoom} is transparent`, async () => {
    const { body } = await server.visitor.get(locatePixel(createPosition(0, 0), zoom).path);

    assert.ok((await sharp(body).raw().toBuffer()).every((byte) => byte === 0));
  });
}

for (const coordinates of ['0/1/0', '20/1/1', '14/16384/1', '14/-1/1', '14/1/one']) {
  test(`tile ${coordinates} is a 404`, async () => {
    assert.equal((await server.visitor.get(`/tiles/${coordinates}.png`)).status, 404);
  });
}
