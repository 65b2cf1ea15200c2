import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { LANGUAGES } from '@quadlight/common/enums.js';
import { EMERGENCY_SOUND_FILE, PREVIOUS_STANDARD_CHANNEL } from '@quadlight/common/push.js';

const NOTIFICATION_ICON_PATH = './assets/notification-icon.png';

/** Returns the config plugins. Each `false` removes a permission or library that the app never uses. */
export function listPlugins(settings) {
  return [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    'expo-contacts',
    ['expo-dev-client', { addGeneratedScheme: !settings.isRelease }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON_PATH,
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: NOTIFICATION_ICON_PATH,
        color: BRAND_COLORS.navy,
        defaultChannel: PREVIOUS_STANDARD_CHANNEL,
        sounds: [`./assets/sounds/${EMERGENCY_SOUND_FILE}`, './assets/sounds/incoming_call.wav'],
        mode: settings.isRelease ? 'production' : 'development',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_COLORS.navy },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.ANDROID_MAPS_API_KEY }],
    './appConfig/withBackupExclusion.js',
  ];
}
