import { createStoredAtom } from '../core/storedAtoms.js';

/**
 * The progress of "Delete my data", or null. It is written first and cleared last, so that the next
 * launch resumes a deletion that was killed at any step.
 *
 * - 'unconfirmed': the server may or may not have deleted the device.
 * - 'confirmed': it has, and the phone is being erased.
 * - 'interrupted': an urgent request ended an unconfirmed deletion, and the member is yet to see so.
 */
export const deletionStatusAtom = createStoredAtom('deletionStatus', null, { isKeptOnReset: true });
