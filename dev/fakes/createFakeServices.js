import { Platform } from 'react-native';

import { createFakeAudio } from './audio.js';
import { createEmitter } from './emitter.js';
import { createFakeHttpClient } from './httpClient.js';
import { createFakeLocalNotifications } from './localNotifications.js';
import { createFakeLocation } from './location.js';
import { createFakeLocationTracker } from './locationTracker.js';
import { createFakeMap } from './map/createFakeMap.js';
import { createFakePermissions } from './permissions.js';
import { createFakePhotos } from './photos.js';
import { createFakeStorage } from './storage.js';
import { createFakeTorch } from './torch.js';
import { createFakeWebSocket } from './webSocket.js';
import { createFakePush } from '../fakePush.js';

function createFakeAppearance() {
  const appearance = {
    isDarkForced: false,

    setDarkForced(isForced) {
      appearance.isDarkForced = isForced;
    },

    resetProcessState: () => appearance.setDarkForced(false),
  };
  return appearance;
}

function createFakeAppState() {
  const changes = createEmitter();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    onChange: changes.subscribe,

    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      changes.emit(isForeground);
    },
    resetProcessState: changes.removeListeners,
  };
}

function createFakeClipboard() {
  const copiedTexts = [];
  return {
    copiedTexts,
    async copyText(text) {
      copiedTexts.push(text);
    },
  };
}

function createFakeComposers() {
  const composers = {
    /** `{channel ('sms', 'email' or 'share'), recipient?, subject?, body}` */
    composedMessages: [],
    /** The result of each call: 'opened', 'cancelled' or 'unavailable'. */
    outcome: 'opened',

    composeSms: ({ recipient, body }) => recordMessage({ channel: 'sms', recipient, body }),
    composeMail: (mail) => recordMessage({ channel: 'email', ...mail }),
    shareText: (body) => recordMessage({ channel: 'share', body }),
  };

  async function recordMessage(message) {
    if (composers.outcome !== 'unavailable') {
      composers.composedMessages.push(message);
    }
    return composers.outcome;
  }

  return composers;
}

function createFakeContactPicker() {
  const contactPicker = {
    /** The contact that the user picks. Null cancels the picker. */
    nextContact: {
      name: 'Jordan Rivera',
      addresses: [
        { channel: 'sms', label: 'mobile', value: '(916) 555-0142' },
        { channel: 'sms', label: 'work', value: '(916) 555-0143' },
        { channel: 'email', label: 'home', value: 'jordan@example.com' },
      ],
    },

    pickContact: async () => contactPicker.nextContact,
  };
  return contactPicker;
}

function createFakeCrashReporter() {
  const reportedErrors = [];
  return {
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
    },
  };
}

function createFakeDialer() {
  const dialer = {
    /** Each number as the app passed it. */
    dialedNumbers: [],
    /** False simulates a device without a dialer, such as a tablet. */
    isAvailable: true,

    async dialNumber(phone) {
      if (dialer.isAvailable) {
        dialer.dialedNumbers.push(phone);
      }
      return dialer.isAvailable;
    },
  };
  return dialer;
}

function createFakeFiles({ fileStorage, photos, tileCache }) {
  const sharedFiles = [];
  return {
    /** `{fileName, content}` */
    sharedFiles,

    async shareJsonFile(fileName, content) {
      sharedFiles.push({ fileName, content });
    },
    async deleteAllFiles() {
      fileStorage.items.clear();
      photos.photoFiles.clear();
      tileCache.storedManifest = null;
    },
  };
}

function createFakeHaptics() {
  const haptics = {
    /** The `kind` of each `playFeedback` call. */
    playedFeedback: [],
    isVibrating: false,

    playFeedback(kind) {
      haptics.playedFeedback.push(kind);
    },
    startVibration() {
      haptics.isVibrating = true;
    },
    stopVibration() {
      haptics.isVibrating = false;
    },

    resetProcessState: () => haptics.stopVibration(),
  };
  return haptics;
}

function createFakeKeepAwake() {
  let lockCount = 0;
  return {
    keepScreenOn() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },

    isScreenKeptOn: () => lockCount > 0,
  };
}

function createFakeLinks() {
  const links = {
    openedUrls: [],
    isAvailable: true,

    async openUrl(url) {
      if (links.isAvailable) {
        links.openedUrls.push(url);
      }
      return links.isAvailable;
    },
  };
  return links;
}

function createFakeLocale(settings) {
  return {
    getLanguageTags: () => settings.get('languageTags') ?? ['en-US'],

    setLanguageTags(languageTags) {
      settings.set('languageTags', languageTags);
    },
  };
}

function createFakeNetwork(settings) {
  const changes = createEmitter();
  const connectionLosses = createEmitter();

  return {
    isOnline: () => settings.get('isOnline') ?? true,
    onChange: changes.subscribe,

    /** Going offline also fails HTTP requests and drops sockets. */
    setOnline(isOnline) {
      settings.set('isOnline', isOnline);
      if (!isOnline) {
        connectionLosses.emit();
      }
      changes.emit(isOnline);
    },
    dropSockets: connectionLosses.emit,
    onConnectionLoss: connectionLosses.subscribe,
    resetProcessState: changes.removeListeners,
  };
}

function createFakeScreenReader() {
  const screenReader = {
    isOn: false,

    isEnabled: async () => screenReader.isOn,
  };
  return screenReader;
}

function createFakeSplash() {
  const splash = {
    isVisible: true,

    hideSplash() {
      splash.isVisible = false;
    },

    resetProcessState() {
      splash.isVisible = true;
    },
  };
  return splash;
}

/** Records the manifest and downloads nothing. Offline, the fake map draws only these tiles. */
function createFakeTileCache({ network, settings }) {
  return {
    get storedManifest() {
      return settings.get('tileManifest') ?? null;
    },
    set storedManifest(manifest) {
      settings.set('tileManifest', manifest);
    },

    async prefetchTiles(manifest, onProgress) {
      const totalCount = manifest.tiles.length;
      onProgress?.({ storedCount: 0, totalCount });
      if (!network.isOnline()) {
        throw new Error(`Cannot download tiles of version ${manifest.version} while offline`);
      }
      settings.set('tileManifest', manifest);
      onProgress?.({ storedCount: totalCount, totalCount });
    },
  };
}

/**
 * Returns one fake phone: the members of `createServices()` in src/adapters/, each extended with
 * its recorded calls and with setters for tests and the preview.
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
  const network = createFakeNetwork(settings);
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
    /** Resets each fake's per-process state. Call it between an unmount and the next launch. */
    terminateApp() {
      Object.values(services).forEach((service) => service.resetProcessState?.());
    },
  };
}
