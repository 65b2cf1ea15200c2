import { MAP_IMPORT_MAX_SIZE_BYTES } from '@quadlight/common/limits.js';
import { zipSync } from 'fflate';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createCampusMap, createKml } from './mapFiles.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());
const map = await createCampusMap(server);

const POINT = '<Point><coordinates>-121.35,38.65,0</coordinates></Point>';

test('a placemark gives its name and position', async () => {
  const { features } = await map.previewFile(createKml(`<name>Arts &amp; Music</name>${POINT}`));

  const [{ name, lat, lng }] = features;
  assert.deepEqual([name, lat, lng], ['Arts & Music', 38.65, -121.35]);
});

test('a name in extended data is found', async () => {
  const data = '<ExtendedData><Data name="BLDG_NAME"><value>Gym</value></Data></ExtendedData>';

  const { features } = await map.previewFile(createKml(`<name/>${data}${POINT}`));

  assert.equal(features[0].name, 'Gym');
});

test('an HTML description becomes plain notes', async () => {
  const html = `<b>Caf&eacute;</b> & shop<br>Floor 1<a href="#" onclick="go()">More</a><script>go()</script>`;

  const { features } = await map.previewFile(
    createKml(`<description><![CDATA[${html}]]></description>${POINT}`),
    { layer: 'aed' }
  );

  assert.equal(features[0].notes, 'Café & shop\nFloor 1');
});

test('a space inside a coordinate tuple loses no vertex', async () => {
  const coordinates = '-121.35,38.65 -121.351, 38.651 -121.352,38.65';
  const kml = createKml(`<LineString><coordinates>${coordinates}</coordinates></LineString>`);

  const { features } = await map.previewFile(kml, { layer: 'path' });

  assert.equal(features[0].geometry.coordinates[0].length, 3);
});

test('the declared encoding is honored', async () => {
  const kml = `<?xml version="1.0" encoding="ISO-8859-1"?>${createKml(`<name>Café</name>${POINT}`)}`;

  const { features } = await map.previewFile(Buffer.from(kml, 'latin1'));

  assert.equal(features[0].name, 'Café');
});

test('placemarks can be chosen by their folder', async () => {
  const createFolder = (name, content) => `<Folder><name>${name}</name>${content}</Folder>`;
  const aeds = createFolder('AEDs', `<Placemark><name>Lobby</name>${POINT}</Placemark>`);
  const boxes = createFolder('Naloxone', `<Placemark><name>Stairs</name>${POINT}</Placemark>`);

  const { features } = await map.previewFile(`<kml>${createFolder('Safety', aeds + boxes)}</kml>`, {
    filter: { column: 'Folder', values: ['Safety / AEDs'] },
  });

  assert.deepEqual(
    features.map(({ name }) => name),
    ['Lobby']
  );
});

const GYM_KML = Buffer.from(createKml(`<name>Gym</name>${POINT}`));

test('a KMZ gives the result of its KML', async () => {
  const otherBytes = Buffer.from('other');
  const kmz = zipSync({
    'images/icon.png': otherBytes,
    '__MACOSX/._doc.kml': otherBytes,
    'doc.kml': GYM_KML,
  });

  assert.deepEqual(await map.previewFile(kmz), await map.previewFile(GYM_KML));
});

const LINK_KML = Buffer.from(
  '<kml><NetworkLink><Link><href>map.kml</href></Link></NetworkLink></kml>'
);

for (const [description, entries, expectedCause] of [
  ['no KML', { 'campus.shp': GYM_KML }, /shapefile/],
  ['several KML files', { 'a.kml': GYM_KML, 'b.kml': GYM_KML }, /2 KML files/],
  ['an oversized KML', { 'doc.kml': Buffer.alloc(MAP_IMPORT_MAX_SIZE_BYTES + 1) }, /20 MB/],
  ['only a network link', { 'doc.kml': LINK_KML }, /Keep data up to date/],
]) {
  test(`an archive with ${description} is refused with its cause`, async () => {
    assert.match((await map.previewFile(zipSync(entries))).message, expectedCause);
  });
}
