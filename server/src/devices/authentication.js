import { listDevicesByTokenHash } from './queries.js';
import { listDeviceSummaries } from './sync/queries.js';
import { createBatchLoader } from '../infrastructure/database/batchLoader.js';
import { createUnauthorizedError } from '../infrastructure/errors.js';
import {
  DEVICES_TOPIC,
  getDeviceTopic,
  listDeviceTopics,
} from '../infrastructure/realtime/topics.js';
import { hashToken } from '../infrastructure/tokens.js';

// Node accepts one connection per event loop turn, so the socket upgrades and sync requests of
// opening apps wait this long to share a query.
const OPENING_BATCH_OPTIONS = { windowMs: 15 };

export function createDeviceLoaders(pool) {
  const listDevices = (tokenHashes) => listDevicesByTokenHash(pool, tokenHashes);
  const listSummaries = (tokenHashes) => listDeviceSummaries(pool, tokenHashes);
  return {
    request: createBatchLoader('tokenHash', listDevices),
    upgrade: createBatchLoader('tokenHash', listDevices, OPENING_BATCH_OPTIONS),
    summary: createBatchLoader('tokenHash', listSummaries, OPENING_BATCH_OPTIONS),
  };
}

export async function authenticateDevice({ deviceLoaders }, token, loaderName = 'request') {
  const device = token && (await deviceLoaders[loaderName](hashToken(token)));
  if (!device) {
    throw createUnauthorizedError();
  }
  return device;
}

/** Applies the campus changes and deletions whose events this process may have missed. */
export function reauthenticateDevices({ hub, deviceLoaders }) {
  return Promise.all(
    Array.from(hub.getConnections(DEVICES_TOPIC), async ({ device: { id, tokenHash } }) => {
      const device = await deviceLoaders.request(tokenHash);
      if (device) {
        hub.replaceTopics(getDeviceTopic(id), listDeviceTopics(device));
      } else {
        hub.closeConnections(getDeviceTopic(id));
      }
    })
  );
}
