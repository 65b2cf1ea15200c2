import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  createCampusMap,
  createGeoJson,
  createLineGeometry,
  createPointGeometry,
  createPolygonGeometry,
  createPosition,
} from './mapFiles.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());
const map = await createCampusMap(server);

function previewGeometries(...geometries) {
  return map.previewFile(createGeoJson(geometries.map((geometry) => ({ geometry }))));
}

const SKIPPED_GEOMETRIES = [
  ['a null geometry', null, 'no_coordinates'],
  ['a null coordinate', { type: 'Point', coordinates: [null, 38.65] }, 'invalid_coordinates'],
  ['a huge coordinate', { type: 'Point', coordinates: [1e308, 38.65] }, 'invalid_coordinates'],
  ['an empty ring', { type: 'Polygon', coordinates: [[]] }, 'invalid_coordinates'],
  ['a point 51 km away', createPointGeometry(0, 51_000), 'too_far'],
  [
    'an area with one distant vertex',
    createPolygonGeometry([0, 0], [9, 0], [0, 90_000]),
    'too_far',
  ],
  ['one swapped point', { type: 'Point', coordinates: [38.65, -121.35] }, 'swapped_axes'],
  ['a line among buildings', createLineGeometry([0, 0], [9, 9]), 'wrong_geometry'],
  [
    'a group of points',
    { type: 'MultiPoint', coordinates: [createPosition(0, 0), createPosition(9, 9)] },
    'wrong_geometry',
  ],
];

for (const [description, geometry, expectedCode] of SKIPPED_GEOMETRIES) {
  test(`${description} is skipped as ${expectedCode}`, async () => {
    const { skippedFeatures } = await previewGeometries(createPointGeometry(), geometry);

    assert.deepEqual(
      skippedFeatures.map(({ index, code }) => [index, code]),
      [[1, expectedCode]]
    );
  });
}

test('a point 49 km away is imported', async () => {
  assert.equal((await previewGeometries(createPointGeometry(0, 49_000))).importedCount, 1);
});

test('the point of an L-shaped building lies inside it', async () => {
  const outline = createPolygonGeometry([0, 0], [90, 0], [90, 10], [10, 10], [10, 90], [0, 90]);

  const [{ lat, lng }] = (await previewGeometries(outline)).features;

  assert.ok(booleanPointInPolygon([lng, lat], outline));
});

test('a closed line becomes a footprint', async () => {
  const { features } = await previewGeometries(createLineGeometry([0, 0], [9, 0], [9, 9], [0, 0]));

  assert.equal(features[0].geometry.type, 'MultiPolygon');
});

test('a collection of a pin and an area keeps the area', async () => {
  const geometries = [createPointGeometry(), createPolygonGeometry([0, 0], [9, 0], [9, 9])];

  const { features } = await previewGeometries({ type: 'GeometryCollection', geometries });

  assert.equal(features[0].geometry.type, 'MultiPolygon');
});
