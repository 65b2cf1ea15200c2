import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createMessage, createSender, NORTH_CIRCLE, SOUTH_CIRCLE } from './capMessages.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());

const geocodes = [
  { valueName: 'SAME', value: '006067' },
  { valueName: 'UGC', value: 'CAZ017' },
];
await server.admin.patch('/staff/campuses/south', { geocodes });
await server.admin.post('/staff/mappoints', {
  campusId: 'south',
  type: 'building',
  name: 'Barn',
  lat: 38.45,
  lng: -121.42,
});
const sender = await createSender(server, { defaultCampusIds: ['central'] });

function createGeocode(valueName, value) {
  return `<geocode><valueName>${valueName}</valueName><value>${value}</value></geocode>`;
}

function createPolygon(south, north) {
  return `<polygon>${south},-122 ${north},-122 ${north},-121 ${south},-121 ${south},-122</polygon>`;
}

const AREAS = [
  ['a polygon around two campuses', createPolygon(38.5, 38.7), ['central', 'north']],
  ["a polygon over a campus's edge", createPolygon(38.652, 38.7), ['north']],
  ['a polygon that ends 1 km from a campus', createPolygon(38.659, 38.7), []],
  [
    'an open polygon with stray commas',
    '<polygon>+38.6,-121.4, +38.7,-121.35, +38.6,-121.3</polygon>',
    ['north'],
  ],
  ['two circles', NORTH_CIRCLE + SOUTH_CIRCLE, ['north', 'south']],
  ['a circle of 10 km', '<circle>38.65,-121.35 10</circle>', ['central', 'north']],
  ['a point at a building 1 km from the center', '<circle>38.45,-121.42 0</circle>', ['south']],
  ['a geocode in another case', createGeocode('ugc', 'caz017'), ['south']],
  ["a county's FIPS code", createGeocode('FIPS6', '006067'), ['south']],
  ["a whole state's SAME code", createGeocode('SAME', '006000'), ['south']],
  ["another county's SAME code", createGeocode('SAME', '006061'), []],
  ['an equal value of another geocode system', createGeocode('ZIP', '006067'), []],
  ['a missing area', undefined, ['central']],
  ['an area with only a description', '<areaDesc>Gym</areaDesc><polygon/>', ['central']],
  ['an unreadable polygon', '<polygon>north side</polygon>', ['central']],
];

for (const [description, area, expectedIds] of AREAS) {
  test(`${description} selects ${expectedIds.join(' and ') || 'no campus'}`, async () => {
    const { campusIds } = await sender.postMessage(createMessage({ info: { area } }));

    assert.deepEqual(campusIds, expectedIds);
  });
}

test('a translation without an area does not bring a distant message to the default campus', async () => {
  const infos = [{ area: '<circle>34,-118 5</circle>' }, { language: 'es-US', area: undefined }];

  assert.equal((await sender.postMessage(createMessage({ infos }))).reason, 'out_of_area');
});
