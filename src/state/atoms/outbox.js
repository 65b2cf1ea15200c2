import { createStoredAtom } from '../core/storedAtoms.js';

/**
 * The requests that the server has not confirmed, oldest first: `{id, type, subject, payload,
 * createdAt, refusal}`. `refusal` is null, or the `{code, field}` of a permanent failure.
 */
export const outboxAtom = createStoredAtom('outbox', []);
