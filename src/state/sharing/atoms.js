import { createStoredAtom } from '../core/storage.js';

/** The saved recipients, each `{id, name, channel, value}`. The outbox uploads each change. */
export const recipientsAtom = createStoredAtom('recipients', []);

export const areRecipientsRestoredAtom = createStoredAtom('areRecipientsRestored', false);
