import { nodeRequire } from './nodeRequire.js';

// Node's module cache outlives a test file, so all the files of a Jest worker share one process.
const { callCommand } = nodeRequire('./serverConnection.js');

function createCommand(name) {
  return (...parameters) => callCommand(name, ...parameters);
}

/** The real server, in a child process. Each test gets a new demo district. */
export const server = {
  /** Set before each test: `url` is for browsers and `phoneUrl` for the app. */
  url: null,
  phoneUrl: null,
  /** The request headers of a signed-in dispatcher. */
  dispatcherHeaders: null,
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
  /** Resolves with the `{id}` of a new photo for an alert. */
  uploadAlertPhoto: createCommand('uploadAlertPhoto'),
  /** `(label)` resolves with the id of a new duty device whose push token is `label`. */
  enrollDutyDevice: createCommand('enrollDutyDevice'),
  /** `(sql, values?)` resolves with rows whose properties are in camelCase. */
  queryRows: createCommand('queryRows'),
  listTablesContaining: createCommand('listTablesContaining'),
  listPushes: createCommand('listPushes'),
  listMails: createCommand('listMails'),
  /** Takes the database down, after `restart({hasDatabaseProxy: true})`. */
  cutDatabase: createCommand('cutDatabase'),
  /** Replaces the server with a new one that has the `options` of startTestServer. */
  async restart(options) {
    await callCommand('stopServer');
    Object.assign(server, await callCommand('startServer', options));
  },
  /** Replaces the demo district with the dump of a release. */
  restoreRelease: (releaseVersion) => server.restart({ releaseVersion }),
};

beforeEach(async () => {
  Object.assign(server, await callCommand('startServer'));
});

afterEach(() => callCommand('stopServer'));
