import { DAY_MS } from '@quadlight/common/time.js';

const YEAR_MS = 365 * DAY_MS;

/** The district setting, in calendar months, of each record type whose period a district chooses. */
export const RETENTION_SETTINGS = {
  chatMessages: 'chatRetentionMonths',
  tips: 'tipRetentionMonths',
  deletedTips: 'tipRetentionMonths',
  helpRequests: 'helpRequestRetentionMonths',
  incidentLogEntries: 'helpRequestRetentionMonths',
};

// PRIVACY_POLICY.md states these periods.
export const RETENTION_PERIODS_MS = {
  walkPoints: DAY_MS,
  helpRequestPoints: DAY_MS,
  walks: 30 * DAY_MS,
  shareEvents: 30 * DAY_MS,
  alertReceipts: 30 * DAY_MS,
  checkIns: 30 * DAY_MS,
  auditEntries: 7 * YEAR_MS,
  quietTimes: 0,
  sessions: 0,
  accountLinks: 0,
  enrollmentCodes: 0,
  dutyCodes: 0,
};
