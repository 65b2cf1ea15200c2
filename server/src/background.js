// Everything that the server does outside a request: events, jobs and periodic tasks.
import { MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';

import { pushAlertBatch } from './alerts/delivery/service.js';
import { mailAlert } from './alerts/mails/service.js';
import { deleteUnusedAlertPhotos } from './alerts/photos/service.js';
import { loadPublicSnapshot } from './alerts/publicPages/service.js';
import { sendDueAlerts } from './alerts/scheduled/service.js';
import { forwardAlert } from './alerts/service.js';
import { loadCampusAreas } from './cap/campusAreas.js';
import { deleteOldCapMessages } from './cap/inbound/service.js';
import { pollFeed, scheduleFeedPolls } from './cap/polling/service.js';
import { postAlertWebhook } from './cap/webhooks/service.js';
import { deleteOldMailDeliveries } from './channels/mail/service.js';
import { pushReply } from './channels/push/replyPush.js';
import { probeChannels } from './channels/status/service.js';
import { reauthenticateDevices } from './devices/authentication.js';
import { loadDistrict } from './directory/district/service.js';
import { mailDutyDigest, queueDutyDigest } from './escalation/digest/service.js';
import { mailPage, pushPage, queueDuePages } from './escalation/pages/service.js';
import { storeClosingPlaces } from './helpRequests/closingPlaces/service.js';
import { pushResponderLink } from './helpRequests/responders/linkPush.js';
import { expireResponders } from './helpRequests/responders/service.js';
import { forwardHelpRequest, forwardStaffView } from './helpRequests/views.js';
import { forwardRollCall, pushRollCallBatch } from './incidents/rollCalls/delivery.js';
import { startScheduler } from './infrastructure/jobs/scheduler.js';
import { PRESENCE_TOPIC, renewPresence } from './infrastructure/presence/service.js';
import { createEventDispatcher, startEventListener } from './infrastructure/realtime/events.js';
import { DEVICES_TOPIC } from './infrastructure/realtime/topics.js';
import { enforceRetention } from './records/retention/service.js';
import { expireOverdueTimers } from './safetyTimers/expiry.js';
import { pushTimerReminders } from './safetyTimers/reminderPush.js';
import { mailAccountLink } from './staff/accountLinks/service.js';
import { renewConnectedSessions } from './staff/sessions/service.js';
import { reviewWalks } from './walks/service.js';
import { forwardWalk } from './walks/views.js';
import { pushToWalker, queueWalkerPushes } from './walks/walkerPush.js';

/** Reloads each connection's access and subscriptions, and then tells its client to refetch. */
async function resyncConnections(context) {
  await Promise.all([reauthenticateDevices(context), renewConnectedSessions(context)]);
  context.hub.sendFrame([PRESENCE_TOPIC, DEVICES_TOPIC], { type: 'resync' });
}

/** Caches what the public pages and feeds need if the database goes down before anyone asks. */
function warmPublicCache(context) {
  return Promise.all([
    loadPublicSnapshot(context),
    loadDistrict(context),
    loadCampusAreas(context),
  ]);
}

async function handleNewAlert(context, event) {
  await forwardAlert(context, event);
  // A rejection would send the frame again. warmPublicCache retries, and logs the failure.
  await loadPublicSnapshot(context).catch(() => {});
}

const EVENT_HANDLERS = {
  'alert:new': handleNewAlert,
  'helpRequest:changed': forwardHelpRequest,
  'helpRequest:changedForStaff': forwardStaffView,
  'rollCall:new': forwardRollCall,
  'walk:changed': forwardWalk,
  'jobs:queued': ({ jobs }, { queueName }) => jobs.wakeWorker(queueName),
  'sockets:send': ({ hub }, { topics, frame }) => hub.sendFrame(topics, frame),
  'sockets:resubscribe': ({ hub }, { topic, topics }) => hub.replaceTopics(topic, topics),
  'sockets:resync': resyncConnections,
  'sockets:close': ({ hub }, { topic }) => hub.closeConnections(topic),
};

const JOB_HANDLERS = {
  accountLinkMail: mailAccountLink,
  alertMail: mailAlert,
  alertPush: pushAlertBatch,
  alertWebhook: postAlertWebhook,
  dutyDigest: mailDutyDigest,
  feedPoll: pollFeed,
  pageMail: mailPage,
  pagePush: pushPage,
  replyPush: pushReply,
  rollCallPush: pushRollCallBatch,
  responderPush: pushResponderLink,
  walkerPush: pushToWalker,
};

// Every open app reconnects in the first seconds after a start, so deletions wait.
const DELETION_SCHEDULE = { intervalMs: 5 * MINUTE_MS, startDelayMs: MINUTE_MS };

export const PERIODIC_TASKS = [
  { runTask: sendDueAlerts, intervalMs: SECOND_MS },
  { runTask: reviewWalks, intervalMs: 5 * SECOND_MS },
  { runTask: queueWalkerPushes, intervalMs: SECOND_MS },
  { runTask: pushTimerReminders, intervalMs: 2 * SECOND_MS },
  { runTask: expireOverdueTimers, intervalMs: SECOND_MS },
  { runTask: queueDuePages, intervalMs: SECOND_MS },
  { runTask: queueDutyDigest, intervalMs: 2 * SECOND_MS },
  { runTask: renewPresence, intervalMs: 5 * SECOND_MS },
  { runTask: storeClosingPlaces, intervalMs: 5 * SECOND_MS },
  { runTask: warmPublicCache, intervalMs: 5 * SECOND_MS },
  { runTask: scheduleFeedPolls, intervalMs: SECOND_MS },
  { runTask: renewConnectedSessions, intervalMs: MINUTE_MS },
  { runTask: expireResponders, intervalMs: 5 * SECOND_MS },
  { runTask: probeChannels, intervalMs: MINUTE_MS },
  { runTask: enforceRetention, ...DELETION_SCHEDULE },
  { runTask: deleteOldCapMessages, ...DELETION_SCHEDULE },
  { runTask: deleteOldMailDeliveries, ...DELETION_SCHEDULE },
  { runTask: deleteUnusedAlertPhotos, ...DELETION_SCHEDULE },
];

export async function startBackgroundWork(context) {
  const { config, logger, jobs } = context;
  jobs.startWorkers((data) => JOB_HANDLERS[data.type](context, data));
  const listener = await startEventListener({
    databaseUrl: config.databaseUrl,
    logger,
    status: context.listenerStatus,
    onEvent: createEventDispatcher(context, EVENT_HANDLERS),
    onListening: () => resyncConnections(context),
  });
  const scheduler = startScheduler(context, PERIODIC_TASKS);

  return { stop: () => Promise.all([scheduler.stop(), listener.stop()]) };
}
