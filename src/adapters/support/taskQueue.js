/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
