import { createSocketClient } from '@quadlight/common/socketClient.js';
import { hashKey } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { createFrameBatcher } from './frameBatcher.js';
import { applyHelpRequests, HELP_QUEUE_QUERY, useHelpQueuePolling } from './useQueue.js';
import { getSocketUrl } from '../../ui/socketUrl.js';
import { STATUS_KEY } from '../api/queryClient.js';
import { refreshQueries } from '../api/refreshQueries.js';
import { useIsSignedIn } from '../session/SessionGate.jsx';

// A district has few consoles, so they need not spread their reconnects over 30 s as phones do.
const MAX_RECONNECT_DELAY_MS = 4000;

const SocketContext = createContext(null);

// Query keys match partially: `[path, {}]` matches every list under `path`, but no `[path, id]`
// record.
function listRecordKeys(path, id) {
  return [
    [path, {}],
    [path, id],
  ];
}

function listStaleKeys({ type, data }) {
  switch (type) {
    case 'directory:changed':
      return [
        [`/${data.resource}`],
        [`/staff/${data.resource}`],
        ['/staff/setup'],
        // A request's `proximity` depends on the campuses and buildings.
        HELP_QUEUE_QUERY.queryKey,
      ];
    case 'alert:new':
      return [
        ['/staff/alerts'],
        ['/staff/incidents'],
        ['/staff/scheduled-alerts'],
        ['/staff/setup'],
      ];
    case 'alert:photoWithdrawn':
      return [['/staff/alerts']];
    case 'scheduledAlert:updated':
      return [['/staff/scheduled-alerts']];
    case 'message:new':
    case 'read':
      return listRecordKeys('/staff/conversations', data.conversationId);
    case 'conversation:updated':
      return listRecordKeys('/staff/conversations', data.id);
    case 'tip:updated':
      return [...listRecordKeys('/staff/tips', data.id), STATUS_KEY];
    case 'walk:state':
      return [['/staff/walks']];
    case 'capDraft:updated':
      return [['/staff/cap-drafts']];
    case 'page:recorded':
      return [['/staff/help-requests'], ['/staff/walks']];
    case 'dutyDevice:updated':
      return [['/staff/duty-devices'], STATUS_KEY];
    case 'testDevice:updated':
      return [['/staff/test-devices']];
    case 'helpRequest:state':
      return data.closedAt
        ? listRecordKeys('/staff/help-requests', data.id)
        : [['/staff/help-requests', data.id]];
    default:
      return [];
  }
}

function selectFrameData(frames, type) {
  return frames.filter((frame) => frame.type === type).map(({ data }) => data);
}

/** Brings the query cache up to date with a batch of socket `frames`. */
function applyFrames(frames) {
  applyHelpRequests(selectFrameData(frames, 'helpRequest:state'));
  const staleKeys = new Map(frames.flatMap(listStaleKeys).map((key) => [hashKey(key), key]));
  staleKeys.forEach((queryKey) => refreshQueries(queryKey));
}

export function SocketProvider({ children }) {
  const [connectionState, setConnectionState] = useState('connecting');
  const [frameListeners] = useState(() => new Set([applyFrames]));
  const clientRef = useRef(null);
  const isSignedIn = useIsSignedIn();
  useHelpQueuePolling(connectionState === 'connected');

  useEffect(() => {
    if (!isSignedIn) {
      return undefined;
    }
    const client = createSocketClient({
      url: getSocketUrl(),
      WebSocket,
      maxReconnectDelayMs: MAX_RECONNECT_DELAY_MS,
      onFrame: createFrameBatcher((frames) =>
        frameListeners.forEach((listener) => listener(frames))
      ),
      onResync: () => refreshQueries(),
      onConnectionChange: (isConnected) => {
        setConnectionState(isConnected ? 'connected' : 'disconnected');
        // WebSocket does not expose a handshake's 401, so this request detects an ended session.
        refreshQueries(STATUS_KEY);
      },
    });
    clientRef.current = client;
    const controller = new AbortController();
    for (const eventName of ['online', 'offline', 'focus']) {
      window.addEventListener(eventName, client.checkConnection, { signal: controller.signal });
    }
    return () => {
      controller.abort();
      client.close();
    };
  }, [frameListeners, isSignedIn]);

  const socket = useMemo(
    () => ({
      connectionState,
      frameListeners,
      sendFrame: (type, data) => clientRef.current?.sendFrame(type, data),
      checkConnection: () => clientRef.current.checkConnection(),
    }),
    [connectionState, frameListeners]
  );
  return <SocketContext value={socket}>{children}</SocketContext>;
}

/** `connectionState` is 'connecting', 'connected' or 'disconnected'. */
export function useSocket() {
  return use(SocketContext);
}

export function useSocketEvent(type, onEvent) {
  const { frameListeners } = useSocket();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const handleFrames = (frames) =>
      selectFrameData(frames, type).forEach((data) => handleEvent(data));
    frameListeners.add(handleFrames);
    return () => frameListeners.delete(handleFrames);
  }, [frameListeners, type]);
}
