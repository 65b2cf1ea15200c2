// The parts of expo-notifications that the adapters use. The enum values are the library's.
export const AndroidAudioUsage = { ALARM: 4, NOTIFICATION_RINGTONE: 6 };
export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

/** Returns a mock of an `add…Listener` function, whose `emitEvent` calls the current listeners. */
function createListenerMock() {
  const listeners = new Set();
  const addListener = (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const emitEvent = (event) => listeners.forEach((listener) => listener(event));
  return Object.assign(addListener, { emitEvent });
}

export const addNotificationReceivedListener = createListenerMock();
export const addNotificationResponseReceivedListener = createListenerMock();
export const addPushTokenListener = createListenerMock();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const getNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = jest.fn();
export const getPresentedNotificationsAsync = jest.fn(async () => []);
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
