import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { findAlertMail, insertAlertMails, listMailResults } from './queries.js';
import { deliverMail } from '../../channels/mail/service.js';
import { JOB_PRIORITIES } from '../../channels/push/service.js';
import { listMailingLists } from '../../directory/campuses/service.js';
import { findDistrict } from '../../directory/district/queries.js';
import { findDeliverableAlert } from '../service.js';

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

function formatAlertMail(alert, district, { publicUrl }) {
  const sections = [alert, ...Object.values(alert.translations)].map(
    ({ title, body }) => `${title}\n\n${body}`
  );
  const footer = [
    district.name ?? 'Quadlight',
    alert.campusNames.join(', ') || 'All campuses',
    format(alert.sentAt, 'PPp', { in: tz(district.timeZone) }),
  ].join(' · ');
  const link = `Latest updates / Últimas noticias:\n${publicUrl}/a/${alert.parentId ?? alert.id}`;
  return { subject: alert.title, text: [...sections, link, footer].join('\n\n---\n\n') };
}

export function mailAlert(context, { mailId }) {
  return deliverMail(context, mailId, async () => {
    const { alertId, address } = await findAlertMail(context.pool, mailId);
    const alert = await findDeliverableAlert(context, alertId);
    const district = await findDistrict(context.pool);
    return alert && { to: address, ...formatAlertMail(alert, district, context.config) };
  });
}

function describeMailDelivery(mails) {
  const countMails = (...states) => mails.filter(({ state }) => states.includes(state)).length;
  return {
    mailAcceptedCount: countMails('accepted'),
    mailFailedCount: countMails('refused', 'expired'),
    mails,
  };
}

export async function getMailDeliveriesByAlertId(database, alerts) {
  const alertIds = alerts.map((alert) => alert.id);
  const results = await listMailResults(database, alertIds);
  return new Map(results.map(({ id, mails }) => [id, describeMailDelivery(mails)]));
}
