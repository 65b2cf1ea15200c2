import { offsetPosition } from '@quadlight/common/geometry.js';

import { pressButton, renderOnboardedApp } from './renderApp.js';
import { server } from './server.js';
import { DEMO_CAMPUSES } from '../../../dev/demo/campuses.js';

export const [NORTH_CAMPUS, CENTRAL_CAMPUS, SOUTH_CAMPUS] = DEMO_CAMPUSES;

const MAP_POINTS = [
  { type: 'building', name: 'Library', northM: 60 },
  { type: 'building', name: 'César Chávez Hall', northM: -200 },
  { type: 'aed', name: 'Library', northM: 80, notes: 'First floor, beside the front desk' },
  { type: 'aed', name: 'Gym', northM: -150 },
  { type: 'emergencyPhone', name: 'Lot B', northM: 120 },
  { type: 'building', name: 'Welding Shop', northM: 20, campus: SOUTH_CAMPUS },
];

/** Adds a point `northM` north of the center of `campus`. */
export function addMapPoint({ campus = NORTH_CAMPUS, northM, ...fields }) {
  const position = offsetPosition(campus, { northM });
  const mapPoint = { id: crypto.randomUUID(), campusId: campus.id, ...position, ...fields };
  return server.requestAsStaff('POST', '/staff/mappoints', mapPoint);
}

/** Launches the app in a district with a few map points. */
export async function renderMappedApp(options) {
  await Promise.all(MAP_POINTS.map(addMapPoint));
  return renderOnboardedApp(options);
}

/** Opens Campus Maps on a phone at the center of North Campus. */
export async function openCampusMap(options) {
  const app = await renderMappedApp(options);
  await app.services.movePhone(NORTH_CAMPUS);
  await pressButton('Maps');
  return app;
}
