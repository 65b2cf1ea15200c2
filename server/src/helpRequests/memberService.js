import { HELP_TRACKING_DURATION_MS, isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { addDuration } from '@quadlight/common/time.js';
import { getNewestPoint } from '@quadlight/common/tracking.js';

import { getPositionChanges } from './positions.js';
import { listDeviceHelpRequests } from './queries.js';
import { changeHelpRequest } from './service.js';
import { toMemberView } from './views.js';
import { ApiError, requireDeviceRecord } from '../infrastructure/errors.js';

async function changeOwnRequest(context, device, id, getUpdate) {
  const nextRequest = await changeHelpRequest(context, id, (helpRequest, { now }) =>
    getUpdate(requireDeviceRecord(helpRequest, device.id, 'Help request'), now)
  );
  return toMemberView(context, nextRequest);
}

function createTrackingEndedError({ id, state }) {
  return new ApiError(410, 'tracking_ended', `Help request ${id} takes no positions`, { state });
}

export async function getDeviceHelpRequests(context, deviceId, page) {
  const helpRequests = await listDeviceHelpRequests(context.pool, deviceId, page);
  return Promise.all(helpRequests.map((helpRequest) => toMemberView(context, helpRequest)));
}

export function saveHelpDetails(context, device, id, details) {
  return changeOwnRequest(context, device, id, (helpRequest) => {
    if (helpRequest.closedAt) {
      throw new ApiError(409, 'invalid_state', `Help request ${id} is ${helpRequest.state}`);
    }
    const entries = Object.entries(details).filter(
      ([field, value]) => helpRequest[field] !== value
    );
    const changes = Object.fromEntries(entries);
    return entries.length > 0 ? { changes, event: { type: 'updated', details: changes } } : null;
  });
}

export function addHelpPoints(context, device, id, { points, sentAt }) {
  return changeOwnRequest(context, device, id, (helpRequest, now) => {
    const isTracking = helpRequest.trackingEndsAt !== null && helpRequest.trackingEndsAt > now;
    if (!isTracking) {
      throw createTrackingEndedError(helpRequest);
    }
    return { changes: getPositionChanges(helpRequest, getNewestPoint(points), { sentAt, now }) };
  });
}

export function extendHelpTracking(context, device, id) {
  return changeOwnRequest(context, device, id, (helpRequest, now) => {
    if (!isHelpRequestOpen(helpRequest)) {
      throw createTrackingEndedError(helpRequest);
    }
    const trackingEndsAt = addDuration(now, HELP_TRACKING_DURATION_MS);
    return { changes: { trackingEndsAt }, event: { type: 'extended' } };
  });
}

/** The request stays in the queue, and keeps alarming, until a dispatcher has seen it. */
export function cancelHelpRequest(context, device, id) {
  return changeOwnRequest(context, device, id, (helpRequest, now) => {
    const changes = { state: 'cancelled', endedAt: now, trackingEndsAt: null };
    return isHelpRequestOpen(helpRequest) ? { changes, event: { type: 'cancelled' } } : null;
  });
}
