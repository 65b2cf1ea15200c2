/** As on a phone, tracking outlives the app's process. Fixes come only from `deliverFixes`. */
export function createFakeLocationTracker({ permissions, settings }) {
  let fixHandler = null;

  return {
    setFixHandler(handler) {
      fixHandler = handler;
    },
    async startTracking() {
      if (!permissions.isGranted('location')) {
        throw new Error('Tracking requires the location permission');
      }
      settings.set('isTracking', true);
    },
    async stopTracking() {
      settings.delete('isTracking');
    },
    isTracking: async () => settings.has('isTracking'),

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
