import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs each of `tasks`, `{runTask, intervalMs, startDelayMs?}`, after its start delay and then at its
 * interval, in every server process.
 */
export function startScheduler(context, tasks) {
  const controller = new AbortController();
  const { signal } = controller;
  // Each sleeping task listens to `signal`, and Node warns above 10 listeners.
  setMaxListeners(tasks.length, signal);

  const sleepUnlessStopped = (delayMs) => sleep(delayMs, undefined, { signal }).catch(() => {});

  async function repeatTask({ runTask, intervalMs, startDelayMs }) {
    if (startDelayMs) {
      await sleepUnlessStopped(startDelayMs);
    }
    while (!signal.aborted) {
      try {
        await runTask(context);
      } catch (error) {
        context.logger.warn({ err: error, task: runTask.name }, 'Periodic task failed');
      }
      await sleepUnlessStopped(intervalMs);
    }
  }

  const completions = tasks.map(repeatTask);

  function stopScheduler() {
    controller.abort();
    return Promise.all(completions);
  }

  return { stop: stopScheduler };
}
