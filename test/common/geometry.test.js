import { formatDistance } from '@quadlight/common/distanceFormat.js';
import {
  getDistanceM,
  getWalkingDurationMs,
  getWalkingMinuteCount,
} from '@quadlight/common/geometry.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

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
