import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

/**
 * What the phone holds of each roll call, by the id of its original alert. Every field is optional.
 *
 * - `askedAt`: the server's time of the latest question.
 * - `dismissedAskedAt`: the `askedAt` of the question whose prompt the member closed.
 * - `answer`: the `{status, buildingId?, room?, personCount?}` that the member confirmed.
 * - `receivedAt`: the server's time of storing `answer`, or null until it has.
 * - `draft`: the values of the sheltering form, which are not sent.
 * - `isQuietEnded`: the member turned off the quiet mode that sheltering starts.
 */
export const rollCallsAtom = createStoredAtom('rollCalls', {});

/** Increases whenever an incident may have expired, which no other atom's change shows. */
export const expiryCheckCountAtom = atom(0);
