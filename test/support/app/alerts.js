import { addDuration, DAY_MS } from '@quadlight/common/time.js';

/** Returns a district-wide alert in the server's format, sent `ageMs` ago. */
export function createAlert({ id, ageMs = 0, ...fields }) {
  const sentAt = addDuration(Date.now(), -ageMs);
  return {
    id,
    parentId: null,
    kind: 'alert',
    mode: 'live',
    title: `Title of ${id}`,
    body: `Body of ${id}`,
    translations: {},
    severity: 'info',
    campusIds: [],
    sentAt: sentAt.toISOString(),
    expiresAt: addDuration(sentAt, DAY_MS).toISOString(),
    ...fields,
  };
}
