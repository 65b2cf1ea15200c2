import {
  compareAlertPriority,
  isAlertForCampuses,
  isIncidentAlert,
} from '@quadlight/common/alerts.js';
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';
import { useNavigate } from 'react-router';

import { getReminderType } from './incidentRules.js';
import { useTimeFormat } from '../components/text/useTimeFormat.js';
import { useClockValue } from '../live/serverClock.js';
import { useQueue } from '../live/useQueue.js';

/** Returns the notice of the most urgent incident that is due an update, or null. */
export function useIncidentReminder() {
  const navigate = useNavigate();
  const { formatRecentTime } = useTimeFormat();
  const { data: alerts = [] } = useQuery({ queryKey: ['/staff/alerts', { status: 'active' }] });
  const openRequests = useQueue().helpRequests.filter(isHelpRequestOpen);
  const incidents = alerts
    .filter(isIncidentAlert)
    .sort(compareAlertPriority)
    .map((alert) => ({
      id: alert.id,
      latestAlert: alert.followUps.at(-1) ?? alert,
      requestCount: openRequests.filter(({ campusId }) => isAlertForCampuses(alert, [campusId]))
        .length,
    }));
  const getType = ({ latestAlert, requestCount }, now) =>
    getReminderType(latestAlert, requestCount, now);
  const incident =
    incidents[useClockValue((now) => incidents.findIndex((other) => getType(other, now)))];
  const reminderType = useClockValue((now) => incident && getType(incident, now));

  if (!reminderType) {
    return null;
  }
  const { id, latestAlert, requestCount } = incident;
  return {
    id: 'incidentReminder',
    title:
      reminderType === 'expiry'
        ? `The alert expires at ${formatRecentTime(latestAlert.expiresAt)}, with ${formatCount(requestCount, 'request')} open.`
        : `No update since ${formatRecentTime(latestAlert.sentAt)}.`,
    details: `Phones still show “${latestAlert.title}”.`,
    actionLabel: 'Write an update',
    onAction: () => navigate(`/incidents/${id}?followUp=update`),
  };
}
