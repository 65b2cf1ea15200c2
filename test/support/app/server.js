import { fork } from 'node:child_process';
import path from 'node:path';

const pendingCalls = new Map();
let childProcess;
let callCount = 0;

function createCommand(name) {
  return (...parameters) =>
    new Promise((resolve, reject) => {
      callCount += 1;
      pendingCalls.set(callCount, { resolve, reject });
      childProcess.send({ id: callCount, name, parameters });
    });
}

function settleCall({ id, result, errorMessage }) {
  const { resolve, reject } = pendingCalls.get(id);
  pendingCalls.delete(id);
  if (errorMessage) {
    reject(new Error(errorMessage));
  } else {
    resolve(result);
  }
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
};

beforeAll(() => {
  childProcess = fork(path.join(__dirname, 'serverWorker.js'), { execArgv: [] });
  childProcess.on('message', settleCall);
  childProcess.on('exit', (exitCode) => {
    const errorMessage = `The server process exited with code ${exitCode}`;
    [...pendingCalls.keys()].forEach((id) => settleCall({ id, errorMessage }));
  });
});

beforeEach(async () => {
  Object.assign(server, await createCommand('startServer')());
});

afterEach(() => createCommand('stopServer')());

afterAll(() => childProcess.disconnect());
