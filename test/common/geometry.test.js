import { formatDistance } from '@quadlight/common/distanceFormat.js';
import {
  getDistanceM,
  getWalkingDurationMs,
  getWalkingMinuteCount,
  offsetPosition,
} from '@quadlight/common/geometry.js';
import { describeProximity, getProximity } from '@quadlight/common/proximity.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectFields, expectProperty } from '../support/assertions.js';

const CAMPUS = { id: 'north', name: 'North', lat: 40, lng: -100 };
const LIBRARY = {
  campusId: 'north',
  type: 'building',
  name: 'Library',
  ...offsetPosition(CAMPUS, { eastM: 1000 }),
};

function getProximityEastOfLibrary(eastM, accuracyM) {
  const position = { ...offsetPosition(LIBRARY, { eastM }), accuracyM };
  return getProximity(position, { campuses: [CAMPUS], mapPoints: [LIBRARY] });
}

test('the distance from Paris to London is 344 km', () => {
  const distanceM = getDistanceM({ lat: 48.8566, lng: 2.3522 }, { lat: 51.5074, lng: -0.1278 });

  assert.equal(Math.round(distanceM / 1000), 344);
});

test('the distance between any two positions is symmetric', () => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  expectProperty(
    fc.property(
      positions,
      positions,
      (origin, target) =>
        Math.abs(getDistanceM(origin, target) - getDistanceM(target, origin)) < 0.001
    )
  );
});

test('walking covers 1.3 m per second', () => {
  assert.equal(getWalkingDurationMs(130), 100_000);
});

for (const [distanceM, expected] of [
  [0, 1],
  [78, 1],
  [79, 2],
]) {
  test(`a walk of ${distanceM} m is shown as ${expected} min`, () => {
    assert.equal(getWalkingMinuteCount(distanceM), expected);
  });
}

test('a building within 150 m is named', () => {
  expectFields(getProximityEastOfLibrary(149), { isOnCampus: true, buildingName: 'Library' });
});

test('a building beyond 150 m is not named', () => {
  expectFields(getProximityEastOfLibrary(151), { isOnCampus: true, buildingName: null });
});

test('a coarse fix names no building', () => {
  expectFields(getProximityEastOfLibrary(0, 500), { buildingName: null });
});

test('a position off campus has its distance to the nearest campus', () => {
  expectFields(getProximityEastOfLibrary(2000), { isOnCampus: false, campusDistanceM: 3000 });
});

for (const [eastM, options, expected] of [
  [0, { language: 'en' }, 'Near Library, North'],
  [200, { language: 'en' }, 'At North'],
  [2000, { language: 'en' }, 'Off campus'],
  [2000, { language: 'en', distanceLocale: 'en-US' }, 'Off campus, 1.9 mi from North'],
  [2000, { language: 'es', distanceLocale: 'es-MX' }, 'Fuera del campus, a 3 km de North'],
]) {
  test(`a position ${eastM} m from a building reads "${expected}"`, () => {
    assert.equal(describeProximity(getProximityEastOfLibrary(eastM), options), expected);
  });
}

for (const [distanceM, locale, expected] of [
  [128, 'en-US', '420 ft'],
  [128, 'es-MX', '130 m'],
  [998, 'en-CA', '1 km'],
  [2414, 'es-US', '1.5 mi'],
]) {
  test(`${distanceM} m reads "${expected}" in ${locale}`, () => {
    assert.equal(formatDistance(distanceM, locale), expected);
  });
}
