import { randomUUID } from 'node:crypto';

import { selectOption } from './interactions.js';
import { NORTH_CAMPUS } from '../records.js';

export const BUILDINGS_CSV = `Name,Code,Latitude,Longitude
Library,LIB,38.6503,-121.3502
Annex,ANX,,
Gym,GYM,38.6497,-121.3495`;

/** Creates a map point at the center of North Campus. */
export function postMapPoint(admin, fields) {
  const { id: campusId, lat, lng } = NORTH_CAMPUS;
  return admin.post('/staff/mappoints', {
    id: randomUUID(),
    campusId,
    type: 'aed',
    name: 'Lobby',
    lat,
    lng,
    ...fields,
  });
}

export async function listMapPoints(server) {
  return (await server.visitor.get('/mappoints?campus=north')).body;
}

/** Gives the import page a file of `content` for `layerLabel`. */
export async function chooseMapFile(page, content, layerLabel = 'Buildings') {
  await selectOption(page, 'The file contains', layerLabel);
  await page
    .getByLabel('Choose or drop a file')
    .setInputFiles({ name: 'campus-export', mimeType: 'text/plain', buffer: Buffer.from(content) });
}
