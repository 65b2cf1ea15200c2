import { offsetPosition } from '@quadlight/common/geometry.js';

import { CENTRAL_PLAN } from './campusMaps/central.js';
import { NORTH_PLAN } from './campusMaps/north.js';
import { SOUTH_PLAN } from './campusMaps/south.js';
import { DEMO_CAMPUSES } from './campuses.js';
import { importMapFile } from '../../server/src/maps/imports/service.js';

/** Converts a plan's coordinates in meters, nested to any depth, to `[lng, lat]` positions. */
function convertCoordinates(coordinates, plan) {
  if (Array.isArray(coordinates[0])) {
    return coordinates.map((child) => convertCoordinates(child, plan));
  }
  const [x, y] = coordinates;
  const angle = (plan.rotationDegrees * Math.PI) / 180;
  const campus = DEMO_CAMPUSES.find(({ id }) => id === plan.campusId);
  const { lat, lng } = offsetPosition(campus, {
    eastM: x * Math.cos(angle) - y * Math.sin(angle),
    northM: x * Math.sin(angle) + y * Math.cos(angle),
  });
  return [lng, lat];
}

function createLayerFile(plan, layer) {
  const features = plan.layers[layer].map(([{ type, coordinates }, name, notes]) => ({
    type: 'Feature',
    properties: { name, notes },
    geometry: { type, coordinates: convertCoordinates(coordinates, plan) },
  }));
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
}

/** Imports the invented maps of the three demo campuses, which must exist. */
export async function seedCampusMaps(context, admin = null) {
  for (const plan of [NORTH_PLAN, CENTRAL_PLAN, SOUTH_PLAN]) {
    for (const layer of Object.keys(plan.layers)) {
      const bytes = createLayerFile(plan, layer);
      const columns = layer === 'building' ? { notes: 'notes' } : {};
      await importMapFile(context, admin, { campusId: plan.campusId, layer, bytes, columns });
    }
  }
}
