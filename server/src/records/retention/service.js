import { addDuration } from '@quadlight/common/time.js';

import { RETENTION_PERIODS_MS } from './periods.js';
import { deleteRecordsBefore } from './queries.js';

export async function enforceRetention({ pool, clock }) {
  for (const [recordType, periodMs] of Object.entries(RETENTION_PERIODS_MS)) {
    await deleteRecordsBefore(pool, recordType, addDuration(clock.getCurrentTime(), -periodMs));
  }
}
