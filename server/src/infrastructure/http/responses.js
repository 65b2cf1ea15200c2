import { hash } from 'node:crypto';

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

/** Sends `listRecords()`, which runs once for each URL and version of `resource`. */
export async function sendCachedList({ cache }, reply, resource, listRecords) {
  const response = await cache.loadValue(resource, reply.request.url, async () =>
    serializeWithEtag(await listRecords())
  );
  return sendWithEtag(reply, response);
}
