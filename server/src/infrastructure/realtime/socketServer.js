import { STATUS_CODES } from 'node:http';
import { WebSocketServer } from 'ws';

import { createFrameReceiver } from './frames.js';
import { toApiError } from '../http/errorHandler.js';

const MAX_FRAME_SIZE_BYTES = 16 * 1024;
// Longer than the clients' heartbeat interval, so a healthy client is never pinged.
const LIVENESS_INTERVAL_MS = 22_000;
const GOING_AWAY = 1001;

function ignoreError() {}

function refuseUpgrade(tcpSocket, apiError) {
  const body = JSON.stringify(apiError);
  const head = [
    `HTTP/1.1 ${apiError.status} ${STATUS_CODES[apiError.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  tcpSocket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => tcpSocket.destroy());
}

function markAlive() {
  this.idleIntervalCount = 0;
}

function checkLiveness(socket) {
  socket.idleIntervalCount += 1;
  if (socket.idleIntervalCount === 2) {
    socket.ping();
  } else if (socket.idleIntervalCount > 2) {
    socket.terminate();
  }
}

export function startSocketServer(context, httpServer, { authenticateUpgrade, frameHandlers }) {
  const { hub, logger } = context;
  const receiveFrame = createFrameReceiver(context, frameHandlers);
  const server = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_SIZE_BYTES,
    closeTimeout: 2000,
  });

  function reportPresence(connection) {
    connection
      .onPresenceChange?.()
      .catch((error) => logger.warn({ err: error }, 'Presence update failed'));
  }

  function acceptSocket(socket, connection) {
    connection.socket = socket;
    socket.idleIntervalCount = 0;
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    socket.on('error', ignoreError);
    socket.on('pong', markAlive);
    socket.on('message', (bytes) => {
      socket.idleIntervalCount = 0;
      receiveFrame(connection, bytes);
    });
    socket.on('close', () => {
      hub.removeConnection(connection);
      reportPresence(connection);
    });
    hub.addConnection(connection);
    reportPresence(connection);
  }

  httpServer.on('upgrade', async (request, tcpSocket, head) => {
    tcpSocket.on('error', ignoreError);
    try {
      const connection = await authenticateUpgrade(request);
      server.handleUpgrade(request, tcpSocket, head, (socket) => acceptSocket(socket, connection));
    } catch (error) {
      refuseUpgrade(tcpSocket, toApiError(error, logger));
    }
  });

  const timer = setInterval(() => server.clients.forEach(checkLiveness), LIVENESS_INTERVAL_MS);

  function stopSocketServer() {
    clearInterval(timer);
    server.clients.forEach((socket) => socket.close(GOING_AWAY));
    return new Promise((resolve) => server.close(resolve));
  }

  return { stop: stopSocketServer };
}
