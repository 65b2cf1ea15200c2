import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

/**
 * The server's view of the newest walk, or null. The phone adds fields that a refetch keeps:
 *
 * - `clockOffsetMs`: the server's clock minus the phone's.
 * - `endEvent`: 'arrive' or 'cancel', once the walker has ended it.
 * - `drivingPrompt`: 'open' or 'answered', once the phone has moved at driving speed.
 * - `dismissedPhase`: the ending that the walker has seen.
 */
export const walkAtom = createStoredAtom('walk', null);

/** The active walk's accurate points, oldest first. */
export const walkPathAtom = createStoredAtom('walkPath', [], { isLarge: true });

/**
 * The `{recipient, destination}` of the last walk that started, or null. `destination` is
 * `{lat, lng, label}`, or 'car' for wherever the car is parked now.
 */
export const lastWalkAtom = createStoredAtom('lastWalk', null);

export const walkerNameAtom = createStoredAtom('walkerName', '');

export const isBackgroundLocationExplainedAtom = createStoredAtom(
  'isBackgroundLocationExplained',
  false
);

export const isWalkStartingAtom = atom(false);

/** Whether a view of the walk has arrived since `socketStatusAtom` last changed. */
export const isWalkCurrentAtom = atom(false);
