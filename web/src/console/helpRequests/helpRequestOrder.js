const STATE_ORDER = ['open', 'cancelled', 'acknowledged'];

/** Orders hurt people first, then requests that nobody has acknowledged, then the oldest. */
export function compareHelpRequests(first, second) {
  return (
    second.isHurt - first.isHurt ||
    STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state) ||
    first.requestedAt.localeCompare(second.requestedAt) ||
    first.id.localeCompare(second.id)
  );
}

function getGroupName({ proximity }) {
  if (!proximity) {
    return 'No location';
  }
  const { isOnCampus, buildingName, campusName } = proximity;
  if (!isOnCampus) {
    return 'Off campus';
  }
  return buildingName ? `${buildingName}, ${campusName}` : `Elsewhere on ${campusName}`;
}

/** Groups `helpRequests` by nearest building. Each group ranks as its most urgent request. */
export function groupByBuilding(helpRequests) {
  const groupsByName = new Map();
  for (const helpRequest of helpRequests.toSorted(compareHelpRequests)) {
    const name = getGroupName(helpRequest);
    if (!groupsByName.has(name)) {
      const { isOnCampus, buildingName } = helpRequest.proximity ?? {};
      groupsByName.set(name, {
        name,
        isBuilding: Boolean(isOnCampus && buildingName),
        helpRequests: [],
      });
    }
    groupsByName.get(name).helpRequests.push(helpRequest);
  }
  return [...groupsByName.values()];
}
