import { ANSWER_LABELS, KINDS } from './helpRequestText.js';

const EVENT_TITLES = {
  requested: 'Request received',
  repeated: 'Asked again',
  updated: 'Details changed',
  extended: 'Location sharing extended',
  acknowledged: 'Acknowledged',
  muted: 'Alarm muted for an hour',
  escalated: 'Escalated to the duty mailbox',
  escalationFailed: 'Email to the duty mailbox failed',
  cancelled: 'Cancelled on the phone',
  cancellationSeen: 'Cancellation seen',
  resolved: 'Resolved',
};

function describeDetails(details, formatTimestamp) {
  const answers = Object.entries(ANSWER_LABELS)
    .filter(([name]) => name in details)
    .map(([name, label]) => `${label}: ${details[name] ? 'yes' : 'no'}`);
  const phrases = [
    KINDS[details.kind]?.label,
    details.requestedAt && `Made on the phone ${formatTimestamp(details.requestedAt)}`,
    ...answers,
    details.room && `Floor or room: ${details.room}`,
    details.note,
  ];
  return phrases.filter(Boolean).join(' · ');
}

/** Merges a request's events and messages into `{id, time, title, text}`, oldest first. */
export function listTimelineEntries({ timeline, messages }, formatTimestamp) {
  const eventEntries = timeline.map(({ id, type, staffName, details, createdAt }) => ({
    id,
    time: createdAt,
    title: staffName ? `${EVENT_TITLES[type]} by ${staffName}` : EVENT_TITLES[type],
    text: describeDetails(details ?? {}, formatTimestamp),
  }));
  const messageEntries = messages.map(({ id, sender, staffName, body, sentAt }) => ({
    id,
    time: sentAt,
    title: `Message from ${sender === 'staff' ? staffName : 'the member'}`,
    text: body,
  }));
  return [...eventEntries, ...messageEntries].sort((first, second) =>
    first.time.localeCompare(second.time)
  );
}
