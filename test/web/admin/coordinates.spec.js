import { expect, test } from '@playwright/test';
import { formatCoordinates } from '@quadlight/common/geometry.js';
import { createMapsUrl } from '@quadlight/common/mapLinks.js';
import * as fc from 'fast-check';

import { parseCoordinates } from '../../../web/src/ui/coordinates.js';

const PROPERTY_OPTIONS = { seed: 7 };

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
  '328552, 5535551',
  '4700 College Oak Drive',
  'https://maps.example/AbC123',
];

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -9_000_000, max: 9_000_000 }).map((value) => value / 100_000),
  lng: fc.integer({ min: -18_000_000, max: 18_000_000 }).map((value) => value / 100_000),
});

for (const text of EQUIVALENT_TEXTS) {
  test(`parseCoordinates reads ${JSON.stringify(text)}`, () => {
    expect(formatCoordinates(parseCoordinates(text))).toBe('38.65000, -121.35000');
  });
}

for (const text of INVALID_TEXTS) {
  test(`parseCoordinates rejects ${JSON.stringify(text)}`, () => {
    expect(parseCoordinates(text)).toBeNull();
  });
}

for (const formatPosition of [formatCoordinates, createMapsUrl]) {
  test(`parseCoordinates inverts ${formatPosition.name}`, () => {
    const property = fc.property(positionArbitrary, (position) => {
      expect(parseCoordinates(formatPosition(position))).toEqual(position);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
}
