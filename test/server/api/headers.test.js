import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startFileServer } from '../../support/hooks.js';

const server = await startFileServer({ environment: { PUBLIC_URL: 'https://safety.example.edu' } });

test('the Content-Security-Policy names the socket origin, as iOS 15 requires', async () => {
  const { headers } = await server.visitor.get('/location');

  assert.match(
    headers.get('content-security-policy'),
    /connect-src 'self' wss:\/\/safety\.example\.edu(;|$)/
  );
});

for (const path of ['/', '/console', '/w/token', '/feeds/cap.atom']) {
  test(`${path} has the Content-Security-Policy`, async () => {
    const { headers } = await server.visitor.get(path);

    assert.match(headers.get('content-security-policy'), /default-src 'self'/);
  });
}

test('a browser may not treat JSON as a document', async () => {
  const { headers } = await server.visitor.get('/alerts');

  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});

test("the sync response's headers take under 400 bytes", async () => {
  const { headers } = await (await server.registerDevice()).get('/device/sync');

  const { length: sizeBytes } = [...headers].map((header) => header.join(': ')).join('\r\n');

  assert.ok(sizeBytes < 400, `sizeBytes is ${sizeBytes}`);
});
