import { MINUTE_MS } from '@quadlight/common/time.js';
import { Readable } from 'node:stream';

const IDLE_TIMEOUT_MS = MINUTE_MS;

async function* serializeList(items) {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield separator + JSON.stringify(item);
    separator = ',';
  }
  yield ']';
}

async function* serializeObject(object) {
  let separator = '';
  yield '{';
  for (const [key, value] of Object.entries(object)) {
    yield `${separator}${JSON.stringify(key)}:`;
    yield* value?.[Symbol.asyncIterator] ? serializeList(value) : [JSON.stringify(value ?? null)];
    separator = ',';
  }
  yield '}';
}

/** Sends `object`. A field that is an async iterable becomes a list, loaded as the client reads it. */
export function sendJsonStream(reply, object) {
  reply.raw.setTimeout(IDLE_TIMEOUT_MS, () => reply.raw.destroy());
  return reply
    .type('application/json; charset=utf-8')
    .send(Readable.from(serializeObject(object), { objectMode: false }));
}
