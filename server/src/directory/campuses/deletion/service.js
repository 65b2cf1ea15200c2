import { isAlertForCampuses } from '@quadlight/common/alerts.js';
import { isDeepStrictEqual } from 'node:util';

import {
  countOpenRecords,
  deleteCampus,
  insertFormerCampus,
  lockCampusSettings,
  moveReferences,
  needsSuccessor,
} from './queries.js';
import { listStaffAlerts } from '../../../alerts/staffViews.js';
import { invalidateResource, publishDirectoryChange } from '../../../infrastructure/cache.js';
import { runTransaction } from '../../../infrastructure/database/pool.js';
import { lockKey } from '../../../infrastructure/database/rows.js';
import {
  ApiError,
  createUnknownCampusError,
  requireRecord,
} from '../../../infrastructure/errors.js';
import { publishEvent } from '../../../infrastructure/realtime/events.js';
import { auditRecordChange } from '../../../records/audit/service.js';
import { lockCampus, updateCampus } from '../queries.js';

async function requireInactiveCampus({ clock }, client, id) {
  const activeAlerts = await listStaffAlerts({ pool: client, clock }, { status: 'active' });
  // A test goes to the enrolled phones, whatever their campus.
  const alerts = activeAlerts.filter(
    (alert) => alert.mode !== 'test' && isAlertForCampuses(alert, [id])
  );
  const counts = { alertCount: alerts.length, ...(await countOpenRecords(client, id)) };
  if (Object.values(counts).some((count) => count > 0)) {
    const message = `Campus ${id} has an active alert, an open help request or a walk`;
    throw new ApiError(409, 'campus_active', message, counts);
  }
}

function mergeLists(items, addedItems) {
  const isNew = (addedItem) => !items.some((item) => isDeepStrictEqual(item, addedItem));
  return [...items, ...addedItems.filter(isNew)];
}

async function moveSettings(client, staffUser, campus, successorId) {
  const previousSuccessor = await lockCampusSettings(client, successorId);
  if (!previousSuccessor || successorId === campus.id) {
    throw createUnknownCampusError('moveTo');
  }
  const successor = await updateCampus(client, successorId, {
    mailingLists: mergeLists(previousSuccessor.mailingLists, campus.mailingLists),
    geocodes: mergeLists(previousSuccessor.geocodes, campus.geocodes),
  });
  await auditRecordChange(client, staffUser, 'campus.update', successor, previousSuccessor);
}

export function removeCampus(context, staffUser, id, { moveTo: successorId = null }) {
  return runTransaction(context.pool, async (client) => {
    // Two deletions that name each other as the successor would otherwise deadlock.
    await lockKey(client, 'campus deletion');
    const campus = requireRecord(await lockCampus(client, id), 'Campus');
    await requireInactiveCampus(context, client, id);
    if (successorId) {
      await moveSettings(client, staffUser, campus, successorId);
    } else if (await needsSuccessor(client, id)) {
      const message = `Campus ${id} has devices, records or integrations; set moveTo to another campus`;
      throw new ApiError(409, 'campus_in_use', message);
    }
    await moveReferences(client, id, successorId);
    await auditRecordChange(client, staffUser, 'campus.delete', campus);
    await insertFormerCampus(client, { id, name: campus.name, successorCampusId: successorId });
    await deleteCampus(client, id);
    await invalidateResource(client, 'alerts');
    await publishDirectoryChange(client, 'campuses');
    await publishDirectoryChange(client, 'contacts');
    await publishDirectoryChange(client, 'mappoints');
    await publishEvent(client, { type: 'sockets:resync' });
  });
}
