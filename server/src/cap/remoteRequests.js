// HTTP requests to the feed and webhook URLs that an admin entered.
import { removeAccents } from '@quadlight/common/text.js';
import { SECOND_MS } from '@quadlight/common/time.js';

import { loadPublisher } from './feed/service.js';
import { DOCUMENT_MAX_SIZE_BYTES } from './limits.js';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_REDIRECT_COUNT = 3;
// The other redirects turn a POST into a GET, which would report a document as delivered.
const REDIRECT_STATUSES_BY_METHOD = { GET: [301, 302, 303, 307, 308], POST: [307, 308] };

const MESSAGES_BY_ERROR_CODE = [
  [/ENOTFOUND|EAI_AGAIN/, 'Its host name was not found.'],
  [/ECONNREFUSED/, 'It refused the connection.'],
  [/CERT|SSL|TLS|SIGNATURE/, 'Its HTTPS certificate could not be verified.'],
];

/** A failed request. Staff read `message`, which never quotes the response. */
export class RemoteError extends Error {
  constructor(message, { status, isTooLarge = false } = {}) {
    super(message);
    this.status = status;
    this.isTooLarge = isTooLarge;
  }
}

function describeFetchError(error) {
  if (error.name === 'TimeoutError') {
    return 'It did not answer in time.';
  }
  const match = MESSAGES_BY_ERROR_CODE.find(([pattern]) => pattern.test(error.cause?.code));
  return match?.[1] ?? 'The connection failed.';
}

export function isSameOrigin(firstUrl, secondUrl) {
  return new URL(firstUrl).origin === new URL(secondUrl).origin;
}

async function fetchWithinOrigin(url, options, redirectCount = 0) {
  const response = await fetch(url, { ...options, redirect: 'manual' });
  const location = response.headers.get('location');
  if (!location || !REDIRECT_STATUSES_BY_METHOD[options.method].includes(response.status)) {
    return response;
  }
  await response.body?.cancel();
  const nextUrl = new URL(location, url);
  if (!isSameOrigin(nextUrl, url)) {
    throw new RemoteError('It redirects to another site. Enter the final address instead.');
  }
  if (redirectCount === MAX_REDIRECT_COUNT) {
    throw new RemoteError('It redirects too many times.');
  }
  return fetchWithinOrigin(nextUrl, options, redirectCount + 1);
}

/** Counts the decompressed bytes as they arrive, since Content-Length can be absent or smaller. */
async function readLimitedBody(response) {
  const chunks = [];
  let sizeBytes = 0;
  for await (const chunk of response.body ?? []) {
    sizeBytes += chunk.length;
    if (sizeBytes > DOCUMENT_MAX_SIZE_BYTES) {
      throw new RemoteError('Its answer is larger than 5 MB.', { isTooLarge: true });
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Resolves to `{status, headers, url, contentType, bytes}` for a 2xx, or for a 304 to a GET, and
 * otherwise throws a RemoteError. The response to a POST is not read.
 */
export async function sendRemoteRequest(url, options) {
  const { method = 'GET', headers, body, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetchWithinOrigin(url, { method, headers, body, signal });
    const { status, ok } = response;
    const isBodyNeeded = ok && method === 'GET';
    const bytes = await (isBodyNeeded ? readLimitedBody(response) : response.body?.cancel());
    if (!ok && !(status === 304 && method === 'GET')) {
      throw new RemoteError(`It answered with HTTP status ${status}.`, { status });
    }
    const contentType = response.headers.get('content-type');
    return { status, headers: response.headers, url: response.url, contentType, bytes };
  } catch (error) {
    throw error instanceof RemoteError ? error : new RemoteError(describeFetchError(error));
  }
}

/** Names the district, as the US National Weather Service requires. A header must be ASCII. */
export async function loadUserAgent(context) {
  const { name, url } = await loadPublisher(context);
  return removeAccents(`Quadlight (${name}; ${url})`).replace(/[^ -~]/g, '');
}
