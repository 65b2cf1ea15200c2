import { addDuration } from '@quadlight/common/time.js';
import {
  ARRIVAL_RADIUS_M,
  getDestination,
  getWalkDueTime,
  isArrivalFix,
  isWalkOpen,
  WALK_EXTENSION_MS,
} from '@quadlight/common/walks.js';
import { max as getLatestTime } from 'date-fns/max';

import { findWalk, insertWalk, listDeviceWalks, lockUnendedWalk } from './queries.js';
import { applyClock, applyEvent, createWalkStateError } from './rules.js';
import { changeWalk, publishWalk, saveWalk } from './service.js';
import { toEndedView, toWalkerView } from './views.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { lockKey } from '../infrastructure/database/rows.js';
import { ApiError, requireDeviceRecord, requireRecord } from '../infrastructure/errors.js';
import { publishDisconnect, publishFrame } from '../infrastructure/realtime/events.js';
import { getWatcherTopic } from '../infrastructure/realtime/topics.js';
import { createToken } from '../infrastructure/tokens.js';

async function requireNoOpenWalk(client, deviceId, now) {
  const storedWalk = await lockUnendedWalk(client, deviceId);
  if (!storedWalk) {
    return;
  }
  const walk = applyClock(storedWalk, now);
  if (isWalkOpen(walk)) {
    throw new ApiError(409, 'walk_already_open', `Walk ${walk.id} is still ${walk.state}`);
  }
  await saveWalk(client, storedWalk, walk);
}

export async function createWalk(context, device, fields) {
  const { walk, isCreated } = await runTransaction(context.pool, async (client) => {
    await lockKey(client, `walks:${device.id}`);
    const now = context.clock.getCurrentTime();
    const existingWalk = await findWalk(client, fields.id);
    if (existingWalk) {
      requireDeviceRecord(existingWalk, device.id, 'Walk');
      return { walk: applyClock(existingWalk, now), isCreated: false };
    }
    await requireNoOpenWalk(client, device.id, now);
    const newWalk = await insertWalk(client, {
      ...fields,
      deviceId: device.id,
      campusId: device.campusId,
      token: createToken(),
      createdAt: now,
    });
    await publishWalk(client, fields.id);
    return { walk: requireRecord(newWalk, 'Walk'), isCreated: true };
  });
  return { record: await toWalkerView(context, walk), isCreated };
}

export async function changeOwnWalk(context, device, id, getNextWalk) {
  const nextWalk = await changeWalk(context, id, (walk, transaction) =>
    getNextWalk(requireDeviceRecord(walk, device.id, 'Walk'), transaction)
  );
  return toWalkerView(context, nextWalk);
}

export function startWalk(context, device, id, { lat, lng, accuracyM, ...destination }) {
  return changeOwnWalk(context, device, id, (walk, { now }) => {
    if (walk.state === 'active') {
      return walk;
    }
    const activeWalk = { ...applyEvent(walk, 'start', now), ...destination };
    // Without the walker's position, the first point sets `dueAt`.
    if (!Number.isFinite(lat)) {
      return activeWalk;
    }
    if (isArrivalFix({ lat, lng, accuracyM }, getDestination(destination))) {
      const message = `The destination is within ${ARRIVAL_RADIUS_M} m of the walker`;
      throw new ApiError(400, 'destination_too_close', message, { field: 'destLat' });
    }
    return { ...activeWalk, dueAt: getWalkDueTime(activeWalk, { lat, lng }) };
  });
}

export function endWalk(context, device, id, event) {
  return changeOwnWalk(context, device, id, (walk, { now }) => applyEvent(walk, event, now));
}

export function extendWalk(context, device, id) {
  return changeOwnWalk(context, device, id, (walk, { now }) => {
    if (walk.state !== 'active') {
      throw createWalkStateError(walk);
    }
    return {
      ...walk,
      dueAt: getLatestTime([walk.dueAt ?? now, addDuration(now, WALK_EXTENSION_MS)]),
    };
  });
}

export async function getDeviceWalks(context, deviceId, page) {
  const now = context.clock.getCurrentTime();
  const walks = await listDeviceWalks(context.pool, deviceId, page);
  return Promise.all(walks.map((walk) => toWalkerView(context, applyClock(walk, now))));
}

/** Tells the watcher that the open walk of a device which is being deleted is cancelled. */
export async function disconnectWatchers(client, deviceId) {
  const walk = await lockUnendedWalk(client, deviceId);
  if (walk) {
    const data = await toEndedView(client, { ...walk, state: 'cancelled' });
    await publishFrame(client, [getWatcherTopic(walk.id)], { type: 'walk:state', data });
    await publishDisconnect(client, getWatcherTopic(walk.id));
  }
}
