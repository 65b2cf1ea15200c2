import { formatDuration, formatMinutesAndSeconds } from '@quadlight/common/durationFormat.js';
import { isOvernightSpan, listOfficeSpans } from '@quadlight/common/officeHours.js';
import {
  correctPhoneTime,
  getClockOffsetMs,
  getServerTimeAgeMs,
} from '@quadlight/common/serverClock.js';
import { addDuration, DAY_MS, HOUR_MS } from '@quadlight/common/time.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

const SERVER_TIME = '2030-01-31T12:00:00.000Z';
const THURSDAY_SPAN = { day: 4, opensAt: '08:00', closesAt: '17:00' };
const DISTRICT = {
  officeHours: [THURSDAY_SPAN, { ...THURSDAY_SPAN, day: 5 }],
  closedDates: ['2030-02-07'],
};

test('the age of a server time does not depend on the error of the local clock', () => {
  const clockErrorsMs = fc.integer({ min: -DAY_MS, max: DAY_MS });
  const property = fc.property(clockErrorsMs, fc.nat(DAY_MS), (clockErrorMs, ageMs) => {
    const receivedAt = addDuration(SERVER_TIME, clockErrorMs);
    const clockOffsetMs = getClockOffsetMs(SERVER_TIME, receivedAt);
    return getServerTimeAgeMs(SERVER_TIME, addDuration(receivedAt, ageMs), clockOffsetMs) === ageMs;
  });

  expectProperty(property);
});

test('a phone time keeps its age on the server clock', () => {
  assert.deepEqual(correctPhoneTime(900_000, { sentAt: 905_000, now: 60_000 }), new Date(55_000));
});

for (const [formatText, durationMs, expected] of [
  [formatDuration, -1, '0 s'],
  [formatDuration, 59_999, '59 s'],
  [formatDuration, 2 * HOUR_MS - 1, '119 min'],
  [formatDuration, 2 * HOUR_MS, '2 h'],
  [formatDuration, 2 * DAY_MS, '2 d'],
  [formatMinutesAndSeconds, -1, '0:00'],
  [formatMinutesAndSeconds, 187_999, '3:07'],
]) {
  test(`${formatText.name} writes ${durationMs} ms as "${expected}"`, () => {
    assert.equal(formatText(durationMs), expected);
  });
}

test('a date has the office spans of its weekday', () => {
  assert.deepEqual(listOfficeSpans(DISTRICT, '2030-01-31'), [THURSDAY_SPAN]);
});

test('a closed date has no office spans', () => {
  assert.deepEqual(listOfficeSpans(DISTRICT, '2030-02-07'), []);
});

test('a span with equal times closes on the next day', () => {
  assert.equal(isOvernightSpan({ opensAt: '08:00', closesAt: '08:00' }), true);
});
