import { DAY_MS, SECOND_MS } from '@quadlight/common/time.js';

import { ApiError } from '../../infrastructure/errors.js';
import { createThreadPool } from '../../infrastructure/threadPool.js';

const threadPool = createThreadPool(new URL('./worker.js', import.meta.url), {
  threadCount: 2,
  maxQueueSize: 100,
  taskTimeoutMs: 20 * SECOND_MS,
  idleTimeoutMs: DAY_MS,
});

function getCharset(contentType) {
  return contentType?.match(/;\s*charset="?([\w.:-]+)/i)?.[1];
}

/** Resolves to the message of a CAP document, with its areas matched to `campuses`, or throws a 400. */
export async function readCapDocument({ bytes, contentType }, campuses) {
  const task = { bytes, charset: getCharset(contentType), campuses };
  const { message, refusal } = await threadPool.runTask('readCapMessage', task);
  if (refusal) {
    throw new ApiError(400, refusal.code, refusal.message);
  }
  return message;
}

/** Resolves to the result of parseFeed. */
export function readFeedDocument({ bytes, contentType, url }) {
  return threadPool.runTask('parseFeed', { bytes, charset: getCharset(contentType), url });
}
