// Runs the real server outside Jest's sandbox. server.js sends it `{id, name, parameters}` messages.
import { readFile } from 'node:fs/promises';

import { queryRows } from '../../../server/src/infrastructure/database/rows.js';
import { serveCommands } from '../commands.js';
import { listTablesContaining } from '../database.js';
import { enrollDutyDevice } from '../paging.js';
import { postAlert, postAlertPhoto, postFollowUp } from '../records.js';
import { startTestServer } from '../server.js';
import { startTcpProxy } from '../tcpProxy.js';
import { reuseThreadPool } from '../threadPools.js';

const PHOTO_URL = new URL('../../../assets/icon.png', import.meta.url);

let server;
// The phone connects through this proxy, so that the server can go down and return on one port.
let proxy;

async function readSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 400) {
    throw new Error(`Staff request failed with status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

const COMMANDS = {
  async startServer(options) {
    server = await startTestServer({ ...options, services: { createThreadPool: reuseThreadPool } });
    proxy = await startTcpProxy(server.url);
    return {
      url: server.url,
      phoneUrl: new URL(proxy.url).origin,
      dispatcherHeaders: server.dispatcher.headers,
    };
  },
  async stopServer() {
    await proxy.stop();
    await server.stop();
  },
  setReachable: (isReachable) =>
    isReachable ? proxy.restoreConnections() : proxy.cutConnections(),
  cutDatabase: () => server.databaseProxy.cutConnections(),
  advanceClock: (durationMs) => server.advanceClock(durationMs),
  requestAsStaff: (...parameters) => readSuccessBody(server.admin.sendRequest(...parameters)),
  sendAlert: (fields) => readSuccessBody(postAlert(server.dispatcher, fields)),
  sendFollowUp: (...parameters) => readSuccessBody(postFollowUp(server.dispatcher, ...parameters)),
  uploadAlertPhoto: async () =>
    readSuccessBody(postAlertPhoto(server.dispatcher, await readFile(PHOTO_URL))),
  enrollDutyDevice: async (label) => (await enrollDutyDevice(server, label)).id,
  queryRows: (sql, values) => queryRows(server.pool, sql, values),
  listTablesContaining: (text) => listTablesContaining(server.pool, text),
  listPushes: () => server.push.sentAlerts,
  listMails: () => server.mails,
};

serveCommands(COMMANDS);
