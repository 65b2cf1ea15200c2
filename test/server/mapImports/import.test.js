import { getOutlineDistanceM } from '@quadlight/common/footprints.js';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  createBoxGeometry,
  createCampusMap,
  createLineGeometry,
  createPointGeometry,
} from './mapFiles.js';
import { createFix } from '../../support/buildings.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());

const LIBRARY = { name: 'Library', geometry: createBoxGeometry(-20, -10, 20, 10) };
const GYM = { name: 'Gym', geometry: createPointGeometry(100, 0) };
const WALKWAY = { geometry: createLineGeometry([0, 0], [50, 50]) };

test('an imported footprint becomes a map point at its middle', async () => {
  const map = await createCampusMap(server);

  await map.importFeatures([LIBRARY]);

  const [{ id, campusId, ...point }] = await map.listPoints();
  assert.deepEqual(point, {
    type: 'building',
    name: 'Library',
    lat: 38.65,
    lng: -121.35,
    notes: null,
  });
});

test('an imported footprint is served on request', async () => {
  const map = await createCampusMap(server);
  await map.importFeatures([LIBRARY]);

  const { body } = await server.visitor.get(`/mappoints?campus=${map.id}&hasFootprints=true`);

  assert.equal(Math.round(getOutlineDistanceM(createFix(25, 0), body[0])), 5);
});

test("a building's notes are not published unless their column is chosen", async () => {
  const map = await createCampusMap(server);

  await map.importFeatures([{ ...GYM, notes: 'Leased to the city' }]);
  await map.importFeatures([{ ...LIBRARY, notes: 'Open late' }], { columns: { notes: 'notes' } });

  assert.deepEqual(
    (await map.listPoints()).map(({ notes }) => notes),
    [null, 'Open late']
  );
});

test('a dry run counts the features and stores nothing', async () => {
  const map = await createCampusMap(server);

  const { body } = await map.importFeatures([LIBRARY, GYM], { dryRun: true });

  assert.equal(body.importedCount, 2);
  assert.deepEqual(await map.listPoints(), []);
});

for (const [layer, feature] of Object.entries({ building: LIBRARY, path: WALKWAY })) {
  test(`importing the same ${layer} twice adds nothing`, async () => {
    const map = await createCampusMap(server);
    await map.importFeatures([feature], { layer });

    const { body } = await map.importFeatures([feature], { layer });

    assert.equal(body.importedCount, 0);
    assert.equal(body.skippedFeatures[0].code, 'already_imported');
  });
}

test('simultaneous imports of one file add it once', async () => {
  const map = await createCampusMap(server);

  await Promise.all([map.importFeatures([LIBRARY, GYM]), map.importFeatures([GYM, LIBRARY])]);

  assert.equal((await map.listPoints()).length, 2);
});

test('a longer version of a file adds only its new features', async () => {
  const map = await createCampusMap(server);
  await map.importFeatures([LIBRARY]);

  const { body } = await map.importFeatures([GYM, LIBRARY]);

  assert.equal(body.importedCount, 1);
});

test('two AEDs with one name and position are both kept', async () => {
  const map = await createCampusMap(server);

  await map.importFeatures(
    [
      { ...GYM, notes: 'Floor 1' },
      { ...GYM, notes: 'Floor 2' },
    ],
    { layer: 'aed' }
  );

  assert.equal((await map.listPoints()).length, 2);
});

test("a feature with no name gets its type's name", async () => {
  const map = await createCampusMap(server);

  await map.importFeatures([{ ...GYM, name: ' ' }], { layer: 'emergencyPhone' });

  assert.equal((await map.listPoints())[0].name, 'Emergency phone');
});

test('NUL and a lone surrogate in a name are replaced', async () => {
  const map = await createCampusMap(server);

  await map.importFeatures([{ ...GYM, name: 'Old\0Gym\uD800' }]);

  assert.equal((await map.listPoints())[0].name, 'Old Gym\uFFFD');
});

test('a database failure at the last feature stores none of the file', async () => {
  const map = await createCampusMap(server);
  await server.pool.query(`
    CREATE FUNCTION fail_insert() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER fail_insert BEFORE INSERT ON map_points
    FOR EACH ROW WHEN (NEW.name = 'Last') EXECUTE FUNCTION fail_insert()`);

  const { status } = await map.importFeatures([...Array(600).fill(GYM), { ...GYM, name: 'Last' }]);

  assert.equal(status, 503);
  assert.deepEqual(await map.listPoints(), []);
});

test('an import tells open apps to refetch map points', async () => {
  const map = await createCampusMap(server);
  const socket = await (await server.registerDevice()).openSocket();

  await map.importFeatures([GYM]);

  assert.ok(
    await socket.waitForFrame('directory:changed', (data) => data.resource === 'mappoints')
  );
});

test('an import is audited', async () => {
  const map = await createCampusMap(server);

  await map.importFeatures([LIBRARY, GYM]);

  const { body: entries } = await server.admin.get('/staff/audit-entries');
  const entry = entries.find(
    ({ action, subjectId }) => action === 'mapLayer.import' && subjectId === map.id
  );
  assert.equal(entry.summary, 'North Campus: Building (2)');
});

test('deleting a layer keeps other layers and other campuses', async () => {
  const [map, otherMap] = [await createCampusMap(server), await createCampusMap(server)];
  await map.importFeatures([LIBRARY]);
  await map.importFeatures([GYM], { layer: 'aed' });
  await otherMap.importFeatures([LIBRARY]);

  await map.deleteLayer('building');

  assert.deepEqual(
    (await map.listPoints()).map(({ type }) => type),
    ['aed']
  );
  assert.equal((await otherMap.listPoints()).length, 1);
});

test('deleted paths can be imported again', async () => {
  const map = await createCampusMap(server);
  await map.importFeatures([WALKWAY], { layer: 'path' });
  await map.deleteLayer('path');

  const { body } = await map.importFeatures([WALKWAY], { layer: 'path' });

  assert.equal(body.importedCount, 1);
});

test('an import into a deleted campus is a 404', async () => {
  const map = await createCampusMap(server);
  await map.deleteCampus();

  assert.equal((await map.importFeatures([GYM])).status, 404);
});

const MIXED_POINTS = [
  { ...GYM, name: 'Lobby', Kind: 'AED' },
  { ...GYM, name: 'Stairs', Kind: 'Naloxone' },
  { ...GYM, name: 'Pool', Kind: 'Defibrillator' },
  { ...GYM, name: 'Lot B', Kind: 'Blue light' },
  { ...GYM, name: 'Shed' },
];

for (const [layer, filter, expectedNames] of [
  ['aed', { column: 'Kind', values: ['AED'] }, ['Lobby']],
  ['aed', { column: 'Kind', values: [''] }, ['Shed']],
  ['aed', 'auto', ['Lobby', 'Pool']],
  ['emergencyPhone', 'auto', ['Lot B']],
  ['aed', undefined, ['Lobby', 'Lot B', 'Pool', 'Shed', 'Stairs']],
]) {
  test(`the filter ${JSON.stringify(filter)} imports ${expectedNames} as ${layer}`, async () => {
    const map = await createCampusMap(server);

    await map.importFeatures(MIXED_POINTS, { layer, filter });

    assert.deepEqual(
      (await map.listPoints()).map(({ name }) => name),
      expectedNames
    );
  });
}

test('a detected filter drops no row for its subtype', async () => {
  const map = await createCampusMap(server);
  const phones = ['Blue light', 'Wall'].map((Type) => ({ ...GYM, Type, Category: 'Phone' }));

  const { body } = await map.importFeatures(phones, { layer: 'emergencyPhone', filter: 'auto' });

  assert.equal(body.importedCount, 2);
});

test('a filter that selects no row is refused with the values to choose from', async () => {
  const map = await createCampusMap(server);

  const { body } = await map.importFeatures([GYM, GYM, LIBRARY], {
    filter: { column: 'name', values: [] },
  });

  assert.equal(body.code, 'no_features');
  assert.deepEqual(body.filter.available[0].valueCounts, [
    { value: 'Gym', count: 2 },
    { value: 'Library', count: 1 },
  ]);
});
