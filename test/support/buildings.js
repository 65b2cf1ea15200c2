// Buildings with footprints. A box is `[west, south, east, north]`, in meters from North's center.
import { createFootprint } from '@quadlight/common/footprints.js';
import { offsetPosition } from '@quadlight/common/geometry.js';

import { NORTH_CAMPUS } from './records.js';

export function createFix(eastM, northM, accuracyM = 8) {
  return { ...offsetPosition(NORTH_CAMPUS, { eastM, northM }), accuracyM };
}

function createRing([west, south, east, north]) {
  const corners = [
    createFix(west, south),
    createFix(east, south),
    createFix(east, north),
    createFix(west, north),
  ];
  return [...corners, corners[0]].map(({ lat, lng }) => [lng, lat]);
}

export function createBoxMultiPolygon(box) {
  return { type: 'MultiPolygon', coordinates: [[createRing(box)]] };
}

/**
 * Returns a map point at the center of its first box. Each of `polygons` is a list of boxes: the
 * outline, then its holes.
 */
export function createBuilding(name, ...polygons) {
  const [west, south, east, north] = polygons[0][0];
  const { lat, lng } = createFix((west + east) / 2, (south + north) / 2);
  const coordinates = polygons.map((boxes) => boxes.map(createRing));
  const footprint = createFootprint({ lat, lng }, { coordinates });
  return { id: name, campusId: 'north', type: 'building', name, lat, lng, footprint };
}

/** Returns the body of a map import with one building for each entry of `boxesByName`. */
export function createBuildingImport(boxesByName) {
  const features = Object.entries(boxesByName).map(([name, box]) => ({
    type: 'Feature',
    properties: { name },
    geometry: createBoxMultiPolygon(box),
  }));
  const form = new FormData();
  form.append('layer', 'building');
  form.append('file', new Blob([JSON.stringify(features)]), 'buildings.geojson');
  return form;
}
