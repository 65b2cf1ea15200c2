import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

/**
 * The requests that the server has not confirmed, oldest first: `{id, type, subject, payload,
 * createdAt, refusal}`. `refusal` is null, or the `{code, field}` of a permanent failure.
 */
export const outboxAtom = createStoredAtom('outbox', []);

/** The ids of the pending entries whose last attempt the server's rate limit refused. */
export const rateLimitedIdsAtom = atom([]);

/** OUTBOX_TYPES of handlers.js, set by `createAppStore`. Importing the table would form a cycle. */
export const outboxTypesAtom = atom({});
