import { Platform } from 'react-native';

import { createFakeAppState } from './appState.js';
import { createFakeAppearance } from './appearance.js';
import { createFakeAudio } from './audio.js';
import { createFakeClipboard } from './clipboard.js';
import { createFakeComposers } from './composers.js';
import { createFakeContactPicker } from './contactPicker.js';
import { createFakeCrashReporter } from './crashReporter.js';
import { createFakeDialer } from './dialer.js';
import { createFakeFiles } from './files.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeHttpClient } from './httpClient.js';
import { createFakeKeepAwake } from './keepAwake.js';
import { createFakeLinks } from './links.js';
import { createFakeLocalNotifications } from './localNotifications.js';
import { createFakeLocale } from './locale.js';
import { createFakeLocation } from './location.js';
import { createFakeLocationTracker } from './locationTracker.js';
import { createFakeMap } from './map/createFakeMap.js';
import { createFakeNetwork } from './network.js';
import { createFakePermissions } from './permissions.js';
import { createFakePhotos } from './photos.js';
import { createFakeScreenReader } from './screenReader.js';
import { createFakeSplash } from './splash.js';
import { createFakeStorage } from './storage.js';
import { createFakeTileCache } from './tileCache.js';
import { createFakeTorch } from './torch.js';
import { createFakeWebSocket } from './webSocket.js';
import { createFakePush } from '../fakePush.js';

/**
 * Returns one fake phone: the members of `createServices()` in src/adapters/, each with records and
 * controls of its own.
 *
 * - `httpClient` (an axios instance) and `WebSocket` reach the real server at `serverUrl`.
 * - `openStore(name)` returns a Map for state that a phone keeps across launches.
 */
export function createFakeServices({
  serverUrl,
  httpClient,
  WebSocket,
  platform = Platform.OS,
  openStore = () => new Map(),
}) {
  const settings = openStore('settings');
  const appState = createFakeAppState();
  const fileStorage = createFakeStorage(openStore('fileStorage'));
  const network = createFakeNetwork();
  const permissions = createFakePermissions(openStore('permissions'));
  const location = createFakeLocation({ permissions, settings });
  const locationTracker = createFakeLocationTracker({ appState, location, permissions, settings });
  const photos = createFakePhotos(openStore('photos'));
  const pushGateway = createFakePush({ platform });
  const tileCache = createFakeTileCache({ network, settings });

  const services = {
    config: { serverUrl, publicEmergencyNumber: '911', appVersion: '1.0.0', platform },
    createId: () => crypto.randomUUID(),
    httpClient: createFakeHttpClient({ httpClient, network }),
    WebSocket: createFakeWebSocket({ WebSocket, network }),
    appearance: createFakeAppearance(),
    appState,
    audio: createFakeAudio(),
    clipboard: createFakeClipboard(),
    composers: createFakeComposers(),
    contactPicker: createFakeContactPicker(),
    crashReporter: createFakeCrashReporter(),
    dialer: createFakeDialer(),
    files: createFakeFiles({ fileStorage, photos, tileCache }),
    fileStorage,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    locale: createFakeLocale(settings),
    localNotifications: createFakeLocalNotifications({ pushGateway, appState }),
    location,
    locationTracker,
    map: createFakeMap({ serverUrl, network, tileCache }),
    network,
    permissions,
    photos,
    pushGateway,
    screenReader: createFakeScreenReader(),
    secureStorage: createFakeStorage(openStore('secureStorage')),
    splash: createFakeSplash(),
    storage: createFakeStorage(openStore('storage')),
    tileCache,
    torch: createFakeTorch(),
  };

  return {
    ...services,
    /** Moves to `{lat, lng, accuracyM?}`, and waits for the background task if tracking is on. */
    async movePhone(position) {
      location.setPosition(position);
      const fix = location.readFix();
      if (fix) {
        await locationTracker.deliverFixes([fix]);
      }
    },
    /** Drops what ends with the app's process. Call it between an unmount and the next launch. */
    terminateApp() {
      Object.values(services).forEach((service) => service.resetProcessState?.());
    },
  };
}
