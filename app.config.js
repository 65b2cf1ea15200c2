import { BRAND_COLORS } from '@quadlight/common/colors.js';

import { PERMISSION_TEXTS } from './appConfig/permissionTexts.js';
import { listPlugins } from './appConfig/plugins.js';
import { readBuildSettings } from './appConfig/settings.js';

const settings = readBuildSettings(process.env);

// Expo takes the version from package.json.
export default {
  name: 'Quadlight',
  slug: 'quadlight',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    bundleIdentifier: settings.BUNDLE_ID,
    buildNumber: String(settings.BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    // Lets an emergency alert through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: !settings.isRelease },
    },
  },
  android: {
    package: settings.BUNDLE_ID,
    versionCode: settings.BUILD_NUMBER,
    googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    // A restored backup would hold the member's data without the device token that it belongs to.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLORS.navy,
    },
    // Without it, Android may show a safety timer's reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: listPlugins(settings),
  extra: {
    serverUrl: settings.SERVER_URL,
    publicEmergencyNumber: settings.PUBLIC_EMERGENCY_NUMBER,
    bugsnagApiKey: settings.BUGSNAG_API_KEY,
    hasAndroidMapKey: Boolean(settings.ANDROID_MAPS_API_KEY),
  },
};
