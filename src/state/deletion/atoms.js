import { createStoredAtom } from '../core/storage.js';

/**
 * The progress of "Delete my data", or null. It is written first and cleared last, so that the next
 * launch resumes a deletion that was killed at any step.
 *
 * - 'unconfirmed': the server may or may not have deleted the device.
 * - 'confirmed': it has, and the phone is being erased.
 * - 'interrupted': a help request stopped the deletion, and its notice is not dismissed yet.
 */
export const deletionStatusAtom = createStoredAtom('deletionStatus', null, { isKeptOnReset: true });
