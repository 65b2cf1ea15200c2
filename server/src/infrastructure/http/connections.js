import { STATUS_CODES } from 'node:http';

import { ConfigError } from '../config.js';

// Every phone reconnects at once after an outage. The kernel caps this at net.core.somaxconn.
const LISTEN_BACKLOG = 65_535;

export function listenOnPort(app, host, port, settingName) {
  return app.listen({ host, port, backlog: LISTEN_BACKLOG }).catch((error) => {
    throw error.code === 'EADDRINUSE'
      ? new ConfigError(`Port ${port} is in use: set ${settingName} to a free port.`)
      : error;
  });
}

/** Answers a request that no route can answer, such as a socket upgrade, and closes its connection. */
export function refuseConnection(tcpSocket, apiError) {
  const body = JSON.stringify(apiError);
  const head = [
    `HTTP/1.1 ${apiError.status} ${STATUS_CODES[apiError.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  tcpSocket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => tcpSocket.destroy());
}
