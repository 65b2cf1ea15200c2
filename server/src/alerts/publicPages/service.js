import {
  getThreadStatus,
  groupAlertThreads,
  isAlertForCampuses,
  selectActiveThreads,
} from '@quadlight/common/alerts.js';

import { listCampusesWithFormerIds, listPublicThreadIds } from './queries.js';
import { listContacts } from '../../directory/contacts/queries.js';
import { findDistrict } from '../../directory/district/queries.js';
import { listPublishedGuides } from '../../directory/guides/queries.js';
import { createUnavailableError, requireRecord } from '../../infrastructure/errors.js';
import { listThreadAlerts } from '../queries.js';
import { requireThread } from '../service.js';

const DIRECTORY_RESOURCES = ['campuses', 'contacts', 'district', 'guides'];
const SNAPSHOT_RESOURCES = ['alerts', ...DIRECTORY_RESOURCES];
const LATEST_ALERT_COUNT = 100;

async function listDirectoryRows(pool) {
  return {
    district: await findDistrict(pool),
    campuses: await listCampusesWithFormerIds(pool),
    contacts: await listContacts(pool, []),
    guides: await listPublishedGuides(pool),
  };
}

/** The queries run one at a time, so that they use only one connection of `pool`. */
async function createSnapshot({ pool, clock, cache }) {
  const now = clock.getCurrentTime();
  const threadIds = await listPublicThreadIds(pool, { now, latestCount: LATEST_ALERT_COUNT });
  return {
    threads: groupAlertThreads(await listThreadAlerts(pool, threadIds)),
    ...(await cache.loadValue(DIRECTORY_RESOURCES, 'rows', () => listDirectoryRows(pool))),
  };
}

/**
 * Resolves to the cached rows that the public pages show. `threads` has every active one, and no
 * test. Each process also calls this in the background, to have them when the database goes down.
 */
export function loadPublicSnapshot(context) {
  return context.cache.loadValue(SNAPSHOT_RESOURCES, 'snapshot', () => createSnapshot(context));
}

function listCampusIds(campus) {
  return [campus.id, ...campus.formerIds];
}

/** Returns the campuses with `campusIds`, or their successors. Returns null if an id is unknown. */
export function findCampuses(snapshot, campusIds) {
  const campuses = campusIds.map((id) =>
    snapshot.campuses.find((campus) => listCampusIds(campus).includes(id))
  );
  return campuses.includes(undefined) ? null : [...new Set(campuses)];
}

/** An empty `campuses` selects every thread. */
export function selectCampusThreads({ threads }, campuses) {
  const campusIds = campuses.flatMap(listCampusIds);
  return threads.filter(
    ({ current }) => campuses.length === 0 || isAlertForCampuses(current, campusIds)
  );
}

export function findThread({ threads }, alertId) {
  return threads.find(({ alerts }) => alerts.some((alert) => alert.id === alertId));
}

/** Resolves to the thread of an alert that is too old for the snapshot, or to null. */
export async function loadOldThread({ cache, pool }, alertId) {
  // The 404 is thrown inside the cache, so that an unknown id takes no entry.
  async function requirePublicThread() {
    const thread = await requireThread(pool, alertId);
    return requireRecord(thread.current.mode !== 'test' && thread, 'Alert');
  }

  try {
    const options = { clientKey: 'old threads' };
    return await cache.loadValue('alerts', `old thread ${alertId}`, requirePublicThread, options);
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

/**
 * Resolves to the snapshot's newest `limit` alerts for `campusIds`. Rejects with a 503 unless one is
 * active, because a stale list without one would read as "No active alerts".
 */
export async function listStaleAlerts(staleContext, campusIds, limit = Infinity) {
  const snapshot = await loadPublicSnapshot(staleContext);
  const campuses = findCampuses(snapshot, campusIds);
  const alerts = (campuses ? selectCampusThreads(snapshot, campuses) : [])
    .flatMap((thread) => thread.alerts)
    .sort((first, second) => second.sentAt - first.sentAt)
    .slice(0, limit);
  const now = staleContext.clock.getCurrentTime();
  if (selectActiveThreads(groupAlertThreads(alerts), now).length === 0) {
    throw createUnavailableError();
  }
  return alerts;
}

/** Resolves to the snapshot's thread as requireThread does. Rejects with a 503 unless it is active. */
export async function requireStaleThread(staleContext, alertId) {
  const thread = findThread(await loadPublicSnapshot(staleContext), alertId);
  if (!thread || getThreadStatus(thread, staleContext.clock.getCurrentTime()) !== 'active') {
    throw createUnavailableError();
  }
  return { ...thread, alert: thread.alerts.find((alert) => alert.id === alertId) };
}
