import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { NAME_MAX_LENGTH } from '@quadlight/common/limits.js';
import { TIMER_GRACE_PERIOD_MS } from '@quadlight/common/safetyTimers.js';
import { countCharacters } from '@quadlight/common/text.js';
import { addDuration } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';

import {
  deleteTimerPoints,
  listOverdueTimers,
  listTimerPoints,
  lockOverdueTimer,
  updateTimer,
} from './queries.js';
import { toTimerView } from './views.js';
import { lockSubmissions, storeSubmission } from '../helpRequests/service.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { publishFrame } from '../infrastructure/realtime/events.js';
import { getDeviceTopic } from '../infrastructure/realtime/topics.js';
import { loadDistrictMap } from '../maps/points/service.js';

/** Adds the building to `room` if both fit, because the request may have no position. */
function describeRoom({ activity, placeName, room }) {
  const text = [activity === 'work' && placeName, room].filter(Boolean).join(', ');
  return countCharacters(text) <= NAME_MAX_LENGTH ? text : room;
}

/** Resolves to the timer's `helpRequestId` and `openingRequestCount`. */
async function raiseHelpRequest(client, timer, { now, districtMap }) {
  const { deviceId, deviceCampusId, dueAt, details } = timer;
  const { activity, placeName, buildingId, note } = details;
  const building = districtMap.mapPoints.find(({ id }) => id === buildingId);
  const device = { id: deviceId, campusId: building?.campusId ?? deviceCampusId };
  const latestRequest = await lockSubmissions(client, deviceId);
  const openRequest = latestRequest && isHelpRequestOpen(latestRequest) ? latestRequest : null;
  const submission = {
    ...details,
    id: randomUUID(),
    kind: 'timer',
    // The timer's text must not replace what the member has told dispatch.
    room: openRequest?.room || describeRoom(details),
    note: openRequest?.note || note,
  };
  const { record } = await storeSubmission(client, device, submission, {
    latestRequest,
    points: await listTimerPoints(client, timer.id),
    eventDetails: { timer: { dueAt, activity, placeName }, note },
    now,
    districtMap,
  });
  return {
    helpRequestId: record.id,
    openingRequestCount: openRequest ? null : record.requestCount,
  };
}

/** The new state and the help request commit together, so a timer raises exactly one. */
function expireTimer(context, id, { cutoffTime, districtMap }) {
  return runTransaction(context.pool, async (client) => {
    const timer = await lockOverdueTimer(client, id, cutoffTime);
    if (!timer) {
      return;
    }
    const now = context.clock.getCurrentTime();
    const expiredTimer = await updateTimer(client, id, {
      ...(await raiseHelpRequest(client, timer, { now, districtMap })),
      state: 'expired',
      reminderDueAt: null,
      details: null,
    });
    await deleteTimerPoints(client, id);
    await publishFrame(client, [getDeviceTopic(timer.deviceId)], {
      type: 'safetyTimer:state',
      data: toTimerView(context, expiredTimer),
    });
  });
}

export async function expireOverdueTimers(context) {
  const cutoffTime = addDuration(context.clock.getCurrentTime(), -TIMER_GRACE_PERIOD_MS);
  const timers = await listOverdueTimers(context.pool, cutoffTime);
  if (timers.length === 0) {
    return;
  }
  const districtMap = await loadDistrictMap(context);
  for (const { id } of timers) {
    // The next run retries a failed timer, which must not delay the others.
    await expireTimer(context, id, { cutoffTime, districtMap }).catch((error) =>
      context.logger.error({ err: error }, 'Safety timer expiry failed')
    );
  }
}
