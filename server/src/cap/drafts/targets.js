import { isAlertForCampuses, isClosingKind } from '@quadlight/common/alerts.js';

import { compareSeverities } from '../severities.js';

function createFollowUpTarget({ alert }) {
  return { parentAlertId: alert.id, campusIds: alert.campusIds };
}

/** The draft counts too: a severity or campus that a dispatcher took off it is not news. */
function isReviewed({ draft, alert }, predicate) {
  return predicate(draft) || predicate(alert);
}

/**
 * Returns the `{parentAlertId, campusIds}` of each draft that a message needs. `broadcasts` are the
 * `{draft, alert}` pairs that were sent from its thread and have not been ended.
 */
export function listDraftTargets({ kind, severity, campusIds }, broadcasts) {
  if (isClosingKind(kind) && broadcasts.length > 0) {
    return broadcasts.map(createFollowUpTarget);
  }
  // A follow-up keeps its original's severity and campuses, so more of either takes a new alert.
  const parents = broadcasts.filter((broadcast) =>
    isReviewed(broadcast, (record) => compareSeverities(record.severity, severity) >= 0)
  );
  const isCovered = (campusId) =>
    parents.some((parent) =>
      isReviewed(parent, (record) => isAlertForCampuses(record, [campusId]))
    );
  const uncoveredIds = campusIds.filter((campusId) => !isCovered(campusId));
  const targets = parents.map(createFollowUpTarget);
  return uncoveredIds.length === 0
    ? targets
    : [...targets, { parentAlertId: null, campusIds: uncoveredIds }];
}
