import { listRecipients, listShareEvents } from './queries.js';

export async function getSharingRecords(database, deviceId) {
  return {
    recipients: await listRecipients(database, deviceId),
    shareEvents: await listShareEvents(database, deviceId),
  };
}
