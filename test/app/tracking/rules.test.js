import { offsetPosition } from '@quadlight/common/geometry.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toEpochMs } from '@quadlight/common/time.js';
import * as fc from 'fast-check';

import {
  addFixes,
  createTrack,
  hasTrackExpired,
  MAX_PENDING_POINT_COUNT,
} from '../../../src/state/tracking/rules.js';

const START_MS = Date.UTC(2027, 0, 7, 22);
const TRACK = createTrack({ id: 'track', type: 'walk' }, START_MS);

function createFix(elapsedSeconds, northM = 0) {
  const recordedAt = new Date(START_MS + elapsedSeconds * SECOND_MS).toISOString();
  return { ...offsetPosition({ lat: 38.65, lng: -121.35 }, { northM }), accuracyM: 8, recordedAt };
}

function selectPoints(fixes) {
  return addFixes(TRACK, fixes, START_MS + 10 * HOUR_MS).track.pendingPoints;
}

test('a phone at rest records a point every 10 s', () => {
  const fixes = [0, 5, 10, 15, 20].map((elapsedSeconds) => createFix(elapsedSeconds));

  expect(selectPoints(fixes)).toEqual([fixes[0], fixes[2], fixes[4]]);
});

test('a move of 15 m records a point before 10 s have passed', () => {
  const fixes = [createFix(0), createFix(2, 14), createFix(4, 16)];

  expect(selectPoints(fixes)).toEqual([fixes[0], fixes[2]]);
});

test('a cached fix from long before the start is not recorded', () => {
  expect(selectPoints([createFix(-600, 400)])).toEqual([]);
});

test('a fix that is older than the last point is not recorded', () => {
  expect(selectPoints([createFix(20), createFix(10, 100)])).toEqual([createFix(20)]);
});

test('a full buffer drops its oldest points', () => {
  const length = MAX_PENDING_POINT_COUNT + 3;
  const fixes = Array.from({ length }, (_, index) => createFix(10 * index));

  expect(selectPoints(fixes)).toEqual(fixes.slice(3));
});

test('setting the clock back does not postpone the end time', () => {
  const limitedTrack = { ...TRACK, endMs: START_MS + MINUTE_MS };
  const { track } = addFixes(limitedTrack, [], START_MS - HOUR_MS);

  expect(hasTrackExpired(track, START_MS - HOUR_MS + MINUTE_MS)).toBe(true);
});

test('however the clock jumps, each move is recorded in order and as current', () => {
  const clockReadings = fc.uniqueArray(fc.integer({ min: -7200, max: 7200 }));
  const property = fc.property(clockReadings, (readingsSeconds) => {
    let track = TRACK;
    readingsSeconds.forEach((elapsedSeconds, index) => {
      const fix = createFix(elapsedSeconds, 20 * index);
      ({ track } = addFixes(track, [fix], toEpochMs(fix.recordedAt)));
      expect(toEpochMs(track.lastPoint.recordedAt)).toBe(track.clockMs);
    });
    const times = track.pendingPoints.map((point) => point.recordedAt);
    expect(times).toEqual([...new Set(times)].sort());
    expect(times).toHaveLength(readingsSeconds.length);
  });

  fc.assert(property, { seed: 1 });
});
