import { getClockOffsetMs } from '@quadlight/common/serverClock.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { sendRequest } from '../ui/request.js';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

const END_REASONS_BY_CODE = {
  link_expired: 'ended',
  not_found: 'unknown',
  invalid_request: 'unknown',
};

/** Returns the state for a `view` whose `points` are the part of the trail after `earlierPoints`. */
function createLoadedState(view, earlierPoints = []) {
  return {
    request: { ...view, points: [...earlierPoints, ...view.points] },
    clockOffsetMs: getClockOffsetMs(view.serverTime, Date.now()),
    isOffline: false,
  };
}

async function fetchNextState(token, state) {
  const knownPoints = state.request?.points ?? [];
  const since = knownPoints[knownPoints.length - 1]?.positionAt;
  const path = since ? `/responders/${token}?since=${since}` : `/responders/${token}`;
  try {
    const view = await sendRequest(path, { timeoutMs: REQUEST_TIMEOUT_MS });
    return createLoadedState(
      view,
      knownPoints.filter(({ positionAt }) => positionAt < since)
    );
  } catch (error) {
    const endReason = END_REASONS_BY_CODE[error.code];
    return endReason ? { endReason } : { ...state, isOffline: true };
  }
}

/**
 * Polls the help request of `token`. Returns `{request, clockOffsetMs, isOffline}` and the actions.
 * Once the link no longer works, `endReason` is 'ended' or 'unknown', and `request` is discarded.
 */
export function useResponderLink(token) {
  const [state, setState] = useState({});
  // Counts the started polls and the saved statuses. A poll that either has followed is outdated.
  const versionRef = useRef(0);

  async function refreshLink() {
    versionRef.current += 1;
    const version = versionRef.current;
    const nextState = await fetchNextState(token, state);
    if (version === versionRef.current) {
      setState(nextState);
    }
  }

  async function saveStatus(status) {
    const options = { method: 'PUT', body: { status }, timeoutMs: REQUEST_TIMEOUT_MS };
    const view = await sendRequest(`/responders/${token}/status`, options);
    versionRef.current += 1;
    setState(createLoadedState(view));
  }

  const pollLink = useEffectEvent(refreshLink);
  useEffect(() => {
    if (state.endReason) {
      return undefined;
    }
    const isFirstPoll = !state.request && !state.isOffline;
    const timer = setTimeout(() => pollLink(), isFirstPoll ? 0 : POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return { ...state, refreshLink, saveStatus };
}
