import { MINUTE_MS } from '@quadlight/common/time.js';

import { ApiError } from '../../infrastructure/errors.js';
import { createThreadPool } from '../../infrastructure/threadPool.js';

const STATUSES_BY_REFUSAL_CODE = { too_many_features: 413, unsupported_file: 415 };

const threadPool = createThreadPool(new URL('./worker.js', import.meta.url), {
  threadCount: 1,
  maxQueueSize: 4,
  taskTimeoutMs: MINUTE_MS,
  idleTimeoutMs: MINUTE_MS,
});

/** Runs the function `name` of worker.js on `task`, and throws its refusal as an ApiError. */
export async function runImportTask(name, task) {
  const { refusal, ...result } = await threadPool.runTask(name, task);
  if (refusal) {
    const { code, message, columns } = refusal;
    throw new ApiError(STATUSES_BY_REFUSAL_CODE[code] ?? 400, code, message, { columns });
  }
  return result;
}
