// Builds small map files around the north campus. Coordinates are meters east and north of it.
import { offsetPosition } from '@quadlight/common/geometry.js';
import { randomUUID } from 'node:crypto';

import { NORTH_CAMPUS } from '../../support/records.js';

export function createPosition(eastM, northM) {
  const { lat, lng } = offsetPosition(NORTH_CAMPUS, { eastM, northM });
  return [lng, lat];
}

export function createPointGeometry(eastM = 0, northM = 0) {
  return { type: 'Point', coordinates: createPosition(eastM, northM) };
}

export function createLineGeometry(...offsets) {
  return { type: 'LineString', coordinates: offsets.map((offset) => createPosition(...offset)) };
}

export function createPolygonGeometry(...offsets) {
  return { type: 'Polygon', coordinates: [createLineGeometry(...offsets, offsets[0]).coordinates] };
}

export function createBoxGeometry(west, south, east, north) {
  return createPolygonGeometry([west, south], [east, south], [east, north], [west, north]);
}

/** Each of `features` is `{geometry, ...properties}`. */
export function createGeoJson(features) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(({ geometry, ...properties }) => ({
      type: 'Feature',
      geometry,
      properties,
    })),
  });
}

export function createKml(placemarkContent) {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
    <Placemark>${placemarkContent}</Placemark></Document></kml>`;
}

/** Creates an empty campus at the north campus's position, and returns a client for its map. */
export async function createCampusMap({ admin }) {
  const id = randomUUID();
  await admin.post('/staff/campuses', { ...NORTH_CAMPUS, id });

  function importFile(content, { layer = 'building', dryRun = false, columns = {}, filter } = {}) {
    const form = new FormData();
    form.append('file', new Blob([content]), 'map');
    form.append('layer', layer);
    form.append('dryRun', dryRun);
    form.append('columns', JSON.stringify(columns));
    if (filter) {
      form.append('filter', JSON.stringify(filter));
    }
    return admin.post(`/staff/campuses/${id}/map-imports`, form);
  }

  return {
    id,
    importFile,
    importFeatures: (features, options) => importFile(createGeoJson(features), options),
    previewFile: async (content, options) =>
      (await importFile(content, { ...options, dryRun: true })).body,
    listPoints: async () => (await admin.get(`/mappoints?campus=${id}`)).body,
    deleteLayer: (layer) => admin.delete(`/staff/campuses/${id}/map-layers/${layer}`),
    deleteCampus: () => admin.delete(`/staff/campuses/${id}`),
  };
}
