import { listDevicesByTokenHash } from './queries.js';
import { createBatchLoader } from '../database/batchLoader.js';
import { createUnauthorizedError } from '../errors.js';
import { DEVICES_TOPIC, getDeviceTopic, listDeviceTopics } from '../realtime/topics.js';
import { hashToken } from '../tokens.js';

export function createDeviceLoader(pool) {
  return createBatchLoader('tokenHash', (tokenHashes) => listDevicesByTokenHash(pool, tokenHashes));
}

export async function authenticateDevice({ loadDevice }, token) {
  const device = token && (await loadDevice(hashToken(token)));
  if (!device) {
    throw createUnauthorizedError();
  }
  return device;
}

/** Applies the campus changes and deletions whose events this process may have missed. */
export function reauthenticateDevices({ hub, loadDevice }) {
  return Promise.all(
    Array.from(hub.getConnections(DEVICES_TOPIC), async ({ device: { id, tokenHash } }) => {
      const device = await loadDevice(tokenHash);
      if (device) {
        hub.replaceTopics(getDeviceTopic(id), listDeviceTopics(device));
      } else {
        hub.closeConnections(getDeviceTopic(id));
      }
    })
  );
}
