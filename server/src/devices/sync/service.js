// Answers the one request that a phone sends when it opens or reconnects. It reads only caches.
import { groupAlertThreads, selectActiveThreads } from '@quadlight/common/alerts.js';

import { listPublicAlerts, listUnexpiredThreadAlerts } from '../../alerts/queries.js';
import { toPublicAlert } from '../../alerts/service.js';
import { listPublicCampuses } from '../../directory/campuses/service.js';
import { listContacts } from '../../directory/contacts/queries.js';
import { loadDistrict, toPublicDistrict } from '../../directory/district/service.js';
import { listPublishedGuides } from '../../directory/guides/queries.js';
import { loadLatestRollCalls } from '../../incidents/rollCalls/service.js';
import { pickFields } from '../../infrastructure/database/rows.js';
import { hashBody } from '../../infrastructure/http/responses.js';
import { loadMapPoints } from '../../maps/points/service.js';
import { loadSnapshot } from '../../maps/tiles/service.js';

export const MAX_NEW_ALERT_COUNT = 20;
const HASHED_ALERT_COUNT = 100;

const DEVICE_FIELDS = [
  'campusId',
  'extraCampusIds',
  'role',
  'language',
  'platform',
  'pushToken',
  'isTestDevice',
  'isDutyDevice',
];

function hashValue(value) {
  return hashBody(JSON.stringify(value));
}

/** `listRecords` must return the body of the resource's route, so that the hash is its ETag. */
function loadListHash({ cache }, resource, listRecords) {
  return cache.loadValue(resource, 'hash', () => listRecords().then(hashValue));
}

async function loadDirectoryHashes(context) {
  const { pool } = context;
  const [district, campuses, contacts, guides, mappoints] = await Promise.all([
    loadDistrict(context).then((record) => hashValue(toPublicDistrict(context, record))),
    loadListHash(context, 'campuses', () => listPublicCampuses(pool)),
    loadListHash(context, 'contacts', () => listContacts(pool, [])),
    loadListHash(context, 'guides', () => listPublishedGuides(pool)),
    loadListHash(context, 'mappoints', () => loadMapPoints(context)),
  ]);
  return { district, campuses, contacts, guides, mappoints };
}

/**
 * `hashes[count]` is the hash that the list had before its newest `count` alerts. A phone with that
 * hash lacks exactly those: any other change, such as a withdrawn photo, alters the hash.
 */
async function createAlertIndex({ pool, clock }) {
  const page = { limit: HASHED_ALERT_COUNT + MAX_NEW_ALERT_COUNT };
  const alerts = (await listPublicAlerts(pool, [], page)).map(toPublicAlert);
  const hashes = Array.from({ length: MAX_NEW_ALERT_COUNT + 1 }, (_, count) =>
    hashValue(alerts.slice(count, count + HASHED_ALERT_COUNT))
  );
  const unexpiredAlerts = await listUnexpiredThreadAlerts(pool, [], clock.getCurrentTime());
  return { alerts, hashes, unexpiredThreads: groupAlertThreads(unexpiredAlerts) };
}

/** `device` is a row of listDeviceSummaries. */
export async function loadSyncResponse(context, device, { alertsHash }) {
  const { cache, clock, pushGateway } = context;
  // Started together, so that they share one read of the cache's versions.
  const [alertIndex, directoryHashes, tileSnapshot, rollCalls] = await Promise.all([
    cache.loadValue('alerts', 'index', () => createAlertIndex(context)),
    loadDirectoryHashes(context),
    loadSnapshot(context),
    loadLatestRollCalls(context),
  ]);
  const newAlertCount = alertIndex.hashes.indexOf(alertsHash);
  const activeThreads = selectActiveThreads(alertIndex.unexpiredThreads, clock.getCurrentTime());

  return {
    alertsHash: alertIndex.hashes[0],
    newAlerts: newAlertCount === -1 ? null : alertIndex.alerts.slice(0, newAlertCount),
    activeAlertIds: activeThreads.map((thread) => thread.current.id),
    rollCalls: rollCalls.filter(({ alertId }) => activeThreads.some(({ id }) => id === alertId)),
    directoryHashes,
    tileVersion: tileSnapshot.version,
    device: { ...pickFields(device, DEVICE_FIELDS), isPushConfigured: pushGateway !== null },
    ...pickFields(device, ['chat', 'tips', 'checkIns', 'hasUnclosedHelpRequest']),
  };
}
