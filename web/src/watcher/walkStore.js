import { getClockOffsetMs } from '@quadlight/common/serverClock.js';
import { createSocketClient } from '@quadlight/common/socketClient.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { isWalkOpen } from '@quadlight/common/walks.js';

import { applyWalkFrame } from './walkFrames.js';
import { sendRequest } from '../ui/request.js';
import { getSocketUrl } from '../ui/socketUrl.js';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the walk, open or ended, or null when the server cannot be reached. */
async function fetchWalk(token) {
  try {
    return await sendRequest(`/walks/${token}`);
  } catch (error) {
    if (error.status === 410) {
      return error.body;
    }
    return ['not_found', 'invalid_request'].includes(error.code) ? { state: 'unknown' } : null;
  }
}

/**
 * Follows the walk of `token` until it ends: by socket, and by polling while that is closed. The
 * snapshot is `{walk, isOffline, clockOffsetMs}`, where the offset is the server's clock minus the
 * browser's.
 */
export function createWalkStore(token) {
  const listeners = new Set();
  let snapshot = { walk: null, isOffline: false, clockOffsetMs: 0 };
  let socket = null;
  let isSocketOpen = false;
  let pollTimer = null;
  // `pendingRequest.frames` collects the frames that arrive during a fetch. They are applied again
  // to its response, which may be older.
  let pendingRequest = null;

  function hasEnded() {
    return snapshot.walk !== null && !isWalkOpen(snapshot.walk);
  }

  function updateSnapshot(changes, serverTime) {
    const clock = serverTime && { clockOffsetMs: getClockOffsetMs(serverTime, Date.now()) };
    snapshot = { ...snapshot, ...changes, ...clock };
    if (hasEnded()) {
      socket?.close();
      socket = null;
    }
    listeners.forEach((listener) => listener());
  }

  function handleFrame(frame) {
    pendingRequest?.frames.push(frame);
    updateSnapshot({ walk: applyWalkFrame(snapshot.walk, frame) }, frame.data.serverTime);
  }

  function handleConnectionChange(isConnected) {
    isSocketOpen = isConnected;
    if (!isConnected && !pendingRequest) {
      refreshWalk();
    }
  }

  function openSocket() {
    return createSocketClient({
      url: getSocketUrl({ walkToken: token }),
      WebSocket,
      onFrame: handleFrame,
      onConnectionChange: handleConnectionChange,
      onResync: refreshWalk,
    });
  }

  async function refreshWalk() {
    clearTimeout(pollTimer);
    const request = { frames: [] };
    pendingRequest = request;
    const walk = await fetchWalk(token);
    if (pendingRequest !== request || hasEnded()) {
      return;
    }
    pendingRequest = null;
    if (walk && !isWalkOpen(walk)) {
      updateSnapshot({ walk, isOffline: false });
      return;
    }
    if (walk) {
      socket ??= openSocket();
      const currentWalk = request.frames.reduce(applyWalkFrame, walk);
      updateSnapshot({ walk: currentWalk, isOffline: false }, walk.serverTime);
    } else {
      updateSnapshot({ isOffline: true });
    }
    if (!walk || !isSocketOpen) {
      pollTimer = setTimeout(refreshWalk, POLL_INTERVAL_MS);
    }
  }

  async function postAction(actionName) {
    // The error is ignored, because `refreshWalk` reads the outcome, also after a lost response or
    // another browser's answer.
    await sendRequest(`/walks/${token}/${actionName}`, { method: 'POST' }).catch(() => {});
    await refreshWalk();
  }

  /** `answer` is 'accept' or 'decline'. Resolves to whether the invitation is now answered. */
  async function answerInvitation(answer) {
    await postAction(answer);
    return snapshot.walk.state !== 'invited';
  }

  /** Resolves to whether the server now has `hasWatcherLeft`. */
  async function saveWatcherLeft(hasWatcherLeft) {
    await postAction(hasWatcherLeft ? 'leave' : 'resume');
    return snapshot.walk.hasWatcherLeft === hasWatcherLeft;
  }

  function checkConnection() {
    if (!document.hidden && !hasEnded()) {
      socket?.checkConnection();
      refreshWalk();
    }
  }

  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  document.addEventListener('visibilitychange', checkConnection);
  window.addEventListener('online', checkConnection);
  window.addEventListener('offline', checkConnection);
  refreshWalk();
  return {
    addListener,
    getSnapshot: () => snapshot,
    refreshWalk,
    answerInvitation,
    saveWatcherLeft,
  };
}
