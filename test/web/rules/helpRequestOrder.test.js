import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compareHelpRequests } from '../../../web/src/console/helpRequests/helpRequestOrder.js';

test('a waiting escort comes after an acknowledged urgent request', () => {
  const fields = { isHurt: false, isAlarming: false, createdAt: '2030-01-31T22:00:00.000Z' };
  const escort = { ...fields, id: 'a', kind: 'escort', state: 'open' };
  const call = { ...fields, id: 'b', kind: 'call', state: 'acknowledged' };

  assert.deepEqual([escort, call].sort(compareHelpRequests), [call, escort]);
});
