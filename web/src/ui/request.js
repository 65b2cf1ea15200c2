import { SECOND_MS } from '@quadlight/common/time.js';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * A failed request. `body` is the server's error object, from which `code` and `field` come. When no
 * complete response arrived, `status` is 0 and `code` is 'timeout' or 'network'.
 */
export class RequestError extends Error {
  constructor(status, body, options) {
    super(body?.message ?? `Request failed with status ${status}`, options);
    this.name = 'RequestError';
    this.status = status;
    this.code = body?.code ?? null;
    this.field = body?.field ?? null;
    this.body = body;
  }
}

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) {
    return { body };
  }
  return { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

async function fetchJson(path, options, timeoutMs) {
  // Safari 15 has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(path, { ...options, signal: controller.signal });
    // A 204 has no body, and a proxy's error page is not JSON.
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return { response, responseBody: isJson ? await response.json() : null };
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'network';
    throw new RequestError(0, { code, message: error.message }, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

/** Sends `body` (JSON or FormData) and returns the JSON response or null. Throws a RequestError. */
export async function sendRequest(path, options = {}) {
  const { method = 'GET', body, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const { response, responseBody } = await fetchJson(
    path,
    { method, ...encodeBody(body) },
    timeoutMs
  );
  if (!response.ok) {
    throw new RequestError(response.status, responseBody);
  }
  return responseBody;
}
