// The wording of a flagged walk's timeline, for the console and the records export.
import { PAGE_EVENT_TITLES } from './helpTimeline.js';

export const WALK_FLAG_LABELS = { noSignal: 'Phone stopped reporting', overdue: 'Overdue' };

const EVENT_TITLES = {
  flagged: 'Flagged',
  ...PAGE_EVENT_TITLES,
  acknowledged: 'Acknowledged',
  cancelled: 'Cancelled on the phone',
  expired: 'Contact lost',
  cleared: 'Flag cleared',
  closed: 'Closed',
  note: 'Note',
};

const CLEARING_REASONS = {
  arrived: 'The walker arrived.',
  extended: 'The walker pressed “I’m OK” and added time.',
  signalRestored: 'The phone started reporting again.',
};

function describeDetails({ flags = [], reason, recipient, note }) {
  const phrases = [
    ...flags.map((flag) => WALK_FLAG_LABELS[flag]),
    CLEARING_REASONS[reason],
    recipient && `To ${recipient}`,
    note,
  ];
  return phrases.filter(Boolean).join(' · ');
}

/** Converts a walk's `events` to `{id, time, title, text}`. */
export function listWalkTimelineEntries(events) {
  return events.map(({ id, type, staffName, details, createdAt }) => ({
    id,
    time: createdAt,
    title: staffName ? `${EVENT_TITLES[type]} by ${staffName}` : EVENT_TITLES[type],
    text: describeDetails(details),
  }));
}
