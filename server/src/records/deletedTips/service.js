import { tz } from '@date-fns/tz';
import { startOfDay } from 'date-fns/startOfDay';

import { insertDeletedTips, lockDeviceTips } from './queries.js';
import { findDistrict } from '../../directory/district/queries.js';

/**
 * Copies staff's notes, holds and case numbers from the tips of a device that is being deleted. Of a
 * tip itself, only its code is copied.
 */
export async function preserveTipAnnotations(client, deviceId, now) {
  const { timeZone } = await findDistrict(client);
  await lockDeviceTips(client, deviceId);
  await insertDeletedTips(client, deviceId, new Date(startOfDay(now, { in: tz(timeZone) })));
}
