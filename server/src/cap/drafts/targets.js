import { isAlertForCampuses, isClosingKind } from '@quadlight/common/alerts.js';

import { compareSeverities } from '../severities.js';

function createFollowUpTarget(alert) {
  return { parentAlertId: alert.id, campusIds: alert.campusIds };
}

/**
 * Returns the `{parentAlertId, campusIds}` of each draft that a message needs, and at least one.
 * `openAlerts` were sent from its thread and have not been ended.
 */
export function listDraftTargets({ kind, severity, campusIds }, openAlerts) {
  if (isClosingKind(kind) && openAlerts.length > 0) {
    return openAlerts.map(createFollowUpTarget);
  }
  // A follow-up keeps its original's severity and campuses, so more of either takes a new alert.
  const parentAlerts = openAlerts.filter(
    (alert) => compareSeverities(alert.severity, severity) >= 0
  );
  const uncoveredIds = campusIds.filter(
    (campusId) => !parentAlerts.some((alert) => isAlertForCampuses(alert, [campusId]))
  );
  const newTargets =
    uncoveredIds.length > 0 ? [{ parentAlertId: null, campusIds: uncoveredIds }] : [];
  return [...parentAlerts.map(createFollowUpTarget), ...newTargets];
}
