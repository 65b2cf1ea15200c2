import { openBrowserStore } from './browserStore.js';
import { createHttpClient } from '../../src/adapters/httpClient.js';
import { DEMO_CAMPUSES } from '../demo/campuses.js';
import { createFakeServices } from '../fakes/createFakeServices.js';

const FIX_INTERVAL_MS = 2000;

export function createPreviewServices(phoneId) {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const services = createFakeServices({
    serverUrl,
    httpClient: createHttpClient(serverUrl),
    WebSocket,
    platform: 'android',
    openStore: (name) => openBrowserStore(phoneId, name),
  });

  // A GPS receiver reports fixes even while the position is unchanged.
  function reportPosition() {
    const { lat, lng, accuracyM } = services.location.getPosition() ?? DEMO_CAMPUSES[0];
    if (services.location.hasSignal) {
      services.movePhone({ lat, lng, accuracyM });
    }
  }
  reportPosition();
  setInterval(reportPosition, FIX_INTERVAL_MS);

  return services;
}
