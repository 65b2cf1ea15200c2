import { SECOND_MS } from '@quadlight/common/time.js';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { resolveOrNull } from './support/timeout.js';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const WATCH_INTERVAL_MS = 2 * SECOND_MS;

export const LOCATION_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Android reports only once both the time and the distance interval have passed.
  distanceInterval: 0,
  // Android's dialog about location accuracy would cover an emergency screen.
  mayShowUserSettingsDialog: false,
};

/** A fix is `{lat, lng, accuracyM, recordedAt}`. `accuracyM` is null when unknown. */
export function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    recordedAt: new Date(timestamp).toISOString(),
  };
}

async function resolveFix(positionPromise, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const position = await resolveOrNull(positionPromise, timeoutMs);
  return position ? toFix(position) : null;
}

/** Without the permission or a signal, a request for a fix resolves to null. It never rejects. */
export const location = {
  /** Reads the phone's Location switch, which is separate from the app's permission. */
  isEnabled: () => Location.hasServicesEnabledAsync(),

  /** iOS has no public link to the switch, so it opens the app's own settings. */
  openSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  getCurrentFix: ({ timeoutMs } = {}) =>
    resolveFix(Location.getCurrentPositionAsync(LOCATION_OPTIONS), timeoutMs),

  getLastKnownFix: () => resolveFix(Location.getLastKnownPositionAsync()),

  /** Reports fixes while the app is on screen. Call it again once the permission is granted. */
  watchFixes(listener) {
    let isWatching = true;
    const subscriptionPromise = Location.watchPositionAsync(
      { ...LOCATION_OPTIONS, timeInterval: WATCH_INTERVAL_MS },
      (position) => isWatching && listener(toFix(position))
    ).catch(() => null);

    return () => {
      isWatching = false;
      subscriptionPromise.then((subscription) => subscription?.remove());
    };
  },
};
