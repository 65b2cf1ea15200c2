import { DAY_MS } from '@quadlight/common/time.js';

const YEAR_MS = 365 * DAY_MS;

// PRIVACY_POLICY.md states these periods.
export const RETENTION_PERIODS_MS = {
  walkPoints: DAY_MS,
  walks: 30 * DAY_MS,
  shareEvents: 30 * DAY_MS,
  alertReceipts: 30 * DAY_MS,
  chatMessages: YEAR_MS,
  tips: 2 * YEAR_MS,
  helpRequests: 2 * YEAR_MS,
  auditEntries: 7 * YEAR_MS,
  quietTimes: 0,
  sessions: 0,
  accountLinks: 0,
  enrollmentCodes: 0,
};
