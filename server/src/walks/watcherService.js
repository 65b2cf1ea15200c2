import { isWalkOpen } from '@quadlight/common/walks.js';

import { findWalkByToken, listPoints } from './queries.js';
import { applyClock, applyEvent, createWalkEndedError, createWalkStateError } from './rules.js';
import { lockCurrentWalk, saveWalk } from './service.js';
import { publishWalk, toEndedView, toWatcherView } from './views.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { requireRecord } from '../infrastructure/errors.js';
import { storePresence } from '../infrastructure/presence/service.js';
import { getWatcherTopic } from '../infrastructure/realtime/topics.js';
import { isToken } from '../infrastructure/tokens.js';

async function rejectEndedWalk(database, walk) {
  if (!isWalkOpen(walk)) {
    throw createWalkEndedError(await toEndedView(database, walk));
  }
}

export async function requireOpenWalk({ pool, clock }, token) {
  const storedWalk = isToken(token) && (await findWalkByToken(pool, token));
  const walk = applyClock(requireRecord(storedWalk, 'Walk'), clock.getCurrentTime());
  await rejectEndedWalk(pool, walk);
  return walk;
}

async function toWatcherResponse(context, walk) {
  const view = await toWatcherView(context, walk);
  return isWalkOpen(walk) ? { ...view, points: await listPoints(context.pool, walk.id) } : view;
}

export async function getWatchedWalk(context, token) {
  return toWatcherResponse(context, await requireOpenWalk(context, token));
}

async function changeWatchedWalk(context, token, applyChange) {
  const { id } = await requireOpenWalk(context, token);
  const changedWalk = await runTransaction(context.pool, async (client) => {
    const { storedWalk, walk, now } = await lockCurrentWalk(client, context.clock, id);
    await rejectEndedWalk(client, walk);
    return saveWalk(client, storedWalk, applyChange(walk, now), now);
  });
  return toWatcherResponse(context, changedWalk);
}

/** `event` is 'accept' or 'decline'. */
export function answerInvitation(context, token, event) {
  return changeWatchedWalk(context, token, (walk, now) => applyEvent(walk, event, now));
}

/** The walk keeps its state, so that dispatch is still alarmed if it is flagged. */
export function setWatcherLeft(context, token, hasWatcherLeft) {
  return changeWatchedWalk(context, token, (walk) => {
    if (!walk.acceptedAt) {
      throw createWalkStateError(walk);
    }
    return { ...walk, hasWatcherLeft };
  });
}

export async function publishWatcherPresence(context, walkId) {
  await storePresence(context, getWatcherTopic(walkId));
  await publishWalk(context.pool, walkId);
}
