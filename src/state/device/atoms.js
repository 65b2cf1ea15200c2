import { atom } from 'jotai';

import { createStoredAtom } from '../core/storage.js';

/** `{id, token}`, once read from secure storage or issued by the server. */
export const credentialsAtom = atom(null);

/** `{pushToken, platform}`, or null while the phone has no push token. */
export const pushRegistrationAtom = atom(null);

/** Whether the platform issued no push token although the phone was online. */
export const hasPushRegistrationFailedAtom = atom(false);

/** Whether the server has a push relay. */
export const isPushConfiguredAtom = createStoredAtom('isPushConfigured', true);

/** The ids of the latest notification taps, oldest first. */
export const handledTapIdsAtom = createStoredAtom('handledTapIds', []);

export const isTestDeviceAtom = createStoredAtom('isTestDevice', false);

export const isDutyDeviceAtom = createStoredAtom('isDutyDevice', false);

/** The settings that the server has or is being sent, or null before its first response. */
export const serverSettingsAtom = atom(null);

export const deviceSyncStatusAtom = atom('pending');

export const isForegroundAtom = atom(true);
