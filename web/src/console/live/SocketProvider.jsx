import { createSocketClient } from '@quadlight/common/socketClient.js';
import { createContext, use, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { applyFrame } from './applyFrame.js';
import { getSocketUrl } from '../../ui/socketUrl.js';
import { refreshQueries } from '../api/refreshQueries.js';

const SocketContext = createContext(null);

export function SocketProvider({ children }) {
  const [connectionState, setConnectionState] = useState('connecting');
  const [frameListeners] = useState(() => new Set([applyFrame]));
  const clientRef = useRef(null);

  useEffect(() => {
    const client = createSocketClient({
      url: getSocketUrl(),
      WebSocket,
      onFrame: (frame) => frameListeners.forEach((listener) => listener(frame)),
      onResync: () => refreshQueries(),
      onConnectionChange: (isConnected) => {
        setConnectionState(isConnected ? 'connected' : 'disconnected');
        // A browser hides why a socket was refused, so a request finds out if the session ended.
        refreshQueries(['/staff/status']);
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
  }, [frameListeners]);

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
    const handleFrame = (frame) => frame.type === type && handleEvent(frame.data);
    frameListeners.add(handleFrame);
    return () => frameListeners.delete(handleFrame);
  }, [frameListeners, type]);
}
