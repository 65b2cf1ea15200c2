import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@quadlight/common/helpRequests.js';
import { DAY_MS, HOUR_MS } from '@quadlight/common/time.js';
import * as fc from 'fast-check';

import {
  createRequestFromRecord,
  DELIVERY_TIMEOUT_MS,
  getHelpStatus,
  isRecordOutdated,
} from '../../../src/state/help/rules.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const START_MS = Date.UTC(2027, 0, 1);
const OPEN_RECORD = { state: 'open', isConsoleConnected: true, alarmedAt: START_MS };

// The server reads its clock after the row, so a stale response can have the later timestamp.
const RECORD_HISTORY = [
  { state: 'open', alarmedAt: 0, serverTime: 3 },
  { state: 'acknowledged', alarmedAt: 0, serverTime: 2 },
  { state: 'cancelled', alarmedAt: 0, serverTime: 11 },
  { state: 'cancelled', alarmedAt: 0, serverTime: 9, acknowledgedAt: 8 },
  { state: 'open', alarmedAt: 10, serverTime: 10, isConsoleConnected: false },
  { state: 'open', alarmedAt: 10, serverTime: 14, isConsoleConnected: true },
  { state: 'acknowledged', alarmedAt: 10, serverTime: 13 },
  { state: 'resolved', alarmedAt: 10, serverTime: 13 },
];

test('any arrival order of records leaves the latest one', () => {
  const property = fc.property(fc.shuffledSubarray(RECORD_HISTORY, { minLength: 1 }), (records) => {
    const keptRecord = records.reduce((knownRecord, record) =>
      isRecordOutdated(record, knownRecord) ? knownRecord : record
    );

    expect(keptRecord).toBe(RECORD_HISTORY.findLast((record) => records.includes(record)));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a request is unanswered 30 s after its alarm, whatever the offset of the phone clock', () => {
  const offsets = fc.integer({ min: -DAY_MS, max: DAY_MS });
  const durations = fc.nat(ACKNOWLEDGEMENT_TIMEOUT_MS);
  const property = fc.property(offsets, durations, durations, (offsetMs, ageMs, elapsedMs) => {
    const serverTime = START_MS + ageMs;
    const receivedAt = serverTime + offsetMs;
    const request = createRequestFromRecord({ ...OPEN_RECORD, serverTime, receivedAt });

    const status = getHelpStatus(request, { now: receivedAt + elapsedMs });

    expect(status).toBe(ageMs + elapsedMs < ACKNOWLEDGEMENT_TIMEOUT_MS ? 'waiting' : 'unanswered');
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('setting the clock back does not postpone the offer of the public number', () => {
  const request = { requestedAt: START_MS, record: OPEN_RECORD };

  expect(getHelpStatus(request, { now: START_MS - HOUR_MS })).toBe('unanswered');
});

test.each([
  ['sending', { elapsedMs: 0, isOnline: true, isQueued: true }],
  ['unreachable', { elapsedMs: 0, isOnline: false, isQueued: true }],
  ['unreachable', { elapsedMs: DELIVERY_TIMEOUT_MS, isOnline: true, isQueued: true }],
  ['failed', { elapsedMs: 0, isOnline: true, isQueued: false }],
])('an unconfirmed request is %s with %j', (expectedStatus, { elapsedMs, ...conditions }) => {
  const request = { requestedAt: START_MS, record: null };

  expect(getHelpStatus(request, { now: START_MS + elapsedMs, ...conditions })).toBe(expectedStatus);
});

test.each([
  ['changeWaiting', { alarmedAt: START_MS }],
  ['changeUnanswered', { alarmedAt: START_MS - ACKNOWLEDGEMENT_TIMEOUT_MS }],
  ['changeNoConsole', { isConsoleConnected: false }],
  ['cancellationUnseen', { state: 'cancelled' }],
  ['cancelled', { state: 'cancelled', acknowledgedAt: START_MS }],
])('an hour-old request that changed is %s with %j', (expectedStatus, fields) => {
  const times = { serverTime: START_MS, receivedAt: START_MS };
  const record = { ...OPEN_RECORD, ...times, hasUnseenChange: true, ...fields };
  const request = { requestedAt: START_MS - HOUR_MS, record };

  expect(getHelpStatus(request, { now: START_MS })).toBe(expectedStatus);
});
