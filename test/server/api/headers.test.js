import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestServer } from '../../support/server.js';

test('the Content-Security-Policy names the socket origin, as iOS 15 requires', async (testContext) => {
  const server = await startTestServer({
    environment: { PUBLIC_URL: 'https://safety.example.edu' },
  });
  testContext.after(() => server.stop());

  const { headers } = await fetch(`${server.url}/location`);

  assert.match(
    headers.get('content-security-policy'),
    /connect-src 'self' wss:\/\/safety\.example\.edu(;|$)/
  );
});
