/**
 * Returns the outbox entries to start sending now.
 *
 * Within a subject, entries go one at a time and in order. A subject that holds an urgent entry
 * never waits for another subject. The others take turns, and only while nothing else is in flight,
 * so that they cannot crowd out an urgent entry on a weak connection.
 */
export function selectEntriesToSend(entries, { isUrgent, isSending, isBackingOff }) {
  const pendingEntries = entries.filter((entry) => !entry.refusal);
  const urgentSubjects = new Set(pendingEntries.filter(isUrgent).map((entry) => entry.subject));
  const busySubjects = new Set(entries.filter(isSending).map((entry) => entry.subject));

  const readyEntries = pendingEntries.filter(
    (entry) =>
      entry === pendingEntries.find(({ subject }) => subject === entry.subject) &&
      !busySubjects.has(entry.subject) &&
      !isBackingOff(entry)
  );
  const urgentEntries = readyEntries.filter((entry) => urgentSubjects.has(entry.subject));
  const isIdle = urgentEntries.length === 0 && busySubjects.size === 0;
  return isIdle ? readyEntries.slice(0, 1) : urgentEntries;
}
