// Android fixes a channel's sound, vibration and importance at creation, so a change needs a new id.
export const NOTIFICATION_CHANNELS = {
  emergency: 'emergency_v1',
  standard: 'standard_v2',
  silent: 'silent_v1',
};

// The standard channel of version 1.0, which does not vibrate. A phone lacks `standard_v2` until a
// later version has run. Android then uses the manifest's default channel, which is set to this one.
export const PREVIOUS_STANDARD_CHANNEL = 'standard_v1';

export const EMERGENCY_SOUND_FILE = 'emergency.wav';

export function selectNotificationChannel({ severity, isQuiet }) {
  if (isQuiet) {
    return NOTIFICATION_CHANNELS.silent;
  }
  return severity === 'emergency'
    ? NOTIFICATION_CHANNELS.emergency
    : NOTIFICATION_CHANNELS.standard;
}
