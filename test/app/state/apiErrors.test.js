import { createApiClient } from '../../../src/api/client.js';
import { isRetryableError, toApiError } from '../../../src/api/errors.js';

test.each([
  ['no response', undefined, true],
  ['a 500', { status: 500, data: { code: 'internal' } }, true],
  ["a proxy's 502 page", { status: 502, data: '<html>' }, true],
  ["a captive portal's 401 page", { status: 401, data: '<html>' }, true],
  ['a 429', { status: 429, data: { code: 'rate_limit' } }, true],
  ['a 400', { status: 400, data: { code: 'invalid_request' } }, false],
  ['a 410', { status: 410, data: { code: 'walk_ended' } }, false],
  ["a proxy's 413 page", { status: 413, data: '<html>' }, false],
])('whether %s is retried', (description, response, expected) => {
  expect(isRetryableError(toApiError({ response }))).toBe(expected);
});

test("a captive portal's 200 page is not taken for data", async () => {
  const httpClient = { request: async () => ({ status: 200, data: '<html>Sign in to Wi-Fi' }) };

  const response = createApiClient({ httpClient }).request({ url: '/contacts' });

  await expect(response).rejects.toMatchObject({ code: 'unavailable' });
});
