import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';

import { findPortProblem } from '../../dev/launcher/ports.js';

test('a taken dev port is reported with the setting to change', async (testContext) => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  testContext.after(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  const problem = await findPortProblem({ METRO_PORT: port });

  assert.equal(problem, `Port ${port} is in use. Set METRO_PORT to a free port.`);
});

test('a dev port that is not a number is reported', async () => {
  assert.match(await findPortProblem({ PORT: NaN }), /^Set PORT to a port number/);
});
