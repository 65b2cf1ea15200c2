import { openTestSocket } from './socket.js';

async function readBody(response) {
  const contentType = response.headers.get('content-type') ?? '';
  if (contentType.startsWith('image/')) {
    return Buffer.from(await response.arrayBuffer());
  }
  return contentType.includes('json') ? response.json() : response.text();
}

/**
 * Creates a client whose requests resolve to `{status, headers, body}`. A plain object is sent as
 * JSON, and any other body as it is.
 */
export function createApiClient(serverUrl, { headers = {}, socketQuery = '' } = {}) {
  async function sendRequest(method, path, body, extraHeaders) {
    const isJson = body?.constructor === Object;
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...headers,
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  return {
    headers,
    sendRequest,
    get: (path, extraHeaders) => sendRequest('GET', path, undefined, extraHeaders),
    post: (...parameters) => sendRequest('POST', ...parameters),
    put: (...parameters) => sendRequest('PUT', ...parameters),
    patch: (...parameters) => sendRequest('PATCH', ...parameters),
    delete: (path) => sendRequest('DELETE', path),
    openSocket: (query = socketQuery) => openTestSocket(`${serverUrl}/ws?${query}`, headers),
    /** Returns a client with the same credentials for another server process. */
    switchServer: (otherUrl) => createApiClient(otherUrl, { headers, socketQuery }),
  };
}

/** Resolves to the new device's client, with its `id` and `token`. */
export async function registerDevice(serverUrl, { campusId = 'north', ...changes } = {}) {
  const { body } = await createApiClient(serverUrl).post('/device', { campusId, role: 'student' });
  const client = createApiClient(serverUrl, {
    headers: { authorization: `Bearer ${body.token}` },
    socketQuery: `deviceId=${body.id}&token=${body.token}`,
  });
  if (Object.keys(changes).length > 0) {
    await client.patch('/device', changes);
  }
  return { ...client, ...body };
}
