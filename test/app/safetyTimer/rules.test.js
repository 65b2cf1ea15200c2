import { getWalkingDurationMs } from '@quadlight/common/geometry.js';
import { MINUTE_MS } from '@quadlight/common/time.js';

import { formatCountdown } from '../../../src/components/SafetyTimer/timerText.js';
import {
  applyTimerRecord,
  getTimerStatus,
  suggestDurationMs,
} from '../../../src/state/safetyTimer/rules.js';

const RECORD = {
  state: 'running',
  serverTime: '2027-01-01T22:00:00Z',
  dueAt: '2027-01-01T22:10:00Z',
};
const TIMER = applyTimerRecord({ record: null }, RECORD, 0);

test.each([
  [0, 'running'],
  [8, 'dueSoon'],
  [10, 'due'],
  [11, 'overdue'],
])('after %i minutes a 10-minute timer is %s', (minuteCount, expectedStatus) => {
  expect(getTimerStatus(TIMER, minuteCount * MINUTE_MS)).toBe(expectedStatus);
});

test('a late record does not undo an extension', () => {
  expect(applyTimerRecord(TIMER, { ...RECORD, dueAt: '2027-01-01T22:05:00Z' }, 0)).toBe(TIMER);
});

test('a late record does not undo the expiry', () => {
  const expiredTimer = applyTimerRecord(TIMER, { ...RECORD, state: 'expired' }, 0);

  expect(applyTimerRecord(expiredTimer, RECORD, 0)).toBe(expiredTimer);
});

test('an expiry counts although its deadline is earlier than the known one', () => {
  const record = { ...RECORD, state: 'expired', dueAt: '2027-01-01T22:05:00Z' };

  expect(getTimerStatus(applyTimerRecord(TIMER, record, 0), 0)).toBe('expired');
});

test.each([0, 390, 5000])('the suggestion for %i m reminds only after the walk', (distanceM) => {
  expect(suggestDurationMs(distanceM) - 2 * MINUTE_MS).toBeGreaterThan(
    getWalkingDurationMs(distanceM)
  );
});

test.each([
  [444_000, '7:24'],
  [4_044_000, '1:07:24'],
])('%i ms remaining reads %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
