import { Sender } from 'ws';

const DEFAULT_MAX_BUFFERED_BYTES = 1024 * 1024;
const POLICY_VIOLATION = 1008;
const TEXT_OPCODE = 1;

/** Returns a whole WebSocket frame, so that a broadcast encodes it once for all its sockets. */
export function serializeFrame({ type, data = {} }) {
  const payload = Buffer.from(JSON.stringify({ type, data }));
  return Buffer.concat(Sender.frame(payload, { fin: true, opcode: TEXT_OPCODE }));
}

/**
 * Bypasses `socket.send`, which would encode the frame again. With `perMessageDeflate: false`, ws
 * writes its own frames to `tcpSocket` synchronously, so the two cannot interleave.
 */
export function writeFrame(connection, serializedFrame) {
  const { socket, tcpSocket, maxBufferedBytes = DEFAULT_MAX_BUFFERED_BYTES } = connection;
  // A peer that has stopped reading would otherwise be buffered without limit.
  if (tcpSocket.writableLength > maxBufferedBytes) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    tcpSocket.write(serializedFrame);
  }
}

/** Indexes this process's connections, each `{socket, tcpSocket, topics}` and its owner, by topic. */
export function createHub() {
  const connectionsByTopic = new Map();
  let frameNumber = 0;

  function addConnection(connection) {
    for (const topic of connection.topics) {
      connectionsByTopic.set(topic, getConnections(topic).add(connection));
    }
  }

  function removeConnection(connection) {
    for (const topic of connection.topics) {
      const connections = getConnections(topic);
      connections.delete(connection);
      if (connections.size === 0) {
        connectionsByTopic.delete(topic);
      }
    }
  }

  function getConnections(topic) {
    return connectionsByTopic.get(topic) ?? new Set();
  }

  /** Sends `frame` once to each connection that subscribes to any of `topics`. */
  function sendFrame(topics, frame) {
    const serializedFrame = serializeFrame(frame);
    frameNumber += 1;
    for (const topic of topics) {
      for (const connection of getConnections(topic)) {
        if (connection.lastFrameNumber !== frameNumber) {
          connection.lastFrameNumber = frameNumber;
          writeFrame(connection, serializedFrame);
        }
      }
    }
  }

  /** Sends each topic its own view of a record. A topic without connections creates no view. */
  function sendViews(type, viewFactoriesByTopic) {
    return Promise.all(
      Object.entries(viewFactoriesByTopic)
        .filter(([topic]) => connectionsByTopic.has(topic))
        .map(async ([topic, createView]) => sendFrame([topic], { type, data: await createView() }))
    );
  }

  /** Subscribes the connections of `topic` to `newTopics` instead of their current ones. */
  function replaceTopics(topic, newTopics) {
    for (const connection of [...getConnections(topic)]) {
      removeConnection(connection);
      connection.topics = newTopics;
      addConnection(connection);
    }
  }

  function closeConnections(topic) {
    for (const connection of [...getConnections(topic)]) {
      removeConnection(connection);
      connection.socket.close(POLICY_VIOLATION, 'Access ended');
    }
  }

  return {
    addConnection,
    removeConnection,
    getConnections,
    sendFrame,
    sendViews,
    replaceTopics,
    closeConnections,
  };
}
