import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldEventLoop } from 'node:timers/promises';

import { createFairQueue } from '../../../server/src/infrastructure/limits/fairQueue.js';

function createRecordingQueue(options) {
  const startedNames = [];
  const createTask = (name) => () => yieldEventLoop(startedNames.push(name));
  const queue = createFairQueue({ concurrency: 1, maxClientSize: 3, ...options });
  return {
    startedNames,
    runTasks: (...keys) =>
      Promise.allSettled(keys.map((key) => queue.runTask(key, createTask(key)))),
    runPriorityTask: () => queue.runPriorityTask(createTask('priority')),
  };
}

test("a client does not wait for another client's backlog", async () => {
  const { runTasks, startedNames } = createRecordingQueue();

  await runTasks('a', 'a', 'a', 'b');

  assert.deepEqual(startedNames, ['a', 'b', 'a', 'a']);
});

test('only the client whose queue is full is refused', async () => {
  const results = await createRecordingQueue({ maxClientSize: 1 }).runTasks('a', 'a', 'b');

  assert.deepEqual(
    results.map(({ reason }) => reason?.code),
    [undefined, 'rate_limit', undefined]
  );
});

test("the backlogs of several clients leave room for another client's task", async () => {
  const { runTasks, startedNames } = createRecordingQueue({ maxSize: 6 });

  await runTasks('a', 'a', 'a', 'b', 'b', 'b', 'c');

  assert.ok(startedNames.includes('c'));
});

test('a priority task runs next, although the whole queue is full', async () => {
  const { runTasks, runPriorityTask, startedNames } = createRecordingQueue({ maxSize: 3 });

  await Promise.all([runTasks('a', 'b', 'c', 'd'), runPriorityTask()]);

  assert.deepEqual(startedNames, ['a', 'priority', 'b', 'c']);
});

test('a failed task no longer counts', async () => {
  const queue = createFairQueue({ maxClientSize: 1, maxSize: 1 });

  await assert.rejects(queue.runTask('a', () => Promise.reject(new Error('Task failed'))));

  assert.equal(queue.isFull('a'), false);
});
