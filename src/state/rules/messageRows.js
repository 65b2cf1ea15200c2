import { getElapsedMs, HOUR_MS, MINUTE_MS } from '@quadlight/common/time.js';

const GROUP_MAX_GAP_MS = 5 * MINUTE_MS;
const SECTION_MAX_GAP_MS = HOUR_MS;

function toStoredRow({ id, sender, body, sentAt, readAt }) {
  const ownStatus = readAt ? 'read' : 'sent';
  return { id, sender, body, time: sentAt, status: sender === 'user' ? ownStatus : 'received' };
}

function toUnsentRow({ id, payload, createdAt, refusal }) {
  const status = refusal ? 'failed' : 'sending';
  return { id, sender: 'user', body: payload.body, time: createdAt, status, refusal };
}

function getGapMs(row, nextRow) {
  return row && nextRow ? getElapsedMs(row.time, nextRow.time) : Infinity;
}

/**
 * Returns a thread's rows, oldest first: the stored `messages`, then the unsent outbox `entries`.
 * A section starts with the date. A group is a run of one status, which shares one caption.
 */
export function createMessageRows(messages, entries) {
  // A message whose confirmation was lost can be fetched while its entry is still in the outbox.
  const storedIds = new Set(messages.map((message) => message.id));
  const unsentEntries = entries.filter((entry) => !storedIds.has(entry.id));
  const rows = [...messages.map(toStoredRow), ...unsentEntries.map(toUnsentRow)];

  return rows.map((row, index) => {
    const nextRow = rows[index + 1];
    return {
      ...row,
      isSectionStart: getGapMs(rows[index - 1], row) > SECTION_MAX_GAP_MS,
      isGroupEnd: getGapMs(row, nextRow) > GROUP_MAX_GAP_MS || nextRow.status !== row.status,
    };
  });
}
