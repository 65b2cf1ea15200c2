/** Returns `sendRequest(method, path, body?)`, which resolves to the response's JSON or rejects. */
export function createClient(serverUrl, headers = {}) {
  return async (method, path, body) => {
    const response = await fetchResponse(`${serverUrl}${path}`, { method, headers, body });
    return response.status === 204 ? null : response.json();
  };
}

async function fetchResponse(url, { method, headers, body }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: { ...headers, ...(isJson && { 'content-type': 'application/json' }) },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) {
    const error = new Error(
      `${method} ${url} returned ${response.status}: ${await response.text()}`
    );
    throw Object.assign(error, { status: response.status });
  }
  return response;
}

export async function createStaffClient(serverUrl, login) {
  const response = await fetchResponse(`${serverUrl}/staff/session`, {
    method: 'POST',
    body: login,
  });
  const cookies = response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]);
  return createClient(serverUrl, { cookie: cookies.join('; ') });
}
