import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startServerWithRelay } from './support.js';
import { expectFields } from '../../support/assertions.js';
import { startForEachTest } from '../../support/hooks.js';
import { postAlert } from '../../support/records.js';
import { insertDevices } from '../../support/seed.js';

const server = startForEachTest(startServerWithRelay);

/** Counts each relay response as `delayMs` toward the request's timeout, without a real delay. */
function simulateRelayDelay(context, delayMs) {
  const shorterTimeouts = [];
  context.mock.method(AbortSignal, 'timeout', (timeoutMs) => {
    const controller = new AbortController();
    if (timeoutMs <= delayMs) {
      shorterTimeouts.push(controller);
    }
    return controller.signal;
  });
  server.relay.beforeResponse = () => shorterTimeouts.forEach((controller) => controller.abort());
}

for (const delayS of [25, 60]) {
  test(`a relay that answers after ${delayS} s pushes each phone once`, async (context) => {
    await insertDevices(server.pool, 40);
    simulateRelayDelay(context, delayS * SECOND_MS);

    const alert = await server.deliverAlert();

    assert.equal(server.relay.listTokens(alert.id).length, 40);
  });
}

test('a timeout leaves the push waiting, not failed', async (context) => {
  await server.registerPhone('phone');
  simulateRelayDelay(context, 10 * MINUTE_MS);

  const { body: alert } = await postAlert(server.dispatcher);
  await server.runDueJobs();

  expectFields(await server.getDelivery(alert.id), { pushWaitingCount: 1, pushFailedCount: 0 });
});

test('batches in flight and batches behind them count as waiting', async () => {
  await insertDevices(server.pool, 9000);
  server.relay.beforeResponse = () => new Promise(() => {});

  const { body: alert } = await postAlert(server.dispatcher);

  expectFields(await server.getDelivery(alert.id), { pushWaitingCount: 9000 });
});

test('a relay at its default concurrency pushes each of 10,000 phones once', async () => {
  await insertDevices(server.pool, 10_000);
  server.relay.platformDelayMs = 20;

  const alert = await server.deliverAlert();

  const tokens = server.relay.listTokens(alert.id);
  assert.deepEqual([tokens.length, new Set(tokens).size], [10_000, 10_000]);
});
