import { findHelpRequest, listQueuedHelpRequests } from './queries.js';
import { toMemberView, toStaffView } from './views.js';
import { storePresence } from '../infrastructure/presence/service.js';
import { publishEvent } from '../infrastructure/realtime/events.js';
import { getDeviceTopic, STAFF_TOPIC } from '../infrastructure/realtime/topics.js';

export function publishHelpRequest(database, id) {
  return publishEvent(database, { type: 'helpRequest:changed', id });
}

export async function forwardHelpRequest(context, { id }) {
  const helpRequest = await findHelpRequest(context.pool, id);
  await context.hub.sendViews('helpRequest:state', {
    [STAFF_TOPIC]: () => toStaffView(context, helpRequest),
    [getDeviceTopic(helpRequest.deviceId)]: () => toMemberView(context, helpRequest),
  });
}

/** Tells each member who is waiting for a dispatcher whether a console is connected. */
export async function publishConsolePresence(context) {
  await storePresence(context, STAFF_TOPIC);
  for (const { id, state } of await listQueuedHelpRequests(context.pool)) {
    if (state === 'open') {
      await publishHelpRequest(context.pool, id);
    }
  }
}
