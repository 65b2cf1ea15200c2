import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { test } from 'node:test';

import { createApp } from '../../../server/src/infrastructure/http/createApp.js';
import { limitUnfinishedUploads } from '../../../server/src/infrastructure/limits/uploadLimit.js';
import { startTestServer } from '../../support/server.js';

/** Sends a JSON body of `sizeBytes`, except for its last byte. */
function startUpload(url, sizeBytes) {
  const headers = { 'content-type': 'application/json', 'content-length': sizeBytes };
  const request = createRequest(url, { method: 'POST', headers, agent: false });
  request.on('error', () => {});
  request.write(' '.repeat(sizeBytes - 1));
  return {
    status: once(request, 'response').then(([response]) => response.resume().statusCode),
    finishUpload: () => request.end('1'),
  };
}

test('past the memory limit a large stalled upload is refused, and a small one finishes', async (context) => {
  const app = createApp({ logLevel: 'silent', publicUrl: 'http://localhost' });
  context.after(() => app.close());
  limitUnfinishedUploads(app, 500_000);
  app.post('/', () => ({}));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const smallUpload = startUpload(url, 100_000);

  const largeStatus = await startUpload(url, 900_000).status;
  smallUpload.finishUpload();

  assert.deepEqual([largeStatus, await smallUpload.status], [429, 200]);
});

test('a stalled upload does not keep the server from stopping', async () => {
  const server = await startTestServer();
  const disconnection = assert.rejects(startUpload(`${server.url}/device`, 100).status, {
    code: 'ECONNRESET',
  });
  // The server has read the upload's headers by the time that it answers a later request.
  await server.visitor.get('/readyz');

  await server.stop({ drainTimeoutMs: 10 });

  await disconnection;
});
