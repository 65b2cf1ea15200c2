import {
  describeUnacceptedMail,
  listUnacceptedMails,
  summarizeMails,
} from '@quadlight/common/mailResults.js';
import { formatCount } from '@quadlight/common/text.js';

import { getDeliveriesByAlertId } from './delivery/service.js';
import { getMailDeliveriesByAlertId } from './mails/service.js';
import { listAlertsInPeriod } from './queries.js';
import { findDistrict } from '../directory/district/queries.js';
import { recordAuditEntry } from '../records/audit/service.js';
import { listCleryDetails } from '../records/clery/queries.js';
import { createCsvTimeFormatter } from '../records/csv.js';
import { getPeriod, listFilterPhrases } from '../records/filters.js';

const COLUMN_HEADERS = {
  sentAt: 'Sent',
  expiresAt: 'Expires',
  cleryCategory: 'Clery category',
  kind: 'Type',
  mode: 'Mode',
  severity: 'Severity',
  campusNames: 'Campuses',
  authorName: 'Author',
  title: 'Title',
  body: 'Message',
  'translations.es.title': 'Spanish title',
  'translations.es.body': 'Spanish message',
  targetCount: 'Phones targeted',
  pushAcceptedCount: 'Pushes accepted by the relay',
  pushFailedCount: 'Pushes failed',
  receivedCount: 'Phones that confirmed receipt',
  id: 'Alert ID',
  parentId: 'Original alert ID',
  mailSummary: 'Mailing lists',
  unacceptedMails: 'Lists that did not accept',
  reportedAt: 'Threat reported',
  confirmedAt: 'Threat confirmed',
  description: 'Exercise description',
  isAnnounced: 'Announced',
  evaluation: 'Evaluation',
  pushTargetCount: 'Phones that could be pushed',
  buildingName: 'Building',
  photoAltText: 'Photo description',
};

const CLERY_LABELS = {
  emergencyNotification: 'Emergency notification',
  timelyWarning: 'Timely warning',
  test: 'Test',
  general: 'General',
};

const KIND_LABELS = {
  alert: 'Alert',
  update: 'Update',
  allClear: 'All clear',
  cancel: 'Sent in error',
};

const BOOLEAN_LABELS = { true: 'Yes', false: 'No' };

function describeAudience({ mode, campusNames }) {
  return mode === 'test' ? 'Test phones only' : campusNames.join('; ') || 'All campuses';
}

function formatCleryColumns(details, formatTime) {
  return {
    ...details,
    isAnnounced: BOOLEAN_LABELS[details.isAnnounced],
    reportedAt: formatTime(details.reportedAt),
    confirmedAt: formatTime(details.confirmedAt),
  };
}

function formatMailColumns({ mails }) {
  return {
    mailSummary: mails.length > 0 ? summarizeMails(mails) : '',
    unacceptedMails: listUnacceptedMails(mails).map(describeUnacceptedMail).join('; '),
  };
}

/** `from` and `to` are inclusive dates in the district's time zone. */
export async function exportAlertsCsv({ pool }, staffUser, { campus, from, to }) {
  const { timeZone } = await findDistrict(pool);
  const formatTime = createCsvTimeFormatter(timeZone);
  const alerts = await listAlertsInPeriod(pool, campus, getPeriod({ from, to }, timeZone));
  const cleryDetails = await listCleryDetails(
    pool,
    alerts.map((alert) => alert.id)
  );
  const cleryDetailsById = new Map(cleryDetails.map((details) => [details.id, details]));
  const deliveries = await getDeliveriesByAlertId(pool, alerts);
  const mailDeliveries = await getMailDeliveriesByAlertId(pool, alerts);
  const rows = alerts.map((alert) => ({
    ...alert,
    ...deliveries.get(alert.id),
    ...formatMailColumns(mailDeliveries.get(alert.id)),
    ...formatCleryColumns(cleryDetailsById.get(alert.id), formatTime),
    sentAt: formatTime(alert.sentAt),
    expiresAt: formatTime(alert.expiresAt),
    cleryCategory: CLERY_LABELS[alert.cleryCategory],
    kind: KIND_LABELS[alert.kind],
    campusNames: describeAudience(alert),
  }));
  await recordAuditEntry(pool, staffUser, {
    action: 'alert.export',
    summary: [formatCount(rows.length, 'alert'), ...listFilterPhrases({ from, to })].join(', '),
    campusIds: campus,
  });
  return { columns: COLUMN_HEADERS, rowBatches: [rows] };
}
