import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createCampusMap } from './mapFiles.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());
const map = await createCampusMap(server);

const SPELLINGS = {
  'no quirks': 'Name,Latitude,Longitude\nCafé,38.65,-121.35',
  'semicolons and decimal commas': 'Name;Latitude;Longitude\nCafé;38,65;-121,35',
  'quoted decimal commas': 'Name,Latitude,Longitude\nCafé,"38,65","-121,35"',
  'tabs and an empty cell': 'Name\tFloor\tLat\tLon\nCafé\t\t38.65\t-121.35',
  'upper-case headers': 'BLDG_NAME,LONG,LAT\nCafé,-121.35,38.65',
  'X and Y headers': 'POINT_X,POINT_Y,Label\n-121.35,38.65,Café',
  'a byte order mark and CRLF': '\uFEFFName,Lat,Lng\r\nCafé,38.65,-121.35\r\n',
  'empty rows': '\nName,Lat,Lng\n,,\n\nCafé,38.65,-121.35\n,,\n',
  'a title row': 'Buildings, by latitude and longitude\n\nName,Lat,Lng\nCafé,38.65,-121.35',
  'an unnamed first column': ',Name,Lat,Lng\n0,Café,38.65,-121.35',
  'two pairs of axes': 'lat_osm,lng_osm,name,lat,lng\n38.6,-121.3,Café,38.65,-121.35',
  'hemisphere letters': 'Name,Lat,Lng\nCafé,38.65° N,121.35° W',
  'minutes and seconds': `Name,Lat,Lng\nCafé,38°39'00"N,121°21'00"W`,
  'both axes in one column': 'Name,Lat/Long\nCafé,"38.65, -121.35"',
  'the longitude first in one column': 'Name,Position\nCafé,"121.35 W, 38.65 N"',
  'decimal commas in one column': 'Name,Position\nCafé,"38,65; -121,35"',
  'a column of room numbers': 'Name,Rooms,Lat,Lng\nCafé,"11, 12",38.65,-121.35',
  'a WKT column': 'WKT,name\nPOINT (-121.35 38.65),Café',
};

for (const [spelling, csv] of Object.entries(SPELLINGS)) {
  test(`a CSV file with ${spelling} gives the same point`, async () => {
    const { features, skippedFeatures } = await map.previewFile(csv);

    assert.deepEqual(
      features.map(({ name, lat, lng }) => [name, lat, lng]),
      [['Café', 38.65, -121.35]]
    );
    assert.deepEqual(skippedFeatures, []);
  });
}

test('a WKT polygon becomes a footprint', async () => {
  const wkt = 'POLYGON ((-121.35 38.65, -121.349 38.65, -121.349 38.651, -121.35 38.65))';

  const { features } = await map.previewFile(`name,shape\nGym,"${wkt}"`);

  assert.deepEqual(features[0].geometry.coordinates[0][0][2], [-121.349, 38.651]);
});

test('the preview names the available and the used columns', async () => {
  const { columns } = await map.previewFile('Building,Location,Y,X\nGym,Lobby,38.65,-121.35', {
    layer: 'aed',
  });

  assert.deepEqual(columns, {
    available: ['Building', 'Location', 'Y', 'X'],
    used: { name: 'Building', notes: 'Location', lat: 'Y', lng: 'X', geometry: null },
  });
});

test('a chosen column replaces the detected one', async () => {
  const csv = 'Name,Code,Lat,Lng\nLibrary,LIB,38.65,-121.35';

  const { features } = await map.previewFile(csv, { columns: { name: 'Code' } });

  assert.equal(features[0].name, 'LIB');
});

test('a skipped row has its spreadsheet row number and a reason that quotes the cell', async () => {
  const csv = 'Buildings\n\nName,Lat,Lng\nGym,38.65,-121.35\n,,\nAnnex,unknown,-121.35';

  const { skippedFeatures } = await map.previewFile(csv);

  const reason = '"unknown" in column Lat is not a number of degrees.';
  assert.deepEqual(skippedFeatures, [
    { index: 1, rowNumber: 6, name: 'Annex', code: 'invalid_coordinates', reason },
  ]);
});

test('a row with an unquoted separator is skipped instead of cut short', async () => {
  const csv = 'Lat,Lng,Notes\n38.65,-121.35,Lobby\n38.65,-121.35,Floor 2, by the stairs';

  const { skippedFeatures } = await map.previewFile(csv);

  assert.equal(skippedFeatures[0].code, 'invalid_row');
});

test('empty rows do not count toward the feature limit', async () => {
  const csv = `Name,Lat,Lng\nGym,38.65,-121.35\n${',,\n'.repeat(25_000)}Annex,38.65,-121.35`;

  assert.equal((await map.previewFile(csv)).importedCount, 2);
});
