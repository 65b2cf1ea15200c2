import { tz } from '@date-fns/tz';
import {
  describeUnacceptedMail,
  listUnacceptedMails,
  summarizeMails,
} from '@quadlight/common/mailResults.js';
import { stringify } from 'csv-stringify/sync';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { getDeliveriesByAlertId } from './delivery/service.js';
import { getMailDeliveriesByAlertId } from './mails/service.js';
import { listAlertsInPeriod } from './queries.js';
import { findDistrict } from '../directory/district/queries.js';
import { recordAuditEntry } from '../records/audit/service.js';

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

function formatMailColumns({ mails }) {
  return {
    mailSummary: mails.length > 0 ? summarizeMails(mails) : '',
    unacceptedMails: listUnacceptedMails(mails).map(describeUnacceptedMail).join('; '),
  };
}

/** `from` and `to` are inclusive dates in the district's time zone. */
export async function exportAlertsCsv({ pool }, staffUser, { campus, from, to }) {
  const { timeZone } = await findDistrict(pool);
  const zoneOptions = { in: tz(timeZone) };
  const alerts = await listAlertsInPeriod(pool, campus, {
    startTime: from && new Date(parseISO(from, zoneOptions)),
    endTime: to && new Date(addDays(parseISO(to, zoneOptions), 1)),
  });
  const deliveries = await getDeliveriesByAlertId(pool, alerts);
  const mailDeliveries = await getMailDeliveriesByAlertId(pool, alerts);
  const rows = alerts.map((alert) => ({
    ...alert,
    ...deliveries.get(alert.id),
    ...formatMailColumns(mailDeliveries.get(alert.id)),
    sentAt: formatISO(alert.sentAt, zoneOptions),
    expiresAt: formatISO(alert.expiresAt, zoneOptions),
    cleryCategory: CLERY_LABELS[alert.cleryCategory],
    kind: KIND_LABELS[alert.kind],
    campusNames: alert.campusNames.join('; ') || 'All campuses',
  }));
  await recordAuditEntry(pool, staffUser, { action: 'alert.export' });
  return stringify(rows, {
    header: true,
    columns: COLUMN_HEADERS,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
  });
}
