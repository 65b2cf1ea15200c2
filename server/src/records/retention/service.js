import { tz } from '@date-fns/tz';
import { addDuration } from '@quadlight/common/time.js';
import { subMonths } from 'date-fns/subMonths';

import { RETENTION_PERIODS_MS, RETENTION_SETTINGS } from './periods.js';
import { countRecordsBefore, deleteRecordsBefore, DELETION_BATCH_SIZE } from './queries.js';
import { findDistrict } from '../../directory/district/queries.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { lockHolds } from '../holds/queries.js';

/** Returns, for each record type, the time up to which its records have expired. */
function getCutoffTimes(settings, now) {
  const cutoffTimes = {};
  for (const [recordType, periodMs] of Object.entries(RETENTION_PERIODS_MS)) {
    cutoffTimes[recordType] = addDuration(now, -periodMs);
  }
  for (const [recordType, setting] of Object.entries(RETENTION_SETTINGS)) {
    cutoffTimes[recordType] = new Date(subMonths(now, settings[setting], { in: tz('UTC') }));
  }
  return cutoffTimes;
}

async function deleteExpiredRecords(pool, recordType, cutoffTime) {
  const { rowCount } = await runTransaction(pool, async (client) => {
    await lockHolds(client);
    return deleteRecordsBefore(client, recordType, cutoffTime);
  });
  if (rowCount === DELETION_BATCH_SIZE) {
    await deleteExpiredRecords(pool, recordType, cutoffTime);
  }
}

export async function enforceRetention({ pool, clock }) {
  const cutoffTimes = getCutoffTimes(await findDistrict(pool), clock.getCurrentTime());
  for (const [recordType, cutoffTime] of Object.entries(cutoffTimes)) {
    await deleteExpiredRecords(pool, recordType, cutoffTime);
  }
}

/** Resolves to the numbers of records that would be deleted now under `settings`. */
export function previewRetention({ pool, clock }, settings) {
  return countRecordsBefore(pool, getCutoffTimes(settings, clock.getCurrentTime()));
}
