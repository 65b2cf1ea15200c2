import { isDeepStrictEqual } from 'node:util';

import { insertWalkEvent, listMonitoredWalks, lockWalk, updateWalk } from './queries.js';
import { applyClock, getChangePush, listChangeEvents } from './rules.js';
import { publishWalk } from './views.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { pickFields } from '../infrastructure/database/rows.js';
import { requireRecord } from '../infrastructure/errors.js';

function listChangedFields(storedWalk, walk) {
  return Object.keys(walk).filter((field) => !isDeepStrictEqual(walk[field], storedWalk[field]));
}

/**
 * Locks a walk, so that simultaneous changes run in turn. Check and change `walk`, which has the
 * flags and expiry that are due at `now`. `storedWalk` is the unchanged row, for saveWalk.
 */
export async function lockCurrentWalk(client, clock, id) {
  const storedWalk = requireRecord(await lockWalk(client, id), 'Walk');
  const now = clock.getCurrentTime();
  return { storedWalk, walk: applyClock(storedWalk, now), now };
}

/**
 * Recomputes the flags of `changedWalk`, then stores and publishes what differs from `storedWalk`,
 * with its timeline events and its push.
 */
export async function saveWalk(client, storedWalk, changedWalk, now) {
  const currentWalk = applyClock(changedWalk, now);
  const hasLeftQueue = storedWalk.flaggedAt && !currentWalk.flaggedAt;
  const walk = hasLeftQueue ? { ...currentWalk, flagClosedAt: now } : currentWalk;
  const changedFields = listChangedFields(storedWalk, walk);
  const pendingPush = getChangePush(storedWalk, walk) ?? storedWalk.pendingPush;
  await updateWalk(client, walk.id, { ...pickFields(walk, changedFields), pendingPush });
  for (const event of listChangeEvents(storedWalk, walk)) {
    await insertWalkEvent(client, { ...event, walkId: walk.id, createdAt: now });
  }
  // The watcher already gets `lastPointAt` in the walk:point frame.
  if (changedFields.some((field) => field !== 'lastPointAt')) {
    await publishWalk(client, walk.id);
  }
  return walk;
}

/** Stores and publishes the flags and expiries that have become due. */
export async function reviewWalks({ pool, clock }) {
  const reviewTime = clock.getCurrentTime();
  const dueWalks = (await listMonitoredWalks(pool)).filter(
    (walk) => listChangedFields(walk, applyClock(walk, reviewTime)).length > 0
  );
  for (const { id } of dueWalks) {
    await runTransaction(pool, async (client) => {
      const { storedWalk, walk, now } = await lockCurrentWalk(client, clock, id);
      await saveWalk(client, storedWalk, walk, now);
    });
  }
}
