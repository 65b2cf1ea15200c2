import { MINUTE_MS } from '@quadlight/common/time.js';
import { Piscina } from 'piscina';

import { ApiError } from '../errors.js';

const MAX_QUEUE_SIZE = 4;
const TASK_TIMEOUT_MS = MINUTE_MS;
const STATUSES_BY_REFUSAL_CODE = { too_many_features: 413, unsupported_file: 415 };

// The thread starts on demand, and an idle one does not keep the process alive.
const workerPool = new Piscina({
  filename: new URL('./worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: MINUTE_MS,
});

/** Runs the function `name` of worker.js on `task`, and throws its refusal as an ApiError. */
export async function runImportTask(name, task) {
  if (workerPool.queueSize >= MAX_QUEUE_SIZE) {
    throw new ApiError(503, 'unavailable', 'The map import queue is full; retry the request');
  }
  const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
  const { refusal, ...result } = await workerPool.run(task, { name, signal }).catch((error) => {
    const message = 'The file took too long to read. Split it, or export only the campus.';
    throw signal.aborted ? new ApiError(413, 'too_large', message) : error;
  });
  if (refusal) {
    const { code, message, columns } = refusal;
    throw new ApiError(STATUSES_BY_REFUSAL_CODE[code] ?? 400, code, message, { columns });
  }
  return result;
}
