import { SECOND_MS } from './time.js';

const RECONNECT_MIN_DELAY_MS = SECOND_MS;
export const RECONNECT_MAX_DELAY_MS = 30 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
export const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns 1 s to `maxDelayMs`. The jitter keeps clients from retrying simultaneously. */
export function getBackoffDelayMs(failureCount, maxDelayMs = RECONNECT_MAX_DELAY_MS) {
  const baseDelayMs = RECONNECT_MIN_DELAY_MS * 2 ** failureCount;
  return Math.min(baseDelayMs, maxDelayMs / 2) * (1 + Math.random());
}

/**
 * Opens a socket to `url` and keeps it open. The phone, the console and the watcher page use it.
 *
 * - `onFrame({type, data})` receives each event.
 * - `onConnectionChange(isConnected)` is called for each opened, lost or failed connection.
 * - `onResync()` asks the caller to refetch, because events may have been missed.
 */
export function createSocketClient(options) {
  const { url, WebSocket, maxReconnectDelayMs, onFrame, onConnectionChange, onResync } = options;
  let socket = null;
  let failureCount = 0;
  // One timer is pending at a time: the reconnect delay, the heartbeat or a response timeout.
  let timer = null;

  function scheduleTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function handleDisconnect() {
    closeSocket();
    scheduleTimer(openSocket, getBackoffDelayMs(failureCount, maxReconnectDelayMs));
    failureCount += 1;
    onConnectionChange(false);
  }

  /** Returns false when the socket is not open. */
  function sendFrame(type, data) {
    const isOpen = socket?.readyState === WebSocket.OPEN;
    if (isOpen) {
      socket.send(JSON.stringify({ type, data }));
    }
    return isOpen;
  }

  // Protocol-level pongs are invisible to JavaScript, so the heartbeat is a JSON frame.
  function sendHeartbeat() {
    sendFrame('ping', {});
    scheduleTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
  }

  function handleOpen() {
    failureCount = 0;
    scheduleTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    onConnectionChange(true);
    onResync();
  }

  function handleMessage(event) {
    scheduleTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    const frame = JSON.parse(event.data);
    if (frame.type === 'resync') {
      onResync();
    } else if (frame.type !== 'pong') {
      onFrame(frame);
    }
  }

  function openSocket() {
    closeSocket();
    socket = new WebSocket(url);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleDisconnect;
    // A close event follows every error event.
    socket.onerror = () => {};
    scheduleTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
  }

  /** Probes an open socket, or reconnects without waiting for the backoff. */
  function checkConnection() {
    if (!socket) {
      openSocket();
    } else if (socket.readyState === WebSocket.OPEN) {
      sendHeartbeat();
    }
  }

  openSocket();
  return { sendFrame, checkConnection, close: closeSocket };
}
