/**
 * Returns `dispatchEvent(event)`, which calls `handlers[event.type](context, event)`. Events with
 * the same `id` run one at a time, so a record loaded earlier is never sent after a later one.
 */
export function createEventDispatcher(context, handlers) {
  const lastRunsById = new Map();

  return async function dispatchEvent(event) {
    const attemptHandler = async () => handlers[event.type](context, event);
    // A second failure makes every client refetch, which is costly, so one is retried first.
    const runHandler = () => attemptHandler().catch(attemptHandler);
    if (!event.id) {
      return runHandler();
    }
    const previousRun = lastRunsById.get(event.id) ?? Promise.resolve();
    const currentRun = previousRun.then(runHandler, runHandler);
    lastRunsById.set(event.id, currentRun);
    return currentRun.finally(() => {
      if (lastRunsById.get(event.id) === currentRun) {
        lastRunsById.delete(event.id);
      }
    });
  };
}
