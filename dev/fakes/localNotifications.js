/** A notification that becomes due is added to `pushGateway.shownNotifications`. */
export function createFakeLocalNotifications({ pushGateway, appState }) {
  const timersById = new Map();

  const localNotifications = {
    /** The pending arguments of `scheduleNotification`. */
    scheduledNotifications: [],

    async scheduleNotification(notification) {
      const { id, delayMs } = notification;
      removeNotification(id);
      localNotifications.scheduledNotifications.push(notification);
      const timer = setTimeout(() => localNotifications.fireNotification(id), delayMs);
      // A pending notification must not keep a test process alive.
      timer.unref?.();
      timersById.set(id, timer);
    },
    async cancelNotification(id) {
      removeNotification(id);
      dismissNotification(id);
    },
    cancelAllNotifications: async () => [...timersById.keys()].forEach(removeNotification),
    async dismissAllNotifications() {
      pushGateway.shownNotifications = [];
    },

    /** Makes the scheduled notification `id` due now. */
    fireNotification(id) {
      const notification = localNotifications.scheduledNotifications.find((item) => item.id === id);
      removeNotification(id);
      if (!(notification.isBackgroundOnly && appState.isForeground())) {
        dismissNotification(id);
        pushGateway.shownNotifications.push(notification);
      }
    },
  };

  function dismissNotification(id) {
    pushGateway.shownNotifications = pushGateway.shownNotifications.filter(
      (notification) => notification.id !== id
    );
  }

  function removeNotification(id) {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
    localNotifications.scheduledNotifications = localNotifications.scheduledNotifications.filter(
      (notification) => notification.id !== id
    );
  }

  return localNotifications;
}
