// expo-location with its real enums, and mocks of the functions that reach the phone.
import { Platform } from 'react-native';

export const { Accuracy, ActivityType } = jest.requireActual('expo-location');

const startedTaskNames = new Set();

/** A location request survives while the Location switch is off, and reports again once it is on. */
export const nativeState = { isSwitchOn: true, hasLocationRequest: false };

export const getCurrentPositionAsync = jest.fn();
export const getForegroundPermissionsAsync = jest.fn();
export const getLastKnownPositionAsync = jest.fn();
export const watchPositionAsync = jest.fn();
export const hasStartedLocationUpdatesAsync = async (name) => startedTaskNames.has(name);
export const hasServicesEnabledAsync = async () => nativeState.isSwitchOn;

// With the switch off, Android resolves, but drops the task's request and registers no new one.
export const startLocationUpdatesAsync = jest.fn(async (name) => {
  if (Platform.OS === 'ios' && !nativeState.isSwitchOn) {
    throw new Error('Location services are disabled');
  }
  startedTaskNames.add(name);
  nativeState.hasLocationRequest = nativeState.isSwitchOn;
});

export async function stopLocationUpdatesAsync(name) {
  if (!startedTaskNames.delete(name)) {
    throw new Error(`Task "${name}" not found`);
  }
  nativeState.hasLocationRequest = false;
}

export function createPosition({ accuracy = 5, timestamp = 0 } = {}) {
  return { coords: { latitude: 38.65, longitude: -121.35, accuracy }, timestamp };
}
