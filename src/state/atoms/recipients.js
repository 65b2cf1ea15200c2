import { createStoredAtom } from '../core/storedAtoms.js';

/** The saved recipients, each `{id, name, channel, value}`. The server's copy follows this one. */
export const recipientsAtom = createStoredAtom('recipients', []);

export const areRecipientsRestoredAtom = createStoredAtom('areRecipientsRestored', false);
