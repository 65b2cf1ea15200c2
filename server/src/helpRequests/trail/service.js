import { TRAIL_MAX_POINT_COUNT } from '@quadlight/common/limits.js';

import { downsampleTrail, insertTrailPoints, updatePositions } from './queries.js';
import { createTrailUpdate } from './rules.js';
import { createBatchWriter } from '../../infrastructure/database/batchWriter.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { ApiError } from '../../infrastructure/errors.js';
import { loadDistrictMap } from '../../maps/points/service.js';
import { insertTimelineEvent, lockSubmittedRequests } from '../queries.js';
import { publishStaffViews, toMemberViews } from '../views.js';

/**
 * Stores the points and events of createTrailUpdate results. Start the update of the requests'
 * `changes` first, because this may correct a `pointCount`.
 */
export function saveTrails(client, trailUpdates) {
  const listRows = (field) =>
    trailUpdates.flatMap(({ helpRequestId, [field]: rows }) =>
      rows.map((row) => ({ ...row, helpRequestId }))
    );
  const points = listRows('points');
  return Promise.all([
    points.length > 0 && insertTrailPoints(client, points),
    ...trailUpdates
      .filter(({ changes }) => changes.pointCount > TRAIL_MAX_POINT_COUNT)
      .map(({ helpRequestId }) => downsampleTrail(client, helpRequestId, TRAIL_MAX_POINT_COUNT)),
    ...listRows('events').map((event) => insertTimelineEvent(client, event)),
  ]);
}

export function createTrackingEndedError({ id, state }) {
  return new ApiError(410, 'tracking_ended', `Help request ${id} takes no positions`, { state });
}

function findRefusal({ deviceId, now }, helpRequest) {
  if (helpRequest?.deviceId !== deviceId) {
    return new ApiError(404, 'not_found', 'Help request not found');
  }
  const isTracked = helpRequest.trackingEndsAt !== null && helpRequest.trackingEndsAt > now;
  return isTracked ? null : createTrackingEndedError(helpRequest);
}

/** `uploads` has at most one of each device, because limitClientRoutes runs its calls in sequence. */
async function storeUploads(context, uploads) {
  const districtMap = await loadDistrictMap(context);
  const { attempts, records } = await runTransaction(context.pool, async (client) => {
    const helpRequests = await lockSubmittedRequests(
      client,
      uploads.map(({ id }) => id)
    );
    const attempts = uploads.map((upload) => {
      const helpRequest = helpRequests.find(({ submissionId }) => submissionId === upload.id);
      return { ...upload, helpRequest, refusal: findRefusal(upload, helpRequest) };
    });
    const trailUpdates = attempts
      .filter(({ refusal }) => !refusal)
      .map(({ helpRequest, points, sentAt, now }) =>
        createTrailUpdate(helpRequest, points, { sentAt, now, districtMap })
      );
    const [records] = await Promise.all([
      updatePositions(client, trailUpdates),
      saveTrails(client, trailUpdates),
      publishStaffViews(
        client,
        trailUpdates.map(({ helpRequestId }) => helpRequestId)
      ),
    ]);
    return { attempts, records };
  });

  const views = await toMemberViews(context, records);
  return attempts.map(
    ({ refusal, helpRequest }) => refusal ?? views.find(({ id }) => id === helpRequest.id)
  );
}

/** `upload` is `{id, deviceId, points, sentAt}`. Resolves to the member's view of request `id`. */
export async function addHelpPoints(context, upload) {
  const [result] = await storeUploads(context, [
    { ...upload, now: context.clock.getCurrentTime() },
  ]);
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}

/** Returns a function like addHelpPoints, whose calls at about the same time share a transaction. */
export function createPointWriter(context) {
  const writeUpload = createBatchWriter((uploads) => storeUploads(context, uploads));
  // `now` is read before the wait, which would otherwise make the points appear newer.
  return (upload) => writeUpload({ ...upload, now: context.clock.getCurrentTime() });
}
