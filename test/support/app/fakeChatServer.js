import { nodeRequire } from './nodeRequire.js';

const { once } = nodeRequire('node:events');
const { createServer } = nodeRequire('node:http');
const { WebSocketServer } = nodeRequire('ws');

export const CONVERSATION_ID = 'conversation-1';

const EMPTY_SYNC_RESPONSE = {
  newAlerts: [],
  activeAlertIds: [],
  rollCalls: [],
  checkIns: [],
  tips: [],
  directoryHashes: {},
  device: {},
};

/**
 * Starts a stand-in for the server's chat, with faults that the real one cannot produce on demand.
 * It echoes `message:send`, answers `ping`, and serves the sync and the catch-up fetch. Other
 * requests get a 503.
 */
export async function startFakeChatServer() {
  const httpServer = createServer(handleRequest);
  const socketServer = new WebSocketServer({ server: httpServer });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const chatServer = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    messages: [],
    receivedFrames: [],
    /** False keeps sockets open and handles their frames, but sends them nothing. */
    isSendingFrames: true,
    /** False fails the catch-up fetch. */
    isServingMessages: true,

    broadcastFrame(type, data) {
      if (chatServer.isSendingFrames) {
        socketServer.clients.forEach((socket) => socket.send(JSON.stringify({ type, data })));
      }
    },
    sendStaffReply(body, fields) {
      storeMessage({ id: crypto.randomUUID(), sender: 'staff', body, ...fields });
    },
    setStaffTyping(on) {
      chatServer.broadcastFrame('typing', { conversationId: CONVERSATION_ID, sender: 'staff', on });
    },
    dropConnections() {
      socketServer.clients.forEach((socket) => socket.terminate());
    },
    listFrameData: (type) =>
      chatServer.receivedFrames.filter((frame) => frame.type === type).map(({ data }) => data),
    async stop() {
      const closePromise = once(httpServer.close(), 'close');
      chatServer.dropConnections();
      httpServer.closeAllConnections();
      await closePromise;
    },
  };

  function storeMessage(fields) {
    const { messages } = chatServer;
    if (!messages.some(({ id }) => id === fields.id)) {
      const sentAt = new Date(Date.now() + messages.length).toISOString();
      messages.push({ conversationId: CONVERSATION_ID, sentAt, readAt: null, ...fields });
    }
    const storedMessage = messages.find(({ id }) => id === fields.id);
    chatServer.broadcastFrame('message:new', storedMessage);
  }

  function handleFrame({ type, data }) {
    chatServer.receivedFrames.push({ type, data });
    if (type === 'ping') {
      chatServer.broadcastFrame('pong', {});
    } else if (type === 'message:send') {
      storeMessage({ ...data, sender: 'user' });
    }
  }

  function createSyncResponse() {
    const { messages } = chatServer;
    const chat = {
      id: CONVERSATION_ID,
      lastMessageAt: messages.at(-1)?.sentAt ?? null,
      unreadCount: messages.length,
    };
    return { ...EMPTY_SYNC_RESPONSE, chat };
  }

  function handleRequest(request, response) {
    const { pathname, searchParams } = new URL(request.url, chatServer.url);
    const isCatchUp = request.method === 'GET' && pathname.endsWith('/messages');
    if (isCatchUp && chatServer.isServingMessages) {
      const since = searchParams.get('since') ?? '';
      response.end(JSON.stringify(chatServer.messages.filter(({ sentAt }) => sentAt >= since)));
    } else if (pathname === '/device/sync') {
      response.end(JSON.stringify(createSyncResponse()));
    } else {
      response.writeHead(503).end();
    }
  }

  socketServer.on('connection', (socket) => {
    socket.on('message', (bytes) => handleFrame(JSON.parse(bytes)));
  });
  return chatServer;
}
