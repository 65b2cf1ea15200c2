import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { POINT_INTERVAL_MS } from '@quadlight/common/tracking.js';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { location, LOCATION_OPTIONS, toFix } from './location.js';

const TASK_NAME = 'location-tracking';

let fixHandler = null;
let heartbeatTimer = null;

function isTracking() {
  return Location.hasStartedLocationUpdatesAsync(TASK_NAME);
}

function scheduleHeartbeat() {
  clearTimeout(heartbeatTimer);
  heartbeatTimer = setTimeout(sendHeartbeat, POINT_INTERVAL_MS);
}

// iOS may report nothing at a standstill. The heartbeat requests a new fix, because repeating the
// last one with a new `recordedAt` would hide a lost signal.
async function sendHeartbeat() {
  const fix = await location.getCurrentFix({ timeoutMs: 2 * POINT_INTERVAL_MS });
  if (await isTracking()) {
    scheduleHeartbeat();
    if (fix) {
      await fixHandler?.([fix]);
    }
  }
}

// The system can start the app with no screen just to run this, so it is defined on import.
defineTask(TASK_NAME, async ({ data, error }) => {
  scheduleHeartbeat();
  if (!error) {
    const positions = [...data.locations].sort(
      (first, second) => first.timestamp - second.timestamp
    );
    await fixHandler?.(positions.map(toFix));
  }
});

/** Reports fixes with the screen locked, and across launches, until it is stopped. */
export const locationTracker = {
  /**
   * Set `handler(fixes)` while the entry module runs. It gets every fix, oldest first. Android
   * keeps the app running only until its promise settles, and for 15 s at most.
   */
  setFixHandler(handler) {
    fixHandler = handler;
  },

  /** Works with the "while using" permission, but only when called in the foreground. */
  async startTracking({ notificationTitle, notificationBody }) {
    // Android would resolve, cancel a running location request and register no new one.
    if (!(await location.isEnabled())) {
      throw new Error('Tracking cannot start while location services are disabled');
    }
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...LOCATION_OPTIONS,
      timeInterval: POINT_INTERVAL_MS / 2,
      activityType: Location.ActivityType.Fitness,
      // The native default is true, although the documentation says otherwise.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle,
        notificationBody,
        notificationColor: BRAND_COLORS.navy,
        killServiceOnDestroy: false,
      },
    });
    scheduleHeartbeat();
  },

  async stopTracking() {
    if (await isTracking()) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
    clearTimeout(heartbeatTimer);
  },

  isTracking,
};
