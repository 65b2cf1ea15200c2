import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RELEASE_SETTINGS, runExpo } from './expoCli.js';
import { listRequiredPurposeKeys } from './purposeStrings.js';

const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

const requiredPurposeKeys = await listRequiredPurposeKeys();

test('Android asks for exactly the permissions that the app uses', () => {
  const names = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));

  assert.deepEqual(names.sort(), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_CONTACTS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    // Android 9 and older need this to take a photo.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Info.plist has exactly the purpose strings that the linked libraries require', () => {
  // expo-dev-client adds the local network key, and an Xcode phase that strips it from a release.
  const keys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription'
  );

  assert.deepEqual(keys.sort(), requiredPurposeKeys);
});

test('each iOS prompt has our own text in English and Spanish', () => {
  for (const key of requiredPurposeKeys) {
    assert.match(infoPlist[key], /Quadlight/);
    assert.match(config.locales.es.ios[key], /Quadlight/);
  }
});

test('iOS launches with the scene life cycle, which Xcode 27 requires', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('iOS keeps location and audio running in the background', () => {
  // expo-task-manager adds 'fetch'.
  assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), ['audio', 'fetch', 'location']);
});

test('an iOS emergency alert may pass a Focus mode', () => {
  assert.equal(entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
});

test('a release allows no plain-text connection', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  assert.equal(application.$['android:usesCleartextTraffic'], undefined);
});

test('Android backs up none of the app data', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('the Android manifest holds the map key', () => {
  const element = application['meta-data'].find(
    (candidate) => candidate.$['android:name'] === 'com.google.android.geo.API_KEY'
  );

  assert.equal(element.$['android:value'], RELEASE_SETTINGS.ANDROID_MAPS_API_KEY);
});
