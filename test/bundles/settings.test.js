import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RELEASE_SETTINGS } from './expoCli.js';
import { readBuildSettings } from '../../appConfig/settings.js';

const INVALID_RELEASE_SETTINGS = [
  ['ANDROID_MAPS_API_KEY', ''],
  ['BUGSNAG_API_KEY', 'short'],
  ['BUILD_NUMBER', '1.5'],
  ['BUNDLE_ID', 'quadlight'],
  ['GOOGLE_SERVICES_FILE', ''],
  ['PUBLIC_EMERGENCY_NUMBER', 'police'],
  ['SERVER_URL', 'http://safety.example.edu'],
  ['SERVER_URL', 'safety.example.edu'],
];

for (const [name, value] of INVALID_RELEASE_SETTINGS) {
  test(`a release with ${name}="${value}" fails and names that setting`, () => {
    assert.throws(
      () => readBuildSettings({ ...RELEASE_SETTINGS, [name]: value }),
      new RegExp(`settings: ${name} (must|is required)`)
    );
  });
}

test('a release opts out of Android push with GOOGLE_SERVICES_FILE=none', () => {
  const settings = readBuildSettings({ ...RELEASE_SETTINGS, GOOGLE_SERVICES_FILE: 'none' });

  assert.equal(settings.GOOGLE_SERVICES_FILE, undefined);
});

test('a build without APP_VARIANT is checked as a release', () => {
  assert.throws(() => readBuildSettings({}), /required in a release build/);
});

test('a development build needs no other setting', () => {
  const settings = readBuildSettings({ APP_VARIANT: 'development' });

  assert.equal(settings.SERVER_URL, 'http://localhost:3000');
});

test('a pasted console address is reduced to the origin of the server', () => {
  const SERVER_URL = ' https://Safety.example.edu/console/ ';

  const settings = readBuildSettings({ ...RELEASE_SETTINGS, SERVER_URL });

  assert.equal(settings.SERVER_URL, 'https://safety.example.edu');
});
