// Pages follow from the alarms that are unacknowledged now, so nothing has to be cancelled when
// someone answers, and a restart loses nothing.
import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';

import { createPageContent } from './content.js';
import {
  findLatestPage,
  insertPageEvents,
  listLatestPages,
  listMemberAlarms,
  listPageTimes,
  replaceLatestPage,
} from './queries.js';
import { listPendingDrafts } from '../../cap/drafts/queries.js';
import { deliverMail } from '../../channels/mail/service.js';
import { JOB_PRIORITIES } from '../../channels/push/service.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { lockKey } from '../../infrastructure/database/rows.js';
import { publishFrame } from '../../infrastructure/realtime/events.js';
import { STAFF_TOPIC } from '../../infrastructure/realtime/topics.js';
import { loadDistrictMap } from '../../maps/points/service.js';
import { deliverDutyPush, queueDutyPush } from '../dutyDevices/service.js';
import { canPageBeDue, isPageDue, listReachedSteps } from '../rules.js';
import { getRecipients } from '../steps/service.js';

// How long Apple or Google keeps a page for a phone that is offline.
const PUSH_LIFETIME_MS = 10 * MINUTE_MS;

/** Resolves to a list of `{type, id, campusIds, lat?, lng?, accuracyM?, startedAt}`. */
async function listAlarms(database, now, { memberAlarmLimit = null } = {}) {
  const draftAlarms = (await listPendingDrafts(database, now))
    .filter(({ isAlarming }) => isAlarming)
    .map(({ id, campusIds, receivedAt }) => ({
      type: 'capDraft',
      id,
      campusIds,
      startedAt: receivedAt,
    }));
  return [...(await listMemberAlarms(database, now, memberAlarmLimit)), ...draftAlarms];
}

async function queuePage(context, client, recipient, fields) {
  const pageId = randomUUID();
  await replaceLatestPage(client, { ...fields, id: pageId, recipientId: recipient.id });
  if (recipient.channel === 'push') {
    await queueDutyPush(context, client, { type: 'pagePush', pageId });
  } else {
    const job = { data: { type: 'pageMail', pageId }, priority: JOB_PRIORITIES.helpRequest };
    await context.jobs.enqueueJobs(client, 'mail', [job]);
  }
}

/** Reads only the oldest alarm, because this runs every second and a lockdown has thousands. */
async function listCandidateRecipients(context, now) {
  const oldestAlarms = await listAlarms(context.pool, now, { memberAlarmLimit: 1 });
  if (oldestAlarms.length === 0) {
    return [];
  }
  const pageTimes = await listPageTimes(context.pool);
  return (await getRecipients(context)).filter((recipient) => {
    const latestPage = pageTimes.find(({ recipientId }) => recipientId === recipient.id);
    return canPageBeDue(listReachedSteps(recipient, oldestAlarms, now), latestPage, now);
  });
}

export async function queueDuePages(context) {
  const { pool, clock } = context;
  const now = clock.getCurrentTime();
  const recipients = await listCandidateRecipients(context, now);
  if (recipients.length === 0) {
    return;
  }
  const alarms = await listAlarms(pool, now);
  const recipientIds = recipients.map(({ id }) => id);
  await runTransaction(pool, async (client) => {
    await lockKey(client, 'pages');
    const latestPages = await listLatestPages(client, recipientIds);
    for (const recipient of recipients) {
      const reachedSteps = listReachedSteps(recipient, alarms, now);
      const latestPage = latestPages.find(({ recipientId }) => recipientId === recipient.id);
      if (isPageDue(reachedSteps, latestPage, now)) {
        const alarmKeys = reachedSteps.map(({ key }) => key);
        await queuePage(context, client, recipient, { alarmKeys, queuedAt: now });
      }
    }
  });
}

/**
 * Resolves to `{id, recipient, alarms, push, mail}`, without the alarms that have ended since the
 * page was queued. Resolves to null if none is left, or if a later page has replaced this one.
 */
async function buildPage(context, id) {
  const { pool, clock, config } = context;
  const page = await findLatestPage(pool, id);
  const recipients = await getRecipients(context);
  const recipient = recipients.find((candidate) => candidate.id === page?.recipientId);
  if (!recipient) {
    return null;
  }
  const currentAlarms = await listAlarms(pool, clock.getCurrentTime());
  const reachedSteps = listReachedSteps(recipient, currentAlarms, page.queuedAt);
  const alarms = [...new Set(reachedSteps.map(({ alarm }) => alarm))];
  if (alarms.length === 0) {
    return null;
  }
  const districtMap = await loadDistrictMap(context);
  const consoleUrl = `${config.publicUrl}/console`;
  return { id, recipient, alarms, ...createPageContent(alarms, { districtMap, consoleUrl }) };
}

function createPageEvent({ isDutyMailbox, label }, error) {
  const note = error ?? undefined;
  return isDutyMailbox
    ? { type: error ? 'escalationFailed' : 'escalated', details: { note } }
    : { type: error ? 'pageFailed' : 'paged', details: { recipient: label, note } };
}

/** Adds `page` to the timeline of each of its help requests and walks. `error` may be null. */
async function recordPage({ pool, clock }, { id, recipient, alarms }, error) {
  const recordIds = alarms.map((alarm) => alarm.id);
  const event = { ...createPageEvent(recipient, error), createdAt: clock.getCurrentTime() };
  await insertPageEvents(pool, recordIds, { ...event, pageId: id });
  await publishFrame(pool, [STAFF_TOPIC], { type: 'page:recorded', data: { id } });
}

export async function pushPage(context, jobData) {
  const page = await buildPage(context, jobData.pageId);
  if (!page) {
    return;
  }
  const result = await deliverDutyPush(context, jobData, page.recipient.id, {
    ...page.push,
    // A page covers every waiting alarm, so it replaces the previous one on the phone.
    id: 'page',
    expiresAt: addDuration(context.clock.getCurrentTime(), PUSH_LIFETIME_MS),
  });
  if (result) {
    await recordPage(context, page, result.error);
  }
}

export async function mailPage(context, { pageId }) {
  const page = await buildPage(context, pageId);
  const mail = page && {
    ...page.mail,
    to: page.recipient.id,
    isForDutyMailbox: page.recipient.isDutyMailbox,
  };
  const { error } = await deliverMail(context, pageId, () => mail);
  if (page) {
    await recordPage(context, page, error);
  }
}
