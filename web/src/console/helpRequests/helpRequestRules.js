import { isHelpRequestOpen, REVISION_EVENT_TYPES } from '@quadlight/common/helpRequests.js';

/** A cancelled request is left out, because its phone no longer reports where it is. */
export function canReceiveGroupMessage(helpRequest) {
  return isHelpRequestOpen(helpRequest) && !helpRequest.isDeviceDeleted;
}

/** An escort that replaced an urgent request keeps that alarm until it is acknowledged. */
export function isRoutineEscort({ kind, isAlarming }) {
  return kind === 'escort' && !isAlarming;
}

/** Unlike `isAlarming`, this is also true for a muted request and for an escort. */
export function needsAcknowledgement({ acknowledgedAt, closedAt }) {
  return !acknowledgedAt && !closedAt;
}

export function needsUrgentAttention(helpRequest) {
  return needsAcknowledgement(helpRequest) && !isRoutineEscort(helpRequest);
}

/**
 * Returns the `{timeline, messages}` that came from the member after `seenRevision`, and their
 * earlier messages that are still unread.
 */
export function selectUnseenChanges({ revision, timeline, messages }, seenRevision) {
  const memberEvents = timeline.filter(({ type }) => REVISION_EVENT_TYPES.includes(type));
  const memberMessages = messages.filter(({ sender }) => sender === 'user');
  const getTime = (change) => change.sentAt ?? change.createdAt;
  const newChanges = [...memberEvents, ...memberMessages]
    .sort((first, second) => getTime(second).localeCompare(getTime(first)))
    .filter((change, index) => index < revision - seenRevision);

  return {
    timeline: memberEvents.filter((event) => newChanges.includes(event)),
    messages: memberMessages.filter((message) => newChanges.includes(message) || !message.readAt),
  };
}
