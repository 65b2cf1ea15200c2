import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { findAlertMail, insertAlertMails } from './queries.js';
import { findDeliverableAlert } from '../alerts/service.js';
import { listMailingLists } from '../campuses/service.js';
import { getDistrict } from '../district/service.js';
import { sendMail } from '../mail/service.js';
import { JOB_PRIORITIES } from '../push/service.js';

export function listMailAddresses(database, audience) {
  return audience.mode === 'test' ? [] : listMailingLists(database, audience);
}

/** Queues one mail for each of the audience's lists, in the transaction that stores `alert`. */
export async function queueAlertMails({ jobs }, client, alert) {
  const mails = await insertAlertMails(client, alert.id, await listMailAddresses(client, alert));
  const priority = JOB_PRIORITIES[alert.severity];
  const mailJobs = mails.map(({ id }) => ({ data: { type: 'alertMail', mailId: id }, priority }));
  await jobs.enqueueJobs(client, 'mail', mailJobs);
}

function formatAlertMail(alert, district) {
  const sections = [alert, ...Object.values(alert.translations)].map(
    ({ title, body }) => `${title}\n\n${body}`
  );
  const footer = [
    district.name ?? 'Quadlight',
    alert.campusNames.join(', ') || 'All campuses',
    format(alert.sentAt, 'PPp', { in: tz(district.timeZone) }),
  ].join(' · ');
  return { subject: alert.title, text: [...sections, footer].join('\n\n---\n\n') };
}

export async function mailAlert(context, { mailId }) {
  const { alertId, address } = await findAlertMail(context.pool, mailId);
  const alert = await findDeliverableAlert(context, alertId);
  if (alert) {
    const district = await getDistrict(context.pool);
    await sendMail(context, { to: address, ...formatAlertMail(alert, district) });
  }
}
