import { fork } from 'node:child_process';

import { connectCommands } from '../commands.js';

let connection;

function startServerWorker() {
  const child = fork(new URL('serverWorker.js', import.meta.url), { execArgv: [] });
  const callChildCommand = connectCommands(child);
  // The child must not keep this process alive. It exits when its channel closes.
  child.unref();
  child.channel.unref();
  return { child, callChildCommand };
}

/** Calls the command `name` of serverWorker.js, which is started on first use and after a crash. */
export function callCommand(name, ...parameters) {
  if (!connection?.child.connected) {
    connection = startServerWorker();
  }
  return connection.callChildCommand(name, ...parameters);
}
