import { stringify as stringifyCsv } from 'csv-stringify/sync';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createBoxGeometry, createCampusMap, createGeoJson, createKml } from './mapFiles.js';
import { createMutationArbitrary } from './mutations.js';
import { convertMapFile } from '../../../server/src/maps/imports/conversion/convertMapFile.js';
import { NORTH_CAMPUS } from '../../support/records.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());
const map = await createCampusMap(server);

fc.configureGlobal({ seed: 20_270_107, numRuns: 60 });

const VALID_FILES = {
  CSV: 'Name,Lat,Lng,Notes\nGym,38.65,-121.35,"Lobby, left"\nArts,38.651,-121.351,',
  WKT: 'name,WKT\nGym,"POLYGON ((-121.35 38.65, -121.349 38.65, -121.349 38.651))"',
  GeoJSON: createGeoJson([{ name: 'Gym', geometry: createBoxGeometry(0, 0, 9, 9) }]),
  KML: createKml(`<name>Gym</name><description><![CDATA[<b>Lobby</b> &amp; court]]></description>
    <Point><coordinates>-121.35,38.65</coordinates></Point>`),
};

function convertText(text) {
  return convertMapFile(Buffer.from(text), { layer: 'building', campus: NORTH_CAMPUS });
}

test('points survive any CSV delimiter, decimal mark, quoting and line ending', () => {
  const pointArbitrary = fc.tuple(
    fc.stringMatching(/^[A-Zé][a-z0-9,;|"']{0,12}$/),
    fc.integer({ min: 386_000, max: 387_000 }).map((value) => value / 10_000),
    fc.integer({ min: -1_214_000, max: -1_213_000 }).map((value) => value / 10_000)
  );
  const dialectArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    quoted: fc.boolean(),
    bom: fc.boolean(),
    decimalMark: fc.constantFrom('.', ','),
  });

  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), dialectArbitrary, (points, dialect) => {
      const cast = { number: (value) => String(value).replace('.', dialect.decimalMark) };
      const csv = stringifyCsv([['Name', 'Lat', 'Lng'], ...points], { ...dialect, cast });

      assert.deepEqual(
        convertText(csv).features.map(({ name, lat, lng }) => [name, lat, lng]),
        points
      );
    })
  );
});

test('any JSON as a geometry gives a finite position or a refusal', () => {
  const { nestedPositions } = fc.letrec((getArbitrary) => ({
    nestedPositions: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom([-121.35, 38.65], [-121.351, 38.65], [-121.35, 38.651]),
      fc.array(getArbitrary('nestedPositions'), { maxLength: 4 })
    ),
  }));
  const typedGeometry = fc.record({
    type: fc.constantFrom('Point', 'MultiPoint', 'LineString', 'Polygon', 'MultiPolygon'),
    coordinates: fc.oneof(nestedPositions, fc.jsonValue()),
  });

  fc.assert(
    fc.property(fc.oneof(typedGeometry, fc.jsonValue()), (geometry) => {
      const { refusal, features } = convertText(createGeoJson([{ geometry }]));

      assert.ok(refusal || Number.isFinite(features[0].lat + features[0].lng));
    }),
    { numRuns: 2000 }
  );
});

for (const [format, text] of Object.entries(VALID_FILES)) {
  test(`a damaged ${format} file is imported or refused, and never a 500`, () =>
    fc.assert(
      fc.asyncProperty(createMutationArbitrary(text), async (damagedText) => {
        const { status } = await map.importFile(damagedText);

        assert.ok([200, 400].includes(status), `status ${status}`);
      })
    ));
}
