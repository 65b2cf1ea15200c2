import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const POSTGRES_PORT = 5432;

/** Starts a loopback proxy to `targetUrl` whose connections a test can cut or drop. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  const droppedSockets = new WeakSet();
  let isCut = false;

  function forwardBytes(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      if (!droppedSockets.has(source)) {
        destination.destroy();
      }
    });
  }

  const listener = createServer({ noDelay: true }, (client) => {
    if (isCut) {
      client.destroy();
      return;
    }
    const upstream = connect({ host: hostname, port: port || POSTGRES_PORT, noDelay: true });
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function cutConnections() {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  }

  /** Silences the open connections without closing them, as a firewall does. New ones still work. */
  function dropConnections() {
    for (const socket of sockets) {
      droppedSockets.add(socket);
      socket.unpipe();
    }
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${listener.address().port}` }).href,
    cutConnections,
    dropConnections,
    restoreConnections: () => (isCut = false),
    stop() {
      cutConnections();
      return new Promise((resolve) => listener.close(resolve));
    },
  };
}
