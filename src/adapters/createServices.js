import { randomUUID } from 'expo-crypto';

import { appState } from './appState.js';
import { appearance } from './appearance.js';
import { createAudio } from './audio.js';
import { clipboard } from './clipboard.js';
import { composers } from './composers.js';
import { readConfig } from './config.js';
import { contactPicker } from './contactPicker.js';
import { createCrashReporter } from './crashReporter.js';
import { dialer } from './dialer.js';
import { fileStorage } from './fileStorage.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { createHttpClient } from './httpClient.js';
import { keepAwake } from './keepAwake.js';
import { links } from './links.js';
import { localNotifications } from './localNotifications.js';
import { locale } from './locale.js';
import { location } from './location.js';
import { locationTracker } from './locationTracker.js';
import { createMap } from './map/createMap.js';
import { createNetwork } from './network.js';
import { permissions } from './permissions.js';
import { photos } from './photos.js';
import { createPushGateway } from './pushGateway.js';
import { screenReader } from './screenReader.js';
import { secureStorage } from './secureStorage.js';
import { createSplash } from './splash.js';
import { storage } from './storage.js';
import { createTileCache } from './tileCache.js';
import { torch } from './torch.js';

/** Returns everything that the app uses of the phone. Call it once, at launch. */
export function createServices() {
  const { bugsnagApiKey, hasAndroidMapKey, ...config } = readConfig();
  const { serverUrl } = config;
  // `createNetwork` runs first, because it removes every NetInfo listener, including Bugsnag's.
  const network = createNetwork(serverUrl);
  const crashReporter = createCrashReporter({ apiKey: bugsnagApiKey, network });

  return {
    config,
    createId: () => randomUUID(),
    httpClient: createHttpClient(serverUrl),
    WebSocket: globalThis.WebSocket,
    appearance,
    appState,
    audio: createAudio(),
    clipboard,
    composers,
    contactPicker,
    crashReporter,
    dialer,
    files,
    fileStorage,
    haptics,
    keepAwake,
    links,
    locale,
    localNotifications,
    location,
    locationTracker,
    map: createMap({ serverUrl, hasAndroidMapKey }),
    network,
    permissions,
    photos,
    pushGateway: createPushGateway(),
    screenReader,
    secureStorage,
    splash: createSplash(),
    storage,
    tileCache: createTileCache(serverUrl),
    torch,
  };
}
