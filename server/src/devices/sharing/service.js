import { findRecipient, findShareEvent, insertRecipient, insertShareEvent } from './queries.js';
import { requireDeviceRecord } from '../../infrastructure/errors.js';

export async function requireRecipient({ pool }, deviceId, id) {
  return requireDeviceRecord(await findRecipient(pool, id), deviceId, 'Recipient');
}

export async function createRecipient({ pool }, deviceId, fields) {
  const newRecipient = await insertRecipient(pool, { ...fields, deviceId });
  const record = newRecipient ?? (await findRecipient(pool, fields.id));
  requireDeviceRecord(record, deviceId, 'Record');
  return { record, isCreated: Boolean(newRecipient) };
}

export async function createShareEvent({ pool, clock }, deviceId, fields) {
  const createdAt = clock.getCurrentTime();
  const newShareEvent = await insertShareEvent(pool, { ...fields, deviceId, createdAt });
  const record = newShareEvent ?? (await findShareEvent(pool, fields.id));
  requireDeviceRecord(record, deviceId, 'Record');
  return { record, isCreated: Boolean(newShareEvent) };
}
