import { listMonitoredWalks } from './queries.js';
import { applyClock } from './rules.js';
import { changeWalk } from './service.js';
import { toFlaggedView, toMonitorView } from './views.js';
import { ApiError } from '../infrastructure/errors.js';
import { recordAuditEntry } from '../records/audit/service.js';

export async function getMonitoredWalks({ pool, clock }) {
  const now = clock.getCurrentTime();
  const walks = await listMonitoredWalks(pool);
  return walks
    .map((walk) => toMonitorView(applyClock(walk, now)))
    .filter((walk) => walk.isFlagged || !walk.endedAt)
    .sort((first, second) => Number(second.isFlagged) - Number(first.isFlagged));
}

/** Staff reach a walk only while it is flagged, and each access is audited. */
function accessFlaggedWalk(context, staffUser, id, { action, summary, getChanges }) {
  return changeWalk(context, id, async (walk, { client, now }) => {
    if (!walk.flaggedAt) {
      throw new ApiError(403, 'walk_not_flagged', `Walk ${id} is not flagged`);
    }
    await recordAuditEntry(client, staffUser, { action, subjectId: id, summary });
    return { ...walk, ...getChanges?.(walk, now) };
  });
}

export async function viewFlaggedWalk(context, staffUser, id) {
  const walk = await accessFlaggedWalk(context, staffUser, id, { action: 'walk.view' });
  return toFlaggedView(context, walk);
}

export async function acknowledgeWalk(context, staffUser, id) {
  const walk = await accessFlaggedWalk(context, staffUser, id, {
    action: 'walk.acknowledge',
    getChanges: ({ acknowledgedAt }, now) =>
      acknowledgedAt ? {} : { acknowledgedAt: now, acknowledgedBy: staffUser.name },
  });
  return toMonitorView(walk);
}

export async function closeWalk(context, staffUser, id, note) {
  const walk = await accessFlaggedWalk(context, staffUser, id, {
    action: 'walk.close',
    summary: note,
    getChanges: () => ({ flaggedAt: null }),
  });
  return toMonitorView(walk);
}
