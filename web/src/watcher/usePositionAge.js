import { getElapsedMs } from '@quadlight/common/time.js';
import { WATCHER_PROMPT_DELAY_MS } from '@quadlight/common/walks.js';
import { useEffect } from 'react';

import { useCurrentTime } from './useCurrentTime.js';

/**
 * Returns the age of an active walk's position on the server's clock. An old position `isStale`, but
 * this page may be the one that missed updates, so `hasStoppedReporting` waits until the server
 * confirms the gap.
 */
export function usePositionAge({ walk, isOffline, clockOffsetMs, onRefresh }) {
  const updatedAt = walk.lastPointAt ?? walk.startedAt;
  const confirmedAgeMs = getElapsedMs(updatedAt, walk.serverTime);
  const estimatedAgeMs = getElapsedMs(updatedAt, useCurrentTime() + clockOffsetMs);
  const ageMs = Math.max(0, confirmedAgeMs, estimatedAgeMs);
  const isStale = ageMs >= WATCHER_PROMPT_DELAY_MS;
  const hasStoppedReporting = confirmedAgeMs >= WATCHER_PROMPT_DELAY_MS;

  useEffect(() => {
    if (isStale && !hasStoppedReporting) {
      onRefresh();
    }
  }, [isStale, hasStoppedReporting, onRefresh]);

  // Offline, the page cannot know that a confirmed gap goes on.
  const knownAgeMs = isOffline && hasStoppedReporting ? confirmedAgeMs : ageMs;
  return { ageMs: knownAgeMs, isStale, hasStoppedReporting };
}
