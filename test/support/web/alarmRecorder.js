function recordInPage() {
  const playingSources = new Set();
  window.toneCount = 0;
  const { start, stop } = AudioBufferSourceNode.prototype;
  Object.assign(AudioBufferSourceNode.prototype, {
    start() {
      playingSources.add(this);
      window.toneCount += 1;
      start.call(this);
    },
    stop() {
      playingSources.delete(this);
      stop.call(this);
    },
  });
  window.isAlarmSounding = () =>
    [...playingSources].some(
      ({ loop, context, buffer }) =>
        loop && context.state === 'running' && buffer.getChannelData(0).some(Boolean)
    );

  window.notificationBodies = [];
  // Safari on iOS has no Notification.
  window.Notification &&= class extends Notification {
    // Chromium's headless shell reports 'denied' even after grantPermissions().
    static get permission() {
      return 'granted';
    }

    constructor(title, options) {
      super(title, options);
      window.notificationBodies.push(options.body);
    }
  };
}

/** Call before the page loads. It observes the page's real audio sources and notifications. */
export async function recordAlarms(page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(recordInPage);
  return {
    isSounding: () => page.evaluate(() => window.isAlarmSounding()),
    countTones: () => page.evaluate(() => window.toneCount),
    listNotifications: () => page.evaluate(() => window.notificationBodies),
  };
}
