import { handleMessageFrame, handleReadFrame, handleTypingFrame } from './chat/frames.js';
import { authenticateDevice } from './devices/authentication.js';
import { publishConsolePresence } from './helpRequests/views.js';
import { ApiError, createUnauthorizedError } from './infrastructure/errors.js';
import { PRESENCE_TOPIC } from './infrastructure/presence/service.js';
import { startSocketServer } from './infrastructure/realtime/socketServer.js';
import {
  getDeviceTopic,
  getSessionTopic,
  getWatcherTopic,
  listDeviceTopics,
  STAFF_TOPIC,
} from './infrastructure/realtime/topics.js';
import { authenticateStaff } from './staff/sessions/service.js';
import { publishWatcherPresence, requireOpenWalk } from './walks/watcherService.js';

// One action on thousands of help requests sends a console all their frames at once.
const STAFF_MAX_BUFFERED_BYTES = 16 * 1024 * 1024;

/** A handler takes `(context, connection, data)` and may resolve to a reply frame. */
export const FRAME_HANDLERS = {
  ping: () => ({ type: 'pong' }),
  'message:send': handleMessageFrame,
  typing: handleTypingFrame,
  read: handleReadFrame,
};

async function connectDevice(context, query) {
  const device = await authenticateDevice(context, query.get('token'), 'upgrade');
  if (device.id !== query.get('deviceId')) {
    throw createUnauthorizedError();
  }
  return { device, ownerTopic: getDeviceTopic(device.id), topics: listDeviceTopics(device) };
}

async function connectWatcher(context, token) {
  const { id } = await requireOpenWalk(context, token);
  return {
    ownerTopic: getWatcherTopic(id),
    topics: [getWatcherTopic(id), PRESENCE_TOPIC],
    presenceTopic: getWatcherTopic(id),
    onPresenceChange: () => publishWatcherPresence(context, id),
  };
}

async function connectStaff(context, headers) {
  const staffUser = await authenticateStaff(context, headers);
  return {
    staffUser,
    topics: [STAFF_TOPIC, getSessionTopic(staffUser.sessionId), PRESENCE_TOPIC],
    maxBufferedBytes: STAFF_MAX_BUFFERED_BYTES,
    presenceTopic: STAFF_TOPIC,
    onPresenceChange: () => publishConsolePresence(context),
  };
}

/**
 * Resolves to the connection that an upgrade request's credentials allow: its `topics`, its owner
 * and an optional `onPresenceChange`, which runs when it opens or closes. A client without an
 * account has an `ownerTopic`, by which its sockets and frames are limited.
 */
function authenticateUpgrade({ context, priorityContext }, { url, headers }) {
  const [path, queryString] = url.split('?');
  if (path !== '/ws') {
    throw new ApiError(404, 'not_found', 'Sockets are served at /ws');
  }
  const query = new URLSearchParams(queryString);
  if (query.has('deviceId')) {
    return connectDevice(context, query);
  }
  if (query.has('walkToken')) {
    return connectWatcher(context, query.get('walkToken'));
  }
  return connectStaff(priorityContext, headers);
}

export function startSockets(httpServer, contexts) {
  return startSocketServer(contexts.priorityContext, httpServer, {
    authenticateUpgrade: (request) => authenticateUpgrade(contexts, request),
    frameHandlers: FRAME_HANDLERS,
  });
}
