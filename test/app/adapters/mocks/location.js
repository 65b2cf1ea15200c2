// expo-location with its real enums, and mocks of the functions that reach the phone.
export const { Accuracy, ActivityType } = jest.requireActual('expo-location');

const startedTaskNames = new Set();

export const getCurrentPositionAsync = jest.fn();
export const getForegroundPermissionsAsync = jest.fn();
export const getLastKnownPositionAsync = jest.fn();
export const watchPositionAsync = jest.fn();
export const hasStartedLocationUpdatesAsync = async (name) => startedTaskNames.has(name);
export const startLocationUpdatesAsync = jest.fn(async (name) => startedTaskNames.add(name));

export async function stopLocationUpdatesAsync(name) {
  if (!startedTaskNames.delete(name)) {
    throw new Error(`Task "${name}" not found`);
  }
}

export function createPosition({ accuracy = 5, timestamp = 0 } = {}) {
  return { coords: { latitude: 38.65, longitude: -121.35, accuracy }, timestamp };
}
