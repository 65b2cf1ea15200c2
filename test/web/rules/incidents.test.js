import { MINUTE_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getReminderType } from '../../../web/src/console/incidents/incidentRules.js';

const CASES = [
  { ageMin: 14, remainingMin: 60, requestCount: 3, expected: null },
  { ageMin: 15, remainingMin: 60, requestCount: 0, expected: 'update' },
  { ageMin: 5, remainingMin: 15, requestCount: 1, expected: 'expiry' },
  { ageMin: 50, remainingMin: 10, requestCount: 1, expected: 'expiry' },
  { ageMin: 5, remainingMin: 10, requestCount: 0, expected: null },
  { ageMin: 60, remainingMin: 0, requestCount: 1, expected: null },
];

for (const { ageMin, remainingMin, requestCount, expected } of CASES) {
  test(`${ageMin} min after an alert with ${remainingMin} min left and ${requestCount} requests, the reminder is ${expected}`, () => {
    const alert = { sentAt: -ageMin * MINUTE_MS, expiresAt: remainingMin * MINUTE_MS };

    assert.equal(getReminderType(alert, requestCount, 0), expected);
  });
}
