import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { locatePixel } from './tileImages.js';
import { MAX_TILES_PER_ZOOM } from '../../../server/src/maps/tiles/rendering/listCampusTiles.js';
import { createTileService } from '../../../server/src/maps/tiles/service.js';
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

const LIBRARY = { name: 'Library', geometry: createBoxGeometry(-20, -20, 20, 20) };

async function fetchManifest(map) {
  return (await server.visitor.get(`/tiles/manifest?campus=${map.id}`)).body;
}

function hasTile({ tiles }, position, zoom) {
  const { tile } = locatePixel(position, zoom);
  return tiles.some(([z, x, y]) => z === tile.z && x === tile.x && y === tile.y);
}

test("the manifest lists a building's tile at zooms 14 to 19", async () => {
  const map = await createCampusMap(server);
  await map.importFeatures([LIBRARY]);

  const manifest = await fetchManifest(map);

  const zooms = [...Array(22).keys()].filter((zoom) =>
    hasTile(manifest, createPosition(0, 0), zoom)
  );
  assert.deepEqual(zooms, [14, 15, 16, 17, 18, 19]);
});

test('an outlying building adds its own tiles and none on the way to it', async () => {
  const map = await createCampusMap(server);
  await map.importFeatures([LIBRARY, { name: 'Farm', geometry: createPointGeometry(40_000, 0) }]);

  const manifest = await fetchManifest(map);

  assert.ok(hasTile(manifest, createPosition(40_000, 0), 19));
  assert.ok(!hasTile(manifest, createPosition(20_000, 0), 14));
});

test('a very large map is limited to the tiles nearest the center', async () => {
  const map = await createCampusMap(server);
  const geometry = createLineGeometry([-30_000, -30_000], [30_000, 30_000]);
  await map.importFeatures([{ geometry }], { layer: 'road' });

  const manifest = await fetchManifest(map);

  assert.equal(manifest.tiles.filter(([z]) => z === 19).length, MAX_TILES_PER_ZOOM);
  assert.ok(hasTile(manifest, createPosition(0, 0), 19));
});

test('a new building changes the version', async () => {
  const map = await createCampusMap(server);
  const { version } = await fetchManifest(map);

  await map.importFeatures([LIBRARY]);

  assert.notEqual((await fetchManifest(map)).version, version);
});

test('a new AED, which tiles do not show, keeps the version', async () => {
  const map = await createCampusMap(server);
  const { version } = await fetchManifest(map);

  await map.importFeatures([LIBRARY], { layer: 'aed' });

  assert.equal((await fetchManifest(map)).version, version);
});

test('the manifest of an unknown campus is refused', async () => {
  assert.equal((await fetchManifest({ id: 'west' })).code, 'unknown_campus');
});

test("a manifest's tile is drawn although other tiles from its address fill the queue", async (context) => {
  await (await createCampusMap(server)).importFeatures([LIBRARY]);
  const { loadTile, stop } = createTileService(server.context);
  context.after(stop);
  const otherTiles = Array.from({ length: 201 }, (_, x) => ({ z: 19, x, y: 0 }));
  const tiles = [...otherTiles, locatePixel(createPosition(0, 0)).tile];

  const results = await Promise.allSettled(tiles.map((tile) => loadTile(tile, '192.0.2.1')));

  assert.deepEqual(
    results.slice(-2).map(({ reason }) => reason?.code),
    ['rate_limit', undefined]
  );
});
