import { isClosingKind } from '@quadlight/common/alerts.js';

export function hasLocatedInfo(infos) {
  return infos.some((info) => info.area.isLocated);
}

/** Returns `infos`, whose areas are matched, each with the `campusIds` that it applies to. */
export function addInfoCampuses(infos, defaultCampusIds) {
  // An unreadable shape may hold a campus, which is a reason to warn it but not to clear it.
  const listAreaCampusIds = ({ area, kind }) =>
    area.hasUnreadableShape && !isClosingKind(kind)
      ? [...area.campusIds, ...defaultCampusIds]
      : area.campusIds;
  // A translation often leaves out the area that another info of the message states.
  const fallbackIds = hasLocatedInfo(infos)
    ? [...new Set(infos.flatMap(listAreaCampusIds))]
    : defaultCampusIds;
  return infos.map((info) => ({
    ...info,
    campusIds: info.area.isLocated ? listAreaCampusIds(info) : fallbackIds,
  }));
}
