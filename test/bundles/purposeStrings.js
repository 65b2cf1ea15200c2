import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runAutolinking } from './expoCli.js';

// App Store Connect refuses a binary that refers to one of these APIs without its Info.plist key
// (ITMS-90683), even if the app never calls it. Apple does not publish its own list.
const API_PATTERN_BY_KEY = {
  NSAppleMusicUsageDescription: /\bMPMedia(Library|Query)\b/,
  NSBluetoothAlwaysUsageDescription: /\bCB(Central|Peripheral)Manager\b/,
  NSCalendarsUsageDescription: /\bEKEventStore\b/,
  NSCameraUsageDescription: /\bAVCaptureDevice\b/,
  NSContactsUsageDescription: /\bCNContactStore\b/,
  NSFaceIDUsageDescription: /\bevaluatePolicy\b/,
  NSHealthShareUsageDescription: /\bHKHealthStore\b/,
  NSLocationAlwaysAndWhenInUseUsageDescription:
    /\b(requestAlwaysAuthorization|startMonitoringSignificantLocationChanges)\b/,
  NSLocationWhenInUseUsageDescription: /\bCLLocationManager\b/,
  NSMicrophoneUsageDescription: /\brequestRecordPermission/,
  NSMotionUsageDescription: /\bCM(Altimeter|MotionActivityManager|Pedometer|SensorRecorder)\b/,
  NSPhotoLibraryAddUsageDescription: /\b(PHAssetChangeRequest|UIImageWriteToSavedPhotosAlbum)\b/,
  NSPhotoLibraryUsageDescription: /\bPHPhotoLibrary\b/,
  NSSpeechRecognitionUsageDescription: /\bSFSpeechRecognizer\b/,
  NSUserTrackingUsageDescription: /\bATTrackingManager\b/,
};

const NATIVE_SOURCE_PATTERN = /\.(swift|m|mm)$/;

/** Returns the directory of each pod that autolinking puts in an iOS release. */
async function listLinkedDirectories() {
  const { modules } = await runAutolinking(['resolve', '--platform', 'apple']);
  const { dependencies, reactNativePath } = await runAutolinking([
    'react-native-config',
    '--platform',
    'ios',
  ]);
  const expoPods = modules.filter(({ debugOnly }) => !debugOnly).flatMap(({ pods }) => pods);
  return [
    reactNativePath,
    ...expoPods.map(({ podspecDir }) => podspecDir),
    ...Object.values(dependencies).map(({ platforms }) => path.dirname(platforms.ios.podspecPath)),
  ];
}

async function readNativeSources(directory) {
  const filePaths = await readdir(directory, { recursive: true });
  const sources = [];
  for (const filePath of filePaths.filter((name) => NATIVE_SOURCE_PATTERN.test(name))) {
    sources.push(await readFile(path.join(directory, filePath), 'utf8'));
  }
  return sources;
}

/** Returns the sorted Info.plist keys that the source of the linked libraries requires. */
export async function listRequiredPurposeKeys() {
  const directories = await listLinkedDirectories();
  const sources = (await Promise.all(directories.map(readNativeSources))).flat();
  return Object.keys(API_PATTERN_BY_KEY)
    .filter((key) => sources.some((source) => API_PATTERN_BY_KEY[key].test(source)))
    .sort();
}
