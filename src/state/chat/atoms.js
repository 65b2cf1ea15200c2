// Each atom is an object by conversation key. The phone chooses the key, so that a message can be
// written before the server has issued the conversation's id.
import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

export const CHAT_KEY = 'chat';

/**
 * A conversation is `{id, messages, fetchedUntil, seenUntil}`. `messages` are those that the server
 * has stored, oldest first. `fetchedUntil` is the `sentAt` up to which none is missing, and
 * `seenUntil` the `sentAt` up to which the member has seen them. Both start as null.
 */
export const conversationsAtom = createStoredAtom('conversations', {}, { isLarge: true });

export const messageDraftsAtom = createStoredAtom('messageDrafts', {});

export const staffTypingAtom = atom({});
