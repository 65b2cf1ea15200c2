import { atom } from 'jotai';

import { permissionsAtom } from './atoms.js';

/** Why an emergency push would make no sound: 'notificationsOff', 'emergencyMuted' or null. */
export const notificationProblemAtom = atom((get) => {
  const { status, isEmergencyMuted } = get(permissionsAtom).notifications;
  if (status !== 'granted') {
    return 'notificationsOff';
  }
  return isEmergencyMuted ? 'emergencyMuted' : null;
});
