import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { startTestCluster } from '../../support/cluster.js';
import { listTablesContaining } from '../../support/database.js';
import { startForEachTest } from '../../support/hooks.js';
import { postTip } from '../../support/records.js';

const cluster = startForEachTest(startTestCluster);

let server;
let device;
beforeEach(async () => {
  server = await cluster.startProcess();
  device = await server.registerDevice();
});

// xmin changes with any write to the row.
async function getDeviceRow() {
  return (await cluster.pool.query('SELECT xmin::text, * FROM devices')).rows[0];
}

test('an anonymous tip is not linked to a token that was sent with it', async () => {
  await postTip(device, { anonymous: true });

  assert.deepEqual(await listTablesContaining(cluster.pool, device.id), ['public.devices']);
});

test("no table holds an anonymous sender's address", async () => {
  await postTip(server.visitor, { anonymous: true });

  assert.deepEqual(await listTablesContaining(cluster.pool, '127.0.0.1'), []);
});

test('connecting writes nothing to the device row', async () => {
  const expected = await getDeviceRow();

  await device.openSocket();
  await device.get('/tips/mine');

  assert.deepEqual(await getDeviceRow(), expected);
});

test('connections and tips, accepted or refused, write nothing to the log', async () => {
  const startupOutput = server.getOutput();

  await device.openSocket();
  await postTip(server.visitor, { anonymous: true });
  await postTip(server.visitor, { anonymous: true, photo: Buffer.from('not an image') });
  await server.stop();

  assert.equal(server.getOutput(), startupOutput);
});
