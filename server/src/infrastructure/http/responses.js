import { STALE_SINCE_HEADER } from '@quadlight/common/staleResponses.js';
import { hash } from 'node:crypto';

import { loadWithStaleFallback } from '../staleFallback.js';

/** Answers an idempotent create request: 201 the first time and 200 on a repeat. */
export function sendCreation(reply, { record, isCreated }) {
  return reply.code(isCreated ? 201 : 200).send(record);
}

export function addEtag({ body, type }) {
  return { body, type, etag: `"${hash('sha1', body, 'base64url')}"` };
}

export function serializeWithEtag(value) {
  return addEtag({
    body: Buffer.from(JSON.stringify(value)),
    type: 'application/json; charset=utf-8',
  });
}

export function sendWithEtag(reply, { body, type, etag }) {
  reply.header('etag', etag).header('cache-control', 'no-cache');
  // A compressing proxy prefixes the tag with "W/".
  if (reply.request.headers['if-none-match']?.includes(etag)) {
    return reply.code(304).send();
  }
  return reply.type(type).send(body);
}

/** Sends a result of loadWithStaleFallback whose `value` comes from addEtag. */
export function sendPossiblyStale(reply, { value, staleSince }) {
  // A stale response has no ETag, because a 304 would add its header to the client's stored copy.
  return staleSince
    ? reply.header(STALE_SINCE_HEADER, staleSince.toISOString()).type(value.type).send(value.body)
    : sendWithEtag(reply, value);
}

/**
 * Sends `listRecords()`, which runs once for each URL and version of `resource`. Without the
 * database it sends `listStaleRecords(staleContext)`, or by default the URL's last response.
 */
export async function sendCachedList(context, reply, resource, listRecords, listStaleRecords) {
  const loadResponse = ({ cache }) =>
    cache.loadValue(resource, reply.request.url, () => listRecords().then(serializeWithEtag));
  const loadStaleResponse = listStaleRecords
    ? (staleContext) => listStaleRecords(staleContext).then(serializeWithEtag)
    : loadResponse;
  const result = await loadWithStaleFallback(context, loadResponse, loadStaleResponse);
  return sendPossiblyStale(reply, result);
}
