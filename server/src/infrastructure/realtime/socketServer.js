import { WebSocketServer } from 'ws';

import { createFrameReceiver } from './frames.js';
import { createBusyError } from '../errors.js';
import { refuseConnection } from '../http/connections.js';
import { toApiError } from '../http/errorHandler.js';

// A phone that changes networks leaves a dead socket behind each time, for up to a minute.
export const MAX_SOCKETS_PER_OWNER = 20;

const MAX_FRAME_SIZE_BYTES = 16 * 1024;
// Longer than the clients' heartbeat interval, so a healthy client is never pinged.
const LIVENESS_INTERVAL_MS = 22_000;
const GOING_AWAY = 1001;

function ignoreError() {}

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
    // writeFrame depends on this.
    perMessageDeflate: false,
    maxPayload: MAX_FRAME_SIZE_BYTES,
    closeTimeout: 2000,
  });

  function reportPresence(connection) {
    connection
      .onPresenceChange?.()
      .catch((error) => logger.warn({ err: error }, 'Presence update failed'));
  }

  function acceptSocket(connection, socket, tcpSocket) {
    Object.assign(connection, { socket, tcpSocket });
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
      if (hub.getConnections(connection.ownerTopic).size >= MAX_SOCKETS_PER_OWNER) {
        throw createBusyError();
      }
      server.handleUpgrade(request, tcpSocket, head, (socket) =>
        acceptSocket(connection, socket, tcpSocket)
      );
    } catch (error) {
      refuseConnection(tcpSocket, toApiError(error, logger));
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
