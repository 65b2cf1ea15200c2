import { getDistanceM } from '@quadlight/common/geometry.js';
import { createLocationPageUrl, parseLocationFragment } from '@quadlight/common/mapLinks.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

function createDegreesArbitrary(maxDegrees) {
  return fc.integer({ min: -maxDegrees * 1e5, max: maxDegrees * 1e5 }).map((value) => value / 1e5);
}

const fixes = fc.record({
  lat: createDegreesArbitrary(80),
  lng: createDegreesArbitrary(179),
  accuracyM: fc.integer({ min: 1, max: 5000 }),
});

function createFragment(fix) {
  return new URL(createLocationPageUrl('https://safety.example.edu', fix)).hash.slice(1);
}

test('a location link carries the position and its accuracy', () => {
  expectProperty(
    fc.property(fixes, (fix) => {
      assert.deepEqual(parseLocationFragment(createFragment(fix)), { ...fix, isTruncated: false });
    })
  );
});

test('a link truncated anywhere has no position, or a circle that covers the shared one', () => {
  const property = fc.property(fixes, fc.integer({ min: 1, max: 28 }), (fix, lostCount) => {
    const position = parseLocationFragment(createFragment(fix).slice(0, -lostCount));
    return !position || position.accuracyM >= getDistanceM(position, fix) + fix.accuracyM;
  });

  expectProperty(property, 2000);
});

test('a link without an accuracy has a position of unknown accuracy', () => {
  assert.deepEqual(parseLocationFragment('38.65,-121.35'), {
    lat: 38.65,
    lng: -121.35,
    accuracyM: null,
    isTruncated: false,
  });
});
