import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { PROJECT_DIRECTORY, runExpo } from './expoCli.js';

const PREBUILD_INPUTS = ['package.json', 'app.config.js', 'appConfig', 'assets'];

let buildDirectory;
let appDelegate;

// Prebuild edits package.json and replaces ios/, so it runs on a copy of the project.
before(async () => {
  buildDirectory = await mkdtemp(path.join(tmpdir(), 'quadlight-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(buildDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(buildDirectory, 'node_modules')
  );
  await runExpo(['prebuild', buildDirectory, '--platform', 'ios', '--no-install']);
  appDelegate = await readFile(
    path.join(buildDirectory, 'ios/Quadlight/AppDelegate.swift'),
    'utf8'
  );
});

after(() => rm(buildDirectory, { recursive: true, force: true }));

test('the app delegate leaves starting React Native to the scene delegate', () => {
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
});

test('each iOS launch excludes the document directory from backups', () => {
  const [launchMethod] = appDelegate.match(
    /didFinishLaunchingWithOptions launchOptions.*?return /s
  );

  assert.match(
    launchMethod,
    /\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues/s
  );
});
