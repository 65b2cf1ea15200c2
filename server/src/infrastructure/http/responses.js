import { STALE_SINCE_HEADER } from '@quadlight/common/staleResponses.js';
import { hash } from 'node:crypto';

import { loadWithStaleFallback } from '../staleFallback.js';

// The query parameters that a cached list may depend on. Any other is left out of its cache key.
const LIST_PARAMETERS = ['campus', 'limit', 'before', 'beforeId', 'hasFootprints'];

/** Answers an idempotent create request: 201 the first time and 200 on a repeat. */
export function sendCreation(reply, { record, isCreated }) {
  return reply.code(isCreated ? 201 : 200).send(record);
}

export function hashBody(body) {
  return hash('sha1', body, 'base64url');
}

export function addEtag({ body, type }) {
  return { body, type, etag: `"${hashBody(body)}"` };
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
 * Sends `listRecords()`, which runs once for each query and version of `resource`. Without the
 * database it sends `listStaleRecords(staleContext)`, or by default the query's last response.
 */
export async function sendCachedList(context, reply, resource, listRecords, listStaleRecords) {
  const { routeOptions, query, ip } = reply.request;
  const names = LIST_PARAMETERS.filter((name) => name in query);
  const key = `${routeOptions.url} ${JSON.stringify(query, names)}`;
  // A campus shares one address, so a flood of one kind of query must not refuse the other kinds.
  const clientKey = `${ip} ${routeOptions.url} ${names}`;
  const loadResponse = ({ cache }) =>
    cache.loadValue(resource, key, () => listRecords().then(serializeWithEtag), { clientKey });
  const loadStaleResponse = listStaleRecords
    ? (staleContext) => listStaleRecords(staleContext).then(serializeWithEtag)
    : loadResponse;
  const result = await loadWithStaleFallback(context, loadResponse, loadStaleResponse);
  return sendPossiblyStale(reply, result);
}
