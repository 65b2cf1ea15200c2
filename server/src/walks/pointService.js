import { getNewestPoint, isAtDrivingSpeed, toServerTime } from '@quadlight/common/tracking.js';
import { getDestination, getWalkDueTime, isArrivalFix } from '@quadlight/common/walks.js';
import { max as getLatestTime } from 'date-fns/max';

import { insertPoints, listPoints } from './queries.js';
import { applyEvent, createWalkStateError } from './rules.js';
import { changeOwnWalk } from './walkerService.js';
import { publishFrame } from '../infrastructure/realtime/events.js';
import { getWatcherTopic } from '../infrastructure/realtime/topics.js';
import { loadProximity } from '../maps/points/service.js';

// Covers the speed check's 20 s at one point per second.
const SPEED_POINT_COUNT = 30;

export async function addWalkPoints(context, device, id, { points, sentAt }) {
  const newestPoint = getNewestPoint(points);
  const proximity = await loadProximity(context, newestPoint);
  const topics = [getWatcherTopic(id)];

  return changeOwnWalk(context, device, id, async (walk, { client, now }) => {
    if (walk.state !== 'active') {
      throw createWalkStateError(walk);
    }
    const recentPoints = await listPoints(client, id, SPEED_POINT_COUNT);
    const insertedPoints = await insertPoints(client, id, points);
    // A point from before the path's end fills a gap, but neither moves the dot nor ends the walk.
    const pathEndTime = recentPoints.at(-1)?.recordedAt ?? -Infinity;
    const appendedPoints = insertedPoints.filter((point) => point.recordedAt > pathEndTime);

    let nextWalk = walk;
    if (appendedPoints.length > 0) {
      const pointTime = toServerTime(newestPoint.recordedAt, { sentAt, now });
      const lastPointAt = getLatestTime([pointTime, walk.lastPointAt ?? pointTime]);
      const data = { ...newestPoint, lastPointAt, proximity, serverTime: now };
      await publishFrame(client, topics, { type: 'walk:point', data });
      nextWalk = {
        ...walk,
        lastPointAt,
        dueAt: walk.dueAt ?? getWalkDueTime(walk, appendedPoints[0]),
        isDriving: isAtDrivingSpeed([...recentPoints, ...appendedPoints]),
      };
    }
    const publishedCount = Math.min(appendedPoints.length, 1);
    if (insertedPoints.length > publishedCount) {
      await publishFrame(client, topics, { type: 'resync' });
    }
    const hasArrived = appendedPoints.some((point) => isArrivalFix(point, getDestination(walk)));
    return hasArrived ? applyEvent(nextWalk, 'arrive', now) : nextWalk;
  });
}
