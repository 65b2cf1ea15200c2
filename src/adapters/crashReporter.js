import Bugsnag from '@bugsnag/expo';

// Bugsnag fills in a missing user id or address from the connection, so both get a constant.
const REDACTED = '[REDACTED]';

function startBugsnag({ apiKey, network }) {
  try {
    Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      // Breadcrumbs hold request URLs with tokens, console output and network details.
      enabledBreadcrumbTypes: [],
      logger: null,
      onError(event) {
        event.setUser(REDACTED);
        event.request = { clientIp: REDACTED };
        delete event.device.id;
        // False drops the report, which Bugsnag would otherwise store and send later.
        return network.isOnline();
      },
    });
    return true;
  } catch {
    // The app must start even if crash reporting cannot.
    return false;
  }
}

/** Without `apiKey`, nothing is reported. */
export function createCrashReporter({ apiKey, network }) {
  const isStarted = Boolean(apiKey) && startBugsnag({ apiKey, network });
  return {
    reportError(error) {
      if (isStarted) {
        Bugsnag.notify(error);
      }
    },
  };
}
