// The parts of expo-notifications that the adapters use, with the rules of its native code for the
// platform under test. The enum values are the library's.
import { Platform } from 'react-native';

export const AndroidAudioUsage = { ALARM: 4, NOTIFICATION_RINGTONE: 6 };
export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

const channelsById = new Map();
const trayEntriesByTag = new Map();
let handler = null;
let lastResponse = null;
let notificationCount = 0;

/** Returns a mock of an `add…Listener` function, whose `emitEvent` calls the current listeners. */
function createListenerMock() {
  const listeners = new Set();
  const addListener = (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const emitEvent = (event) => listeners.forEach((listener) => listener(event));
  return Object.assign(addListener, { emitEvent, removeListeners: () => listeners.clear() });
}

export const addNotificationReceivedListener = createListenerMock();
export const addNotificationResponseReceivedListener = createListenerMock();
export const addPushTokenListener = createListenerMock();
export const cancelScheduledNotificationAsync = jest.fn();
export const dismissNotificationAsync = jest.fn(async (id) => trayEntriesByTag.delete(id));
export const getDevicePushTokenAsync = jest.fn(async () => ({ type: Platform.OS, data: 'token' }));
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();

export const getLastNotificationResponse = jest.fn(() => lastResponse);
export const clearLastNotificationResponse = jest.fn(() => {
  lastResponse = null;
});

export const setNotificationHandler = jest.fn((nextHandler) => {
  handler = nextHandler;
});

export const getPresentedNotificationsAsync = jest.fn(async () =>
  Array.from(trayEntriesByTag.values(), ({ identifier }) => ({ request: { identifier } }))
);

export const getNotificationChannelAsync = jest.fn(async (id) => channelsById.get(id) ?? null);
export const deleteNotificationChannelAsync = jest.fn(async (id) => channelsById.delete(id));

// A channel vibrates only with `enableVibrate` or `vibrationPattern`. For an existing channel, an
// app can only change `name` and lower `importance`.
export const setNotificationChannelAsync = jest.fn(async (id, options) => {
  const channel = channelsById.get(id) ?? {
    sound: 'default',
    enableVibrate: Boolean(options.vibrationPattern),
    ...options,
  };
  const importance = Math.min(channel.importance, options.importance);
  channelsById.set(id, { ...channel, id, name: options.name, importance });
});

export const scheduleNotificationAsync = jest.fn(async ({ identifier, content, trigger }) => {
  if (Platform.OS === 'ios' && trigger.seconds <= 0) {
    throw new Error('time interval must be greater than 0');
  }
  if (!trigger.type) {
    await presentInForeground(createNotification({ identifier, content, trigger: null }));
  }
});

function createNotification(request) {
  notificationCount += 1;
  return { date: notificationCount, request };
}

async function presentInForeground(notification) {
  const { identifier } = notification.request;
  addNotificationReceivedListener.emitEvent(notification);
  const behavior = await handler?.handleNotification(notification);
  if (behavior?.shouldShowList) {
    trayEntriesByTag.set(identifier, { identifier, notification });
  }
}

/** Simulates the operating system. `push` is one of the `notifications` of a relay request. */
export const system = {
  countTrayEntries: () => trayEntriesByTag.size,

  deliverForegroundPush(push) {
    const identifier = Platform.select({ ios: push.collapse_id, android: push.data.tag });
    return presentInForeground(
      createNotification({
        identifier: identifier ?? `message-${notificationCount}`,
        content: { title: push.title, body: push.message, data: push.data.body },
        trigger: { type: 'push' },
      })
    );
  },

  /** Android lists such a push without its data, and reports its tap without its text. */
  deliverBackgroundPush(push) {
    const trigger = { type: 'push' };
    if (Platform.OS === 'ios') {
      const identifier = push.collapse_id;
      const content = { title: push.title, body: push.message, data: push.data.body };
      const notification = createNotification({ identifier, content, trigger });
      trayEntriesByTag.set(identifier, { identifier, notification });
    } else {
      const { tag } = push.android.notification;
      const content = { title: null, body: null, data: push.data.body };
      trayEntriesByTag.set(tag, {
        identifier: `expo-notifications://foreign_notifications?tag=${tag}&id=0`,
        notification: createNotification({
          identifier: `message-${notificationCount}`,
          content,
          trigger,
        }),
      });
    }
  },

  /** Returns the response, for `emitResponse` to replay. */
  tapNotification(tag) {
    const response = { notification: trayEntriesByTag.get(tag).notification };
    trayEntriesByTag.delete(tag);
    system.emitResponse(response);
    return response;
  },

  emitResponse(response) {
    lastResponse = response;
    addNotificationResponseReceivedListener.emitEvent(response);
  },

  resetState() {
    channelsById.clear();
    trayEntriesByTag.clear();
    handler = null;
    lastResponse = null;
    addNotificationReceivedListener.removeListeners();
    addNotificationResponseReceivedListener.removeListeners();
    addPushTokenListener.removeListeners();
  },
};
