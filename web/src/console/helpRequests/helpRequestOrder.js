import { describeProximity } from '@quadlight/common/proximity.js';

import { isRoutineEscort } from './helpRequestRules.js';

const STATE_ORDER = ['open', 'cancelled', 'acknowledged'];

/**
 * Orders hurt people first, then requests that nobody has acknowledged, then the oldest. That is by
 * the server's `createdAt`, because a phone can claim any `requestedAt`. Escorts come last.
 */
export function compareHelpRequests(first, second) {
  return (
    isRoutineEscort(first) - isRoutineEscort(second) ||
    second.isHurt - first.isHurt ||
    STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state) ||
    first.createdAt.localeCompare(second.createdAt) ||
    first.id.localeCompare(second.id)
  );
}

/** Returns the `{id, name, isBuilding}` of a request's group. Two buildings can have one name. */
function identifyGroup({ proximity }) {
  if (!proximity) {
    return { id: 'noLocation', name: 'No location', isBuilding: false };
  }
  const { isOnCampus, isCampusUncertain, campusId, campusName, buildingId } = proximity;
  if (buildingId) {
    return { id: buildingId, name: `${proximity.buildingName}, ${campusName}`, isBuilding: true };
  }
  if (isCampusUncertain) {
    return { id: `around:${campusId}`, name: describeProximity(proximity), isBuilding: false };
  }
  return isOnCampus
    ? { id: `campus:${campusId}`, name: `Elsewhere on ${campusName}`, isBuilding: false }
    : { id: 'offCampus', name: 'Off campus', isBuilding: false };
}

/** Groups `helpRequests` by `proximity.buildingId`. Each group ranks as its most urgent request. */
export function groupByBuilding(helpRequests) {
  const groupsById = new Map();
  for (const helpRequest of helpRequests.toSorted(compareHelpRequests)) {
    const group = identifyGroup(helpRequest);
    if (!groupsById.has(group.id)) {
      groupsById.set(group.id, { ...group, helpRequests: [] });
    }
    groupsById.get(group.id).helpRequests.push(helpRequest);
  }
  return [...groupsById.values()];
}
