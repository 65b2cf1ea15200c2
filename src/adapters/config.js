import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the build's settings, which app.config.js puts in `extra`. */
export function readConfig() {
  const { extra, version } = Constants.expoConfig;
  return {
    serverUrl: extra.serverUrl,
    publicEmergencyNumber: extra.publicEmergencyNumber,
    bugsnagApiKey: extra.bugsnagApiKey,
    hasAndroidMapKey: extra.hasAndroidMapKey,
    appVersion: version,
    platform: Platform.OS,
  };
}
