// Android fixes a channel's sound and importance at creation, so a change needs a new id.
export const NOTIFICATION_CHANNELS = {
  emergency: 'emergency_v1',
  standard: 'standard_v1',
  silent: 'silent_v1',
};

export const EMERGENCY_SOUND_FILE = 'emergency.wav';

export function selectNotificationChannel({ severity, isQuiet }) {
  if (isQuiet) {
    return NOTIFICATION_CHANNELS.silent;
  }
  return severity === 'emergency'
    ? NOTIFICATION_CHANNELS.emergency
    : NOTIFICATION_CHANNELS.standard;
}
