import { offsetPosition } from '@quadlight/common/geometry.js';
import * as fc from 'fast-check';

import {
  getFittingCamera,
  MAX_MOUNTED_MARKER_COUNT,
  NO_PADDING,
  projectPosition,
  selectMountedMarkers,
  unprojectPoint,
} from '../../../src/adapters/map/viewport.js';

const CAMERA = { lat: 38.65, lng: -121.35, zoom: 17 };
const SIZE = { width: 390, height: 844 };

const positionArbitrary = fc.record({
  lat: fc.double({ min: -70, max: 70, noNaN: true }),
  lng: fc.double({ min: -179, max: 179, noNaN: true }),
});

function createMarker(id, kind, northM) {
  return { id, kind, ...offsetPosition(CAMERA, { northM }) };
}

/** Adds `marker` to 1,000 buildings whose ids rise with their distance, up to 100 m. */
function selectIdsAmongBuildings(marker, selectedMarkerId) {
  const buildings = Array.from({ length: 1000 }, (_, id) => createMarker(id, 'building', id / 10));
  const options = { camera: CAMERA, size: SIZE, selectedMarkerId };
  return selectMountedMarkers([...buildings, marker], options).map(({ id }) => id);
}

test('unprojecting a projected position returns it', () => {
  const property = fc.property(positionArbitrary, (position) => {
    const { lat, lng } = unprojectPoint(projectPosition(position, 17), 17);
    expect([lat, lng]).toEqual([expect.closeTo(position.lat, 8), expect.closeTo(position.lng, 8)]);
  });
  fc.assert(property, { seed: 1 });
});

test('a fitting camera shows every position inside the padding', () => {
  const padding = { ...NO_PADDING, top: 120, bottom: 300 };
  const property = fc.property(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
    const camera = getFittingCamera(positions, { size: SIZE, padding });
    const center = projectPosition(camera, camera.zoom);
    for (const { x, y } of positions.map((position) => projectPosition(position, camera.zoom))) {
      expect(2 * Math.abs(x - center.x)).toBeLessThan(SIZE.width);
      expect(2 * Math.abs(y - center.y)).toBeLessThan(SIZE.height - padding.top - padding.bottom);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('fitting one position stops at street level', () => {
  expect(getFittingCamera([CAMERA], { size: SIZE, padding: NO_PADDING }).zoom).toBe(18);
});

test('past the limit the nearest markers are mounted', () => {
  const ids = selectIdsAmongBuildings(createMarker('distant', 'aed', 5000));

  expect(ids).toEqual([...Array(MAX_MOUNTED_MARKER_COUNT).keys()]);
});

test('nearer buildings never displace a safety point in view', () => {
  expect(selectIdsAmongBuildings(createMarker('aed', 'aed', 200))).toContain('aed');
});

test('the selected marker is mounted at any distance', () => {
  const marker = createMarker('selected', 'building', 5000);

  expect(selectIdsAmongBuildings(marker, 'selected')).toContain('selected');
});
