/** As on a phone, tracking outlives the app's process. Fixes come only from `deliverFixes`. */
export function createFakeLocationTracker({ appState, location, permissions, settings }) {
  let fixHandler = null;
  let lastNotification = null;

  return {
    setFixHandler(handler) {
      fixHandler = handler;
    },
    async startTracking(notification) {
      if (!location.isSwitchOn()) {
        throw new Error('Tracking cannot start while location services are disabled');
      }
      if (!permissions.isGranted('location')) {
        throw new Error('Tracking requires the location permission');
      }
      if (!appState.isForeground()) {
        throw new Error('Tracking can start only in the foreground');
      }
      lastNotification = notification;
      settings.set('isTracking', true);
    },
    async stopTracking() {
      settings.delete('isTracking');
    },
    isTracking: async () => settings.has('isTracking'),

    getNotification: () => lastNotification,
    isStarted: () => settings.has('isTracking'),
    /** Runs the background task with `fixes` if tracking is on, and waits for it. */
    async deliverFixes(fixes) {
      if (settings.has('isTracking')) {
        await fixHandler?.(fixes);
      }
    },
    resetProcessState() {
      fixHandler = null;
    },
  };
}
