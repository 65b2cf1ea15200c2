import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts/legacy';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { ensureChannels, isEmergencySoundMuted } from './notifications/channels.js';

async function requestNotifications() {
  // Android 13 shows no prompt until a channel exists.
  await ensureChannels();
  return Notifications.requestPermissionsAsync();
}

async function getImplicitGrant() {
  return { status: 'granted', canAskAgain: true };
}

const PERMISSIONS = {
  notifications: {
    getResponse: Notifications.getPermissionsAsync,
    requestResponse: requestNotifications,
    getDetails: async (response) => ({
      isEmergencyMuted: response.status === 'granted' && (await isEmergencySoundMuted(response)),
    }),
  },
  location: {
    getResponse: Location.getForegroundPermissionsAsync,
    requestResponse: Location.requestForegroundPermissionsAsync,
    getDetails: ({ status, ios, android }) => ({
      isApproximate:
        status === 'granted' && (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'),
    }),
  },
  backgroundLocation: {
    getResponse: Location.getBackgroundPermissionsAsync,
    requestResponse: Location.requestBackgroundPermissionsAsync,
  },
  camera: {
    getResponse: Camera.getCameraPermissionsAsync,
    requestResponse: Camera.requestCameraPermissionsAsync,
  },
  // The iOS picker runs outside the app and needs no permission.
  contacts: Platform.select({
    ios: { getResponse: getImplicitGrant, requestResponse: getImplicitGrant },
    android: {
      getResponse: Contacts.getPermissionsAsync,
      requestResponse: Contacts.requestPermissionsAsync,
    },
  }),
};

async function toPermission(name, response) {
  const details = await PERMISSIONS[name].getDetails?.(response);
  return { status: response.status, canAskAgain: response.canAskAgain, ...details };
}

/**
 * A permission is `{status, canAskAgain}`, where `status` is 'granted', 'denied' or 'undetermined'.
 * Android reports notifications as denied before the first prompt, so only `canAskAgain` tells
 * whether a request can succeed.
 */
export const permissions = {
  getPermission: async (name) => toPermission(name, await PERMISSIONS[name].getResponse()),
  requestPermission: async (name) => toPermission(name, await PERMISSIONS[name].requestResponse()),
  openSettings: () => Linking.openSettings(),
};
