import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { connectCommands } from '../commands.js';

let childProcess;
let callCommand;

function createCommand(name) {
  return (...parameters) => callCommand(name, ...parameters);
}

/** The real server, in a child process of the test file. Each test gets a new demo district. */
export const server = {
  /** Set before each test: `url` is for browsers and `phoneUrl` for the app. */
  url: null,
  phoneUrl: null,
  /** `(false)` takes the server down for the phone, while staff can still use it. */
  setReachable: createCommand('setReachable'),
  /** `(durationMs)` moves the server's clock and runs its periodic tasks. */
  advanceClock: createCommand('advanceClock'),
  /** `(method, path, body?)` resolves with the response body, and rejects on an error status. */
  requestAsStaff: createCommand('requestAsStaff'),
  /** `(fields?)` sends, by default, the emergency "Gas leak in Science" to North Campus. */
  sendAlert: createCommand('sendAlert'),
  /** `(alertId, fields?)` */
  sendFollowUp: createCommand('sendFollowUp'),
  /** `(sql, values?)` resolves with rows whose properties are in camelCase. */
  queryRows: createCommand('queryRows'),
  listPushes: createCommand('listPushes'),
  listMails: createCommand('listMails'),
  /** Replaces the demo district with the dump of a release. */
  async restoreRelease(releaseVersion) {
    await callCommand('stopServer');
    Object.assign(server, await callCommand('startServer', { releaseVersion }));
  },
};

beforeAll(() => {
  childProcess = fork(path.join(__dirname, 'serverWorker.js'), { execArgv: [] });
  callCommand = connectCommands(childProcess);
});

beforeEach(async () => {
  Object.assign(server, await createCommand('startServer')());
});

afterEach(() => createCommand('stopServer')());

afterAll(async () => {
  childProcess.disconnect();
  await once(childProcess, 'exit');
});
