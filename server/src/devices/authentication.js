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

// In an emergency every phone opens the app, and then uploads receipts and a help request's points.
// These intervals bound the rate of their token queries, however many phones there are.
const OPENING_BATCH_OPTIONS = { intervalMs: 40 };
const UPLOAD_BATCH_OPTIONS = { intervalMs: 250 };

export function createDeviceLoaders({ pool, readPipeline }) {
  const createLoader = (listRows, database, options) =>
    createBatchLoader('tokenHash', (tokenHashes) => listRows(database, tokenHashes), options);
  return {
    request: createLoader(listDevicesByTokenHash, readPipeline),
    upgrade: createLoader(listDevicesByTokenHash, readPipeline, OPENING_BATCH_OPTIONS),
    summary: createLoader(listDeviceSummaries, readPipeline, OPENING_BATCH_OPTIONS),
    upload: createLoader(listDevicesByTokenHash, pool, UPLOAD_BATCH_OPTIONS),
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
