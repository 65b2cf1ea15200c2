import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createFrameBatcher,
  FRAME_BATCH_INTERVAL_MS,
} from '../../../web/src/console/live/frameBatcher.js';

function recordBatches({ mock }, frames) {
  mock.timers.enable({ apis: ['setTimeout'] });
  mock.method(performance, 'now', () => 0);
  const batches = [];
  frames.forEach(createFrameBatcher((batch) => batches.push(batch)));
  return batches;
}

test('a single frame is delivered without a timer', (context) => {
  assert.deepEqual(recordBatches(context, ['first']), [['first']]);
});

test('the rest of a burst is delivered as one batch, in order', (context) => {
  const batches = recordBatches(context, ['first', 'second', 'third']);

  context.mock.timers.tick(FRAME_BATCH_INTERVAL_MS);

  assert.deepEqual(batches, [['first'], ['second', 'third']]);
});
