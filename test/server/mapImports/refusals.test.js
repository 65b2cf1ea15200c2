import {
  MAP_IMPORT_MAX_FEATURE_COUNT,
  MAP_IMPORT_MAX_SIZE_BYTES,
} from '@quadlight/common/limits.js';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createCampusMap, createKml } from './mapFiles.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());
const map = await createCampusMap(server);

const HEADER = 'Name,Lat,Lng\n';
const ROW = 'Café,38.65,-121.35\n';
const SWAPPED_CSV = `${HEADER}Gym,-121.35,38.65`;

const REFUSED_FILES = [
  ['swapped axes', SWAPPED_CSV, 'swapped_axes', /swapped/],
  ['meters', `${HEADER}Annex,,\nShed,,\nGym,4279000,643500`, 'projected_coordinates', /WGS 84/],
  ['another city', `${HEADER}Gym,34.05,-118.24`, 'no_nearby_features', /583 km/],
  ['a missing minus sign', `${HEADER}Gym,38.65,121.35`, 'no_nearby_features', /minus sign/],
  ['no coordinate columns', 'Name,Address\nGym,1 Main St', 'missing_columns', /latitude/],
  ['no header row', ROW, 'unreadable_file', /header row/],
  ['only a header', HEADER, 'no_features', /no features/],
  ['no content', '', 'no_features', /no features/],
  ['an unclosed quote', `${HEADER}"${ROW}`, 'unreadable_file', /quote/],
  ['Latin-1 text', Buffer.from(HEADER + ROW, 'latin1'), 'unreadable_file', /UTF-8/],
  ['UTF-16 text', Buffer.from(HEADER + ROW, 'utf16le'), 'unreadable_file', /UTF-8/],
  ['truncated JSON', '{"features": [', 'unreadable_file', /GeoJSON/],
  ['Esri JSON', '{"geometryType": "esriGeometryPoint"}', 'unreadable_file', /Esri/],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 'no_features', /coordinates/],
  ['an unclosed tag', createKml('<name>Gym'), 'unreadable_file', /KML/],
  [
    'a DOCTYPE',
    `<!DOCTYPE kml [<!ENTITY a "b">]>${createKml('&a;')}`,
    'unreadable_file',
    /DOCTYPE/,
  ],
  ['XML that is not KML', '<gpx/>', 'unreadable_file', /<gpx>/],
];

for (const [description, content, expectedCode, expectedCause] of REFUSED_FILES) {
  test(`a file with ${description} is refused with its cause`, async () => {
    const { status, body } = await map.importFile(content);

    assert.deepEqual([status, body.code], [400, expectedCode]);
    assert.match(body.message, expectedCause);
  });
}

test("exchanging a refusal's columns fixes swapped axes", async () => {
  const { used } = (await map.previewFile(SWAPPED_CSV)).columns;

  const preview = await map.previewFile(SWAPPED_CSV, { columns: { lat: used.lng, lng: used.lat } });

  assert.equal(preview.features[0].lat, 38.65);
});

test('a chosen column that the file lacks is refused', async () => {
  const { code } = await map.previewFile(HEADER + ROW, { columns: { name: 'Title' } });

  assert.equal(code, 'unknown_column');
});

test('points in the path layer are refused with what the layer takes', async () => {
  const { message } = await map.previewFile(HEADER + ROW, { layer: 'path' });

  assert.match(message, /takes lines and areas/);
});

test('an unknown layer is refused', async () => {
  assert.equal((await map.previewFile(HEADER + ROW, { layer: 'tree' })).field, 'layer');
});

for (const [format, content] of Object.entries({
  XML: '<?xml version="1.0"?>\n<osm version="0.6"><node id="1" lat="38.65" lon="-121.35"/></osm>',
  JSON: '{"version": 0.6, "elements": [{"type": "node", "id": 1}]}',
  PBF: '\0\0\0\r\n\tOSMHeader',
})) {
  test(`OpenStreetMap ${format} is refused with what to export`, async () => {
    assert.match((await map.previewFile(content)).message, /OpenStreetMap.*Export it as GeoJSON/);
  });
}

test('a truncated ZIP archive is a 415', async () => {
  assert.equal((await map.importFile('PK\x03\x04')).status, 415);
});

test('a file at the feature limit is imported', async () => {
  const { body } = await map.importFile(HEADER + ROW.repeat(MAP_IMPORT_MAX_FEATURE_COUNT));

  assert.equal(body.importedCount, MAP_IMPORT_MAX_FEATURE_COUNT);
});

test('a file over the feature limit is a 413', async () => {
  const { status, body } = await map.importFile(
    HEADER + ROW.repeat(MAP_IMPORT_MAX_FEATURE_COUNT + 1)
  );

  assert.deepEqual([status, body.code], [413, 'too_many_features']);
});

test('a file over the size limit is a 413', async () => {
  const { status, body } = await map.importFile(Buffer.alloc(MAP_IMPORT_MAX_SIZE_BYTES + 1, ' '));

  assert.deepEqual([status, body.code], [413, 'too_large']);
});
