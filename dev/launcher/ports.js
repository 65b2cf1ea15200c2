import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

async function isListening(port, host = 'localhost') {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitForPort(port, host) {
  while (!(await isListening(port, host))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** `portsByName` maps setting names to ports. Resolves to the first problem's message, or null. */
export async function findPortProblem(portsByName) {
  const checkedPorts = new Set();
  for (const [name, port] of Object.entries(portsByName)) {
    if (!Number.isInteger(port) || port < 1 || port > 65_535) {
      return `Set ${name} to a port number from 1 to 65535.`;
    }
    if (checkedPorts.has(port) || (await isListening(port))) {
      return `Port ${port} is in use. Set ${name} to a free port.`;
    }
    checkedPorts.add(port);
  }
  return null;
}
