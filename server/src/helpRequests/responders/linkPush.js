// Pushes a responder's link to a duty device. A lock screen shows the text, so it has only the place.
import { describeProximity } from '@quadlight/common/proximity.js';
import { getElapsedMs, MINUTE_MS } from '@quadlight/common/time.js';

import { findResponder } from './queries.js';
import { isLinkActive, lockLink, saveLink } from './service.js';
import { getResponderUrl } from './views.js';
import { loadCampuses } from '../../directory/campuses/service.js';
import { deliverDutyPush, pushToDutyDevice } from '../../escalation/dutyDevices/service.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { loadProximity } from '../../maps/points/service.js';
import { findHelpRequest } from '../queries.js';

// After this long, an outage of the relay is a failure, so that the dispatcher uses the radio.
const PUSH_TIMEOUT_MS = MINUTE_MS;

async function createPushContent(context, { responder, helpRequest }) {
  const proximity = await loadProximity(context, helpRequest);
  const campus = (await loadCampuses(context)).find(({ id }) => id === helpRequest.campusId);
  const describePlace = (language) =>
    proximity ? describeProximity(proximity, { language }) : campus.name;
  return {
    id: responder.id,
    title: 'Dispatch is sending you to a request',
    body: `${describePlace('en')}. Tap to open it.`,
    translations: {
      es: {
        title: 'La central te envía a una solicitud',
        body: `${describePlace('es')}. Toca para abrirla.`,
      },
    },
    url: getResponderUrl(context.config, responder),
    expiresAt: responder.expiresAt,
  };
}

function recordPushResult({ pool, clock }, responder, { error }) {
  const createdAt = clock.getCurrentTime();
  return runTransaction(pool, async (client) =>
    saveLink(client, await lockLink(client, responder), {
      changes: { pushState: error ? 'failed' : 'accepted' },
      event: error && { type: 'responderPushFailed', details: { note: error }, createdAt },
    })
  );
}

export async function pushResponderLink(context, jobData) {
  const { pool, clock } = context;
  const now = clock.getCurrentTime();
  const responder = await findResponder(pool, jobData.responderId);
  const link = { responder, helpRequest: await findHelpRequest(pool, responder.helpRequestId) };
  if (responder.pushState !== 'pending' || !isLinkActive(link, now)) {
    return;
  }
  const content = await createPushContent(context, link);
  const isLastAttempt = getElapsedMs(responder.createdAt, now) >= PUSH_TIMEOUT_MS;
  const result = isLastAttempt
    ? await pushToDutyDevice(context, responder.dutyDeviceId, content)
    : await deliverDutyPush(context, jobData, responder.dutyDeviceId, content);
  if (result) {
    await recordPushResult(context, responder, result);
  }
}
