// What the walker, the watcher and staff each see of a walk, over HTTP and on their sockets.
import {
  addDestinationBuilding,
  getDestination,
  getDestinationDistanceM,
  isWalkOpen,
} from '@quadlight/common/walks.js';

import { findWalk, listPoints } from './queries.js';
import { loadCampuses } from '../directory/campuses/service.js';
import { getPolicePhone } from '../directory/contacts/service.js';
import { findDistrict } from '../directory/district/queries.js';
import { pickFields } from '../infrastructure/database/rows.js';
import { hasSubscribers } from '../infrastructure/presence/service.js';
import { publishEvent } from '../infrastructure/realtime/events.js';
import { getDeviceTopic, getWatcherTopic, STAFF_TOPIC } from '../infrastructure/realtime/topics.js';
import { loadMapPoints, loadProximity } from '../maps/points/service.js';

const PROGRESS_FIELDS = ['state', 'startedAt', 'dueAt', 'lastPointAt', 'flags', 'isDriving'];
const RECORD_FIELDS = ['id', 'campusId', 'createdAt', 'acceptedAt', 'endedAt', ...PROGRESS_FIELDS];
const TRIP_FIELDS = ['walkerName', 'destLat', 'destLng', 'destLabel'];
const CONTACT_FIELDS = ['watcherName', 'channel', 'watcherValue'];

export async function toWalkerView(context, walk) {
  return {
    ...pickFields(walk, [
      ...RECORD_FIELDS,
      ...TRIP_FIELDS,
      ...CONTACT_FIELDS,
      'token',
      'hasWatcherLeft',
    ]),
    url: `${context.config.publicUrl}/w/${walk.token}`,
    isFlagged: walk.flaggedAt !== null,
    isWatched:
      isWalkOpen(walk) &&
      !walk.hasWatcherLeft &&
      (await hasSubscribers(context, context.pool, getWatcherTopic(walk.id))),
    serverTime: context.clock.getCurrentTime(),
  };
}

export async function toEndedView(database, { state, campusId, startedAt }) {
  const isContactLost = state === 'expired' && startedAt !== null;
  return { state, policePhone: await getPolicePhone(database, campusId), isContactLost };
}

async function loadRemainingDistanceM(context, walk, lastPoint) {
  const destination = addDestinationBuilding(getDestination(walk), await loadMapPoints(context));
  return Math.round(getDestinationDistanceM(lastPoint, destination));
}

export async function toWatcherView(context, walk) {
  const { pool, clock } = context;
  if (!isWalkOpen(walk)) {
    return toEndedView(pool, walk);
  }
  const [campuses, district, policePhone, [lastPoint]] = await Promise.all([
    loadCampuses(context),
    findDistrict(pool),
    getPolicePhone(pool, walk.campusId),
    listPoints(pool, walk.id, 1),
  ]);
  return {
    ...pickFields(walk, [...PROGRESS_FIELDS, ...TRIP_FIELDS, 'hasWatcherLeft']),
    isFlagged: walk.flaggedAt !== null,
    campusName: campuses.find((campus) => campus.id === walk.campusId).name,
    policePhone,
    publicEmergencyNumber: district.publicEmergencyNumber,
    proximity: await loadProximity(context, lastPoint),
    remainingDistanceM: lastPoint ? await loadRemainingDistanceM(context, walk, lastPoint) : null,
    serverTime: clock.getCurrentTime(),
  };
}

export function toMonitorView(walk) {
  const isFlagged = walk.flaggedAt !== null;
  return {
    ...pickFields(walk, [...RECORD_FIELDS, 'flaggedAt', 'acknowledgedAt', 'acknowledgedBy']),
    isFlagged,
    isAlarming: isFlagged && walk.acknowledgedAt === null,
  };
}

export async function toFlaggedView(context, walk) {
  const points = await listPoints(context.pool, walk.id);
  return {
    ...toMonitorView(walk),
    ...pickFields(walk, [...TRIP_FIELDS, ...CONTACT_FIELDS]),
    points,
    proximity: await loadProximity(context, points.at(-1)),
  };
}

/** Makes every server process run forwardWalk once the transaction commits. */
export function publishWalk(database, id) {
  return publishEvent(database, { type: 'walk:changed', id });
}

export async function forwardWalk(context, { id }) {
  const { pool, hub } = context;
  const walk = await findWalk(pool, id);
  if (!walk) {
    return;
  }
  await hub.sendViews('walk:state', {
    [STAFF_TOPIC]: () => toMonitorView(walk),
    [getDeviceTopic(walk.deviceId)]: () => toWalkerView(context, walk),
    [getWatcherTopic(id)]: () => toWatcherView(context, walk),
  });
  if (!isWalkOpen(walk)) {
    hub.closeConnections(getWatcherTopic(id));
  }
}
