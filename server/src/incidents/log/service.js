// What staff do on the incident page. Each action leaves a log entry, which colleagues see in the feed.
import { getRoomKey } from '@quadlight/common/rooms.js';
import { randomUUID } from 'node:crypto';

import { findLogEntry, insertLogEntry } from './queries.js';
import { storeGroupMessage } from '../../chat/groupMessages/service.js';
import { storeBulkAction } from '../../helpRequests/bulk/service.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { ApiError } from '../../infrastructure/errors.js';
import { recordAuditEntry } from '../../records/audit/service.js';
import { loadAreaLocator } from '../areas/locator.js';
import { listRecipientConversationIds, loadArea } from '../areas/service.js';

/** Resolves to false, and stores nothing, if `entry.id` was stored before. */
async function storeLogEntry({ clock }, client, { staffUser, incident }, entry) {
  const fields = {
    alertId: incident.id,
    staffName: staffUser.name,
    createdAt: clock.getCurrentTime(),
  };
  const isCreated = Boolean(await insertLogEntry(client, { ...entry, ...fields }));
  if (isCreated) {
    await recordAuditEntry(client, staffUser, {
      action: `incident.${entry.type}`,
      subjectId: incident.id,
      summary: [incident.title, entry.areaName].filter(Boolean).join(' · '),
      campusIds: incident.campuses,
    });
  }
  return isCreated;
}

function getPlaceFields(area, room) {
  return { areaId: area.id, areaName: area.name, roomKey: room?.roomKey, room: room?.name };
}

export function addLogNote(context, staffUser, incident, { id, body }) {
  return runTransaction(context.pool, async (client) => {
    const isCreated = await storeLogEntry(
      context,
      client,
      { staffUser, incident },
      { id, type: 'note', body }
    );
    const entry = await findLogEntry(client, id);
    if (entry.alertId !== incident.id || entry.type !== 'note') {
      throw new ApiError(409, 'already_exists', `id ${id} belongs to another entry`, {
        field: 'id',
      });
    }
    return {
      record: { id, body: entry.body, staffName: entry.staffName, createdAt: entry.createdAt },
      isCreated,
    };
  });
}

/** The room need not be listed, since an officer's report can come after its requests were resolved. */
export async function markRoom(
  context,
  staffUser,
  incident,
  { id, areaId, room: name, isReached }
) {
  const area = await loadArea(context, incident, areaId);
  const roomKey = getRoomKey(name);
  const room = area.rooms.find((other) => other.roomKey === roomKey) ?? {
    roomKey,
    name,
    isReached: false,
  };
  if (room.isReached !== isReached) {
    const entry = {
      id,
      type: isReached ? 'roomReached' : 'roomNotReached',
      ...getPlaceFields(area, room),
    };
    await runTransaction(context.pool, (client) =>
      storeLogEntry(context, client, { staffUser, incident }, entry)
    );
  }
}

/** Messages whoever is in the area now, or with `roomKey` in that room. */
export async function sendAreaMessage(
  context,
  staffUser,
  incident,
  { areaId, roomKey, ...message }
) {
  const area = await loadArea(context, incident, areaId);
  const isWholeArea = roomKey === undefined;
  const rooms = area.rooms.filter((room) => isWholeArea || room.roomKey === roomKey);
  return runTransaction(context.pool, async (client) => {
    const earlierEntry = await findLogEntry(client, message.id);
    if (earlierEntry) {
      return { sentCount: earlierEntry.subjectCount };
    }
    const conversationIds = listRecipientConversationIds(rooms);
    if (conversationIds.length === 0) {
      throw new ApiError(409, 'empty_area', `No phone is in that part of area ${areaId}`);
    }
    await storeGroupMessage(context, client, staffUser, { ...message, conversationIds });
    await storeLogEntry(
      context,
      client,
      { staffUser, incident },
      {
        ...getPlaceFields(area, isWholeArea ? null : rooms[0]),
        id: message.id,
        type: 'message',
        body: message.body,
        subjectCount: conversationIds.length,
      }
    );
    return { sentCount: conversationIds.length };
  });
}

export async function applyBulkAction(context, staffUser, incident, { areaId, ...bulkAction }) {
  const locator = await loadAreaLocator(context);
  const hasMoved = (helpRequest) => locator.locatePosition(helpRequest).id !== areaId;
  return runTransaction(context.pool, async (client) => {
    const { changedIds, exclusions } = await storeBulkAction(context, client, staffUser, {
      ...bulkAction,
      hasMoved,
    });
    if (changedIds.length > 0) {
      await storeLogEntry(
        context,
        client,
        { staffUser, incident },
        {
          ...getPlaceFields(locator.getArea(areaId)),
          id: randomUUID(),
          type: bulkAction.action,
          body: bulkAction.note ?? '',
          subjectCount: changedIds.length,
        }
      );
    }
    return { changedCount: changedIds.length, exclusions };
  });
}
