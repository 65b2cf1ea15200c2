// What a batch of points changes in a help request: its position, its trail and its timeline.
import { getOutlineDistanceM } from '@quadlight/common/footprints.js';
import { isCoarseFix } from '@quadlight/common/geometry.js';
import { describeProximity, getLocalCampusId, getProximity } from '@quadlight/common/proximity.js';
import { correctPhoneTime } from '@quadlight/common/serverClock.js';
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { max as getLatestTime } from 'date-fns/max';
import { min as getEarliestTime } from 'date-fns/min';

export const MAX_PLACE_COUNT = 100;

const MAX_TRANSIT_MS = MINUTE_MS;
const FRESH_POINT_MAX_AGE_MS = 30 * SECOND_MS;

/**
 * Points are ordered by the phone's clock, because the clocks of two server processes can differ.
 * The server's clock decides only about an old point whose phone time cannot be compared.
 */
function isOutdated(point, { positionAt, positionRecordedAt }, { sentAt, now }) {
  if (!positionAt || !point.recordedAt) {
    return false;
  }
  // A `sentAt` long before the stored point means that the phone's clock was set back.
  const isSameClock =
    positionRecordedAt && getElapsedMs(sentAt ?? now, positionRecordedAt) <= MAX_TRANSIT_MS;
  if (isSameClock) {
    return point.recordedAt < positionRecordedAt;
  }
  const isFresh = getElapsedMs(point.positionAt, now) <= FRESH_POINT_MAX_AGE_MS;
  return !isFresh && point.positionAt < positionAt;
}

/** Between two buildings the nearest one alternates, so the difference must exceed the fix's error. */
function isClearlyCloser(point, buildingId, previousBuildingId, mapPoints) {
  const getBuildingDistanceM = (id) => {
    const building = mapPoints.find((mapPoint) => mapPoint.id === id);
    return building ? getOutlineDistanceM(point, building) : Infinity;
  };
  const differenceM = getBuildingDistanceM(previousBuildingId) - getBuildingDistanceM(buildingId);
  return differenceM > 2 * (point.accuracyM ?? 0);
}

function hasLeftPlace(point, proximity, place, mapPoints) {
  const { buildingId, isInsideBuilding, isOnCampus } = proximity;
  if (isCoarseFix(point)) {
    return false;
  }
  if (!buildingId) {
    return isOnCampus !== place.isOnCampus;
  }
  if (buildingId === place.buildingId) {
    return isInsideBuilding && !place.isInsideBuilding;
  }
  return isInsideBuilding || isClearlyCloser(point, buildingId, place.buildingId, mapPoints);
}

/** The place is the event's `note`, so that a search of the records finds it. */
function createPlaceEvent(type, { positionAt }, proximity, helpRequest) {
  const createdAt = getLatestTime([positionAt, helpRequest.createdAt]);
  const isOld = getElapsedMs(positionAt, createdAt) > FRESH_POINT_MAX_AGE_MS;
  const details = {
    note: describeProximity(proximity),
    buildingName: proximity.buildingName,
    ...(isOld && { positionAt }),
  };
  return { type, details, createdAt };
}

/** Returns the `events` of the places that `newPoints` reach, and the request's `changes`. */
function tracePlaces(helpRequest, newPoints, districtMap) {
  const events = [];
  let { timelinePlace, placeCount, campusId, roomOriginName } = helpRequest;
  for (const point of newPoints) {
    const proximity = getProximity(point, districtMap);
    campusId = getLocalCampusId(proximity) ?? campusId;
    // A room given before any position belongs to the building of the first one.
    if (!timelinePlace) {
      roomOriginName ??= proximity.buildingName;
    }
    const isNewPlace =
      placeCount < MAX_PLACE_COUNT &&
      (!timelinePlace || hasLeftPlace(point, proximity, timelinePlace, districtMap.mapPoints));
    if (isNewPlace) {
      const type = timelinePlace ? 'moved' : 'located';
      const { buildingId, isInsideBuilding, isOnCampus } = proximity;
      events.push(createPlaceEvent(type, point, proximity, helpRequest));
      timelinePlace = { buildingId, isInsideBuilding, isOnCampus };
      placeCount += 1;
    }
  }
  return { events, changes: { timelinePlace, placeCount, campusId, roomOriginName } };
}

function getPositionChanges({ lat, lng, accuracyM, positionAt, recordedAt = null }) {
  return { lat, lng, accuracyM, positionAt, positionRecordedAt: recordedAt };
}

/**
 * Returns `{helpRequestId, changes, points, events}` for `phonePoints`, each
 * `{lat, lng, accuracyM, recordedAt?}`. `changes` are the request's new fields, and saveTrails stores
 * the rest. `sentAt` is the time of the upload on the clock of `recordedAt`.
 */
export function createTrailUpdate(helpRequest, phonePoints, { sentAt, now, districtMap }) {
  const timing = { sentAt, now };
  const points = phonePoints
    .toSorted((first, second) => first.recordedAt - second.recordedAt)
    .map(({ lat, lng, accuracyM, recordedAt }) => {
      const positionAt = recordedAt ? correctPhoneTime(recordedAt, timing) : now;
      const isNew = !isOutdated({ recordedAt, positionAt }, helpRequest, timing);
      // Keeps the trail in order if another process's clock dated the stored position.
      const times = [positionAt, helpRequest.positionAt ?? positionAt];
      const orderedTime = isNew ? getLatestTime(times) : getEarliestTime(times);
      return { lat, lng, accuracyM, recordedAt, positionAt: orderedTime, isNew };
    });
  const newPoints = points.filter(({ isNew }) => isNew);
  const { events, changes } = tracePlaces(helpRequest, newPoints, districtMap);
  const storedPoint = { ...helpRequest, recordedAt: helpRequest.positionRecordedAt };

  return {
    helpRequestId: helpRequest.id,
    points,
    events,
    changes: {
      ...changes,
      ...getPositionChanges(newPoints.at(-1) ?? storedPoint),
      pointCount: helpRequest.pointCount + points.length,
    },
  };
}
