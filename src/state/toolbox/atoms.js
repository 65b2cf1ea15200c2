import { SECOND_MS } from '@quadlight/common/time.js';
import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

export const isLightOnAtom = atom(false);

export const isSirenOnAtom = atom(false);

/** Whether the system has paused a siren that is on, as it does for a call. */
export const isSirenPausedAtom = atom(false);

/** The last choices. A null `callerName` stands for the default name of the app's language. */
export const fakeCallSettingsAtom = createStoredAtom('fakeCallSettings', {
  callerName: null,
  delayMs: 10 * SECOND_MS,
});

/** `{callerName, ringsAt}`, or null. */
export const scheduledFakeCallAtom = createStoredAtom('scheduledFakeCall', null);

/** `{callerName, answeredAt}`, or null. It rings while `answeredAt` is null. */
export const activeFakeCallAtom = atom(null);
