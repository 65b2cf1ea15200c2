import { groupAlertThreads, selectActiveThreads } from '@quadlight/common/alerts.js';

import { createAtomFeed } from './atomFeed.js';
import { createCapDocument, createTestDocument } from './capDocument.js';
import { createRssFeed } from './rssFeed.js';
import {
  findThread,
  listStaleAlerts,
  loadPublicSnapshot,
  requireStaleThread,
} from '../../alerts/publicPages/service.js';
import { listPublicAlerts, listUnexpiredThreadAlerts } from '../../alerts/queries.js';
import { requireThread } from '../../alerts/service.js';
import {
  loadCampuses,
  requireCampuses,
  resolveCampusIds,
} from '../../directory/campuses/service.js';
import { loadDistrict } from '../../directory/district/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { loadCampusAreas } from '../campusAreas.js';

const FEED_ENTRY_COUNT = 100;

export async function loadPublisher(context) {
  const district = await loadDistrict(context);
  // A feed reader shows no HTTP header, so a stale feed also says so in its title.
  const titleSuffix = context.cache.staleSince ? ' (may be out of date)' : '';
  return { name: district.name ?? 'Quadlight', url: context.config.publicUrl, titleSuffix };
}

/**
 * Resolves to the cached `{latestAlerts, unexpiredThreads}`. Throws a 400 for an unknown id in
 * `campusIds`, so that a mistyped feed URL fails instead of omitting that campus's alerts.
 */
async function loadFeedAlerts(context, campusIds) {
  const { cache, pool, clock } = context;
  if (cache.staleSince) {
    const alerts = await listStaleAlerts(context, campusIds);
    return { latestAlerts: alerts, unexpiredThreads: groupAlertThreads(alerts) };
  }

  async function queryFeedAlerts() {
    const currentIds = await resolveCampusIds(pool, campusIds);
    await requireCampuses(pool, currentIds, 'campus');
    const alerts = await listUnexpiredThreadAlerts(pool, currentIds, clock.getCurrentTime());
    return {
      latestAlerts: await listPublicAlerts(pool, currentIds, { limit: FEED_ENTRY_COUNT }),
      unexpiredThreads: groupAlertThreads(alerts),
    };
  }

  // Requests for invented campuses have their own queue, so they cannot refuse a sign's feed.
  const campuses = await loadCampuses(context);
  const areCampusesKnown = campusIds.every((id) => campuses.some((campus) => campus.id === id));
  const clientKey = areCampusesKnown ? 'known feeds' : 'unknown feeds';
  const key = `feed ${[...new Set(campusIds)].sort()}`;
  return cache.loadValue('alerts', key, queryFeedAlerts, { clientKey });
}

export async function loadAtomFeed(context, campusIds) {
  const { latestAlerts } = await loadFeedAlerts(context, campusIds);
  const publisher = await loadPublisher(context);
  return createAtomFeed(latestAlerts, {
    publisher,
    campusIds,
    now: context.clock.getCurrentTime(),
  });
}

export async function loadRssFeed(context, campusIds) {
  const { unexpiredThreads } = await loadFeedAlerts(context, campusIds);
  const threads = selectActiveThreads(unexpiredThreads, context.clock.getCurrentTime());
  return createRssFeed(threads, { publisher: await loadPublisher(context), campusIds });
}

/** Requests for old or invented ids have their own queue, so they cannot refuse a recent alert. */
async function loadCapThread(context, alertId) {
  const { cache, pool } = context;
  const isRecent = Boolean(findThread(await loadPublicSnapshot(context), alertId));
  return cache.loadValue('alerts', `capThread ${alertId}`, () => requireThread(pool, alertId), {
    clientKey: isRecent ? 'recent CAP documents' : 'other CAP documents',
  });
}

export async function loadCapDocument(context, alertId) {
  const thread = context.cache.staleSince
    ? await requireStaleThread(context, alertId)
    : await loadCapThread(context, alertId);
  const alert = requireRecord(thread.alert.mode === 'test' ? null : thread.alert, 'Alert');
  return createCapDocument(alert, {
    earlierAlerts: thread.alerts.filter(({ sentAt }) => sentAt < alert.sentAt).reverse(),
    publisher: await loadPublisher(context),
    campuses: await loadCampusAreas(context),
  });
}

export async function loadLatestCapDocument(context, campusIds) {
  const { latestAlerts } = await loadFeedAlerts(context, campusIds);
  return loadCapDocument(context, requireRecord(latestAlerts[0], 'Alert').id);
}

export async function loadTestDocument(context) {
  return createTestDocument({
    publisher: await loadPublisher(context),
    campuses: await loadCampusAreas(context),
    now: context.clock.getCurrentTime(),
  });
}
