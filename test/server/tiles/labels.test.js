import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countTextPixels, locatePixel } from './tileImages.js';
import {
  createLabelCandidates,
  layOutLabels,
} from '../../../server/src/maps/tiles/rendering/labels.js';
import { renderTile } from '../../../server/src/maps/tiles/rendering/renderTile.js';
import { createScene } from '../../../server/src/maps/tiles/rendering/scene.js';
import { createBoxGeometry, createPosition } from '../mapImports/mapFiles.js';

fc.configureGlobal({ seed: 20_270_107, numRuns: 60 });

const ZOOM = 18;
const TILE_WIDTH_DEGREES = 360 / 2 ** ZOOM;

function createBuilding(name, [lng, lat], geometry = null) {
  return { campusId: 'north', layer: 'building', name, lat, lng, geometry };
}

function listLabels(buildings) {
  return layOutLabels(createLabelCandidates(buildings), ZOOM).all();
}

function areOverlapping(first, second) {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

/** Counts the text pixels on both sides of the prime meridian, which is a tile edge. */
async function countLabelPixels(name, edgeOffsetTiles) {
  const lat = TILE_WIDTH_DEGREES / 2;
  const scene = createScene([createBuilding(name, [edgeOffsetTiles * TILE_WIDTH_DEGREES, lat])]);
  const { tile: eastTile } = locatePixel([0, lat], ZOOM);
  const westCount = await countTextPixels(renderTile(scene, { ...eastTile, x: eastTile.x - 1 }));
  return westCount + (await countTextPixels(renderTile(scene, eastTile)));
}

test('a label at a tile edge has as many pixels as one in the middle of a tile', async () => {
  const name = 'WWW Wellness';
  const expectedCount = await countLabelPixels(name, 0.5);
  assert.ok(expectedCount > 0);

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: -100, max: 100 }), async (offsetPx) => {
      const pixelCount = await countLabelPixels(name, offsetPx / 512);

      assert.ok(Math.abs(pixelCount - expectedCount) <= 3, `${pixelCount} of ${expectedCount}`);
    }),
    { numRuns: 20 }
  );
});

test('no two labels overlap', () => {
  const buildingArbitrary = fc
    .tuple(fc.lorem({ maxCount: 6 }), fc.nat(150), fc.nat(150))
    .map(([name, eastM, northM]) => createBuilding(name, createPosition(eastM, northM)));

  fc.assert(
    fc.property(fc.array(buildingArbitrary, { minLength: 10 }), (buildings) => {
      const labels = listLabels(buildings);

      assert.ok(labels.length > 0);
      for (const [index, label] of labels.entries()) {
        assert.ok(!labels.slice(index + 1).some((other) => areOverlapping(label, other)));
      }
    })
  );
});

test('of two colliding labels, the larger building keeps its own', () => {
  const labels = listLabels([
    createBuilding('Kiosk', createPosition(2, 0), createBoxGeometry(-9, -9, 9, 9)),
    createBuilding('Library', createPosition(0, 0), createBoxGeometry(-50, -50, 50, 50)),
  ]);

  assert.deepEqual(
    labels.flatMap((label) => label.lines),
    ['Library']
  );
});

test('a building that was imported without a name has no label', () => {
  assert.deepEqual(listLabels([createBuilding('Building', createPosition(0, 0))]), []);
});

test('any text as a name renders a PNG', () => {
  const position = createPosition(0, 0);

  fc.assert(
    fc.property(
      fc.string({
        unit: fc.oneof(
          fc.string({ unit: 'binary', maxLength: 1 }),
          fc.constantFrom(...'aאب图\u202E\u0301\u200D\u2029 ')
        ),
      }),
      (name) => {
        const png = renderTile(
          createScene([createBuilding(name, position)]),
          locatePixel(position).tile
        );

        assert.equal(png.toString('latin1', 1, 4), 'PNG');
      }
    )
  );
});
