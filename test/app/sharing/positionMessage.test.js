import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import { assert, double, property } from 'fast-check';

import { createI18n } from '../../../src/text/createI18n.js';
import { formatPositionMessage } from '../../../src/text/positionMessage.js';

const RECORDED_AT = new Date(2030, 0, 7, 21, 5);
const PROXIMITY = { isOnCampus: true, campusName: 'North Campus', buildingName: 'Library' };

function listLines({ ageMs = 0, locale = 'en-US', proximity = PROXIMITY, ...fix } = {}) {
  const position = { lat: 38.65, lng: -121.35, accuracyM: 8, recordedAt: RECORDED_AT, ...fix };
  const now = addDuration(RECORDED_AT, ageMs);
  const details = { position, proximity, serverUrl: 'https://safety.example.edu', now, locale };
  return formatPositionMessage(details, createI18n(locale.slice(0, 2)).t).split('\n');
}

test('the message has the time, the words, the coordinates and the link', () => {
  expect(listLines()).toEqual([
    expect.stringMatching(/^My location at 9:05\sPM:$/),
    'Near Library, North Campus',
    '38.65000, -121.35000',
    'https://safety.example.edu/location#8m,38.65000,-121.35000',
  ]);
});

test.each([
  [100, []],
  [101, ['Low accuracy: within about 330 ft']],
  [null, ['Accuracy unknown']],
])('an accuracyM of %s adds %j', (accuracyM, expectedLines) => {
  expect(listLines({ accuracyM }).filter((line) => /accuracy/i.test(line))).toEqual(expectedLines);
});

test('an old fix is called the last known location, with its age', () => {
  expect(listLines({ ageMs: 12 * MINUTE_MS })[0]).toMatch(/last known.*9:05.*12 min ago/);
});

test('without a proximity the message has no blank line', () => {
  expect(listLines({ proximity: null })).toHaveLength(3);
});

test('a Mexican phone gets Spanish and meters', () => {
  expect(listLines({ locale: 'es-MX', accuracyM: 150 })).toContain(
    'Precisión baja: en un radio de aprox. 150 m'
  );
});

test('the link ends the message and holds any position to about a meter', () => {
  const createAngle = (max) => double({ min: -max, max, noNaN: true });
  assert(
    property(createAngle(90), createAngle(180), (lat, lng) => {
      const [, linkLat, linkLng] = listLines({ lat, lng }).at(-1).split('#')[1].split(',');
      expect(Number(linkLat)).toBeCloseTo(lat, 4);
      expect(Number(linkLng)).toBeCloseTo(lng, 4);
    }),
    { seed: 1, numRuns: 50 }
  );
});
