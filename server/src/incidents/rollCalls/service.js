import { getThreadStatus, isClosingKind, isIncidentAlert } from '@quadlight/common/alerts.js';
import { getRoomKey } from '@quadlight/common/rooms.js';
import { DAY_MS, getElapsedMs } from '@quadlight/common/time.js';

import { queueRollCallPushes, toMemberRollCall } from './delivery.js';
import {
  findRollCall,
  insertRollCall,
  listCheckInCounts,
  listLatestRollCalls,
  listRollCalls,
  upsertCheckIn,
} from './queries.js';
import { requireThread } from '../../alerts/service.js';
import { ensureDeviceChat } from '../../chat/service.js';
import { invalidateResource } from '../../infrastructure/cache.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { lockKey } from '../../infrastructure/database/rows.js';
import { ApiError, requireRecord } from '../../infrastructure/errors.js';
import { publishEvent } from '../../infrastructure/realtime/events.js';
import { recordAuditEntry } from '../../records/audit/service.js';

// An answer can wait in a phone's outbox, and police still clear rooms after the alert has ended.
const LATE_CHECK_IN_PERIOD_MS = DAY_MS;

/** Resolves to the thread of `alertId`. Throws a 404 unless it is a live or drill emergency. */
async function requireIncidentThread(database, alertId) {
  const thread = await requireThread(database, alertId);
  return requireRecord(isIncidentAlert(thread.current) && thread, 'Incident');
}

export function startRollCall(context, staffUser, { id, alertId }) {
  return runTransaction(context.pool, async (client) => {
    await lockKey(client, `rollCall:${id}`);
    const thread = await requireIncidentThread(client, alertId);
    const existingRollCall = await findRollCall(client, id);
    if (existingRollCall?.alertId === thread.id) {
      return { record: existingRollCall, isCreated: false };
    }
    if (existingRollCall) {
      const message = `id ${id} belongs to a roll call of another alert`;
      throw new ApiError(409, 'already_exists', message, { field: 'id' });
    }
    const askedAt = context.clock.getCurrentTime();
    if (getThreadStatus(thread, askedAt) !== 'active') {
      throw new ApiError(409, 'alert_ended', `Alert ${thread.id} has ended`);
    }

    const fields = { id, alertId: thread.id, staffName: staffUser.name, askedAt };
    const rollCall = await insertRollCall(client, fields);
    const { title, campusIds } = thread.alerts.at(-1);
    await queueRollCallPushes(context, client, rollCall, thread.current);
    await recordAuditEntry(client, staffUser, {
      action: 'alert.rollCall',
      subjectId: thread.id,
      summary: title,
      campusIds,
      isForAllCampuses: campusIds.length === 0,
    });
    await publishEvent(client, { type: 'rollCall:new', id });
    await invalidateResource(client, 'rollCalls');
    return { record: rollCall, isCreated: true };
  });
}

export function loadLatestRollCalls({ pool, cache }) {
  return cache.loadValue('rollCalls', 'latest', async () =>
    (await listLatestRollCalls(pool)).map(toMemberRollCall)
  );
}

/** Replaces the answer of `device`. A sheltering one opens its chat, so that staff can write first. */
export async function saveCheckIn({ pool, cache, clock }, device, alertId, { status, ...details }) {
  const { id, current } = await cache.loadValue(
    'alerts',
    `incidentThread ${alertId}`,
    () => requireIncidentThread(pool, alertId),
    { clientKey: device.id }
  );
  const answeredAt = clock.getCurrentTime();
  const endsAt = isClosingKind(current.kind) ? current.sentAt : current.expiresAt;
  if (getElapsedMs(endsAt, answeredAt) > LATE_CHECK_IN_PERIOD_MS) {
    throw new ApiError(409, 'alert_ended', `Alert ${id} ended more than a day ago`);
  }

  const isSheltering = status === 'sheltering';
  const { buildingId, room, personCount } = isSheltering ? details : {};
  const chat = isSheltering ? await ensureDeviceChat(pool, device, answeredAt) : null;
  const checkIn = await upsertCheckIn(pool, {
    alertId: id,
    deviceId: device.id,
    status,
    buildingId,
    room: room || null,
    roomKey: getRoomKey(room),
    personCount: personCount ?? 1,
    isQuietEnded: details.isQuietEnded ?? false,
    answeredAt,
  });
  return { ...checkIn, conversationId: chat?.id ?? null };
}

/** `shelteringCount` counts people, and the other totals count phones. */
export async function getRollCallTotals(database, alertId) {
  const rollCalls = await listRollCalls(database, alertId);
  const counts = await listCheckInCounts(database, alertId);
  const filterCounts = (status) => counts.filter((count) => count.status === status);
  const sumCounts = (status) => filterCounts(status).reduce((sum, row) => sum + row.personCount, 0);
  return {
    askedAt: rollCalls.at(-1)?.askedAt ?? null,
    rollCalls,
    safeCount: sumCounts('safe'),
    shelteringCount: sumCounts('sheltering'),
    offCampusCount: sumCounts('offCampus'),
    notAnsweredCount: sumCounts('notAnswered'),
    rooms: filterCounts('sheltering'),
  };
}

export async function requireRollCallTotals(database, alertId) {
  const thread = await requireIncidentThread(database, alertId);
  return getRollCallTotals(database, thread.id);
}
