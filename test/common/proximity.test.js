import { getOutlineDistanceM, getRemainingDistanceM } from '@quadlight/common/footprints.js';
import { describeProximity, getLocalCampusId, getProximity } from '@quadlight/common/proximity.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectFields, expectProperty } from '../support/assertions.js';
import { createBuilding, createFix } from '../support/buildings.js';
import { NORTH_CAMPUS } from '../support/records.js';

const HALL = createBuilding('Hall', [[0, 0, 200, 40]]);
const SHED = createBuilding('Shed', [[215, 15, 225, 25]]);
const KIOSK = { id: 'kiosk', campusId: 'north', type: 'building', name: 'Kiosk' };
const MAP_POINTS = [HALL, SHED, { ...KIOSK, ...createFix(1000, 0) }];

function locateFix(fix, mapPoints = MAP_POINTS) {
  return getProximity(fix, { campuses: [NORTH_CAMPUS], mapPoints });
}

for (const [description, fix, expected] of [
  ['at the end of a long building', createFix(188, 20), 'In Hall, North Campus'],
  ['outside its wall', createFix(204, 20), 'Near Hall, North Campus'],
  ['inside, accurate to 30 m', createFix(188, 20, 30), 'Near Hall, North Campus'],
  ['inside, of unknown accuracy', createFix(100, 20, null), 'Near Hall, North Campus'],
  ['inside, accurate to 200 m', createFix(100, 20, 200), 'At North Campus'],
  ['inside, accurate to 2 km', createFix(100, 20, 2000), 'Somewhere around North Campus'],
  ['149 m from a building with no footprint', createFix(1149, 0), 'Near Kiosk, North Campus'],
  ['151 m from a building', createFix(1151, 0), 'At North Campus'],
  ['2 km away', createFix(2000, 0), 'Off campus'],
  ['2 km away, accurate to 2 km', createFix(2000, 0, 2000), 'Somewhere around North Campus'],
  ['9 km away, accurate to 2 km', createFix(9000, 0, 2000), 'Off campus'],
]) {
  test(`a fix ${description} reads "${expected}"`, () => {
    assert.equal(describeProximity(locateFix(fix)), expected);
  });
}

for (const [eastM, options, expected] of [
  [100, { language: 'es' }, 'En Hall, North Campus'],
  [3000, { language: 'en', distanceLocale: 'en-US' }, 'Off campus, 1.9 mi from North Campus'],
  [3000, { language: 'es', distanceLocale: 'es-MX' }, 'Fuera del campus, a 3 km de North Campus'],
]) {
  test(`a fix ${eastM} m from the center is localized as "${expected}"`, () => {
    assert.equal(describeProximity(locateFix(createFix(eastM, 20)), options), expected);
  });
}

test('a courtyard is not inside its building', () => {
  const cloister = createBuilding('Cloister', [
    [0, 0, 100, 100],
    [20, 20, 80, 80],
  ]);

  expectFields(locateFix(createFix(50, 50), [cloister]), {
    buildingName: 'Cloister',
    isInsideBuilding: false,
  });
});

test('a distant wing belongs to its building and its campus', () => {
  const farm = createBuilding('Farm', [[0, 0, 20, 20]], [[900, 0, 940, 40]]);

  assert.equal(describeProximity(locateFix(createFix(920, 20), [farm])), 'In Farm, North Campus');
});

test('of two nested footprints the smaller is named', () => {
  const cafe = createBuilding('Cafe', [[90, 10, 110, 30]]);

  expectFields(locateFix(createFix(100, 20), [HALL, cafe]), { buildingName: 'Cafe' });
});

test('no outline is nearer than that of the named building', () => {
  const offsetsM = fc.integer({ min: -300, max: 300 });
  const sizesM = fc.integer({ min: 1, max: 250 });
  const buildings = fc
    .tuple(fc.uuid(), offsetsM, offsetsM, sizesM, sizesM)
    .map(([name, west, south, widthM, heightM]) =>
      createBuilding(name, [[west, south, west + widthM, south + heightM]])
    );
  const buildingLists = fc.uniqueArray(buildings, { selector: ({ id }) => id });

  const property = fc.property(buildingLists, offsetsM, offsetsM, (mapPoints, eastM, northM) => {
    const fix = createFix(eastM, northM);
    const measureM = (building) => Math.max(0, getOutlineDistanceM(fix, building));
    const building = mapPoints.find(({ id }) => id === locateFix(fix, mapPoints).buildingId);
    assert.equal(building ? measureM(building) : 150, Math.min(150, ...mapPoints.map(measureM)));
  });

  expectProperty(property, 300);
});

for (const [description, fix, expected] of [
  ['on campus', createFix(0, 0), 'north'],
  ['a short walk from campus', createFix(-1500, 0), 'north'],
  ['across town', createFix(-5000, 0), null],
  ['accurate to 2 km', createFix(0, 0, 2000), null],
]) {
  test(`the local campus of a fix ${description} is ${expected}`, () => {
    assert.equal(getLocalCampusId(locateFix(fix)), expected);
  });
}

for (const [eastM, expected] of [
  [-50, 50],
  [5, 0],
]) {
  test(`${expected} m remain to a building from ${eastM} m east of its west wall`, () => {
    assert.equal(Math.round(getRemainingDistanceM(createFix(eastM, 20), HALL)), expected);
  });
}
