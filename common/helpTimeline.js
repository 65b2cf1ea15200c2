// The wording of a help request's timeline, for the console and the records export.
import { toEpochMs } from './time.js';

// The `call` label claims no call, because the app cannot detect whether one was placed.
export const HELP_REQUEST_KIND_LABELS = {
  silent: 'Can’t talk',
  timer: 'Safety timer ran out',
  call: 'Opened the dialer',
  escort: 'Asks for an escort',
};

export const OUTCOME_LABELS = {
  helped: 'Helped',
  noHelpNeeded: 'No help needed',
  accidental: 'Accidental',
  duplicate: 'Duplicate',
  falseReport: 'False report',
};

export const RESPONSE_STATUS_LABELS = { enRoute: 'On the way', onScene: 'On scene' };

export const ANSWER_LABELS = { isHurt: 'Hurt', isHiding: 'Hiding', isFollowed: 'Being followed' };

/** A flagged walk has these events too. */
export const PAGE_EVENT_TITLES = {
  escalated: 'Escalated to the duty mailbox',
  escalationFailed: 'Email to the duty mailbox failed',
  paged: 'Page sent',
  pageFailed: 'Page failed',
};

const EVENT_TITLES = {
  requested: 'Request received',
  repeated: 'Asked again',
  updated: 'Details changed',
  extended: 'Location sharing extended',
  acknowledged: 'Acknowledged',
  muted: 'Alarm muted for an hour',
  ...PAGE_EVENT_TITLES,
  cancelled: 'Cancelled on the phone',
  timerEnded: 'Pressed “I’m safe” on the timer, but has not cancelled their own request',
  cancellationSeen: 'Cancellation seen',
  deviceDeleted: 'App data deleted on the phone',
  resolved: 'Resolved',
  noted: 'Note added',
  located: 'First located',
  moved: 'Moved',
  responderAssigned: 'Officer assigned',
  responderPushFailed: 'Link not delivered to the officer’s phone',
  enRoute: 'Officer reported on the way',
  onScene: 'Officer reported on scene',
  responderRevoked: 'Officer withdrawn',
  responderExpired: 'Officer’s link expired',
};

export const TIMER_ACTIVITY_PHRASES = {
  car: (placeName) =>
    placeName ? `Walking to their car, near ${placeName}` : 'Walking to their car',
  walk: (placeName) => (placeName ? `Walking to ${placeName}` : 'Walking'),
  work: (placeName) => (placeName ? `Working alone in ${placeName}` : 'Working alone'),
};

/** Returns the `{dueAt, activity, placeName}` of the latest timer that raised the request, or null. */
export function findTimerDetails(timeline) {
  return timeline.flatMap(({ details }) => details.timer ?? []).pop() ?? null;
}

/** Describes the `details.timer` of an event, as in "Walking to Library · Check-in was due 10:12 PM". */
export function describeTimer({ activity, placeName, dueAt }, formatTimestamp) {
  const phrases = [
    TIMER_ACTIVITY_PHRASES[activity]?.(placeName),
    `Check-in was due ${formatTimestamp(dueAt)}`,
  ];
  return phrases.filter(Boolean).join(' · ');
}

/** Returns "From Library to Lot B", or null for a request that never asked for an escort. */
export function describeEscortRoute({ pickupPlace, destinationPlace }) {
  return pickupPlace && destinationPlace ? `From ${pickupPlace} to ${destinationPlace}` : null;
}

function describeDetails(details, formatTimestamp) {
  const answers = Object.entries(ANSWER_LABELS)
    .filter(([name]) => name in details)
    .map(([name, label]) => `${label}: ${details[name] ? 'yes' : 'no'}`);
  const phrases = [
    HELP_REQUEST_KIND_LABELS[details.kind],
    describeEscortRoute(details),
    OUTCOME_LABELS[details.outcome],
    details.responderLabel,
    details.positionAt && `Position from ${formatTimestamp(details.positionAt)}`,
    details.timer && describeTimer(details.timer, formatTimestamp),
    details.requestedAt &&
      !details.timer &&
      `Made on the phone ${formatTimestamp(details.requestedAt)}`,
    ...answers,
    details.room && `Floor or room: ${details.room}`,
    details.recipient && `To ${details.recipient}`,
    details.note,
  ];
  return phrases.filter(Boolean).join(' · ');
}

function getEventTitle({ type, staffName, details }) {
  // The member did not ask, so the titles of 'requested' and 'repeated' would be false.
  if (details?.timer) {
    return 'Raised automatically';
  }
  return staffName ? `${EVENT_TITLES[type]} by ${staffName}` : EVENT_TITLES[type];
}

export function toMessageEntry({ id, sender, staffName, body, sentAt }) {
  const title = `Message from ${sender === 'staff' ? staffName : 'the member'}`;
  return { id, time: sentAt, title, text: body };
}

/** Merges a request's events and messages into `{id, time, title, text}`, oldest first. */
export function listHelpTimelineEntries({ timeline, messages }, formatTimestamp) {
  const eventEntries = timeline.map(({ id, type, staffName, details, createdAt }) => ({
    id,
    time: createdAt,
    title: getEventTitle({ type, staffName, details }),
    text: describeDetails(details ?? {}, formatTimestamp),
  }));
  return [...eventEntries, ...messages.map(toMessageEntry)].sort(
    (first, second) => toEpochMs(first.time) - toEpochMs(second.time)
  );
}
