import {
  parseCoordinatePair,
  parseCoordinates,
  parseDegrees,
} from '@quadlight/common/coordinates.js';
import { formatCoordinates, isValidPosition } from '@quadlight/common/geometry.js';
import { createMapsUrl } from '@quadlight/common/mapLinks.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

const EQUIVALENT_TEXTS = [
  '38.65, -121.35',
  ' 38.65\t-121.35\n',
  '(38.65,-121.35)',
  '38,65; -121,35',
  '38,65, -121,35',
  '38.65, −121.35',
  '38.65° N, 121.35° W',
  'n 38.65 w 121.35',
  '121.35W 38.65N',
  '121.35 W, 38.65 N',
  '-121.35, 38.65 N',
  `38°39'00.0"N 121°21'00.0"W`,
  '38° 39′ 0″ N, 121° 21′ 0″ W',
  'Latitude: 38.65, Longitude: -121.35',
  'geo:38.65,-121.35',
  'https://maps.example/maps/@38.65,-121.35,17z',
  'https://maps.example/place/College/@38.1,-121.9,17z/data=!3m1!3d38.65!4d-121.35',
  'https://maps.example/?ll=38.65%2C-121.35',
  'https://maps.example/#map=17/38.65/-121.35',
  'https://maps.example/#map=16.5/38.65/-121.35',
];

const INVALID_TEXTS = [
  '',
  '38.65',
  '38,65',
  '38.65, -121.35, 17',
  '-121.35, 38.65',
  '38.65 N, 21.35 S',
  '-38.65 N, 121.35 W',
  `38°75'N 121°21'W`,
  '38.65 N 21.35',
  '10,11,12,13',
  '328552, 5535551',
  '4700 College Oak Drive',
  'https://maps.example/AbC123',
];

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -9_000_000, max: 9_000_000 }).map((value) => value / 100_000),
  lng: fc.integer({ min: -18_000_000, max: 18_000_000 }).map((value) => value / 100_000),
});

function formatWithHemispheres({ lat, lng }) {
  return [`${Math.abs(lat)} ${lat < 0 ? 'S' : 'N'}`, `${Math.abs(lng)} ${lng < 0 ? 'W' : 'E'}`];
}

for (const text of EQUIVALENT_TEXTS) {
  test(`parseCoordinates reads ${JSON.stringify(text)}`, () => {
    assert.equal(formatCoordinates(parseCoordinates(text)), '38.65000, -121.35000');
  });
}

for (const text of INVALID_TEXTS) {
  test(`parseCoordinates rejects ${JSON.stringify(text)}`, () => {
    assert.equal(parseCoordinates(text), null);
  });
}

for (const formatPosition of [formatCoordinates, createMapsUrl]) {
  test(`parseCoordinates inverts ${formatPosition.name}`, () => {
    expectProperty(
      fc.property(positionArbitrary, (position) =>
        assert.deepEqual(parseCoordinates(formatPosition(position)), { ...position })
      )
    );
  });
}

test('hemisphere letters decide the axes in either order', () => {
  const separators = fc.constantFrom(' ', ', ', '; ', '\t');
  const property = fc.property(
    positionArbitrary,
    separators,
    fc.boolean(),
    (position, separator, isReversed) => {
      const angles = formatWithHemispheres(position);
      const text = (isReversed ? angles.reverse() : angles).join(separator);
      assert.deepEqual(parseCoordinatePair(text), { ...position });
    }
  );

  expectProperty(property);
});

test('any accepted text is a position in range', () => {
  const texts = fc.string({ unit: fc.constantFrom(...`1938 .,;-°'"NSEW`) });
  const property = fc.property(texts, (text) => {
    const position = parseCoordinates(text);
    return position === null || isValidPosition(position);
  });

  expectProperty(property, 5000);
});

test('parseCoordinatePair keeps a pair that is out of range', () => {
  assert.deepEqual(parseCoordinatePair('-121.35, 38.65'), { lat: -121.35, lng: 38.65 });
});

for (const text of [
  '-121,35',
  "'-121.35",
  '−121.35',
  '-１２１.３５',
  '-1.2135E+02',
  'w 121.35',
  '-121.35° W',
  `121°21'00"W`,
]) {
  test(`parseDegrees reads ${text}`, () => {
    assert.equal(parseDegrees(text), -121.35);
  });
}

for (const text of ['', 'W', '-38.65 N', 'N 38.65 S', '1,234.5', "38°60'", '(121.35)']) {
  test(`parseDegrees rejects ${JSON.stringify(text)}`, () => {
    assert.equal(parseDegrees(text), NaN);
  });
}
