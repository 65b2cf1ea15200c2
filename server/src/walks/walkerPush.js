// Tells the walker what their friend did. The walker is usually in another app, with no socket.
import { addDuration, getElapsedMs, MINUTE_MS } from '@quadlight/common/time.js';
import { isWalkOpen, WALK_NOTIFICATION_ID } from '@quadlight/common/walks.js';

import {
  claimPendingPushes,
  findWalkByPushKey,
  reportWatcherAbsences,
  updateWatcherAbsences,
} from './queries.js';
import { toWalkerView } from './views.js';
import { findPushTarget } from '../channels/push/queries.js';
import {
  JOB_PRIORITIES,
  OUTAGE_RETRY_DELAY_MS,
  pushToDevices,
  queuePushRetry,
} from '../channels/push/service.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { RetryJobError } from '../infrastructure/jobs/retryJobError.js';

const WATCHER_ABSENCE_TIMEOUT_MS = 2 * MINUTE_MS;
const PUSH_TTL_MS = 10 * MINUTE_MS;

// The texts pass through Apple or Google, so they name nobody. A push can wait for a retry, so
// `isCurrent(walkerView)` tells whether its text is still true.
const PUSHES = {
  accepted: {
    isCurrent: (walk) => walk.state === 'accepted' && !walk.hasWatcherLeft,
    en: { title: 'Your friend accepted', body: 'Open Quadlight to start your walk.' },
    es: { title: 'Tu contacto aceptó', body: 'Abre Quadlight para empezar tu recorrido.' },
  },
  declined: {
    isCurrent: (walk) => walk.state === 'declined',
    en: { title: 'Your friend declined', body: 'Ask another friend, or set a safety timer.' },
    es: { title: 'Tu contacto no aceptó', body: 'Invita a otra persona o pon un temporizador.' },
  },
  expired: {
    isCurrent: (walk) => walk.state === 'expired',
    en: { title: 'Your invitation expired', body: 'Ask again, or set a safety timer.' },
    es: { title: 'Tu invitación venció', body: 'Invita de nuevo o pon un temporizador.' },
  },
  contactLost: {
    isCurrent: (walk) => walk.state === 'expired',
    en: {
      title: 'Your walk ended after losing contact',
      body: 'Your friend and College Police may be looking for you.',
    },
    es: {
      title: 'Tu recorrido terminó al perderse el contacto',
      body: 'Tu contacto y la policía del campus podrían estar buscándote.',
    },
  },
  watcherAbsent: {
    isCurrent: (walk) => isWalkOpen(walk) && !walk.isWatched,
    en: { title: "Your friend isn't watching", body: 'Their page has been closed for 2 minutes.' },
    es: { title: 'Tu contacto no está mirando', body: 'Su página lleva 2 minutos cerrada.' },
  },
  watcherLeft: {
    isCurrent: (walk) => isWalkOpen(walk) && walk.hasWatcherLeft,
    en: { title: 'Your friend can no longer watch', body: 'Open Quadlight to set a safety timer.' },
    es: {
      title: 'Tu contacto ya no puede acompañarte',
      body: 'Abre Quadlight para poner un temporizador.',
    },
  },
  watcherResumed: {
    isCurrent: (walk) => isWalkOpen(walk) && !walk.hasWatcherLeft,
    en: { title: 'Your friend can watch again', body: 'They came back to your walk.' },
    es: { title: 'Tu contacto puede acompañarte de nuevo', body: 'Volvió a tu recorrido.' },
  },
};

export async function queueWalkerPushes({ pool, clock, jobs, pushGateway }) {
  const now = clock.getCurrentTime();
  const expiresAt = addDuration(now, PUSH_TTL_MS);
  await updateWatcherAbsences(pool, now);
  await reportWatcherAbsences(pool, addDuration(now, -WATCHER_ABSENCE_TIMEOUT_MS));
  await runTransaction(pool, async (client) => {
    const pushJobs = (await claimPendingPushes(client)).map((push) => ({
      data: { type: 'walkerPush', ...push, expiresAt, attemptIndex: 0 },
      priority: JOB_PRIORITIES.warning,
    }));
    if (pushGateway && pushJobs.length > 0) {
      await jobs.enqueueJobs(client, 'push', pushJobs);
    }
  });
}

export async function pushToWalker(context, data) {
  const { pool, clock } = context;
  const { pushKey, pushName, expiresAt } = data;
  const { isCurrent, en, es } = PUSHES[pushName];
  const now = clock.getCurrentTime();
  const walk = await findWalkByPushKey(pool, pushKey);
  const device = walk && (await findPushTarget(pool, walk.deviceId, now));
  if (
    !device ||
    getElapsedMs(expiresAt, now) >= 0 ||
    !isCurrent(await toWalkerView(context, walk))
  ) {
    return;
  }
  const content = {
    ...en,
    translations: { es },
    id: WALK_NOTIFICATION_ID,
    data: { walkId: walk.id },
    expiresAt,
  };
  const result = await pushToDevices(context, content, [device]);
  if (result.deferredDevices.length > 0) {
    throw new RetryJobError(OUTAGE_RETRY_DELAY_MS);
  }
  if (result.failedDevices.length > 0) {
    await queuePushRetry(context, pool, { data, priority: JOB_PRIORITIES.warning });
  }
}
