// An area is a row of the incident's table: a building, or one of OTHER_AREA_NAMES.
import { getProximity } from '@quadlight/common/proximity.js';
import { describeRoom, findRoomBuildingName } from '@quadlight/common/rooms.js';
import { SECOND_MS } from '@quadlight/common/time.js';
import { LRUCache } from 'lru-cache';

import { loadDistrictMap } from '../../maps/points/service.js';

export const OTHER_AREA_NAMES = {
  onCampus: 'On campus, no building',
  offCampus: 'Off campus',
  noPosition: 'No position',
};

// Every console asks each second where the same requests are.
const PROXIMITY_CACHE_OPTIONS = { max: 20_000, ttl: 30 * SECOND_MS };
const indexesByMapPoints = new WeakMap();

function getIndex(mapPoints) {
  if (!indexesByMapPoints.has(mapPoints)) {
    indexesByMapPoints.set(mapPoints, {
      mapPointsById: new Map(mapPoints.map((mapPoint) => [mapPoint.id, mapPoint])),
      proximities: new LRUCache(PROXIMITY_CACHE_OPTIONS),
    });
  }
  return indexesByMapPoints.get(mapPoints);
}

function getAreaId(proximity) {
  if (!proximity || proximity.isCampusUncertain) {
    return 'noPosition';
  }
  return proximity.buildingId ?? (proximity.isOnCampus ? 'onCampus' : 'offCampus');
}

export async function loadAreaLocator(context) {
  const districtMap = await loadDistrictMap(context);
  const { mapPointsById, proximities } = getIndex(districtMap.mapPoints);

  function findProximity({ lat, lng, accuracyM }) {
    const key = `${lat} ${lng} ${accuracyM}`;
    let proximity = proximities.get(key);
    if (!proximity && Number.isFinite(lat)) {
      proximity = getProximity({ lat, lng, accuracyM }, districtMap);
      proximities.set(key, proximity);
    }
    return proximity;
  }

  /** A deleted building has its `storedName`, and without one is the area 'noPosition'. */
  function getArea(areaId, storedName) {
    const building = mapPointsById.get(areaId);
    if (building) {
      const { id, name, campusId, lat, lng } = building;
      return { id, buildingId: id, name, campusId, lat, lng };
    }
    if (areaId in OTHER_AREA_NAMES) {
      return { id: areaId, buildingId: null, name: OTHER_AREA_NAMES[areaId] };
    }
    return storedName
      ? { id: areaId, buildingId: areaId, name: storedName }
      : getArea('noPosition');
  }

  return {
    getArea,
    locatePosition: (position) => getArea(getAreaId(findProximity(position))),
    isInsideBuilding: (position) => findProximity(position)?.isInsideBuilding ?? false,
    // A room given in another building must not match this area's room of the same number.
    describeRequestRoom: (helpRequest) =>
      describeRoom(helpRequest.room, findRoomBuildingName(helpRequest, findProximity(helpRequest))),
  };
}
