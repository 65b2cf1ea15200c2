import { describeProximity } from '@quadlight/common/proximity.js';

import { listRequestsWithoutPlace, updateClosingPlaces } from './queries.js';
import { loadProximity } from '../../maps/points/service.js';

const BATCH_SIZE = 200;

/** Resolves to where `helpRequest` last was, in words, or to '' if it has no position. */
export async function describeRequestPlace(context, helpRequest) {
  if (helpRequest.closingPlace !== null) {
    return helpRequest.closingPlace;
  }
  const proximity = await loadProximity(context, helpRequest);
  return proximity ? describeProximity(proximity) : '';
}

/** Stores the places of closed requests, so that a search for a building finds them. */
export async function storeClosingPlaces(context) {
  const helpRequests = await listRequestsWithoutPlace(context.pool, BATCH_SIZE);
  if (helpRequests.length > 0) {
    const places = await Promise.all(
      helpRequests.map((helpRequest) => describeRequestPlace(context, helpRequest))
    );
    const ids = helpRequests.map((helpRequest) => helpRequest.id);
    await updateClosingPlaces(context.pool, ids, places);
  }
}
